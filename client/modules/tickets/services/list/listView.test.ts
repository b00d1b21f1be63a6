import { ticketListQuery } from '@schooldesk/contract/tickets/inputs';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { paramsOf, queryOf, readView, wouldList, type ListParams } from './listView';

const param = (...likely: string[]) =>
  fc.oneof(fc.constantFrom(...likely), fc.string({ maxLength: 300, size: 'max' }), fc.array(fc.string()));

const anyParams = fc.record(
  {
    view: param('mine', 'all', 'asked', 'overdue'),
    queueId: param('queue-1'),
    status: param('any', 'active', 'closed'),
    priority: param('urgent,low', 'high,nonsense'),
    assigneeId: param('none'),
    schoolId: param('school-1'),
    categoryId: param('category-1'),
    location: param('Room 12'),
    sort: param('due', 'newest'),
    q: param('projector'),
  },
  { requiredKeys: [] },
);

test('whatever a URL says, it becomes a query that the server accepts and a URL that means the same', () => {
  fc.assert(
    fc.property(anyParams, (params) => {
      const view = readView(params as ListParams);
      expect(ticketListQuery.safeParse(queryOf(view)).error).toBeUndefined();
      expect(readView(paramsOf(view))).toEqual(view);
    }),
    { seed: 1 },
  );
});

test('a queue lists the statuses that its count includes, and Any status lifts the limit of a named view', () => {
  expect(queryOf(readView({ queueId: 'it' })).status).toBe('new,open,pending');
  expect(queryOf(readView({ view: 'mine', status: 'any' })).status).toBe('new,open,pending,resolved,closed');
  expect(queryOf(readView({ view: 'all' })).status).toBeUndefined();
});

test.each<[ListParams, boolean]>([
  [{ queueId: 'it' }, true],
  [{ view: 'unassigned', priority: 'high', location: 'Gym' }, true],
  [{ queueId: 'it', schoolId: 'high', location: 'old-g' }, true],
  [{ queueId: 'it', schoolId: 'middle' }, false],
  [{ queueId: 'it', categoryId: 'printing' }, false],
  [{ queueId: 'it', location: 'Annex' }, false],
  [{ queueId: 'facilities' }, false],
  [{ view: 'mine' }, false],
  [{ view: 'overdue' }, false],
  [{ queueId: 'it', status: 'open' }, false],
  [{ queueId: 'it', priority: 'low' }, false],
  [{ queueId: 'it', assigneeId: 'robin' }, false],
])('an unsent ticket shows in %j: %s', (params, shows) => {
  expect(
    wouldList(readView(params), { queueId: 'it', priority: 'high', schoolId: 'high', location: 'Old Gym' }, true),
  ).toBe(shows);
});
