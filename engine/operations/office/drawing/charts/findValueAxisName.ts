import type { EChartsType } from 'echarts/core';
import * as z from 'zod';

const categoryAxesSchema = z.array(z.object({ type: z.literal('category') })).min(1);

/** Returns the option name of the axis that crosses the categories, if the chart has such axes. */
export function findValueAxisName(chart: EChartsType): 'xAxis' | 'yAxis' | undefined {
  const { xAxis, yAxis } = chart.getOption();
  if (categoryAxesSchema.safeParse(xAxis).success) {
    return 'yAxis';
  }
  return categoryAxesSchema.safeParse(yAxis).success ? 'xAxis' : undefined;
}
