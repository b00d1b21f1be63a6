import { expect, test } from 'vitest';
import { createRowStore, inOrder, MOST_MARKED, placeAfter, stepFrom, toggleMark } from './rowState';

const ids = ['a', 'b', 'c'];

test('the first step lands on the first row, and the ends stop the cursor', () => {
  expect(stepFrom(ids, { lastIndex: 2 }, 1)).toBe('a');
  expect(stepFrom(ids, { cursorId: 'a', lastIndex: 0 }, -1)).toBeUndefined();
  expect(stepFrom(ids, { cursorId: 'c', lastIndex: 2 }, 1)).toBeUndefined();
  expect(stepFrom([], { cursorId: 'gone', lastIndex: 2 }, 1)).toBeUndefined();
});

test('the cursor passes over the pinned ticket', () => {
  expect(stepFrom(ids, { cursorId: 'a', pinnedId: 'b', lastIndex: 0 }, 1)).toBe('c');
  expect(stepFrom(ids, { cursorId: 'c', pinnedId: 'b', lastIndex: 2 }, -1)).toBe('a');
});

test('once its ticket has left the list, the cursor goes to the rows that were beside it', () => {
  expect(stepFrom(ids, { cursorId: 'gone', lastIndex: 1 }, 1)).toBe('b');
  expect(stepFrom(ids, { cursorId: 'gone', lastIndex: 1 }, -1)).toBe('a');
  expect(stepFrom(ids, { cursorId: 'gone', lastIndex: 3 }, 1)).toBe('c');
});

test.each([
  ['one that sinks', 'bca', 'abc'],
  ['one that leaves', 'ca', 'ac'],
  ['a new first one', 'nbca', 'nabc'],
  ['a next page', 'bcdae', 'abcde'],
])('the rows keep their held order despite %s', (_, listed, shown) => {
  const rows = [...listed].map((id) => ({ id }));
  expect(inOrder(rows, ids).map(({ id }) => id)).toEqual([...shown]);
});

test('a full selection takes no more, and can still lose one', () => {
  const store = createRowStore();
  for (let index = 0; index < MOST_MARKED; index++) toggleMark(store, String(index));
  expect(toggleMark(store, 'another')).toBe(false);
  expect(toggleMark(store, '0')).toBe(true);
  expect(store.getState().marked?.size).toBe(MOST_MARKED - 1);
});

test('when several rows leave together, the cursor’s place moves up with the rest', () => {
  const rowsOf = (ids: string) => [...ids].map((id) => ({ id }));
  expect(placeAfter(rowsOf('abcde'), rowsOf('ade'), 2)).toBe(1);
  expect(placeAfter(rowsOf('abcde'), rowsOf('abde'), 2)).toBe(2);
});
