import { registerPreprocessor, use as installExtension } from 'echarts/core';
import { SVGRenderer } from 'echarts/renderers';
import { isPlainObject, once } from 'es-toolkit';

/** Makes ECharts, which draws the renderer's charts, produce SVG with real text in one pass. */
export const configureCharts = once(() => {
  // The renderer creates its charts with the painter that is registered as "canvas".
  installExtension((registers) => {
    SVGRenderer({
      ...registers,
      registerPainter: (_name, painter) => registers.registerPainter('canvas', painter),
    });
  });
  registerPreprocessor((option) => {
    option.animation = false;
    // With `containLabel`, axis titles fall outside the chart and are cut off.
    for (const grid of [option.grid].flat().filter(isPlainObject)) {
      if (grid.containLabel) {
        Object.assign(grid, {
          containLabel: false,
          outerBoundsMode: 'same',
          outerBoundsContain: 'all',
        });
      }
    }
    for (const series of [option.series].flat().filter(isPlainObject)) {
      Object.assign(series, { animation: false, progressive: 0 });
    }
  });
});
