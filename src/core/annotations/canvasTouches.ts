import { getDistance } from '../geometry/quadrilateral';
import { getRectCenter } from '../geometry/rectOverlap';
/** What touches do on the page canvas. These functions run on the UI thread. */
import { isPointInBox, toBoxPoint, type RotatedBox } from '../geometry/rotatedBox';
import type { Point } from '../geometry/shapes';
import { changeBox } from './boxEdits';
import { moveViewport, toPagePoint, type CanvasLayout, type Viewport } from './viewport';

/** How far a handle's centre lies outside its corner on each axis, in canvas units. */
export const HANDLE_OFFSET = 12;
const HANDLE_TOUCH_RADIUS = 24;
const BOX_TOUCH_MARGIN = 14;
// Two fingers do not fit on a small box, so a pinch around it counts too.
const BOX_PINCH_MARGIN = 32;
const MAX_TAP_DISTANCE = 6;

export interface CanvasTouch extends Point {
  id: number;
}

export interface IdentifiedBox {
  id: string;
  box: RotatedBox;
}

export interface CanvasScene extends CanvasLayout {
  /** The boxes that can be moved, topmost first. */
  boxes: IdentifiedBox[];
  selectedId: string | undefined;
  canDraw: boolean;
}

export interface TouchState {
  mode: 'idle' | 'draw' | 'pan' | 'move' | 'resize' | 'rotate';
  touches: CanvasTouch[];
  /** Where the gesture began, for as long as it can be a tap. */
  tapPoint: Point | undefined;
  viewport: Viewport;
  draggedBox: IdentifiedBox | undefined;
  /** Once a stylus has been used, only it draws. */
  hasUsedStylus: boolean;
}

function getMidpoint([first, second = first]: Point[]): Point {
  'worklet';
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

/** Returns how the line between the first two points was stretched and turned. */
function compareLines(before: Point[], after: Point[]): { scale: number; angleDeg: number } {
  'worklet';
  if (before.length < 2 || getDistance(before[0], before[1]) === 0) {
    return { scale: 1, angleDeg: 0 };
  }
  const radians =
    Math.atan2(after[1].y - after[0].y, after[1].x - after[0].x) -
    Math.atan2(before[1].y - before[0].y, before[1].x - before[0].x);
  const scale = getDistance(after[0], after[1]) / getDistance(before[0], before[1]);
  return { scale, angleDeg: (radians * 180) / Math.PI };
}

/** The rotate handle is at the top-right corner, and the resize handle at the bottom-right one. */
function findHandle(box: RotatedBox, point: Point, scale: number): TouchState['mode'] | undefined {
  'worklet';
  const { x, y } = toBoxPoint(box, point);
  const fromCorner = { x: (x - box.width / 2) * scale, y: (Math.abs(y) - box.height / 2) * scale };
  const distance = getDistance(fromCorner, { x: HANDLE_OFFSET, y: HANDLE_OFFSET });
  if (distance > HANDLE_TOUCH_RADIUS) {
    return undefined;
  }
  return y < 0 ? 'rotate' : 'resize';
}

function findTarget(
  { viewport, hasUsedStylus }: TouchState,
  touch: CanvasTouch,
  isStylus: boolean,
  { boxes, selectedId, canDraw }: CanvasScene,
): Pick<TouchState, 'mode' | 'draggedBox'> {
  'worklet';
  const point = toPagePoint(viewport, touch);
  const selected = boxes.find(({ id }) => id === selectedId);
  if (selected && isPointInBox(selected.box, point, 0)) {
    return { mode: 'move', draggedBox: selected };
  }
  const handle = selected && findHandle(selected.box, point, viewport.scale);
  if (handle) {
    return { mode: handle, draggedBox: selected };
  }
  const draggedBox =
    boxes.find(({ box }) => isPointInBox(box, point, 0)) ??
    boxes.find(({ box }) => isPointInBox(box, point, BOX_TOUCH_MARGIN / viewport.scale));
  if (draggedBox) {
    return { mode: 'move', draggedBox };
  }
  return { mode: canDraw && (isStylus || !hasUsedStylus) ? 'draw' : 'pan', draggedBox };
}

export function addTouch(
  state: TouchState,
  touch: CanvasTouch,
  isStylus: boolean,
  scene: CanvasScene,
): TouchState {
  'worklet';
  // The hand that holds a stylus rests on the screen, before or after the stylus touches it.
  if (state.mode === 'draw' && state.hasUsedStylus) {
    return state;
  }
  if (state.touches.length === 0 || isStylus) {
    return {
      ...state,
      ...findTarget(state, touch, isStylus, scene),
      touches: [touch],
      tapPoint: touch,
      hasUsedStylus: state.hasUsedStylus || isStylus,
    };
  }
  const touches = [...state.touches, touch];
  const { viewport } = state;
  const focus = toPagePoint(viewport, getMidpoint(touches));
  const pinchedBox = scene.boxes.find(
    ({ id, box }) =>
      id === scene.selectedId && isPointInBox(box, focus, BOX_PINCH_MARGIN / viewport.scale),
  );
  const draggedBox = state.draggedBox ?? pinchedBox;
  return { ...state, mode: draggedBox ? 'move' : 'pan', touches, tapPoint: undefined, draggedBox };
}

export function moveTouches(
  state: TouchState,
  movedTouches: CanvasTouch[],
  scene: CanvasScene,
): TouchState {
  'worklet';
  const { mode, viewport, draggedBox, tapPoint } = state;
  const touches = state.touches.map(
    (touch) => movedTouches.find(({ id }) => id === touch.id) ?? touch,
  );
  if (mode === 'idle' || mode === 'draw') {
    return { ...state, touches };
  }
  if (tapPoint && getDistance(tapPoint, touches[0]) < MAX_TAP_DISTANCE) {
    return state;
  }
  const movedState = { ...state, touches, tapPoint: undefined };
  const from = getMidpoint(state.touches);
  const to = getMidpoint(touches);
  if (!draggedBox) {
    const zoomFactor = compareLines(state.touches, touches).scale;
    return { ...movedState, viewport: moveViewport(viewport, scene, { from, to, zoomFactor }) };
  }

  const center = getRectCenter(draggedBox.box);
  const start = toPagePoint(viewport, from);
  const end = toPagePoint(viewport, to);
  const { scale, angleDeg } = compareLines([center, start], [center, end]);
  const offset = { x: end.x - start.x, y: end.y - start.y };
  const handleChange = mode === 'resize' ? { scale } : { angleDeg };
  const change =
    mode === 'move' ? { offset, ...compareLines(state.touches, touches) } : handleChange;
  const box = changeBox(draggedBox.box, change, scene.pageSize);
  return { ...movedState, draggedBox: { id: draggedBox.id, box } };
}
