/** Bounds memory: each of the editor's entries holds a route's geometry. */
export const MAX_UNDO_COUNT = 40;

/** The states before and after the current one. In each list, the nearest is last. */
export interface UndoHistory<State> {
  past: State[];
  future: State[];
}

export interface HistoryStep<State> {
  history: UndoHistory<State>;
  state: State;
}

export const EMPTY_HISTORY: UndoHistory<never> = { past: [], future: [] };

export function recordState<State>({ past }: UndoHistory<State>, stateBeforeEdit: State): UndoHistory<State> {
  return { past: [...past, stateBeforeEdit].slice(-MAX_UNDO_COUNT), future: [] };
}

export function undoState<State>({ past, future }: UndoHistory<State>, current: State): HistoryStep<State> | null {
  const state = past.at(-1);
  return state === undefined ? null : { state, history: { past: past.slice(0, -1), future: [...future, current] } };
}

export function redoState<State>({ past, future }: UndoHistory<State>, current: State): HistoryStep<State> | null {
  const state = future.at(-1);
  return state === undefined ? null : { state, history: { past: [...past, current], future: future.slice(0, -1) } };
}
