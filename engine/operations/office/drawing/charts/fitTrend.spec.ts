import { expect, test } from '@playwright/test';

import { fitTrend } from './fitTrend';

function samplePoints(getY: (x: number) => number, xValues = [1, 2, 3, 4, 5]) {
  return xValues.map((x) => ({ x, y: getY(x) }));
}

const CURVES = [
  { type: 'linear', equation: 'y = 2x - 3', getY: (x: number) => 2 * x - 3 },
  { type: 'poly', equation: 'y = 3x² - 2x + 1', getY: (x: number) => 3 * x * x - 2 * x + 1 },
  { type: 'log', equation: 'y = 4ln(x) + 1', getY: (x: number) => 4 * Math.log(x) + 1 },
  { type: 'exp', equation: 'y = 3e^(0.5x)', getY: (x: number) => 3 * Math.exp(x / 2) },
  { type: 'power', equation: 'y = 2x^1.5', getY: (x: number) => 2 * x ** 1.5 },
];

for (const { type, equation, getY } of CURVES) {
  const options = { type, degree: 2, intercept: undefined };

  test(`finds the equation of a ${type} trend`, () => {
    expect(fitTrend(samplePoints(getY), options)?.equation).toBe(equation);
  });

  test(`extrapolates a ${type} trend`, () => {
    expect(fitTrend(samplePoints(getY), options)?.predict(8)).toBeCloseTo(getY(8));
  });
}

test('keeps a fixed intercept', () => {
  const points = samplePoints((x) => x, [1, 2]);

  expect(fitTrend(points, { type: 'linear', degree: 1, intercept: 1 })?.equation).toBe(
    'y = 0.4x + 1',
  );
});

test('reports the share of the variance that the trend explains', () => {
  const points = samplePoints((x) => [1, 3, 2][x], [0, 1, 2]);

  expect(
    fitTrend(points, { type: 'linear', degree: 1, intercept: undefined })?.rSquared,
  ).toBeCloseTo(0.25);
});

test('fits a cubic to date serial numbers', () => {
  const points = samplePoints((x) => (x - 45_000) ** 3, [45_001, 45_002, 45_003, 45_004, 45_005]);

  expect(
    fitTrend(points, { type: 'poly', degree: 3, intercept: undefined })?.predict(45_006),
  ).toBeCloseTo(216);
});

test('fits no exponential trend to negative values', () => {
  const points = samplePoints((x) => x - 3);

  expect(fitTrend(points, { type: 'exp', degree: 1, intercept: undefined })).toBeUndefined();
});
