import Papa from 'papaparse';

// Without it, Excel reads the file in the system's legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';
const NUMBER = String.raw`[.,]?\d[\d.,']*([eE][-+]?\d+)?`;
const AMOUNT = String.raw`\p{Sc}?(\d{1,3} )*${NUMBER} ?[%\p{Sc}]?`;
const MINUS_SIGN_PATTERN = new RegExp(`^[-−–] ?(?=${AMOUNT}$)`, 'u');
// A first character that starts a formula, unless the cell is only signs or a signed number.
const FORMULA_PATTERN = new RegExp(
  `^(?!([-+]+|-${AMOUNT}|[+]${NUMBER}%?)$)[-=+@\t\r＝＋－＠]`,
  'u',
);

/** Writes RFC 4180 CSV. A cell that a spreadsheet would evaluate gets a leading apostrophe. */
export function writeCsv(rows: string[][]): string {
  const cells = rows.map((row) => row.map((cell) => cell.replace(MINUS_SIGN_PATTERN, '-')));
  return `${BYTE_ORDER_MARK}${Papa.unparse(cells, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}
