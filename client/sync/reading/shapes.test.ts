import { expect, test } from 'vitest';
import { queryKeyOf } from './keys';
import { fitsContract } from './shapes';

const queue = { id: 'a', name: 'IT', kind: 'it' };
const names = queryKeyOf({ endpoint: 'GET /queue-names' });
const pages = queryKeyOf({ endpoint: 'GET /licenses', paged: true });
const pageOf = (...items) => ({ items, nextCursor: null });

test.each([
  ['an answer of today’s shape', true, names, pageOf(queue)],
  ['one with a field that has since been dropped', true, names, pageOf({ ...queue, colour: 'red' })],
  ['one that lacks a field', false, names, pageOf({ id: 'a', kind: 'it' })],
  ['one whose field has another type', false, names, pageOf({ ...queue, name: { en: 'IT' } })],
  ['a list of good pages', true, pages, { pages: [pageOf()], pageParams: [null] }],
  ['a list with one bad page', false, pages, { pages: [pageOf(), pageOf({})], pageParams: [null, 'b'] }],
  ['a list that was not paged then', false, pages, pageOf()],
  ['an answer of an endpoint that is gone', false, queryKeyOf({ endpoint: 'GET /gone' }), {}],
])('%s fits: %s', (_, fits, queryKey, data) => {
  expect(fitsContract(queryKey, data)).toBe(fits);
});
