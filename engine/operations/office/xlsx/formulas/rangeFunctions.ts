import { chunk, identity, maxBy, mean, minBy, sum } from 'es-toolkit';

import {
  compareValues,
  COMPARISONS,
  isErrorValue,
  toNumber,
  toText,
  type FormulaValue,
} from './formulaValues';
import { toWildcardSource } from './scalarFunctions';

/** Each argument holds the values of a range, or one value. */
type RangeFunction = (...ranges: FormulaValue[][]) => FormulaValue;

const CRITERION_OPERATOR_PATTERN = /^(<=|>=|<>|<|>|=)/;

function createAggregate(aggregate: (numbers: number[]) => number | undefined): RangeFunction {
  return (...ranges) => {
    const numbers = ranges.flat().filter((value) => typeof value === 'number');
    return numbers.some(isErrorValue) ? NaN : (aggregate(numbers) ?? 0);
  };
}

/** Logical functions ignore text and blank cells. */
function createLogical(combine: (conditions: FormulaValue[]) => boolean): RangeFunction {
  return (...ranges) => {
    const conditions = ranges
      .flat()
      .filter((value) => value !== undefined && typeof value !== 'string');
    return conditions.length === 0 || conditions.some(isErrorValue) ? NaN : combine(conditions);
  };
}

/** A criterion is a value, or text such as ">=5", "<>Paid" or "INV-*". */
function parseCriterion(criterion: FormulaValue = 0): (value: FormulaValue) => boolean {
  const operator = CRITERION_OPERATOR_PATTERN.exec(toText(criterion))?.[0] ?? '=';
  const operandText = toText(criterion).replace(CRITERION_OPERATOR_PATTERN, '');
  const operand = Number.isNaN(toNumber(operandText)) ? operandText : toNumber(operandText);
  if (operator !== '=' && operator !== '<>') {
    return (value) =>
      typeof value === typeof operand && COMPARISONS[operator](compareValues(value, operand));
  }
  const pattern = new RegExp(`^${toWildcardSource(toText(operand))}$`, 'is');
  return (value) => pattern.test(toText(value)) === (operator === '=');
}

/** The arguments alternate between a range and its criterion. */
function countMatches(...rangesAndCriteria: FormulaValue[][]): number {
  let indexes = [...(rangesAndCriteria.at(0) ?? []).keys()];
  for (const [values, criteria = []] of chunk(rangesAndCriteria, 2)) {
    const isMatch = parseCriterion(criteria[0]);
    indexes = indexes.filter((index) => isMatch(values[index]));
  }
  return indexes.length;
}

export const RANGE_FUNCTIONS: Partial<Record<string, RangeFunction>> = {
  AND: createLogical((conditions) => conditions.every(Boolean)),
  OR: createLogical((conditions) => conditions.some(Boolean)),
  SUM: createAggregate(sum),
  AVERAGE: createAggregate(mean),
  MIN: createAggregate((numbers) => minBy(numbers, identity)),
  MAX: createAggregate((numbers) => maxBy(numbers, identity)),
  COUNT: (...ranges) => ranges.flat().filter((value) => Number.isFinite(value)).length,
  COUNTA: (...ranges) => ranges.flat().filter((value) => value !== undefined).length,
  COUNTIF: countMatches,
  COUNTIFS: countMatches,
};
