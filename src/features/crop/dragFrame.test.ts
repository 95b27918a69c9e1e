import { dragFrame } from './dragFrame';

const LIMITS = { x: 0, y: 0, width: 200, height: 200 };
const FRAME = { x: 50, y: 50, width: 100, height: 100 };

it('moves both edges of a corner', () => {
  const frame = dragFrame(FRAME, ['left', 'top'], { x: 10, y: -20 }, LIMITS);

  expect(frame).toEqual({ x: 60, y: 30, width: 90, height: 120 });
});

it('stops an edge at the side of the page', () => {
  expect(dragFrame(FRAME, ['right'], { x: 500, y: 0 }, LIMITS).width).toBe(150);
});

it('stops an edge before the opposite one', () => {
  expect(dragFrame(FRAME, ['bottom'], { x: 0, y: -500 }, LIMITS).height).toBe(24);
});

it('keeps the size of a frame that is pushed against a side', () => {
  const frame = dragFrame(FRAME, [], { x: 500, y: 10 }, LIMITS);

  expect(frame).toEqual({ x: 100, y: 60, width: 100, height: 100 });
});
