import { snapHighlight } from './snapHighlight';

function createLine(y: number, starts: number[], width = 30) {
  return starts.map((x) => ({ text: 'word', box: { x, y, width, height: 12 } }));
}

const LINES = [createLine(100, [0, 40, 80, 120]), createLine(114, [0, 40, 80, 120])];

it('covers the whole words of the nearest line', () => {
  const shape = snapHighlight(
    [
      [50, 115],
      [70, 123],
      [95, 117],
    ],
    LINES,
  );

  expect(shape).toEqual({
    points: [
      [40, 120],
      [110, 120],
    ],
    width: 12,
  });
});

it('leaves a stroke away from text as it is', () => {
  expect(
    snapHighlight(
      [
        [0, 150],
        [100, 150],
      ],
      LINES,
    ),
  ).toBeUndefined();
});

it('leaves a stroke across several lines as it is', () => {
  expect(
    snapHighlight(
      [
        [0, 90],
        [100, 130],
      ],
      LINES,
    ),
  ).toBeUndefined();
});

it('covers only the crossed part of an unspaced line', () => {
  const shape = snapHighlight(
    [
      [100, 105],
      [160, 107],
    ],
    [createLine(100, [0], 400)],
  );

  expect(shape?.points).toEqual([
    [100, 106],
    [160, 106],
  ]);
});

it('follows a line that runs down the page', () => {
  const line = [{ text: 'word', box: { x: 100, y: 0, width: 12, height: 60 } }];

  expect(
    snapHighlight(
      [
        [104, 10],
        [107, 50],
      ],
      [line],
    )?.points,
  ).toEqual([
    [106, 0],
    [106, 60],
  ]);
});
