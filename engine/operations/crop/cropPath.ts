import { transformPoint } from '../../../src/core/geometry/matrix';
import type { Point, Rect } from '../../../src/core/geometry/shapes';
import type { ContentEditor } from '../../pdf/content/ContentEditor';
import type { GraphicsState } from '../../pdf/content/GraphicsTracker';
import {
  CLIPPING_OPERATORS,
  getNumberOperands,
  PATH_CONSTRUCTION_OPERATORS,
  STROKING_OPERATORS,
} from '../../pdf/content/operators';
import type { ContentOperation } from '../../pdf/content/parseContent';
import { formatNumbers } from '../../pdf/formatNumbers';

const POINT_COUNTS = new Map(Object.entries({ m: 1, l: 1, v: 2, y: 2, c: 3 }));
/** At the default miter limit, a corner reaches this many line widths beyond the path. */
const MAX_MITER_LENGTH = 5;
/** A Cohen-Sutherland outcode has one bit for each side of the box that a point lies beyond. */
const ALL_SIDES = 0b1111;

interface Segment {
  operation: ContentOperation;
  /** The control points, then the end point. */
  points: Point[];
}

/** Returns the sides of the box beyond which all of `points` lie. */
type OutcodeFunction = (points: Point[]) => number;

/**
 * Removes the subpaths outside `box`, and collapses the outside segments of the others. Neither
 * changes a fill or a clip inside `box`. `path` ends with its painting operation.
 */
export function cropPath(
  editor: ContentEditor,
  path: ContentOperation[],
  state: GraphicsState,
  box: Rect,
): void {
  const ending = path[path.length - 1];
  const getOutcode = createOutcodeFunction(state, box, STROKING_OPERATORS.has(ending.operator));
  const subpaths = splitIntoSubpaths(path);
  let keptCount = 0;
  for (const subpath of subpaths) {
    if (getOutcode(subpath.flatMap(({ points }) => points)) === 0) {
      collapseOutsideSegments(editor, subpath, getOutcode);
      keptCount += 1;
    } else {
      subpath.forEach(({ operation }) => editor.removeOperation(operation));
    }
  }
  if (keptCount > 0 || subpaths.length === 0) {
    return;
  }
  if (path.some(({ operator }) => CLIPPING_OPERATORS.has(operator))) {
    // Without a path there would be no clip, where an empty one is needed.
    const [{ operation, points }] = subpaths[0];
    editor.removeOperation(operation, `${formatNumbers(points[0].x, points[0].y)} 0 0 re`);
    editor.removeOperation(ending, 'n');
  } else {
    editor.removeOperation(ending);
  }
}

function createOutcodeFunction(
  { ctm, lineWidth }: GraphicsState,
  box: Rect,
  isStroked: boolean,
): OutcodeFunction {
  const scale = Math.max(Math.hypot(ctm[0], ctm[2]), Math.hypot(ctm[1], ctm[3]));
  const margin = isStroked ? MAX_MITER_LENGTH * Math.abs(lineWidth) * scale : 0;
  return (points) => {
    let outcode = ALL_SIDES;
    for (const point of points) {
      const { x, y } = transformPoint(ctm, point);
      outcode &=
        (x < box.x - margin ? 0b0001 : 0) |
        (x > box.x + box.width + margin ? 0b0010 : 0) |
        (y < box.y - margin ? 0b0100 : 0) |
        (y > box.y + box.height + margin ? 0b1000 : 0);
    }
    return outcode;
  };
}

/** Ignores the segments before the first `m` or `re`, as viewers do. */
function splitIntoSubpaths(path: ContentOperation[]): Segment[][] {
  const subpaths: Segment[][] = [];
  for (const operation of path) {
    if (operation.operator === 'm' || operation.operator === 're') {
      subpaths.push([]);
    }
    if (PATH_CONSTRUCTION_OPERATORS.has(operation.operator)) {
      subpaths.at(-1)?.push({ operation, points: getPoints(operation) });
    }
  }
  return subpaths;
}

function getPoints(operation: ContentOperation): Point[] {
  if (operation.operator === 're') {
    const [x, y, width, height] = getNumberOperands(operation, 4);
    return [
      { x: x + width, y },
      { x: x + width, y: y + height },
      { x, y: y + height },
      { x, y },
    ];
  }
  const numbers = getNumberOperands(operation, 2 * (POINT_COUNTS.get(operation.operator) ?? 0));
  const points: Point[] = [];
  for (let index = 0; index < numbers.length; index += 2) {
    points.push({ x: numbers[index], y: numbers[index + 1] });
  }
  return points;
}

/** Replaces each sequence of segments that stays beyond one side of the box with one line. */
function collapseOutsideSegments(
  editor: ContentEditor,
  [firstSegment, ...segments]: Segment[],
  getOutcode: OutcodeFunction,
): void {
  const startPoint = firstSegment.points[firstSegment.points.length - 1];
  let previous = { operation: firstSegment.operation, endPoint: startPoint };
  let sequenceOutcode = 0;
  for (const { operation, points } of segments) {
    const endPoint = points.at(-1) ?? startPoint;
    const outcode = operation.operator === 'h' ? 0 : getOutcode([previous.endPoint, ...points]);
    if ((outcode & sequenceOutcode) === 0) {
      sequenceOutcode = outcode;
    } else {
      sequenceOutcode &= outcode;
      editor.removeOperation(previous.operation);
      editor.replaceOperation(operation, `${formatNumbers(endPoint.x, endPoint.y)} l`);
    }
    previous = { operation, endPoint };
  }
}
