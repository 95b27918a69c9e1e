import fc from 'fast-check';

import { cropAreaSchema, getCropBox, toCropArea } from './cropArea';

const VIEW_SIZE = { width: 512, height: 1024 };

it('takes the margins off the page', () => {
  const area = cropAreaSchema.parse({ margins: { left: 12, bottom: 24 } });

  expect(getCropBox(area, VIEW_SIZE)).toEqual({ x: 12, y: 0, width: 500, height: 1000 });
});

it('keeps a custom page size on the page', () => {
  const area = cropAreaSchema.parse({
    pageSize: { width: 12, height: 24 },
    center: { x: 1, y: 0 },
  });

  expect(getCropBox(area, VIEW_SIZE)).toEqual({ x: 500, y: 0, width: 12, height: 24 });
});

it('centres the page in a larger page size', () => {
  const area = cropAreaSchema.parse({ pageSize: { width: 612, height: 1024 } });

  expect(getCropBox(area, VIEW_SIZE)).toEqual({ x: -50, y: 0, width: 612, height: 1024 });
});

it('describes a box alike by its margins and by its size', () => {
  const length = fc.integer({ min: 1, max: 256 });
  const boxes = fc.record({ x: length, y: length, width: length, height: length });

  fc.assert(
    fc.property(boxes, (box) => {
      const area = toCropArea(box, VIEW_SIZE);

      expect(getCropBox(area, VIEW_SIZE)).toEqual(box);
      expect(getCropBox({ ...area, pageSize: undefined }, VIEW_SIZE)).toEqual(box);
    }),
    { seed: 1 },
  );
});
