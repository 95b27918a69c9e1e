import { once, sortBy } from 'es-toolkit';

import { getBoolean, getChild, getDescendants, getNumber, getString } from '../../package/xml';
import { parseRange, uniteRanges, type CellPosition, type CellRange } from '../cellRanges';
import { createFormulaScope } from '../formulas/createFormulaScope';
import { FormulaEvaluator, UnsupportedFormulaError } from '../formulas/FormulaEvaluator';
import { getCell, getCellsInRange, type Sheet } from '../Sheet';
import { readDifferentialStyle, type CellStyle } from '../styles/readStyles';
import type { Workbook } from '../Workbook';
import { createCondition } from './createCondition';
import { createScale } from './createScale';
import type { RuleContext } from './RuleContext';

export interface ConditionalRule {
  ranges: CellRange[];
  /** Whether a cell that meets the rule skips the weaker ones. */
  stopsIfTrue: boolean;
  /** Returns undefined for a cell that does not meet the rule. */
  getStyle: (cell: CellPosition) => CellStyle | undefined;
}

// A data bar in the sheet's extension list only adds options to a rule outside it.
const RULE_SELECTOR = 'cfRule:not(ext [type="dataBar"])';

function createRuleContext(
  ranges: CellRange[],
  sheet: Sheet,
  evaluator: FormulaEvaluator,
): RuleContext {
  const cells = ranges.flatMap((range) => getCellsInRange(sheet, range));
  const { firstRow, firstColumn } = uniteRanges(ranges);
  const origin = { rowIndex: firstRow, columnIndex: firstColumn };
  return {
    sheet,
    values: cells.flatMap((cell) => cell.storedValue ?? []),
    sortedNumbers: cells
      .flatMap((cell) => cell.value ?? [])
      .sort((first, second) => first - second),
    evaluateFormula: (formula, cell = origin) =>
      evaluator.evaluateFormula(formula, { cell, origin }),
  };
}

function createStyleGetter(
  rule: Element,
  { palette, differentialStyles }: Workbook,
  context: RuleContext,
): ConditionalRule['getStyle'] {
  const scale = rule.querySelector('colorScale, dataBar, iconSet');
  if (scale) {
    const getScaleStyle = createScale(scale, palette, context);
    return ({ rowIndex, columnIndex }) => {
      const value = getCell(context.sheet, rowIndex, columnIndex)?.value;
      return value === undefined ? undefined : getScaleStyle(value);
    };
  }
  const isSatisfied = createCondition(rule, context);
  const style =
    differentialStyles.at(getNumber(rule, 'dxfId') ?? Infinity) ??
    readDifferentialStyle(getChild(rule, 'dxf'), palette);
  return (cell) => (isSatisfied(cell) ? style : undefined);
}

function readRule(
  rule: Element,
  sheet: Sheet,
  workbook: Workbook,
  evaluator: FormulaEvaluator,
): ConditionalRule {
  const group = rule.parentElement;
  const rangeList = getString(group, 'sqref') ?? getChild(group, 'sqref')?.textContent ?? '';
  const ranges = rangeList.split(' ').flatMap((text) => parseRange(text) ?? []);
  const getStyleGetter = once(() =>
    createStyleGetter(rule, workbook, createRuleContext(ranges, sheet, evaluator)),
  );
  let isSupported = true;
  return {
    ranges,
    stopsIfTrue: getBoolean(rule, 'stopIfTrue') ?? false,
    getStyle(cell) {
      try {
        return isSupported ? getStyleGetter()(cell) : { isIncomplete: true };
      } catch (error) {
        if (!(error instanceof UnsupportedFormulaError)) {
          throw error;
        }
        isSupported = false;
        return { isIncomplete: true };
      }
    },
  };
}

/** Returns the sheet's conditional formats, strongest first. */
export function readConditionalRules(sheet: Sheet, workbook: Workbook): ConditionalRule[] {
  const evaluator = new FormulaEvaluator(createFormulaScope(sheet, workbook));
  return sortBy(getDescendants(sheet.root, RULE_SELECTOR), [
    (rule) => getNumber(rule, 'priority') ?? 0,
  ]).map((rule) => readRule(rule, sheet, workbook, evaluator));
}
