import { createPlacement, createStroke, createText } from '../../../test/fixtures/annotations';
import { findErasedIds } from './findErasedIds';

const LINE = createStroke({
  points: [
    [0, 100],
    [400, 100],
  ],
});

it('erases a stroke that a fast swipe crosses between two touch events', () => {
  expect(
    findErasedIds(
      [LINE],
      [
        [200, 0],
        [200, 300],
      ],
      4,
    ),
  ).toEqual(['stroke']);
});

it('keeps a stroke beyond the radius', () => {
  expect(findErasedIds([LINE], [[200, 107]], 4)).toEqual([]);
});

it('erases a text but not a signature', () => {
  const annotations = [createText(), createPlacement()];

  expect(
    findErasedIds(
      annotations,
      [
        [300, 0],
        [300, 700],
      ],
      4,
    ),
  ).toEqual(['text']);
});
