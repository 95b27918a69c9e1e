import { useRef, useState, type RefObject } from 'react';
import * as z from 'zod';

import {
  annotationSchema,
  isBoxAnnotation,
  type Annotation,
  type BoxAnnotation,
} from '../../core/entities/Annotation';
import type { Document } from '../../core/entities/Document';
import type { Point, Size } from '../../core/geometry/shapes';
import type { AnnotationListing } from '../../core/operations/listAnnotations';
import { useRuntime } from '../../hooks/useRuntime';
import { useSaveReadingPosition } from '../../hooks/useSaveReadingPosition';
import { createAnnotationTool } from '../../use-cases/tools/createAnnotationTool';
import type { Tool } from '../../use-cases/tools/Tool';
import { useEditor, type Editor } from '../editor/useEditor';

export interface CanvasEditorProps {
  document: Document;
  listing: AnnotationListing;
  initialPageIndex: number;
}

interface CanvasHandle {
  /** Returns the middle of the part of the page that is on screen. */
  getVisibleCenter: () => Point;
}

export interface CanvasEditor extends Editor<Annotation[]> {
  saveTool: Tool<Annotation[]>;
  pageIndex: number;
  pageCount: number;
  pageSize: Size;
  goToPage: (pageIndex: number) => void;
  pageAnnotations: Annotation[];
  /** The annotations that the stored file has on this page. */
  savedIds: string[];
  selection: BoxAnnotation | undefined;
  selectAnnotation: (annotationId: string | undefined) => void;
  /** Returns the `id` and `pageIndex` of a new annotation. */
  createIdentity: () => Pick<Annotation, 'id' | 'pageIndex'>;
  /** Adds an annotation, or replaces the one with its id. */
  putAnnotation: (annotation: Annotation) => void;
  removeAnnotations: (annotationIds: string[]) => void;
  canvasRef: RefObject<CanvasHandle | null>;
  getVisibleCenter: () => Point;
}

/** The state that Annotate and Sign share: all annotations, the open page and the selection. */
export function useCanvasEditor(
  editorName: 'annotate' | 'sign',
  props: CanvasEditorProps,
): CanvasEditor {
  const { createId } = useRuntime().services;
  const [{ annotations: savedAnnotations, pageSizes }] = useState(props.listing);
  const [saveTool] = useState(() => createAnnotationTool(editorName, savedAnnotations));
  const [pageIndex, setPageIndex] = useState(props.initialPageIndex);
  useSaveReadingPosition(props.document.id, pageIndex);
  const [selectedId, setSelectedId] = useState<string>();
  const canvasRef = useRef<CanvasHandle>(null);
  const editor = useEditor({
    document: props.document,
    editorName,
    stateSchema: z.array(annotationSchema),
    initialState: savedAnnotations,
  });

  const isOnPage = (annotation: Annotation): boolean => annotation.pageIndex === pageIndex;
  const pageAnnotations = editor.state.filter(isOnPage);
  return {
    ...editor,
    saveTool,
    pageIndex,
    pageCount: pageSizes.length,
    pageSize: pageSizes[pageIndex],
    goToPage: setPageIndex,
    pageAnnotations,
    savedIds: savedAnnotations.filter(isOnPage).map(({ id }) => id),
    selection: pageAnnotations.filter(isBoxAnnotation).find(({ id }) => id === selectedId),
    selectAnnotation: setSelectedId,
    createIdentity: () => ({ id: createId(), pageIndex }),
    putAnnotation: (annotation) =>
      editor.updateState((annotations) =>
        annotations.some(({ id }) => id === annotation.id)
          ? annotations.map((item) => (item.id === annotation.id ? annotation : item))
          : [...annotations, annotation],
      ),
    removeAnnotations: (annotationIds) =>
      editor.updateState((annotations) => {
        const remaining = annotations.filter(({ id }) => !annotationIds.includes(id));
        return remaining.length < annotations.length ? remaining : annotations;
      }),
    canvasRef,
    getVisibleCenter: () => canvasRef.current?.getVisibleCenter() ?? { x: 0, y: 0 },
  };
}
