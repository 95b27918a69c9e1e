import { FormulaEvaluator, UnsupportedFormulaError, type FormulaScope } from './FormulaEvaluator';

const ROWS = [
  ['Paid', 10, 45_352],
  ['Overdue', 30, undefined],
  ['paid', 20, NaN],
];
const DEFINITIONS: Record<string, string> = { limit: 'Sheet1!$B$3', amount: '$B1', loop: 'loop' };
const FIRST_CELL = { rowIndex: 0, columnIndex: 0 };
const SCOPE: FormulaScope = {
  usesEpoch1904: false,
  now: new Date(2024, 2, 15, 12),
  findTableColumn: () => undefined,
  findDefinition: (name) => DEFINITIONS[name],
  readRange: ({ firstRow, lastRow, firstColumn, lastColumn }, sheetName = 'Sheet1') =>
    sheetName === 'Sheet1'
      ? ROWS.slice(firstRow, lastRow + 1).flatMap((row) => row.slice(firstColumn, lastColumn + 1))
      : undefined,
};

function evaluateFormula(formula: string, cell = FIRST_CELL) {
  return new FormulaEvaluator(SCOPE).evaluateFormula(formula, { cell, origin: FIRST_CELL });
}

it.each([
  ['A1="PAID"', true],
  ['0.1+0.2=0.3', true],
  ['A1>99', true],
  ['C2=""', true],
  ['C2=0', true],
  ['-B1^2+50%', 100.5],
  ['A1&B1', 'Paid10'],
  ['MOD(-1,3)', 2],
  ['ROUND(-1.005,2)', -1.01],
  ['AND(B1<B2,NOT(ISBLANK(A1)))', true],
  ['AND(A1:C2)', true],
  ['IF(B1>5,,1)', undefined],
  ['ISNUMBER(SEARCH("over*e",A2))', true],
  ['ISERROR(FIND("p",A1))', true],
  ['C3>0', NaN],
  ['IFERROR(1/0,7)', 7],
  ['TODAY()-C1', 14],
  ['WEEKDAY(C1)', 6],
  ['WEEKDAY(C1,2)', 5],
  ['DAY(EDATE(DATE(2024,1,31),1))', 29],
  ['MAX(B:B)-AVERAGE(A1:B3)', 10],
  ['COUNTIF(A1:A3,A1)', 2],
  ['COUNTIFS(A1:A3,"<>Overdue",B1:B3,">=20")', 1],
  ['limit', 20],
])('evaluates %s to %p', (formula, expected) => {
  expect(evaluateFormula(formula)).toBe(expected);
});

it.each([
  ['A1', 30],
  ['$A1', 'Overdue'],
  ['A$1', 10],
  ['$A$1', 'Paid'],
  ['amount', 30],
  ['ROW()*10+COLUMN(B1)', 23],
  ['SUM($B$1:$B1)', 40],
])('evaluates %s, written for A1, to %p in B2', (formula, expected) => {
  expect(evaluateFormula(formula, { rowIndex: 1, columnIndex: 1 })).toBe(expected);
});

it.each(['VLOOKUP(A1,A:B,2)', 'B1:B3>5', 'Missing!A1', 'Sales[Amount]', 'unknown', 'loop', '1+'])(
  'refuses %s',
  (formula) => {
    expect(() => evaluateFormula(formula)).toThrow(UnsupportedFormulaError);
  },
);

it('reads an absolute range once for all the cells of a rule', () => {
  const readRange = jest.fn(() => [1, 2]);
  const evaluator = new FormulaEvaluator({ ...SCOPE, readRange });

  for (const rowIndex of [0, 1]) {
    evaluator.evaluateFormula('MAX($A$1:$A$2)', {
      cell: { rowIndex, columnIndex: 0 },
      origin: FIRST_CELL,
    });
  }

  expect(readRange).toHaveBeenCalledTimes(1);
});
