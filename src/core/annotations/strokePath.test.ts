import fc from 'fast-check';

import { signatureSchema } from '../entities/Signature';
import { createSignaturePath, getSignatureSize } from './signaturePath';
import { createStrokePath, parseSvgPath } from './strokePath';

it('rounds a corner with one curve', () => {
  expect(
    createStrokePath([
      [0, 0],
      [60, 0],
      [60, 60],
    ]),
  ).toBe('M0 0L30 0C50 0 60 10 60 30L60 60');
});

it('keeps any signature valid and inside its own box', () => {
  const coordinate = fc.double({ min: -500, max: 500, noNaN: true });
  const stroke = fc.array(fc.tuple(coordinate, coordinate), { minLength: 1 });

  const property = fc.property(fc.array(stroke, { minLength: 1 }), (strokes) => {
    const svgPath = signatureSchema.shape.svgPath.parse(createSignaturePath(strokes));
    const { width, height } = getSignatureSize(svgPath);
    const points = parseSvgPath(svgPath).flatMap((command) => command.points);
    return points.every(([x, y]) => x > 0 && y > 0 && x < width && y < height);
  });

  expect(fc.check(property, { seed: 1 }).counterexample).toBeNull();
});

it('parses any text into commands with finite coordinates', () => {
  const text = fc.string({ unit: fc.constantFrom('M', 'L', 'C', '1', '0', '.', '-', ' ', 'e') });

  const property = fc.property(text, (svgPath) =>
    parseSvgPath(svgPath).every(({ points }) => points.flat().every(Number.isFinite)),
  );

  expect(fc.check(property, { seed: 1, numRuns: 1000 }).counterexample).toBeNull();
});
