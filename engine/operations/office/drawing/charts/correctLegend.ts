import type { EChartsType } from 'echarts/core';

import { applyStyle, getChildElements } from '../../html/elements';
import { listDrawnSeries } from './listDrawnSeries';

// This selector depends on the DOM of the pinned version of @aiden0z/pptx-renderer.
const LEGEND_SELECTOR = '.pptx-chart-custom-legend';

/** The renderer shows theme colours for slices and points that have their own. */
function correctColors(legend: HTMLElement, chart: EChartsType): void {
  const items = listDrawnSeries(chart).flatMap((series) =>
    series.type === 'pie' ? series.data : series,
  );
  for (const entry of getChildElements(legend)) {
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

/** The renderer puts the entries of a horizontal legend in one row, which the chart cuts off. */
function wrapEntries(legend: HTMLElement): void {
  applyStyle(legend, {
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: '0',
    width: legend.style.width || 'max-content',
    maxWidth: '100%',
  });
}

export function correctLegend(chart: EChartsType): void {
  const legend = chart.getDom().parentElement?.querySelector<HTMLElement>(LEGEND_SELECTOR);
  if (!legend) {
    return;
  }
  correctColors(legend, chart);
  if (legend.style.flexDirection === 'row') {
    wrapEntries(legend);
  }
}
