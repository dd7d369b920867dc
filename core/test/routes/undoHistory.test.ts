import { expect, test } from 'vitest';
import { EMPTY_HISTORY, MAX_UNDO_COUNT, recordState, redoState, undoState } from '../../src/routes/undoHistory';

test('undo returns the state before the last edit', () => {
  const history = ['first', 'second'].reduce(recordState, EMPTY_HISTORY);

  expect(undoState(history, 'third').state).toBe('second');
});

test('redo returns the state that undo left', () => {
  const { history, state } = undoState(recordState(EMPTY_HISTORY, 'first'), 'second');

  expect(redoState(history, state).state).toBe('second');
});

test('an edit after an undo leaves nothing to redo', () => {
  const { history, state } = undoState(recordState(EMPTY_HISTORY, 'first'), 'second');

  expect(redoState(recordState(history, state), 'third')).toBeNull();
});

test('a full history drops its oldest state', () => {
  const states = Array.from({ length: MAX_UNDO_COUNT + 1 }, (_value, index) => index);

  expect(states.reduce(recordState, EMPTY_HISTORY).past).toEqual(states.slice(1));
});
