import { debounce, isEqual, noop } from 'es-toolkit';
import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import type { z } from 'zod';

import { pushState, redoEdit, undoEdit, type EditHistory } from '../../core/editHistory';
import type { Document } from '../../core/entities/Document';
import { useRuntime } from '../../hooks/useRuntime';
import { showToast } from '../Toasts';
import { useEditorMessages } from './useEditorMessages';

const DRAFT_DELAY_MS = 300;

interface EditorOptions<State> {
  document: Document;
  /** Names the draft. */
  editorName: string;
  /** Validates a stored draft, so the state must survive JSON. */
  stateSchema: z.ZodType<State>;
  /** Read on the first render only. */
  initialState: State;
}

export interface Editor<State> {
  document: Document;
  state: State;
  /** Each call is one undo step, except that consecutive calls with one `mergeKey` share a step. */
  updateState: (update: (state: State) => State, mergeKey?: string) => void;
  hasChanges: boolean;
  canUndo: boolean;
  canRedo: boolean;
  undo: () => void;
  redo: () => void;
  deleteDraft: () => Promise<void>;
}

/** An editor's state with undo and redo, kept as a draft so that it survives the app's death. */
export function useEditor<State>(options: EditorOptions<State>): Editor<State> {
  const { document, editorName, stateSchema } = options;
  const t = useEditorMessages();
  const { drafts } = useRuntime().storage;
  const [initialState] = useState(options.initialState);
  const [history, setHistory] = useState<EditHistory<State>>({
    past: [],
    present: initialState,
    future: [],
  });
  const canUndo = history.past.length > 0;
  const canRedo = history.future.length > 0;

  const readDraft = useEffectEvent(() => drafts.readDraft(document, editorName, stateSchema));
  const restoreDraft = useEffectEvent((draft: State | null) => {
    if (draft !== null && !isEqual(draft, initialState)) {
      setHistory((current) => pushState(current, draft));
      showToast(t('draftRestored'));
    }
  });
  // A draft is a safeguard: its failure must not interrupt editing, and Save reports its own.
  useEffect(() => {
    readDraft().then((draft) => restoreDraft(draft), noop);
  }, []);

  const writeDraft = useMemo(
    () =>
      debounce((state: State) => {
        drafts.writeDraft(document.id, editorName, state).catch(noop);
      }, DRAFT_DELAY_MS),
    [drafts, document.id, editorName],
  );
  useEffect(() => {
    if (canUndo || canRedo) {
      writeDraft(history.present);
    }
  }, [writeDraft, history.present, canUndo, canRedo]);

  const updateState = useCallback((update: (state: State) => State, mergeKey?: string) => {
    setHistory((current) => pushState(current, update(current.present), mergeKey));
  }, []);

  return {
    document,
    state: history.present,
    updateState,
    hasChanges: !isEqual(history.present, initialState),
    canUndo,
    canRedo,
    undo: () => setHistory(undoEdit),
    redo: () => setHistory(redoEdit),
    deleteDraft: async () => {
      writeDraft.cancel();
      await drafts.deleteDraft(document.id, editorName).catch(noop);
    },
  };
}
