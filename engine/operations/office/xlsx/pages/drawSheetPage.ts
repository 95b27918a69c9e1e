import { compact, sumBy } from 'es-toolkit';

import { applyStyle, createElement, toPx, toRectStyle } from '../../html/elements';
import { createOmission } from '../../html/omissions';
import { getBoolean, getChild } from '../../package/xml';
import type { Axis } from '../Axis';
import { INCOMPLETE_CLASS_NAME } from './drawCellBoxes';
import { drawCells } from './drawCells';
import { drawHeaderOrFooter } from './drawHeaderOrFooter';
import { toRange, type PagePlan } from './planPages';
import type { PrintedSheet } from './PrintedSheet';
import type { Interval } from './splitIntoBands';

interface PagePosition {
  fileName: string;
  pageNumber: number;
  pageCount: number;
  isFirstOfSheet: boolean;
}

const HEADER_FONT_SIZE = '10pt';
// Inside the frame of the cells that it refers to, the label would cover their values.
const OMISSION_LABEL_STYLE = {
  position: 'absolute',
  top: 'calc(100% + 4px)',
  width: '200px',
  height: '16px',
};

function getTotalExtent(axis: Axis, intervals: Interval[]): number {
  return sumBy(intervals, ({ first, last }) => axis.getExtent(first, last));
}

function drawGrid(sheet: PrintedSheet, plan: PagePlan): HTMLElement {
  const { setup, isRightToLeft } = sheet;
  const { printableRect } = plan;
  const [rowIntervals, columnIntervals] = [plan.rows, plan.columns].map(({ titles, body }) =>
    compact([titles, body]),
  );
  const width = getTotalExtent(sheet.columns, columnIntervals);
  const height = getTotalExtent(sheet.rows, rowIntervals);
  // One column or row can be larger than the page.
  const scale = Math.min(plan.scale, printableRect.width / width, printableRect.height / height);
  const x =
    printableRect.x +
    (printableRect.width - width * scale) *
      (setup.isCenteredHorizontally ? 0.5 : Number(isRightToLeft));
  const y =
    printableRect.y +
    (printableRect.height - height * scale) * (setup.isCenteredVertically ? 0.5 : 0);
  const strips = rowIntervals.map((rows) =>
    createElement(
      'div',
      { display: 'flex' },
      columnIntervals.map((columns) => drawCells(sheet, toRange(rows, columns))),
    ),
  );
  const style = {
    ...toRectStyle({ x, y, width, height }),
    transform: `scale(${scale})`,
    transformOrigin: '0 0',
    direction: isRightToLeft ? 'rtl' : 'ltr',
  };
  const grid = createElement('div', style, strips);
  if (grid.querySelector(`.${INCOMPLETE_CLASS_NAME}`)) {
    grid.append(createElement('div', OMISSION_LABEL_STYLE, [createOmission('formatting')]));
  }
  return grid;
}

function drawMarginText(
  kind: 'Header' | 'Footer',
  sheet: PrintedSheet,
  { printableRect, scale }: PagePlan,
  position: PagePosition,
): HTMLElement {
  const definitions = getChild(sheet.root, 'headerFooter');
  const parity =
    getBoolean(definitions, 'differentOddEven') && position.pageNumber % 2 === 0 ? 'even' : 'odd';
  const variant =
    getBoolean(definitions, 'differentFirst') && position.isFirstOfSheet ? 'first' : parity;
  const values = {
    P: String(position.pageNumber),
    N: String(position.pageCount),
    A: sheet.name,
    F: position.fileName,
  };
  const element = drawHeaderOrFooter(
    getChild(definitions, variant + kind)?.textContent ?? '',
    values,
    (partCode) =>
      sheet.headerPictures.get(
        partCode + kind[0] + (variant === 'odd' ? '' : variant.toUpperCase()),
      ),
  );
  const { header, footer } = sheet.setup.margins;
  applyStyle(element, {
    position: 'absolute',
    left: toPx(printableRect.x),
    width: toPx(printableRect.width / scale),
    fontSize: HEADER_FONT_SIZE,
    transform: `scale(${scale})`,
    ...(kind === 'Header'
      ? { top: toPx(header), transformOrigin: 'top left' }
      : { bottom: toPx(footer), transformOrigin: 'bottom left', alignItems: 'end' }),
  });
  return element;
}

export function drawSheetPage(
  sheet: PrintedSheet,
  plan: PagePlan,
  position: PagePosition,
): HTMLElement {
  return createElement('div', {}, [
    drawMarginText('Header', sheet, plan, position),
    drawGrid(sheet, plan),
    drawMarginText('Footer', sheet, plan, position),
  ]);
}
