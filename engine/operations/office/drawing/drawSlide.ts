import { renderSlide, type PresentationData, type SlideData } from '@aiden0z/pptx-renderer';
import type { EChartsType } from 'echarts/core';

import { cloneElement, findElements } from '../html/elements';
import { fitText } from '../html/fitText';
import { toFontFamily } from '../html/fonts';
import { createOmission } from '../html/omissions';
import { applyLineDashes } from './charts/applyLineDashes';
import { configureCharts } from './charts/configureCharts';
import { correctLegend } from './charts/correctLegend';
import { fitChartText } from './charts/fitChartText';
import { fitPlotArea } from './charts/fitPlotArea';
import { formatChartValues } from './charts/formatChartValues';
import type { PresentationBuilder } from './PresentationBuilder';

// These selectors depend on the DOM of the pinned version of @aiden0z/pptx-renderer.
const TEXT_BODY_SELECTOR = 'div[style*="flex-direction: column"][style*="padding"]';
const FAILED_NODE_SELECTOR =
  'div[style*="dashed rgb(255, 68, 68)"], div[style*="dashed rgb(255, 107, 107)"]';
const FAILED_CHART_TEXT = 'Chart render error';

function refineCharts(charts: EChartsType[], chartXmls: Element[]): void {
  for (const [index, chart] of charts.entries()) {
    // The lists differ where a chart failed or the slide's master has one.
    if (charts.length === chartXmls.length) {
      formatChartValues(chart, chartXmls[index]);
      applyLineDashes(chart, chartXmls[index]);
      fitPlotArea(chart, chartXmls[index]);
    }
    correctLegend(chart);
    fitChartText(chart);
  }
}

function addFontFallbacks(slide: HTMLElement): void {
  for (const { style } of findElements(slide, '[style*="font-family"]')) {
    const [firstFamily] = style.fontFamily.split(',');
    style.fontFamily = toFontFamily(firstFamily.replaceAll('"', ''));
  }
}

function revealClippedContent(slide: HTMLElement): void {
  for (const textBody of findElements(slide, TEXT_BODY_SELECTOR)) {
    if (textBody.style.overflowY === 'hidden') {
      fitText(textBody);
    }
    textBody.style.overflow = 'visible';
  }
  // Rows grow with their text beyond the height that the file states for the table.
  for (const table of findElements(slide, 'table')) {
    table.parentElement?.style.setProperty('overflow', 'visible');
  }
}

/** The later steps look for a picture fill's URL in `href`. */
function removeXlinkNamespace(slide: HTMLElement): void {
  for (const image of slide.querySelectorAll('image')) {
    const url = image.href.baseVal;
    image.removeAttributeNS('http://www.w3.org/1999/xlink', 'href');
    image.setAttribute('href', url);
  }
}

function markFailedNodes(slide: HTMLElement): void {
  for (const element of findElements(slide, 'div')) {
    const isFailedChart = element.firstChild?.nodeValue === FAILED_CHART_TEXT;
    if (isFailedChart || element.matches(FAILED_NODE_SELECTOR)) {
      element.replaceChildren(createOmission(isFailedChart ? 'chart' : 'object'));
    }
  }
}

/** Returns a slide as a static element that is not connected. */
export async function drawSlide(
  presentation: PresentationData,
  slide: SlideData,
  { urlsByMediaPath: mediaUrlCache, chartsBySlidePath }: PresentationBuilder,
  layoutRoot: HTMLElement,
): Promise<HTMLElement> {
  configureCharts();
  // A hidden WebView gets no animation frames. The renderer draws charts in the first frame, which
  // is run below, and repeats its autofit in the second, which never is.
  const frameCallbacks: FrameRequestCallback[] = [];
  window.requestAnimationFrame = (callback) => frameCallbacks.push(callback);
  const chartInstances = new Set<EChartsType>();
  // Without layout the renderer skips its autofit, which shrinks text to as little as 6%.
  document.body.hidden = true;
  let handle;
  try {
    handle = renderSlide(presentation, slide, { mediaUrlCache, chartInstances, pdfjs: false });
  } finally {
    document.body.hidden = false;
  }

  const { element } = handle;
  layoutRoot.append(element);
  for (const callback of frameCallbacks.splice(0)) {
    callback(performance.now());
  }
  await handle.ready;
  refineCharts([...chartInstances], chartsBySlidePath.get(slide.slidePath) ?? []);
  addFontFallbacks(element);
  revealClippedContent(element);
  removeXlinkNamespace(element);
  markFailedNodes(element);
  // Disposing of the handle empties its charts.
  const staticElement = cloneElement(element);
  handle.dispose();
  element.remove();
  return staticElement;
}
