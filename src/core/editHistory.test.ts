import { pushState, redoEdit, undoEdit } from './editHistory';

const editedHistory = pushState({ past: [], present: 'first', future: [] }, 'second');

it('undoes the last edit', () => {
  expect(undoEdit(editedHistory).present).toBe('first');
});

it('redoes an undone edit', () => {
  expect(redoEdit(undoEdit(editedHistory)).present).toBe('second');
});

it('drops the redo stack on a new edit', () => {
  expect(pushState(undoEdit(editedHistory), 'third').future).toEqual([]);
});

it('adds no undo step for an unchanged state', () => {
  expect(pushState(editedHistory, 'second').past).toEqual(['first']);
});
