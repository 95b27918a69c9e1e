/** The undo and redo stacks of an editor whose whole state is one immutable value. */
export interface EditHistory<State> {
  past: State[];
  present: State;
  future: State[];
  /** The `mergeKey` of the edit that made `present`. */
  mergeKey?: string;
}

export function pushState<State>(
  history: EditHistory<State>,
  state: State,
  mergeKey?: string,
): EditHistory<State> {
  if (state === history.present) {
    return history;
  }
  if (mergeKey !== undefined && mergeKey === history.mergeKey) {
    return { ...history, present: state };
  }
  return { past: [...history.past, history.present], present: state, future: [], mergeKey };
}

export function undoEdit<State>(history: EditHistory<State>): EditHistory<State> {
  const { past, present, future } = history;
  if (past.length === 0) {
    return history;
  }
  return { past: past.slice(0, -1), present: past[past.length - 1], future: [present, ...future] };
}

export function redoEdit<State>(history: EditHistory<State>): EditHistory<State> {
  const { past, present, future } = history;
  if (future.length === 0) {
    return history;
  }
  return { past: [...past, present], present: future[0], future: future.slice(1) };
}
