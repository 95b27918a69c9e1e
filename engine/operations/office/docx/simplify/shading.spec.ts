import { expect, test } from '@playwright/test';

import { getAutomaticTextColor, getShadingColor } from './shading';

test('blends a percentage pattern with its fill', () => {
  expect(getShadingColor({ val: 'pct25', color: 'FF0000', fill: '#0000FF' })).toBe('4000bf');
});

test('takes automatic colours as black on white', () => {
  expect(getShadingColor({ val: 'pct20' })).toBe('cccccc');
});

test('uses white text on a dark background', () => {
  expect(getAutomaticTextColor('000080')).toBe('white');
});

test('uses black text on a light background', () => {
  expect(getAutomaticTextColor('cccccc')).toBe('black');
});
