import type { CellPosition } from '../cellRanges';
import type { FormulaValue } from '../formulas/formulaValues';
import type { Sheet } from '../Sheet';

/** What one conditional format rule reads. */
export interface RuleContext {
  sheet: Sheet;
  /** Of the non-blank cells in the rule's ranges. */
  values: FormulaValue[];
  /** The numbers among `values`, ascending. */
  sortedNumbers: number[];
  /** Without `cell`, evaluates for the rule's first cell. Throws `UnsupportedFormulaError`. */
  evaluateFormula(formula: string, cell?: CellPosition): FormulaValue;
}
