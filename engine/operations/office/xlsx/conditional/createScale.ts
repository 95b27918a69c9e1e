import { clamp } from 'es-toolkit';

import { getBoolean, getChildren, getNumber, getString } from '../../package/xml';
import { toNumber } from '../formulas/formulaValues';
import { mixColors, type Palette } from '../styles/Palette';
import type { CellStyle } from '../styles/readStyles';
import { findIcon } from './iconSets';
import type { RuleContext } from './RuleContext';

type Scale = (value: number) => CellStyle;

const DEFAULT_ICON_SET = '3TrafficLights1';
const NEGATIVE_BAR_COLOR = '#f00';

function getPercentile(sortedNumbers: number[], percent: number): number {
  const position = ((sortedNumbers.length - 1) * clamp(percent, 0, 100)) / 100;
  const lower = sortedNumbers[Math.floor(position)];
  return lower + (sortedNumbers[Math.ceil(position)] - lower) * (position % 1);
}

/** Returns the value that a `cfvo` element stands for. */
function readThreshold(threshold: Element, context: RuleContext): number {
  const { sortedNumbers } = context;
  const minimum = sortedNumbers[0];
  const maximum = sortedNumbers[sortedNumbers.length - 1];
  const type = getString(threshold, 'type');
  if (type === 'min' || type === 'max') {
    return type === 'min' ? minimum : maximum;
  }
  const formula = getString(threshold, 'val') ?? threshold.textContent;
  const value = toNumber(context.evaluateFormula(formula));
  if (type === 'percent') {
    return minimum + ((maximum - minimum) * value) / 100;
  }
  return type === 'percentile' ? getPercentile(sortedNumbers, value) : value;
}

function getFraction(value: number, start: number, end: number): number {
  return clamp((value - start) / (end - start) || 0, 0, 1);
}

function createColorScale(thresholds: number[], colors: string[]): Scale {
  return (value) => {
    const index = thresholds.length > 2 && value > thresholds[1] ? 1 : 0;
    const fraction = getFraction(value, thresholds[index], thresholds[index + 1]);
    const [startColor = '#fff', endColor = '#fff'] = colors.slice(index);
    return { box: { background: mixColors(startColor, endColor, fraction) } };
  };
}

/** A bar runs from 0 to its value, so an automatic range includes 0. */
function createDataBar(scale: Element, [minimum, maximum]: number[], barColor = '#638ec6'): Scale {
  const start = scale.querySelector('[type="min"]') ? Math.min(0, minimum) : minimum;
  const end = scale.querySelector('[type="max"]') ? Math.max(0, maximum) : maximum;
  return (value) => {
    const fromPercent = 100 * getFraction(Math.min(0, value), start, end);
    const toPercent = 100 * getFraction(Math.max(0, value), start, end);
    const color = mixColors(value < 0 ? NEGATIVE_BAR_COLOR : barColor, '#fff', 0.3);
    return { bar: { color, fromPercent, toPercent } };
  };
}

function createIconScale(scale: Element, thresholds: number[]): Scale {
  const setName = getString(scale, 'iconSet') ?? DEFAULT_ICON_SET;
  const customIcons = getChildren(scale, 'cfIcon').map((icon) =>
    findIcon(getString(icon, 'iconSet') ?? '', getNumber(icon, 'iconId') ?? 0),
  );
  const icons =
    customIcons.length > 0 ? customIcons : thresholds.map((_, index) => findIcon(setName, index));
  if (getBoolean(scale, 'reverse')) {
    icons.reverse();
  }
  const isInclusive = getChildren(scale, 'cfvo').map((cfvo) => getBoolean(cfvo, 'gte') ?? true);
  return (value) => {
    const iconIndex = thresholds.findLastIndex(
      (threshold, index) => value > threshold || (isInclusive[index] && value === threshold),
    );
    return { icon: icons[Math.max(0, iconIndex)] };
  };
}

/** `scale` is a `colorScale`, `dataBar` or `iconSet` element. */
export function createScale(scale: Element, palette: Palette, context: RuleContext): Scale {
  const thresholds = getChildren(scale, 'cfvo').map((cfvo) => readThreshold(cfvo, context));
  const colors = getChildren(scale, 'color').map((color) => palette.readColor(color) ?? '#fff');
  if (scale.localName === 'colorScale') {
    return createColorScale(thresholds, colors);
  }
  const getStyle =
    scale.localName === 'dataBar'
      ? createDataBar(scale, thresholds, colors.at(0))
      : createIconScale(scale, thresholds);
  const text = getBoolean(scale, 'showValue') === false ? { display: 'none' } : {};
  return (value) => ({ ...getStyle(value), text });
}
