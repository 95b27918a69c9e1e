import { countBy, mean, once, sortBy } from 'es-toolkit';

import { getBoolean, getChildren, getNumber, getString } from '../../package/xml';
import { parseRange, type CellRange } from '../cellRanges';
import { getCell, getCellsInRange, type Cell, type Sheet } from '../Sheet';
import type { StyleLayer, Workbook } from '../Workbook';
import { mixColors, type Palette } from './Palette';

type Value = number | string;
type Predicate = (cell: Cell) => boolean;

const COMPARISONS: Partial<Record<string, (value: Value, first: Value, second: Value) => boolean>> =
  {
    equal: (value, first) => value === first,
    notEqual: (value, first) => value !== first,
    lessThan: (value, first) => value < first,
    lessThanOrEqual: (value, first) => value <= first,
    greaterThan: (value, first) => value > first,
    greaterThanOrEqual: (value, first) => value >= first,
    between: (value, first, second) => value >= first && value <= second,
    notBetween: (value, first, second) => value < first || value > second,
    containsText: (value, first) => String(value).includes(String(first)),
    notContains: (value, first) => !String(value).includes(String(first)),
    beginsWith: (value, first) => String(value).startsWith(String(first)),
    endsWith: (value, first) => String(value).endsWith(String(first)),
  };

/** Excel compares text without regard to case. */
function getComparedValue(cell: Cell): Value {
  return cell.value ?? cell.text.toLowerCase();
}

/** Reads a number, a string or an absolute reference. Other formulas are not evaluated. */
function readOperand(formula: string, sheet: Sheet): Value | undefined {
  if (/^"[^"]*"$/.test(formula)) {
    return formula.slice(1, -1).toLowerCase();
  }
  const reference = /^\$[A-Z]+\$\d+$/.test(formula) ? parseRange(formula) : undefined;
  const cell = reference && getCell(sheet, reference.firstRow, reference.firstColumn);
  return Number.isFinite(Number(formula)) ? Number(formula) : cell && getComparedValue(cell);
}

function createPredicate(
  rule: Element,
  cells: Cell[],
  sortedValues: number[],
  sheet: Sheet,
): Predicate | undefined {
  const type = getString(rule, 'type');
  if (type === 'duplicateValues' || type === 'uniqueValues') {
    const countsByValue = countBy(cells, getComparedValue);
    return (cell) => countsByValue[getComparedValue(cell)] > 1 === (type === 'duplicateValues');
  }
  if (type === 'aboveAverage') {
    const sign = getBoolean(rule, 'aboveAverage') === false ? -1 : 1;
    const average = mean(sortedValues);
    return ({ value = NaN }) => sign * (value - average) > 0;
  }
  if (type === 'top10') {
    const rank = getNumber(rule, 'rank') ?? 10;
    const count = Math.min(
      sortedValues.length,
      getBoolean(rule, 'percent') ? Math.floor((sortedValues.length * rank) / 100) || 1 : rank,
    );
    return ({ value = NaN }) =>
      getBoolean(rule, 'bottom')
        ? value <= sortedValues[count - 1]
        : value >= sortedValues[sortedValues.length - count];
  }
  const compare = COMPARISONS[getString(rule, 'operator') ?? ''];
  const [first, second = NaN] =
    type === 'cellIs'
      ? getChildren(rule, 'formula').map((formula) => readOperand(formula.textContent, sheet))
      : [getString(rule, 'text')?.toLowerCase()];
  return compare && first !== undefined
    ? (cell) => compare(getComparedValue(cell), first, second)
    : undefined;
}

function readThresholds(scale: Element, sortedValues: number[], sheet: Sheet): number[] {
  const minimum = sortedValues[0];
  const maximum = sortedValues[sortedValues.length - 1];
  return getChildren(scale, 'cfvo').map((threshold) => {
    const value = Number(readOperand(getString(threshold, 'val') ?? '', sheet));
    const valuesByType: Partial<Record<string, number>> = {
      min: minimum,
      max: maximum,
      percent: minimum + ((maximum - minimum) * value) / 100,
      percentile: sortedValues[Math.round(((sortedValues.length - 1) * value) / 100)],
    };
    return valuesByType[getString(threshold, 'type') ?? ''] ?? value;
  });
}

/** Returns the function that gives a value its background in a colour scale or data bar. */
function createScale(
  scale: Element,
  thresholds: number[],
  palette: Palette,
): (value: number) => string {
  const colors = getChildren(scale, 'color').map((color) => palette.readColor(color));
  return (value) => {
    const index = thresholds.length > 2 && value > thresholds[1] ? 1 : 0;
    const fraction = (value - thresholds[index]) / (thresholds[index + 1] - thresholds[index]) || 0;
    const [startColor = '#fff', endColor = '#fff'] = colors.slice(index);
    return scale.localName === 'dataBar'
      ? `linear-gradient(90deg, ${startColor}, ${mixColors(startColor, '#fff', 0.8)}) 0 / ${10 + 80 * Math.min(1, fraction)}% 80% no-repeat`
      : mixColors(startColor, endColor, fraction);
  };
}

function createRule(
  rule: Element,
  ranges: CellRange[],
  sheet: Sheet,
  workbook: Workbook,
): (cell: Cell) => ReturnType<StyleLayer['getStyles']> {
  const cells = ranges
    .flatMap((range) => getCellsInRange(sheet, range))
    .filter((cell) => cell.text);
  const sortedValues = cells
    .flatMap((cell) => cell.value ?? [])
    .sort((first, second) => first - second);
  const scale = rule.querySelector('colorScale, dataBar');
  const thresholds = scale ? readThresholds(scale, sortedValues, sheet) : [];
  if (scale && thresholds.every(Number.isFinite)) {
    const getBackground = createScale(scale, thresholds, workbook.palette);
    const text = getBoolean(scale, 'showValue') === false ? { display: 'none' } : {};
    return ({ value }) =>
      value === undefined ? [] : [{ text, box: { background: getBackground(value) } }];
  }
  const isMatch = createPredicate(rule, cells, sortedValues, sheet);
  const style = workbook.differentialStyles.at(getNumber(rule, 'dxfId') ?? Infinity);
  return (cell) => (style && isMatch?.(cell) ? [style] : []);
}

/** Returns the sheet's conditional formats, weakest first. Rules that need a formula engine are skipped. */
export function readConditionalLayers(sheet: Sheet, workbook: Workbook): StyleLayer[] {
  const rules = getChildren(sheet.root, 'conditionalFormatting').flatMap((group) =>
    getChildren(group, 'cfRule'),
  );
  return sortBy(rules, [(rule) => -(getNumber(rule, 'priority') ?? 0)]).map((rule) => {
    const ranges = (getString(rule.parentElement, 'sqref') ?? '')
      .split(' ')
      .flatMap((text) => parseRange(text) ?? []);
    const getRule = once(() => createRule(rule, ranges, sheet, workbook));
    return {
      ranges,
      getStyles(rowIndex, columnIndex) {
        const cell = getCell(sheet, rowIndex, columnIndex);
        return cell?.text ? getRule()(cell) : [];
      },
    };
  });
}
