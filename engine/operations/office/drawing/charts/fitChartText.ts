import type { EChartsType } from 'echarts/core';
import { clamp, maxBy } from 'es-toolkit';
import * as z from 'zod';

const categoryAxisSchema = z.object({
  type: z.literal('category'),
  data: z.array(z.coerce.string()).min(1),
  axisLabel: z.object({ show: z.literal(true), fontSize: z.number(), rotate: z.number() }),
});
const titleSchema = z.object({
  text: z.string(),
  textStyle: z.object({
    fontSize: z.number(),
    /** The styles of the title's runs. */
    rich: z.optional(z.record(z.string(), z.object({ fontSize: z.optional(z.number()) }))),
  }),
});

// Estimates: the mean glyph width in ems, and the plot's share of the chart's width.
const GLYPH_WIDTH_EM = 0.55;
const PLOT_WIDTH_FRACTION = 0.85;
const MIN_SLANTED_SLOT_EM = 1.5;
const MIN_LABEL_SIZE_PX = 9;

function getMaxWidthEm(texts: string[]): number {
  return (maxBy(texts, (text) => text.length)?.length ?? 0) * GLYPH_WIDTH_EM;
}

/** Wraps, rotates, shrinks and finally skips category labels that would overlap. */
function fitCategoryLabels(
  chart: EChartsType,
  { data: labels, axisLabel }: z.infer<typeof categoryAxisSchema>,
): void {
  const slotWidth = (chart.getWidth() * PLOT_WIDTH_FRACTION) / labels.length;
  const slotEm = slotWidth / axisLabel.fontSize;
  if (getMaxWidthEm(labels) <= slotEm) {
    return;
  }
  if (
    axisLabel.rotate === 0 &&
    getMaxWidthEm(labels.flatMap((label) => label.split(/\s/))) <= slotEm
  ) {
    chart.setOption({ xAxis: { axisLabel: { interval: 0, width: slotWidth, overflow: 'break' } } });
    return;
  }
  const fontSize = clamp(
    slotWidth / MIN_SLANTED_SLOT_EM,
    Math.min(MIN_LABEL_SIZE_PX, axisLabel.fontSize),
    axisLabel.fontSize,
  );
  const skippedLabelCount = Math.round((fontSize * MIN_SLANTED_SLOT_EM) / slotWidth + 0.3) - 1;
  chart.setOption({
    xAxis: {
      axisLabel: {
        fontSize,
        rotate: axisLabel.rotate || 45,
        interval: Math.max(0, skippedLabelCount),
      },
    },
  });
}

/** Keeps a chart's title and category labels legible, as Office does. */
export function fitChartText(chart: EChartsType): void {
  const option = chart.getOption();
  const axis = categoryAxisSchema.safeParse([option.xAxis].flat()[0]).data;
  if (axis) {
    fitCategoryLabels(chart, axis);
  }
  const title = titleSchema.safeParse([option.title].flat()[0]).data;
  if (title) {
    wrapTitle(chart, title);
  }
}

function wrapTitle(chart: EChartsType, { text, textStyle }: z.infer<typeof titleSchema>): void {
  const styles = [textStyle, ...Object.values(textStyle.rich ?? {})];
  const fontSize = Math.max(...styles.map((style) => style.fontSize ?? 0));
  // ECharts marks styled text up as "{name|text}".
  const lines = text.replace(/\{\w+\||\}/g, '').split('\n');
  if (getMaxWidthEm(lines) * fontSize > chart.getWidth()) {
    const width = chart.getWidth() * PLOT_WIDTH_FRACTION;
    chart.setOption({
      title: { left: '50%', textAlign: 'center', textStyle: { width, overflow: 'break' } },
    });
  }
}
