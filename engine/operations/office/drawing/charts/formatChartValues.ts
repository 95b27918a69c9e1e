import type { EChartsType } from 'echarts/core';
import { uniq } from 'es-toolkit';

import { formatValue } from '../../package/numberFormats';
import { getDescendants, getString } from '../../package/xml';
import { findValueAxisName } from './findValueAxisName';

function createFormatter(formatCode: string): (value: unknown) => string {
  return (value) =>
    typeof value === 'number' ? formatValue(value, formatCode, false).text.trim() : '';
}

function getOwnFormatCode(parent: Element, ownerName: string): string | undefined {
  return getString(parent.querySelector(`${ownerName} > numFmt[sourceLinked="0"]`), 'formatCode');
}

/**
 * Applies the number format of a bar, line or area chart to its value axis and data labels. The
 * renderer's own formatting drops currency symbols and units.
 */
export function formatChartValues(chart: EChartsType, chartXml: Element): void {
  const series = getDescendants(chartXml, 'ser');
  const dataCodes = uniq(
    series.map((element) => element.querySelector('val formatCode')?.textContent ?? 'General'),
  );
  const hasOneValueAxis = getDescendants(chartXml, 'valAx').length === 1;
  const axisName = findValueAxisName(chart);
  if (
    !axisName ||
    dataCodes.length !== 1 ||
    !hasOneValueAxis ||
    chartXml.querySelector('stockChart, [val="percentStacked"]')
  ) {
    return;
  }
  const axisCode = getOwnFormatCode(chartXml, 'valAx') ?? dataCodes[0];
  const labelCodes = series.map((element) => getOwnFormatCode(element, 'dLbls') ?? dataCodes[0]);
  if ([axisCode, ...labelCodes].every((code) => code === 'General')) {
    return;
  }
  const drawnSeriesCount = [chart.getOption().series].flat().length;
  chart.setOption({
    [axisName]: { axisLabel: { formatter: createFormatter(axisCode) } },
    series: labelCodes.slice(0, drawnSeriesCount).map((code) => ({
      label: { formatter: ({ value }: { value: unknown }) => createFormatter(code)(value) },
    })),
  });
}
