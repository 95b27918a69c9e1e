import { round, union } from 'es-toolkit';
import { useState } from 'react';

import { applyBox, snapRotation } from '../../core/annotations/boxEdits';
import type { TouchState } from '../../core/annotations/canvasTouches';
import { findErasedIds } from '../../core/annotations/findErasedIds';
import type { StrokePoint } from '../../core/annotations/strokePath';
import { toPagePoint, type Viewport } from '../../core/annotations/viewport';
import { isBoxAnnotation, type TextAnnotation } from '../../core/entities/Annotation';
import { isPointInBox } from '../../core/geometry/rotatedBox';
import type { Point, Size } from '../../core/geometry/shapes';
import { playImpactHaptic } from '../haptics';
import type { CanvasEditor } from './useCanvasEditor';

/** In canvas units, so that zooming in makes the eraser more precise. */
export const ERASER_RADIUS = 8;

interface SelectTool {
  kind: 'select';
  /** Receives a tap on the page while nothing is selected. */
  onTapPage: (point: Point) => void;
  onEditText: (annotation: TextAnnotation) => void;
}

interface DrawTool {
  kind: 'draw';
  color: string;
  width: number;
  opacity: number;
  onStroke: (points: StrokePoint[]) => void;
}

/** What one finger does. Points and widths are in view space. */
export type CanvasTool = SelectTool | DrawTool | { kind: 'erase' };

export interface CanvasEdits {
  /** What the eraser has touched in its current stroke. */
  erasedIds: string[];
  hasUsedStylus: boolean;
  /** Receives each new segment of a stroke, in canvas coordinates. */
  onStrokeSegment?: (points: StrokePoint[], viewport: Viewport) => void;
  /** `state.mode` is `idle` for a cancelled gesture. */
  onGestureEnd: (state: TouchState, strokePoints: StrokePoint[]) => void;
}

/** Turns the gestures on the canvas into edits. */
export function useCanvasEdits(editor: CanvasEditor, tool: CanvasTool): CanvasEdits {
  const [erasedIds, setErasedIds] = useState<string[]>([]);
  const [hasUsedStylus, setHasUsedStylus] = useState(false);

  function findTouchedIds(points: StrokePoint[], viewport: Viewport): string[] {
    const path = toPagePath(points, viewport);
    return findErasedIds(editor.pageAnnotations, path, ERASER_RADIUS / viewport.scale);
  }

  function previewErasure(points: StrokePoint[], viewport: Viewport): void {
    const touchedIds = findTouchedIds(points, viewport);
    if (touchedIds.some((id) => !erasedIds.includes(id))) {
      setErasedIds((ids) => union(ids, touchedIds));
    }
  }

  return {
    erasedIds,
    hasUsedStylus,
    onStrokeSegment: tool.kind === 'erase' ? previewErasure : undefined,
    onGestureEnd(state, points) {
      setErasedIds([]);
      setHasUsedStylus(state.hasUsedStylus);
      if (tool.kind === 'select' && state.mode !== 'idle') {
        applySelectGesture(editor, tool, state);
      } else if (tool.kind === 'draw' && state.mode === 'draw') {
        const path = toPagePath(points, state.viewport);
        if (path.some(([x, y]) => isOnPage({ x, y }, editor.pageSize))) {
          tool.onStroke(path);
        }
      } else if (state.mode === 'draw') {
        editor.removeAnnotations(findTouchedIds(points, state.viewport));
      }
    },
  };
}

function applySelectGesture(
  { pageAnnotations, pageSize, selection, selectAnnotation, putAnnotation }: CanvasEditor,
  tool: SelectTool,
  { draggedBox, tapPoint, viewport }: TouchState,
): void {
  const annotation = pageAnnotations
    .filter(isBoxAnnotation)
    .find(({ id }) => id === draggedBox?.id);
  if (annotation && draggedBox) {
    selectAnnotation(annotation.id);
    if (!tapPoint) {
      putAnnotation(applyBox(annotation, snapRotation(draggedBox.box)));
      playImpactHaptic();
    } else if (annotation.kind === 'text' && annotation === selection) {
      tool.onEditText(annotation);
    }
  } else if (tapPoint && selection) {
    selectAnnotation(undefined);
  } else if (tapPoint && isOnPage(toPagePoint(viewport, tapPoint), pageSize)) {
    tool.onTapPage(toPagePoint(viewport, tapPoint));
  }
}

function isOnPage(point: Point, pageSize: Size): boolean {
  return isPointInBox({ x: 0, y: 0, ...pageSize, rotationDeg: 0 }, point, 0);
}

function toPagePath(points: StrokePoint[], viewport: Viewport): StrokePoint[] {
  return points
    .map(([x, y]) => toPagePoint(viewport, { x, y }))
    .map(({ x, y }) => [round(x, 2), round(y, 2)]);
}
