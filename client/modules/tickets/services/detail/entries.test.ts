import { expect, test } from 'vitest';
import { arrivedSince, readUpTo, threadEntries } from './entries';

const at = (minute) => new Date(Date.UTC(2027, 0, 4, 9, minute)).toISOString();
const message = (id, minute, more) => ({ id, authorId: 'marisol', createdAt: at(minute), ...more });
const change = (id, field, minute, more) => ({ id, field, byId: 'taylor', at: at(minute), ...more });
const outline = (ticket) =>
  threadEntries(ticket).map(({ message, changes }) => message?.id ?? changes.map(({ id }) => id));

test('history sits between messages, with what one person did at one time on one line', () => {
  const messages = [message('first', 1), message('second', 5)];
  const statusChanges = [
    change('took', 'assignee', 2),
    change('opened', 'status', 2, { automatic: true }),
    change('raised', 'priority', 2, { byId: 'dana' }),
    change('due', 'dueAt', 2, { byId: 'dana', automatic: true }),
    change('resolved', 'status', 5),
  ];
  expect(outline({ messages, statusChanges })).toEqual([
    'first',
    ['took', 'opened'],
    ['raised'],
    'second',
    ['resolved'],
  ]);
});

test('what is pending comes last, however wrong the clock that stamped it', () => {
  const messages = [message('theirs', 30), message('mine', 1, { waiting: true })];
  expect(outline({ messages, statusChanges: [] })).toEqual(['theirs', 'mine']);
});

test("only other people's later messages count as having arrived, by the server's clock", () => {
  const before = [message('old', 1), message('pending', 59, { authorId: 'taylor', waiting: true })];
  const since = readUpTo({ messages: before, updatedAt: at(0) });
  const after = [...before, message('new', 2)];
  expect(arrivedSince(after, since, 'taylor').map(({ id }) => id)).toEqual(['new']);
});
