import { expect, test } from 'vitest';
import { addressed, readersOf } from './audience';

const original = { canWork: true, duplicateCount: 3, requesterName: 'Marisol Ortiz' };
const body = 'Hi {firstName}';

test.each([
  [{}, { audience: 'all' }, { body, toDuplicates: true }],
  [{}, { audience: 'one' }, { body: 'Hi Marisol' }],
  [{}, { audience: 'all', internal: true }, { body: 'Hi Marisol' }],
  [{ duplicateCount: 0 }, { audience: 'all' }, { body: 'Hi Marisol' }],
  // Begun before the first duplicate was attached.
  [{}, {}, { body }],
])('on %o, a draft %o is sent as %o', (ticket, draft, sent) => {
  expect(addressed({ ...original, ...ticket }, { body, internal: false, ...draft })).toEqual(sent);
});

test('a reply is addressed to whoever is there to read it', () => {
  const tickets = ['Marisol', null].flatMap((requesterName) =>
    [[], [{}]].map((followers) => ({ requesterName, followers })),
  );
  expect(tickets.map(readersOf)).toEqual(['requester', 'both', 'nobody', 'followers']);
});
