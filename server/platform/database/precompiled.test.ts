import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { startTestServer } from '../../testing';
import { precompiled } from './precompiled';

it('builds each shape once and binds the texts of every call afresh', async () => {
  const desk = await startTestServer();
  onTestFinished(() => desk.close());
  let builds = 0;
  const join = precompiled((_db, { first, rest, reversed }) => {
    builds++;
    const parts = [first, 'constant', ...rest, first].map((part) => sql`cast(${part} as text)`);
    return sql`select ${sql.join(reversed ? parts.reverse() : parts, sql` || ' ' || `)} as text`;
  });
  const textOf = async (input) => (await join(desk.platform.db, input))[0].text;

  expect(await textOf({ first: 'a', rest: ['b'] })).toBe('a constant b a');
  expect(await textOf({ first: 'c', rest: ["d'"] })).toBe("c constant d' c");
  expect(builds).toBe(1);
  expect(await textOf({ rest: ['f'], first: 'e' })).toBe('e constant f e');
  expect(await textOf({ first: 'a', rest: ['b', 'c'] })).toBe('a constant b c a');
  expect(await textOf({ first: 'a', rest: ['b'], reversed: true })).toBe('a b constant a');
});

it('binds numbers, zero too, and lets an empty text leave its condition out', async () => {
  const desk = await startTestServer();
  onTestFinished(() => desk.close());
  const add = precompiled(
    (_db, { start, text }) => sql`select cast(${start} as integer) + ${text ? sql`length(${text})` : sql`100`} as sum`,
  );
  const sumOf = async (input) => (await add(desk.platform.db, input))[0].sum;

  expect(await sumOf({ start: 0, text: 'abc' })).toBe(3);
  expect(await sumOf({ start: 7, text: 'ab' })).toBe(9);
  expect(await sumOf({ start: 7, text: '' })).toBe(107);
});
