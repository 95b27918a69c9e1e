import { identity, maxBy, minBy } from 'es-toolkit';

import type { Size } from '../../../../src/core/geometry/shapes';
import { applyStyle, createSvgElement, toPx, toSizeStyle } from '../html/elements';
import { getChild, getDescendants, getNumber, getString } from '../package/xml';
import { parseRange } from './cellRanges';
import type { SheetObject } from './drawSheetObjects';
import { readSeriesCells } from './readSeriesCells';
import { findMerge, getRangeRect, type Sheet } from './Sheet';
import type { Workbook } from './Workbook';

const PADDING_PX = 3;
const DEFAULT_COLOR = '#376092';
const COLUMN_WIDTH_FRACTION = 0.8;

/** `group` is the `sparklineGroup` that gives the type, colour and axis. */
function drawSparkline(
  values: (number | undefined)[],
  size: Size,
  group: Element,
  { palette }: Workbook,
): Element {
  const type = getString(group, 'type') ?? 'line';
  // A win/loss sparkline shows only the sign of each value.
  const points = values.flatMap((value, index) =>
    value === undefined ? [] : { index, value: type === 'stacked' ? Math.sign(value) : value },
  );
  const axisValues = [...points.map(({ value }) => value), ...(type === 'line' ? [] : [0])];
  const minimum = getNumber(group, 'manualMin') ?? minBy(axisValues, identity) ?? 0;
  const maximum = getNumber(group, 'manualMax') ?? maxBy(axisValues, identity) ?? 0;
  const slotWidth = size.width / values.length;
  const getX = (index: number): number => (index + 0.5) * slotWidth;
  const getY = (value: number): number =>
    size.height * (maximum === minimum ? 0.5 : (maximum - value) / (maximum - minimum));

  const segments = points.map(({ index, value }, position) => {
    const command = position === 0 ? 'M' : 'L';
    return type === 'line'
      ? `${command}${getX(index)} ${getY(value)}`
      : `M${getX(index)} ${getY(Math.max(0, minimum))}V${getY(value)}`;
  });
  const svg = createSvgElement('svg');
  applyStyle(svg, {
    ...toSizeStyle(size),
    display: 'block',
    margin: toPx(PADDING_PX),
    overflow: 'visible',
  });
  svg.append(
    createSvgElement('path', {
      d: segments.join(''),
      fill: 'none',
      stroke: palette.readColor(getChild(group, 'colorSeries')) ?? DEFAULT_COLOR,
      'stroke-width': String(type === 'line' ? 1 : slotWidth * COLUMN_WIDTH_FRACTION),
    }),
  );
  return svg;
}

/** Draws the small charts that Excel shows inside single cells. */
export function drawSparklines(sheet: Sheet, workbook: Workbook): SheetObject[] {
  const objects = [];
  for (const sparkline of getDescendants(sheet.root, 'sparkline')) {
    const group = sparkline.closest('sparklineGroup');
    const cellRange = parseRange(getChild(sparkline, 'sqref')?.textContent);
    if (!group || !cellRange) {
      continue;
    }
    const position = { rowIndex: cellRange.firstRow, columnIndex: cellRange.firstColumn };
    const range = findMerge(sheet, position) ?? cellRange;
    const rect = getRangeRect(sheet, range);
    const size = { width: rect.width - 2 * PADDING_PX, height: rect.height - 2 * PADDING_PX };
    const cells = readSeriesCells(getChild(sparkline, 'f')?.textContent ?? '', workbook);
    const values = cells.map(({ value }) => value);
    if (size.width > 0 && size.height > 0 && values.some((value) => value !== undefined)) {
      objects.push({ element: drawSparkline(values, size, group, workbook), rect, range });
    }
  }
  return objects;
}
