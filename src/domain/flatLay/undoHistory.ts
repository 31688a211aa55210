export interface UndoHistory<State> {
  past: State[];
  present: State;
  future: State[];
}

export function createUndoHistory<State>(present: State): UndoHistory<State> {
  return { past: [], present, future: [] };
}

/** A `state` equal to the present one adds no step. */
export function pushState<State>(history: UndoHistory<State>, state: State): UndoHistory<State> {
  return JSON.stringify(state) === JSON.stringify(history.present)
    ? history
    : { past: [...history.past, history.present], present: state, future: [] };
}

export function undoStep<State>(history: UndoHistory<State>): UndoHistory<State> {
  const { past, present, future } = history;
  return past.length === 0
    ? history
    : { past: past.slice(0, -1), present: past[past.length - 1], future: [present, ...future] };
}

export function redoStep<State>(history: UndoHistory<State>): UndoHistory<State> {
  const { past, present, future } = history;
  return future.length === 0
    ? history
    : { past: [...past, present], present: future[0], future: future.slice(1) };
}
