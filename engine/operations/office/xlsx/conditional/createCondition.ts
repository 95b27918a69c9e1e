import { countBy, mean, meanBy } from 'es-toolkit';

import { getBoolean, getChildren, getNumber, getString } from '../../package/xml';
import type { CellPosition } from '../cellRanges';
import { compareValues, isErrorValue, isTrue, type FormulaValue } from '../formulas/formulaValues';
import { getCell } from '../Sheet';
import type { RuleContext } from './RuleContext';

type ValueCondition = (value: FormulaValue, cell: CellPosition) => boolean;

/** Each receives the results of comparing the cell with the rule's operands. */
const OPERATORS: Partial<Record<string, (...orders: number[]) => boolean>> = {
  equal: (order) => order === 0,
  notEqual: (order) => order !== 0,
  lessThan: (order) => order < 0,
  lessThanOrEqual: (order) => order <= 0,
  greaterThan: (order) => order > 0,
  greaterThanOrEqual: (order) => order >= 0,
  // The bounds can be in either order.
  between: (firstOrder, secondOrder) => firstOrder * secondOrder <= 0,
  notBetween: (firstOrder, secondOrder) => firstOrder * secondOrder > 0,
};
const DEFAULT_RANK = 10;

function createCountCondition(isDuplicateRule: boolean, { values }: RuleContext): ValueCondition {
  const toKey = (value: FormulaValue): string => `=${String(value).toLowerCase()}`;
  const countsByKey = countBy(values, toKey);
  return (value) => value !== undefined && countsByKey[toKey(value)] > 1 === isDuplicateRule;
}

function createAverageCondition(rule: Element, { sortedNumbers }: RuleContext): ValueCondition {
  const sign = getBoolean(rule, 'aboveAverage') === false ? -1 : 1;
  const average = mean(sortedNumbers);
  const deviation = Math.sqrt(meanBy(sortedNumbers, (number) => (number - average) ** 2));
  const minDistance = (getNumber(rule, 'stdDev') ?? 0) * deviation;
  const includesAverage = getBoolean(rule, 'equalAverage') ?? false;
  return (value) =>
    typeof value === 'number' &&
    (sign * (value - average) > minDistance || (includesAverage && value === average));
}

function createRankCondition(rule: Element, { sortedNumbers }: RuleContext): ValueCondition {
  const rank = getNumber(rule, 'rank') ?? DEFAULT_RANK;
  const count = getBoolean(rule, 'percent')
    ? Math.max(1, Math.floor((sortedNumbers.length * rank) / 100))
    : rank;
  const rankedNumbers = new Set<FormulaValue>(
    getBoolean(rule, 'bottom') ? sortedNumbers.slice(0, count) : sortedNumbers.slice(-count),
  );
  return (value) => rankedNumbers.has(value);
}

function createValueCondition(rule: Element, context: RuleContext): ValueCondition {
  const formulas = [...getChildren(rule, 'formula'), ...getChildren(rule, 'f')].map(
    ({ textContent }) => textContent,
  );
  const type = getString(rule, 'type');
  switch (type) {
    case 'duplicateValues':
    case 'uniqueValues':
      return createCountCondition(type === 'duplicateValues', context);
    case 'aboveAverage':
      return createAverageCondition(rule, context);
    case 'top10':
      return createRankCondition(rule, context);
    case 'cellIs': {
      const isSatisfied = OPERATORS[getString(rule, 'operator') ?? ''];
      return (value, cell) => {
        const operands = formulas.map((formula) => context.evaluateFormula(formula, cell));
        const orders = operands.map((operand) => compareValues(value, operand));
        return ![value, ...operands].some(isErrorValue) && Boolean(isSatisfied?.(...orders));
      };
    }
    default:
      // Excel saves its rules for text, dates, blanks and errors with an equivalent formula.
      return (_value, cell) => isTrue(context.evaluateFormula(formulas.at(0) ?? '', cell));
  }
}

/** Returns the test of a rule that gives one format to the cells that meet it. */
export function createCondition(
  rule: Element,
  context: RuleContext,
): (cell: CellPosition) => boolean {
  const isSatisfied = createValueCondition(rule, context);
  return (cell) =>
    isSatisfied(getCell(context.sheet, cell.rowIndex, cell.columnIndex)?.storedValue, cell);
}
