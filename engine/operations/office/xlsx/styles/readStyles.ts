import { isUndefined, omitBy } from 'es-toolkit';

import type { Style } from '../../html/elements';
import { DEFAULT_FONT_NAME, isSymbolFont, SCRIPT_SIZE_RATIO, toFontFamily } from '../../html/fonts';
import { getBuiltInNumberFormat } from '../../package/numberFormats';
import {
  getBoolean,
  getChild,
  getChildren,
  getNumber,
  getString,
  isToggleEnabled,
  type OptionalElement,
} from '../../package/xml';
import { mixColors, type Palette } from './Palette';

export interface BoxStyle extends Style {
  diagonalUp?: string;
  diagonalDown?: string;
}

export interface CellIcon {
  symbol: string;
  color: string;
}

/** The percentages are of the cell's width. */
export interface DataBar {
  color: string;
  fromPercent: number;
  toPercent: number;
}

/** Formatting that is layered: a table's, then the cell's own, then conditional formats. */
export interface CellStyle {
  /** The fill and borders. */
  box?: BoxStyle;
  text?: Style;
  icon?: CellIcon;
  bar?: DataBar;
  conditionalNumberFormat?: string;
  /** Whether a conditional format of the cell could not be evaluated. */
  isIncomplete?: boolean;
}

export interface CellFormat extends Pick<CellStyle, 'box' | 'text'> {
  fontName: string;
  fontSizePt: number;
  /** The CSS `font` value, for measuring. */
  cssFont: string;
  numberFormat: string;
  horizontalAlignment: string;
  verticalAlignment: string;
  isWrapped: boolean;
  shrinksToFit: boolean;
  indentLevel: number;
  /** 1 to 90 is counterclockwise, 91 to 180 is 1 to 90 clockwise, and 255 is stacked letters. */
  rotation: number;
}

export interface WorkbookStyles {
  defaultTextColor: string;
  /** Never empty. */
  cellFormats: CellFormat[];
  /** What conditional formats and custom table styles refer to. */
  differentialStyles: CellStyle[];
}

const DEFAULT_FONT_SIZE_PT = 11;
const BORDER_LINES: Partial<Record<string, string>> = {
  thin: '1px solid',
  medium: '2px solid',
  thick: '3px solid',
  double: '3px double',
  hair: '1px dotted',
  dotted: '1px dotted',
  dashed: '1px dashed',
  dashDot: '1px dashed',
  dashDotDot: '1px dashed',
  mediumDashed: '2px dashed',
  mediumDashDot: '2px dashed',
  mediumDashDotDot: '2px dashed',
  slantDashDot: '2px dashed',
};
const PATTERN_COVERAGES: Partial<Record<string, number>> = {
  solid: 1,
  darkGray: 0.75,
  mediumGray: 0.5,
  gray125: 0.125,
  gray0625: 0.0625,
};
const DEFAULT_PATTERN_COVERAGE = 0.25;
const SCRIPT_ALIGNMENTS: Partial<Record<string, string>> = {
  superscript: 'super',
  subscript: 'sub',
};

/** Reads a `font` or `rPr`. What it does not state is left to the layers below. */
export function readFontStyle(font: OptionalElement, palette: Palette): Style {
  const getValue = (localName: string): string | undefined =>
    getString(getChild(font, localName), 'val');
  const isUnderlined = getChild(font, 'u') && getValue('u') !== 'none';
  const decorations = [
    isUnderlined && 'underline',
    isToggleEnabled(getChild(font, 'strike')) && 'line-through',
  ];
  const name = getValue('name') ?? getValue('rFont');
  const sizePt = getNumber(getChild(font, 'sz'), 'val');
  const verticalAlign = SCRIPT_ALIGNMENTS[getValue('vertAlign') ?? ''];
  const style = {
    fontFamily: name && !isSymbolFont(name) ? toFontFamily(name) : undefined,
    fontSize: sizePt ? `${sizePt * (verticalAlign ? SCRIPT_SIZE_RATIO : 1)}pt` : undefined,
    fontWeight: isToggleEnabled(getChild(font, 'b')) ? 'bold' : undefined,
    fontStyle: isToggleEnabled(getChild(font, 'i')) ? 'italic' : undefined,
    textDecoration: decorations.filter(Boolean).join(' ') || undefined,
    color: palette.readColor(getChild(font, 'color')),
    verticalAlign,
  };
  return omitBy(style, isUndefined);
}

function readFill(fill: OptionalElement, palette: Palette): string | undefined {
  const gradient = getChild(fill, 'gradientFill');
  if (gradient) {
    const stops = getChildren(gradient, 'stop').map(
      (stop) =>
        `${palette.readColor(stop.firstElementChild) ?? 'white'} ${100 * (getNumber(stop, 'position') ?? 0)}%`,
    );
    return `linear-gradient(${(getNumber(gradient, 'degree') ?? 0) + 90}deg, ${stops.join(', ')})`;
  }
  const pattern = getChild(fill, 'patternFill');
  const patternType = getString(pattern, 'patternType') ?? 'none';
  if (patternType === 'none') {
    return undefined;
  }
  const background = palette.readColor(getChild(pattern, 'bgColor')) ?? '#fff';
  const foreground =
    palette.readColor(getChild(pattern, 'fgColor')) ?? (patternType === 'solid' ? '#fff' : '#000');
  return mixColors(
    background,
    foreground,
    PATTERN_COVERAGES[patternType] ?? DEFAULT_PATTERN_COVERAGE,
  );
}

