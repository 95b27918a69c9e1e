import { escape } from 'es-toolkit';

import { createElement } from '../../html/elements';
import { decodeSymbols } from '../../html/fonts';
import { getChild, getChildren, getDescendants, getString } from '../../package/xml';
import { createDrawing } from '../drawings/createDrawing';
import { createLegacyDrawings } from '../drawings/createLegacyDrawings';
import { createPageField, getFormFieldText } from './fields';
import { isEnabled, mergeProperties, readProperties, type Properties } from './properties';
import { getFont, writeRunProperties } from './runFormat';
import { PLACEHOLDER_PREFIX } from './SimplifiedDocument';
import type { StoryContext } from './StoryContext';

const MARKUP_BY_CHARACTER_NAME: Partial<Record<string, string>> = {
  cr: '<w:br/>',
  noBreakHyphen: '<w:t>-</w:t>',
  softHyphen: '<w:t>\u00AD</w:t>',
};

export function writeText(text: string): string {
  return (
    text && `<w:t>${escape(text.replaceAll(PLACEHOLDER_PREFIX, '').replaceAll('\n', ' '))}</w:t>`
  );
}

/** Writes an element that the layout finds by its data attributes. */
export function writeMarker(dataset: DOMStringMap, context: StoryContext, text = ''): string {
  const marker = createElement('span', {}, text ? [text] : []);
  Object.assign(marker.dataset, dataset);
  return context.simplifiedDocument.addPlaceholder(marker);
}

/** Ends the instruction of the innermost field, and writes its page number if it has one. */
export function startFieldResult({ openFields, simplifiedDocument }: StoryContext): string {
  const field = openFields.at(-1);
  if (!field || field.isInResult) {
    return '';
  }
  field.isInResult = true;
  field.pageField = openFields.every(({ isInResult }) => isInResult)
    ? createPageField(field.instruction)
    : undefined;
  return field.pageField ? simplifiedDocument.addPlaceholder(field.pageField) : '';
}

function writeFieldCharacter(element: Element, context: StoryContext): string {
  const type = getString(element, 'fldCharType');
  if (type === 'begin') {
    context.openFields.push({ instruction: '', isInResult: false });
    return writeText(getFormFieldText(element));
  }
  const markup = startFieldResult(context);
  if (type === 'end') {
    context.openFields.pop();
  }
  return markup;
}

function writeNoteReference(
  reference: Element,
  kind: 'footnote' | 'endnote',
  context: StoryContext,
): string {
  const notes = context.notes[kind];
  const story = notes.takeStory(reference);
  if (!story) {
    return '';
  }
  context.storyQueue.push(story);
  return writeMarker({ [kind]: String(notes.containers.length - 1) }, context, story.noteLabel);
}

function writeSymbol(symbol: Element): string {
  const character = String.fromCharCode(Number.parseInt(getString(symbol, 'char') ?? '', 16));
  return writeText(
    decodeSymbols(character, getString(symbol, 'font') ?? '').replace(/[\p{Cc}\p{Cs}\p{Cn}]/u, ''),
  );
}

function writeBreak(lineBreak: Element, context: StoryContext): string {
  const type = getString(lineBreak, 'type');
  return type === 'page' || type === 'column' ? writeMarker({ break: type }, context) : '<w:br/>';
}

function writeContent(element: Element, fontName: string, context: StoryContext): string {
  const { simplifiedDocument, decimalSymbol } = context;
  switch (element.localName) {
    case 't':
      return writeText(decodeSymbols(element.textContent, fontName));
    case 'sym':
      return writeSymbol(element);
    case 'tab':
    case 'ptab':
      return writeMarker({ tab: getString(element, 'alignment') ?? '', decimalSymbol }, context);
    case 'br':
      return writeBreak(element, context);
    case 'footnoteReference':
      return writeNoteReference(element, 'footnote', context);
    case 'endnoteReference':
      return writeNoteReference(element, 'endnote', context);
    case 'footnoteRef':
    case 'endnoteRef':
      return writeText(context.noteLabel ?? '');
    case 'ruby': {
      const [base, annotation] = ['rubyBase t', 'rt t'].map((selector) =>
        getDescendants(element, selector).map((text) => text.textContent),
      );
      return simplifiedDocument.addPlaceholder(
        createElement('ruby', {}, [...base, createElement('rt', {}, annotation)]),
      );
    }
    case 'drawing':
      return simplifiedDocument.addPlaceholder(createDrawing(element, context));
    case 'pict':
    case 'object':
      return createLegacyDrawings(element, context)
        .map((drawing) => simplifiedDocument.addPlaceholder(drawing))
        .join('');
    default:
      return MARKUP_BY_CHARACTER_NAME[element.localName] ?? '';
  }
}

export function resolveRunProperties(
  runProperties: Element | undefined,
  inherited: Properties,
  { styleSheet }: StoryContext,
): Properties {
  const direct = readProperties(runProperties);
  return mergeProperties(inherited, styleSheet.getProperties(direct.rStyle?.val, 'rPr'), direct);
}

export function wrapInRun(content: string, properties: Properties, context: StoryContext): string {
  return content && `<w:r>${writeRunProperties(properties, content, context)}${content}</w:r>`;
}

export function writeRun(run: Element, inherited: Properties, context: StoryContext): string {
  const properties = resolveRunProperties(getChild(run, 'rPr'), inherited, context);
  const fontName = getFont(properties, context.theme).name;
  let content = '';
  for (const element of getChildren(run)) {
    const field = context.openFields.at(-1);
    if (element.localName === 'fldChar') {
      content += writeFieldCharacter(element, context);
    } else if (field && !field.isInResult) {
      field.instruction += element.textContent;
    } else if (field?.pageField) {
      field.pageField.append(element.textContent.trim());
    } else if (
      !isEnabled(properties.vanish) &&
      context.openFields.every(({ isInResult }) => isInResult)
    ) {
      content += writeContent(element, fontName, context);
    }
  }
  return isEnabled(properties.vanish) ? '' : wrapInRun(content, properties, context);
}
