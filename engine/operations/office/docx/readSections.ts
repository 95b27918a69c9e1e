import { clamp, range } from 'es-toolkit';

import type { Size } from '../../../../src/core/geometry/shapes';
import { createElement } from '../html/elements';
import { PAPER_SIZES_PX, PX_PER_INCH } from '../package/units';
import {
  getChild,
  getChildren,
  getRelationshipId,
  getString,
  parseBoolean,
  parseNumber,
  type OptionalElement,
} from '../package/xml';
import { readPageBorder, type PageBorder } from './readPageBorder';
import { flattenMarkup } from './simplify/flattenMarkup';
import { isEnabled, parseLengthPx, readProperties, type Attributes } from './simplify/properties';
import type { DocumentContext } from './simplify/StoryContext';

type Margins = Record<'top' | 'right' | 'bottom' | 'left' | 'header' | 'footer', number>;

export interface LineNumbering {
  /** Only the multiples of this are printed. */
  interval: number;
  /** The number before that of the first line. */
  start: number;
  /** "newPage", "newSection" or "continuous". */
  restart: string;
  distancePx: number;
}

/** Lengths are in pixels. */
export interface Section {
  /** Holds the section's blocks once they are rendered. */
  container: HTMLElement;
  pageSize: Size;
  /** A negative top or bottom margin does not grow with a tall header or footer. */
  margins: Margins;
  columnWidths: number[];
  /** "nextPage", "continuous", "nextColumn", "evenPage" or "oddPage". */
  startType: string;
  /** Rendered stories by keys such as "header/first" and "footer/default". */
  headersAndFooters: Map<string, HTMLElement>;
  pageBorder: PageBorder | undefined;
  lineNumbering: LineNumbering | undefined;
  hasTitlePage: boolean;
  isRightToLeft: boolean;
  verticalAlignment: string | undefined;
  firstPageNumber: number | undefined;
  pageNumberFormat: string | undefined;
}

const MAX_COLUMN_COUNT = 45;
const MIN_TEXT_WIDTH_PX = 20;

function readMargins(attributes: Attributes = {}): Margins {
  const readMargin = (name: string, defaultPx: number): number =>
    parseLengthPx(attributes[name]) ?? defaultPx;
  return {
    top: readMargin('top', PX_PER_INCH),
    right: readMargin('right', PX_PER_INCH),
    bottom: readMargin('bottom', PX_PER_INCH),
    left: readMargin('left', PX_PER_INCH) + readMargin('gutter', 0),
    header: readMargin('header', PX_PER_INCH / 2),
    footer: readMargin('footer', PX_PER_INCH / 2),
  };
}

function readLineNumbering(attributes: Attributes = {}): LineNumbering | undefined {
  const interval = parseNumber(attributes.countBy);
  if (!interval) {
    return undefined;
  }
  return {
    interval,
    start: parseNumber(attributes.start) ?? 0,
    restart: attributes.restart ?? 'newPage',
    distancePx: parseLengthPx(attributes.distance) || PX_PER_INCH / 4,
  };
}

export function getTextWidth({ pageSize, margins }: Pick<Section, 'pageSize' | 'margins'>): number {
  return Math.max(MIN_TEXT_WIDTH_PX, pageSize.width - margins.left - margins.right);
}

function readColumnWidths(columns: OptionalElement, textWidth: number): number[] {
  const statedWidths = getChildren(columns, 'col').map(
    (column) => parseLengthPx(getString(column, 'w')) ?? textWidth,
  );
  if (parseBoolean(getString(columns, 'equalWidth')) === false && statedWidths.length > 1) {
    return statedWidths;
  }
  const count = clamp(Math.round(parseNumber(getString(columns, 'num')) ?? 1), 1, MAX_COLUMN_COUNT);
  const gap = parseLengthPx(getString(columns, 'space')) ?? PX_PER_INCH / 2;
  return range(count).map(() =>
    Math.max(MIN_TEXT_WIDTH_PX, (textWidth - gap * (count - 1)) / count),
  );
}

/** A section inherits each header and footer that it does not name from the one before it. */
function queueHeadersAndFooters(
  properties: OptionalElement,
  previous: Section | undefined,
  context: DocumentContext,
): Map<string, HTMLElement> {
  const { officePackage, mainPartPath } = context;
  const containersByKey = new Map(previous?.headersAndFooters);
  for (const kind of ['header', 'footer']) {
    for (const reference of getChildren(properties, `${kind}Reference`)) {
      const partPath = officePackage.findTargetPath(mainPartPath, getRelationshipId(reference));
      if (partPath) {
        const container = createElement('div');
        context.storyQueue.push({
          blocks: getChildren(flattenMarkup(officePackage.readXml(partPath))),
          partPath,
          container,
        });
        containersByKey.set(`${kind}/${getString(reference, 'type') ?? 'default'}`, container);
      }
    }
  }
  return containersByKey;
}

function readSection(
  element: OptionalElement,
  blocks: Element[],
  previous: Section | undefined,
  context: DocumentContext,
): Section {
  const {
    pgSz = {},
    pgMar,
    type = {},
    lnNumType,
    titlePg,
    bidi,
    vAlign = {},
    pgNumType = {},
    docGrid = {},
  } = readProperties(element);
  const defaultSize = PAPER_SIZES_PX[context.options.defaultPaperSize];
  const pageSize = {
    width: parseLengthPx(pgSz.w) || defaultSize.width,
    height: parseLengthPx(pgSz.h) || defaultSize.height,
  };
  const margins = readMargins(pgMar);
  const container = createElement('div');
  const gridPitchPx =
    docGrid.type && docGrid.type !== 'default' ? parseLengthPx(docGrid.linePitch) : undefined;
  context.storyQueue.push({ blocks, partPath: context.mainPartPath, container, gridPitchPx });
  return {
    container,
    pageSize,
    margins,
    columnWidths: readColumnWidths(getChild(element, 'cols'), getTextWidth({ pageSize, margins })),
    startType: type.val ?? 'nextPage',
    headersAndFooters: queueHeadersAndFooters(element, previous, context),
    pageBorder: readPageBorder(getChild(element, 'pgBorders'), margins),
    lineNumbering: readLineNumbering(lnNumType),
    hasTitlePage: isEnabled(titlePg),
    isRightToLeft: isEnabled(bidi),
    verticalAlignment: vAlign.val,
    firstPageNumber: parseNumber(pgNumType.start),
    pageNumberFormat: pgNumType.fmt,
  };
}

/** Splits the body at its section breaks, and queues each section's stories. */
export function readSections(body: OptionalElement, context: DocumentContext): Section[] {
  const sections: Section[] = [];
  let blocks: Element[] = [];
  for (const block of getChildren(body)) {
    blocks.push(block);
    const sectionProperties = getChild(block, 'pPr', 'sectPr');
    if (sectionProperties) {
      sections.push(readSection(sectionProperties, blocks, sections.at(-1), context));
      blocks = [];
    }
  }
  if (sections.length === 0 || blocks.some((block) => block.matches('p, tbl, altChunk'))) {
    sections.push(readSection(getChild(body, 'sectPr'), blocks, sections.at(-1), context));
  }
  return sections;
}
