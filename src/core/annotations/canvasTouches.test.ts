import { addTouch, moveTouches, type CanvasScene, type TouchState } from './canvasTouches';
import { getFitViewport } from './viewport';

// The page fits at scale 1, with its corner at (8, 8).
const LAYOUT = { canvasSize: { width: 416, height: 416 }, pageSize: { width: 400, height: 400 } };
const BOX = { x: 100, y: 100, width: 100, height: 100, rotationDeg: 0 };
const DRAWING: CanvasScene = { ...LAYOUT, boxes: [], selectedId: undefined, canDraw: true };
const SELECTING: CanvasScene = {
  ...LAYOUT,
  boxes: [{ id: 'a', box: BOX }],
  selectedId: 'a',
  canDraw: false,
};
const IDLE: TouchState = {
  mode: 'idle',
  touches: [],
  tapPoint: undefined,
  draggedBox: undefined,
  viewport: getFitViewport(LAYOUT),
  hasUsedStylus: false,
};

function toTouches(points: number[][]) {
  return points.map(([x, y], id) => ({ id, x: x + 8, y: y + 8 }));
}

function dragTouches(scene: CanvasScene, from: number[][], to: number[][], initialState = IDLE) {
  let state = initialState;
  for (const touch of toTouches(from)) {
    state = addTouch(state, touch, false, scene);
  }
  return moveTouches(state, toTouches(to), scene);
}

it('draws with one finger', () => {
  expect(dragTouches(DRAWING, [[10, 10]], [[50, 50]]).mode).toBe('draw');
});

it('zooms about the midpoint of two fingers', () => {
  const { viewport } = dragTouches(
    DRAWING,
    [
      [80, 100],
      [120, 100],
    ],
    [
      [60, 100],
      [140, 100],
    ],
  );

  expect(viewport).toEqual({ x: -92, y: -92, scale: 2 });
});

it('does not zoom out beyond the whole page', () => {
  const { viewport } = dragTouches(
    DRAWING,
    [
      [60, 100],
      [140, 100],
    ],
    [
      [90, 100],
      [110, 100],
    ],
  );

  expect(viewport).toEqual({ x: 8, y: 8, scale: 1 });
});

it('pans with one finger once a stylus has been used', () => {
  const state = dragTouches(DRAWING, [[10, 10]], [[50, 50]], { ...IDLE, hasUsedStylus: true });

  expect(state.mode).toBe('pan');
});

it('ignores a palm while a stylus draws', () => {
  const [stylus, palm] = toTouches([
    [10, 10],
    [90, 90],
  ]);

  const state = addTouch(addTouch(IDLE, stylus, true, DRAWING), palm, false, DRAWING);

  expect(state).toMatchObject({ mode: 'draw', touches: [stylus] });
});

it('leaves a box in place under a tap that slips', () => {
  expect(dragTouches(SELECTING, [[150, 150]], [[153, 152]]).draggedBox?.box).toEqual(BOX);
});

it('keeps the centre of a dragged box on the page', () => {
  expect(dragTouches(SELECTING, [[150, 150]], [[900, 160]]).draggedBox?.box).toMatchObject({
    x: 350,
    y: 110,
  });
});

it('resizes a box about its centre by the bottom-right handle', () => {
  const { draggedBox } = dragTouches(SELECTING, [[210, 210]], [[270, 270]]);

  expect(draggedBox?.box).toEqual({ x: 50, y: 50, width: 200, height: 200, rotationDeg: 0 });
});

it('rotates a box by the top-right handle', () => {
  expect(dragTouches(SELECTING, [[210, 90]], [[210, 210]]).draggedBox?.box).toEqual({
    ...BOX,
    rotationDeg: 90,
  });
});

it('resizes the selection with two fingers on either side of it', () => {
  const { draggedBox } = dragTouches(
    SELECTING,
    [
      [50, 150],
      [250, 150],
    ],
    [
      [100, 150],
      [200, 150],
    ],
  );

  expect(draggedBox?.box.width).toBe(50);
});