function readBoxStyle(
  background: string | undefined,
  border: OptionalElement,
  palette: Palette,
): BoxStyle | undefined {
  const readSide = (...localNames: string[]): string | undefined => {
    const side = localNames.map((localName) => getChild(border, localName)).find(Boolean);
    const line = BORDER_LINES[getString(side, 'style') ?? ''];
    return line && `${line} ${palette.readColor(getChild(side, 'color')) ?? 'black'}`;
  };
  const style = omitBy(
    {
      background,
      borderTop: readSide('top'),
      borderBottom: readSide('bottom'),
      borderInlineStart: readSide('left', 'start'),
      borderInlineEnd: readSide('right', 'end'),
      diagonalUp: getBoolean(border, 'diagonalUp') ? readSide('diagonal') : undefined,
      diagonalDown: getBoolean(border, 'diagonalDown') ? readSide('diagonal') : undefined,
    },
    isUndefined,
  );
  return Object.keys(style).length > 0 ? style : undefined;
}

function readAlignment(
  alignment: OptionalElement,
): Pick<
  CellFormat,
  | 'horizontalAlignment'
  | 'verticalAlignment'
  | 'isWrapped'
  | 'shrinksToFit'
  | 'indentLevel'
  | 'rotation'
> {
  const horizontalAlignment = getString(alignment, 'horizontal') ?? 'general';
  return {
    horizontalAlignment,
    verticalAlignment: getString(alignment, 'vertical') ?? 'bottom',
    isWrapped:
      getBoolean(alignment, 'wrapText') ?? ['justify', 'distributed'].includes(horizontalAlignment),
    shrinksToFit: getBoolean(alignment, 'shrinkToFit') ?? false,
    indentLevel: getNumber(alignment, 'indent') ?? 0,
    rotation: getNumber(alignment, 'textRotation') ?? 0,
  };
}

export function readDifferentialStyle(format: OptionalElement, palette: Palette): CellStyle {
  const conditionalNumberFormat = getString(getChild(format, 'numFmt'), 'formatCode');
  // A differential format keeps a solid fill's colour in `bgColor`.
  const background =
    palette.readColor(getChild(format, 'fill', 'patternFill', 'bgColor')) ??
    readFill(getChild(format, 'fill'), palette);
  return {
    ...(conditionalNumberFormat !== undefined && { conditionalNumberFormat }),
    text: readFontStyle(getChild(format, 'font'), palette),
    box: readBoxStyle(background, getChild(format, 'border'), palette),
  };
}

export function readStyles(root: OptionalElement, palette: Palette): WorkbookStyles {
  const [fonts, fills, borders, formats, numberFormats, differentialFormats] = [
    'fonts',
    'fills',
    'borders',
    'cellXfs',
    'numFmts',
    'dxfs',
  ].map((localName) => getChildren(getChild(root, localName)));
  const formatCodesById = new Map(
    numberFormats.map((format) => [getNumber(format, 'numFmtId'), getString(format, 'formatCode')]),
  );
  const defaultColor = readFontStyle(fonts.at(0), palette).color;

  const readCellFormat = (format: OptionalElement): CellFormat => {
    const [fontId, fillId, borderId, numberFormatId] = [
      'fontId',
      'fillId',
      'borderId',
      'numFmtId',
    ].map((name) => getNumber(format, name) ?? 0);
    const font = fonts.at(fontId);
    const fontName = getString(getChild(font, 'name'), 'val') ?? DEFAULT_FONT_NAME;
    const fontSizePt = getNumber(getChild(font, 'sz'), 'val') ?? DEFAULT_FONT_SIZE_PT;
    const { fontStyle = '', fontWeight = '', color, textDecoration } = readFontStyle(font, palette);
    return {
      ...readAlignment(getChild(format, 'alignment')),
      // A table style shows through the workbook's default text colour.
      text: omitBy(
        { color: color === defaultColor ? undefined : color, textDecoration },
        isUndefined,
      ),
      box: readBoxStyle(readFill(fills.at(fillId), palette), borders.at(borderId), palette),
      fontName,
      fontSizePt,
      cssFont: `${fontStyle} ${fontWeight} ${fontSizePt}pt ${toFontFamily(isSymbolFont(fontName) ? DEFAULT_FONT_NAME : fontName)}`,
      numberFormat: formatCodesById.get(numberFormatId) ?? getBuiltInNumberFormat(numberFormatId),
    };
  };
  return {
    defaultTextColor: defaultColor ?? 'black',
    cellFormats: formats.length > 0 ? formats.map(readCellFormat) : [readCellFormat(undefined)],
    differentialStyles: differentialFormats.map((format) => readDifferentialStyle(format, palette)),
  };
}
