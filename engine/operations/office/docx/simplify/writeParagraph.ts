import { minBy } from 'es-toolkit';

import { createElement } from '../../html/elements';
import { decodeSymbols, getLineHeight } from '../../html/fonts';
import { PX_PER_POINT } from '../../package/units';
import { getChild, getChildren, getRelationshipId, getString } from '../../package/xml';
import { getFieldHref } from './fields';
import type { ListLabel } from './Numbering';
import {
  BORDER_SIDES,
  getLineSpacingCss,
  getParagraphAttributes,
  getParagraphBorders,
  getParagraphStyle,
  type ParagraphSiblings,
} from './paragraphFormat';
import {
  isEnabled,
  mergeProperties,
  readProperties,
  writeBorder,
  type Properties,
} from './properties';
import { getFont, toCssFont, type Font } from './runFormat';
import { getAutomaticTextColor, getShadingColor } from './shading';
import type { StoryContext } from './StoryContext';
import { writeMath } from './writeMath';
import {
  resolveRunProperties,
  startFieldResult,
  wrapInRun,
  writeMarker,
  writeRun,
  writeText,
} from './writeRun';

/** Applies the style hierarchy of ECMA-376, 17.7.2. */
export function resolveParagraphProperties(
  paragraph: Element,
  { styleSheet, cellStyle }: StoryContext,
  listProperties?: Properties,
): Properties {
  const direct = readProperties(getChild(paragraph, 'pPr'));
  const styleId = styleSheet.resolveStyleId('paragraph', direct.pStyle?.val);
  const style = styleSheet.getProperties(styleId, 'pPr');
  // A list overrides the style's indents only where the paragraph itself names the list.
  const styleAndList = direct.numPr ? [style, listProperties] : [listProperties, style];
  return mergeProperties(styleSheet.paragraphDefaults, cellStyle?.pPr, ...styleAndList, direct, {
    pStyle: { val: styleId },
  });
}

function wrapInLink(runs: string, href: string | undefined, context: StoryContext): string {
  if (!runs || !href) {
    return runs;
  }
  context.simplifiedDocument.addPatch({ attributes: { href } });
  return `<w:hyperlink>${runs}</w:hyperlink>`;
}

function getLinkHref(link: Element, { officePackage, partPath }: StoryContext): string {
  const url =
    officePackage.getRelationships(partPath).get(getRelationshipId(link) ?? '')?.target ?? '';
  const bookmarkName = getString(link, 'anchor');
  return bookmarkName ? `${url}#${bookmarkName}` : url;
}

function writeInline(
  element: Element,
  inherited: Properties,
  context: StoryContext,
  href?: string,
): string {
  const writeChildren = (childHref = href): string =>
    getChildren(element)
      .map((child) => writeInline(child, inherited, context, childHref))
      .join('');
  switch (element.localName) {
    case 'r':
      return wrapInLink(
        writeRun(element, inherited, context),
        href ?? context.openFields.map(getFieldHref).find(Boolean),
        context,
      );
    case 'hyperlink':
      return writeChildren(getLinkHref(element, context));
    case 'fldSimple': {
      context.openFields.push({
        instruction: getString(element, 'instr') ?? '',
        isInResult: false,
      });
      const properties = resolveRunProperties(getChild(element, 'r', 'rPr'), inherited, context);
      const runs = wrapInRun(startFieldResult(context), properties, context) + writeChildren();
      context.openFields.pop();
      return runs;
    }
    case 'bookmarkStart': {
      const bookmark = createElement('span');
      bookmark.id = getString(element, 'name') ?? '';
      return `<w:r>${context.simplifiedDocument.addPlaceholder(bookmark)}</w:r>`;
    }
    case 'oMathPara':
      return getChildren(element, 'oMath').map(writeMath).join('<w:r><w:br/></w:r>');
    case 'oMath':
      return writeMath(element);
    default:
      return '';
  }
}

function writeListLabel(
  label: ListLabel,
  markProperties: Properties,
  context: StoryContext,
): string {
  const properties = mergeProperties(markProperties, { u: undefined }, label.runProperties);
  const text = decodeSymbols(
    label.text,
    getFont({ rFonts: properties.rFonts }, context.theme).name,
  );
  const suffix =
    label.suffix === 'tab'
      ? writeMarker({ tab: '' }, context)
      : writeText(label.suffix === 'space' ? ' ' : '');
  return wrapInRun(writeText(text.replace(/\p{Co}/gu, '•')) + suffix, properties, context);
}

/** A paragraph's own font is the least height of its lines, so it must not exceed any run's. */
function getBaseFont(
  paragraph: Element,
  inherited: Properties,
  markProperties: Properties,
  context: StoryContext,
): Font {
  const runFonts = getChildren(paragraph, 'r')
    .filter((run) => getChild(run, 't'))
    .map((run) =>
      getFont(resolveRunProperties(getChild(run, 'rPr'), inherited, context), context.theme),
    );
  return minBy(runFonts, (font) => font.sizePt) ?? getFont(markProperties, context.theme);
}

export function writeParagraph(
  paragraph: Element,
  siblings: ParagraphSiblings,
  context: StoryContext,
): string {
  const { styleSheet } = context;
  const label = context.numbering.takeLabel(siblings.current);
  const properties = label
    ? resolveParagraphProperties(paragraph, context, label.paragraphProperties)
    : siblings.current;
  const inherited = mergeProperties(
    styleSheet.runDefaults,
    context.cellStyle?.rPr,
    styleSheet.getProperties(properties.pStyle?.val, 'rPr'),
  );
  const markProperties = resolveRunProperties(
    getChild(paragraph, 'pPr', 'rPr'),
    inherited,
    context,
  );
  const font = getBaseFont(paragraph, inherited, markProperties, context);
  const naturalLinePx = font.sizePt * PX_PER_POINT * getLineHeight(font.name);
  const borders = getParagraphBorders(siblings);
  const fill = getShadingColor(properties.shd);
  const style = {
    ...getParagraphStyle({ ...siblings, current: properties }, borders),
    ...(fill && { background: `#${fill}`, color: getAutomaticTextColor(fill) }),
    ...(getChild(paragraph, 'oMathPara') && { textAlign: 'center' }),
    font: toCssFont(font),
  };
  const variables = getLineSpacingCss(properties, naturalLinePx, context.gridPitchPx);
  context.simplifiedDocument.addPatch({
    style,
    variables,
    attributes: getParagraphAttributes(properties),
  });

  const runs = getChildren(paragraph)
    .map((element) => writeInline(element, inherited, context))
    .join('');
  const isHidden = runs === '' && isEnabled(markProperties.vanish);
  const content = label && !isHidden ? writeListLabel(label, markProperties, context) + runs : runs;
  // The break gives an empty paragraph, or an empty last line, its height.
  const mark = isEnabled(markProperties.vanish) || properties.sectPr ? '' : '<w:r><w:br/></w:r>';
  const borderMarkup = BORDER_SIDES.map((side) => writeBorder(side, borders[side])).join('');
  return `<w:p><w:pPr><w:pBdr>${borderMarkup}</w:pBdr></w:pPr>${content}${mark}</w:p>`;
}
