import { range } from 'es-toolkit';
import fc from 'fast-check';

import { Axis } from '../Axis';
import { splitIntoBands } from './splitIntoBands';

const RULES = {
  pageExtent: 100,
  manualBreaks: new Set<number>(),
  titles: undefined,
  unbreakableIntervals: [],
};

it('puts every index on exactly one page, in order', () => {
  const property = fc.property(
    fc.array(fc.nat(150), { minLength: 1 }),
    fc.array(fc.nat(10)),
    (sizes, breakIndexes) => {
      const axis = new Axis(20, 100);
      sizes.forEach((size, index) => axis.setSize(index, size));
      const rules = {
        ...RULES,
        manualBreaks: new Set(breakIndexes),
        titles: { first: 0, last: 0 },
        unbreakableIntervals: [{ first: 2, last: 4 }],
      };

      const bands = splitIntoBands(axis, { first: 0, last: sizes.length - 1 }, rules);

      expect(bands.flatMap(({ body }) => range(body.first, body.last + 1))).toEqual(
        range(sizes.length),
      );
    },
  );

  fc.assert(property, { seed: 7 });
});

it('moves a chart to the next page instead of cutting it', () => {
  const rules = { ...RULES, unbreakableIntervals: [{ first: 3, last: 6 }] };

  const bands = splitIntoBands(new Axis(20, 100), { first: 0, last: 6 }, rules);

  expect(bands.map(({ body }) => body)).toEqual([
    { first: 0, last: 2 },
    { first: 3, last: 6 },
  ]);
});
