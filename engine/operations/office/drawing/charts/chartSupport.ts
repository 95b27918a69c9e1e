import { getChild, getChildren, getDescendants, isToggleEnabled } from '../../package/xml';

// Error bars, logarithmic and scaled axes, the ranges of a line chart, and labels with own text.
const IGNORED_ELEMENT_SELECTOR = `trendline, errBars, logBase, dispUnits > *,
  lineChart > :is(upDownBars, hiLowLines) :not(ln) > ln > solidFill, datalabelsRange pt`;
// The renderer draws no label on these plots, and only values on bars.
const IGNORED_LABEL_SELECTOR = `
  :is(scatterChart, bubbleChart) > ser > dLbls :is(showVal, showCatName, showSerName, showBubbleSize),
  :is(barChart, bar3DChart) > ser > dLbls showSerName`;
// The renderer combines only plots of these types, and drops any other plot after its first.
const COMBINABLE_PLOT_PATTERN = /^(bar|line|area|stock)/;
const WORD_PATTERN = /[\p{L}\d]/u;

export function canDrawChart(chart: Element): boolean {
  return chart.querySelector('plotArea > :not(surfaceChart) > ser > :is(val, yVal) pt') !== null;
}

/** Tells whether a normalized chart holds information that the renderer does not draw. */
export function hasUndrawnDetails(chart: Element): boolean {
  const plots = getChildren(getChild(chart, 'chart', 'plotArea')).filter((plot) =>
    getChild(plot, 'ser'),
  );
  return (
    chart.querySelector(IGNORED_ELEMENT_SELECTOR) !== null ||
    getDescendants(chart, IGNORED_LABEL_SELECTOR).some(isToggleEnabled) ||
    getDescendants(chart, 'dLbl r > t').some(({ textContent }) => WORD_PATTERN.test(textContent)) ||
    (plots.length > 1 && plots.some(({ localName }) => !COMBINABLE_PLOT_PATTERN.test(localName)))
  );
}
