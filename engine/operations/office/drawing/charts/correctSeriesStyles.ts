import type { EChartsType } from 'echarts/core';
import * as z from 'zod';

import { findElements } from '../../html/elements';
import { getChild, getDescendants, getString } from '../../package/xml';

const itemSchema = z.object({
  name: z.string().catch(''),
  itemStyle: z.object({ color: z.string() }).optional().catch(undefined),
});
const pieSchema = z.object({ type: z.literal('pie'), data: z.array(itemSchema) });

// This selector depends on the DOM of the pinned version of @aiden0z/pptx-renderer.
const LEGEND_ENTRY_SELECTOR = '.pptx-chart-custom-legend > div';

function listSeries(chart: EChartsType): unknown[] {
  return [chart.getOption().series ?? []].flat();
}

/** The renderer's legend shows theme colours for slices and points that have their own. */
export function correctLegendColors(chart: EChartsType): void {
  const items = listSeries(chart).flatMap(
    (series) => pieSchema.safeParse(series).data?.data ?? itemSchema.parse(series),
  );
  const chartElement = chart.getDom();
  for (const entry of findElements(
    chartElement.parentElement ?? chartElement,
    LEGEND_ENTRY_SELECTOR,
  )) {
    const color = items.find(({ name }) => name === entry.textContent)?.itemStyle?.color;
    if (!color) {
      continue;
    }
    for (const attribute of ['fill', 'stroke']) {
      for (const shape of entry.querySelectorAll(`[${attribute}]:not([${attribute}="none"])`)) {
        shape.setAttribute(attribute, color);
      }
    }
  }
}

/** The renderer draws every line solid, although dashes often set a forecast or a target apart. */
export function applyLineDashes(chart: EChartsType, chartXml: Element): void {
  const lineTypesByName = new Map<string | undefined, string>();
  for (const dash of getDescendants(chartXml, 'ser > spPr > ln > prstDash:not([val="solid"])')) {
    const name = getChild(dash.closest('ser'), 'tx')?.querySelector('v')?.textContent;
    lineTypesByName.set(name, /dash/i.test(getString(dash, 'val') ?? '') ? 'dashed' : 'dotted');
  }
  if (lineTypesByName.size > 0) {
    chart.setOption({
      series: listSeries(chart).map((series) => ({
        lineStyle: {
          type: lineTypesByName.get(itemSchema.parse(series).name) ?? 'solid',
          cap: 'butt',
        },
      })),
    });
  }
}
