/** Excel's 60 built-in table styles are not stored in files. Each family has seven colours. */
import type { Style } from '../../html/elements';
import type { Palette } from './Palette';
import type { CellStyle } from './readStyles';

/** Styles by region: "wholeTable", "firstRowStripe", "headerRow", "totalRow" and so on. */
export type TableStyle = Partial<Record<string, CellStyle>>;

const STYLES_PER_FAMILY = 7;
const DARK_THEME_INDEX = 1;
const THEME_INDEX_BEFORE_ACCENTS = 3;

function createGrid(line: string): Style {
  return { borderTop: line, borderBottom: line, borderInlineStart: line, borderInlineEnd: line };
}

export function getBuiltInTableStyle(name: string, palette: Palette): TableStyle {
  const [, weight, styleNumber] = /^TableStyle(Light|Medium|Dark)(\d+)$/.exec(name) ?? [];
  const accentNumber = (Number(styleNumber) - 1) % STYLES_PER_FAMILY;
  const familyNumber = Math.ceil(Number(styleNumber) / STYLES_PER_FAMILY);
  const getColor = (tint = 0): string =>
    palette.getThemeColor(
      accentNumber ? THEME_INDEX_BEFORE_ACCENTS + accentNumber : DARK_THEME_INDEX,
      tint,
    ) ?? 'gray';
  const createFill = (tint: number, borders: Style = {}): CellStyle => ({
    box: { background: getColor(tint), ...borders },
  });
  const line = `1px solid ${getColor()}`;
  const lightLine = `1px solid ${getColor(0.4)}`;
  const bold = { fontWeight: 'bold' };
  const solidHeader = { ...createFill(0), text: { ...bold, color: 'white' } };
  const plainHeader = { box: { borderTop: line, borderBottom: line }, text: bold };
  const blackHeader = { ...solidHeader, box: { background: 'black' } };
  const stylesByFamily: Partial<Record<string, TableStyle>> = {
    Light1: { headerRow: plainHeader, firstRowStripe: createFill(0.8) },
    Light2: { headerRow: solidHeader, wholeTable: { box: { borderBottom: line } } },
    Light3: {
      headerRow: plainHeader,
      wholeTable: { box: createGrid(line) },
      firstRowStripe: createFill(0.8),
    },
    Medium1: {
      headerRow: solidHeader,
      wholeTable: { box: { borderBottom: lightLine } },
      firstRowStripe: createFill(0.8),
    },
    Medium2: {
      headerRow: solidHeader,
      totalRow: solidHeader,
      wholeTable: createFill(0.8, createGrid('1px solid white')),
      firstRowStripe: createFill(0.6),
    },
    Medium3: { headerRow: solidHeader, firstRowStripe: { box: { background: '#d9d9d9' } } },
    Medium4: {
      headerRow: { text: bold },
      wholeTable: createFill(0.8, createGrid(lightLine)),
      firstRowStripe: createFill(0.6),
    },
    Dark1: {
      headerRow: blackHeader,
      wholeTable: { ...createFill(0), text: { color: 'white' } },
      firstRowStripe: createFill(-0.25),
    },
    Dark2: { headerRow: blackHeader, wholeTable: createFill(0.8), firstRowStripe: createFill(0.6) },
  };
  const style = stylesByFamily[`${weight}${familyNumber}`];
  const totalRow = { box: { borderTop: `3px double ${getColor()}` }, text: bold };
  return style
    ? { totalRow, firstColumn: { text: bold }, lastColumn: { text: bold }, ...style }
    : {};
}
