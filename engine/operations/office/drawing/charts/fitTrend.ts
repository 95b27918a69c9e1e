import { mean, sumBy } from 'es-toolkit';
import { PolynomialRegression } from 'ml-regression-polynomial';

import type { Point } from '../../../../../src/core/geometry/shapes';

interface TrendOptions {
  /** "linear", "poly", "log", "exp" or "power". */
  type: string;
  /** Of a polynomial. */
  degree: number;
  /** The y that the trend must have where x is 0. */
  intercept: number | undefined;
}

interface Trend {
  predict: (x: number) => number;
  equation: string;
  rSquared: number;
}

const POWERS_OF_X = ['', 'x', 'x²', 'x³', 'x⁴', 'x⁵', 'x⁶'];
const SIGNIFICANT_DIGIT_COUNT = 5;

function formatCoefficient(coefficient: number): string {
  return String(Number(coefficient.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
}

/** `coefficients` ascend by power, and fit the logarithm of y for "exp" and "power". */
function formatEquation(type: string, coefficients: number[]): string {
  if (type === 'exp' || type === 'power') {
    const factor = formatCoefficient(Math.exp(coefficients[0]));
    const exponent = formatCoefficient(coefficients[1]);
    return type === 'exp' ? `y = ${factor}e^(${exponent}x)` : `y = ${factor}x^${exponent}`;
  }
  const variables = type === 'log' ? ['', 'ln(x)'] : POWERS_OF_X;
  const terms = coefficients.map((value, power) => formatCoefficient(value) + variables[power]);
  return `y = ${terms.reverse().join(' + ').replaceAll('+ -', '- ')}`;
}

/** Fits by least squares, as Office does. Returns undefined where `points` allow no such trend. */
export function fitTrend(points: Point[], options: TrendOptions): Trend | undefined {
  const { type, intercept } = options;
  const degree = type === 'poly' ? options.degree : 1;
  const hasLogarithmicY = type === 'exp' || type === 'power';
  const transformX = (x: number): number => (type === 'log' || type === 'power' ? Math.log(x) : x);
  const transformY = (y: number): number => (hasLogarithmicY ? Math.log(y) : y);
  const offset = intercept === undefined ? 0 : transformY(intercept);
  const xValues = points.map(({ x }) => transformX(x));
  const yValues = points.map(({ y }) => transformY(y) - offset);
  const isSolvable =
    degree >= 1 &&
    degree < Math.min(POWERS_OF_X.length, new Set(xValues).size) &&
    [...xValues, ...yValues].every(Number.isFinite);
  if (!isSolvable) {
    return undefined;
  }

  // The powers of dates or years are too alike to solve for, so x counts from its mean.
  const center = intercept === undefined ? mean(xValues) : 0;
  const centeredXValues = xValues.map((x) => x - center);
  const interceptAtZero = intercept !== undefined;
  const model = new PolynomialRegression(centeredXValues, yValues, degree, { interceptAtZero });
  const residuals = centeredXValues.map((x, index) => yValues[index] - model.predict(x));
  const meanY = mean(yValues);
  const coefficients = interceptAtZero ? [offset, ...model.coefficients] : model.coefficients;
  return {
    predict(x) {
      const y = model.predict(transformX(x) - center) + offset;
      return hasLogarithmicY ? Math.exp(y) : y;
    },
    equation: formatEquation(type, shiftPolynomial(coefficients, center)),
    rSquared: 1 - sumBy(residuals, (y) => y ** 2) / sumBy(yValues, (y) => (y - meanY) ** 2),
  };
}

/** Turns the coefficients of a polynomial in `x - center` into those of one in `x` (Horner). */
function shiftPolynomial(coefficients: number[], center: number): number[] {
  const shifted = [...coefficients];
  for (let lowestPower = 0; lowestPower < shifted.length - 1; lowestPower += 1) {
    for (let power = shifted.length - 2; power >= lowestPower; power -= 1) {
      shifted[power] -= center * shifted[power + 1];
    }
  }
  return shifted;
}
