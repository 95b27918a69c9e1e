import type { EChartsType } from 'echarts/core';
import * as z from 'zod';

const itemSchema = z.object({
  name: z.string().catch(''),
  itemStyle: z.object({ color: z.string() }).optional().catch(undefined),
});
const seriesSchema = itemSchema.extend({
  type: z.string(),
  /** Empty unless every point is an object, as the slices of a pie are. */
  data: z.array(itemSchema).catch([]),
});

/** Returns the ECharts options that the renderer made of a chart's series. */
export function listDrawnSeries(chart: EChartsType): z.infer<typeof seriesSchema>[] {
  return z.array(seriesSchema).catch([]).parse(chart.getOption().series);
}
