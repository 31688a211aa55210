export interface History<State> {
  past: State[];
  present: State;
  future: State[];
}

export function createHistory<State>(present: State): History<State> {
  return { past: [], present, future: [] };
}

/** A `state` equal to the present one adds no step. */
export function pushState<State>(history: History<State>, state: State): History<State> {
  return JSON.stringify(state) === JSON.stringify(history.present)
    ? history
    : { past: [...history.past, history.present], present: state, future: [] };
}

export function undoStep<State>(history: History<State>): History<State> {
  const { past, present, future } = history;
  return past.length === 0
    ? history
    : { past: past.slice(0, -1), present: past[past.length - 1], future: [present, ...future] };
}

export function redoStep<State>(history: History<State>): History<State> {
  const { past, present, future } = history;
  return future.length === 0
    ? history
    : { past: [...past, present], present: future[0], future: future.slice(1) };
}
