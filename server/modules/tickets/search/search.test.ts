import { range } from 'es-toolkit';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { writeMeta } from '../../../platform/meta';
import { rebuildOutdatedSearch } from '../../../platform/searchIndexes';
import { TaskRunner } from '../../../platform/tasks/runner';
import { ticketDesk } from '../../../testing/tickets';
import { ticketsModule } from '../module';
import { searchEngines } from './engines';
import { eraseRemovedWords } from './erasing';

const { desk, open, set, say, list, finds } = ticketDesk();

let logsPasted = 0;
async function openWithLogs(logs, fields) {
  const { id } = await open(fields);
  for (const log of range(logsPasted, (logsPasted += logs))) {
    await say(
      'technician',
      id,
      range(1800)
        .map((line) => `e${log}x${line}`)
        .join(' '),
      log % 3 === 0,
    );
  }
  return id;
}

const remove = (id, messageId) => desk.as('admin').delete(`/tickets/${id}/messages/${messageId}`);
const vocabulary = async () =>
  (await desk.platform.db.selectFrom('searchTicketWords').select('token').execute()).map(({ token }) => token);

describe.each([
  ['short', 0],
  ['long', 1],
])('a %s thread', (kind, logs) => {
  test('is found by words from several messages, under its fields of today', async () => {
    const id = await openWithLogs(logs, { subject: `Plotter ${kind}` });
    await say('technician', id, 'Ordered a gasket');
    await say('requester', id, 'It squeaks');
    await set('technician', id, 'priority', 'urgent');
    const found = async (query) => (await list('technician', query)).some((ticket) => ticket.id === id);
    expect(await found({ q: 'plotter gasket squ', priority: 'urgent' })).toBe(true);
    expect(await found({ q: 'plotter gasket squ', priority: 'normal' })).toBe(false);
    expect(await found({ q: 'plotter gasket zebra' })).toBe(false);
    expect(await list('admin@other.example', { q: 'gasket' })).toEqual([]);
  });

  test('gives the words of its notes only to those who work it', async () => {
    const { id } = await open({ queueId: desk.queueIds.Facilities }, 'technician');
    for (let made = 0; made < logs; made++) await say('facilities', id, 'log '.repeat(3000));
    await say('facilities', id, 'Suspect vandalism', true);
    const reply = (await say('facilities', id, 'Ask the custodian')).body;
    await desk.as('facilities').post(`/tickets/${id}/messages/${reply.id}/make-internal`);
    for (const q of ['vandalism screen', 'screen vandal', 'custodian']) {
      expect([q, await finds('facilities', q, id), await finds('technician', q, id)]).toEqual([q, true, false]);
    }
    expect(await finds('technician', 'screen', id)).toBe(true);
  });

  test("forgets a removed text's words, except those that are used elsewhere", async () => {
    const other = await open({ description: 'A shared word: bicycle' });
    const id = await openWithLogs(0, { description: `${kind}diagnosis` });
    const message = (await say('technician', id, `${kind}hunter2 bicycle`)).body;
    for (let made = 0; made < logs; made++) await say('technician', id, 'log '.repeat(3000));
    await Promise.all([remove(id, message.id), remove(id, id)]);
    for (const q of [`${kind}hunter2`, `${kind}diag`, 'bicycle']) expect(await finds('admin', q, id)).toBe(false);
    expect((await vocabulary()).filter((token) => /hunter|diagnosis/.test(token))).toEqual([]);
    expect([await finds('admin', 'bicyc', other.id), await finds('admin', 'cracked', id)]).toEqual([true, true]);
  });

  test.skipIf(process.env.TEST_DATABASE_URL)("erases them from the index's own pages soon after", async () => {
    const id = await openWithLogs(logs);
    const message = (await say('technician', id, `zz${kind}qwertysecret`)).body;
    const stored = async () => {
      const { rows } =
        await sql`select block from "searchTickets_data" union all select block from "searchThreadTokens_data"`.execute(
          desk.platform.db,
        );
      return rows.some(({ block }) => block?.includes('qwertysecret'));
    };
    expect(await stored()).toBe(true);
    await remove(id, message.id);
    await new TaskRunner(desk.platform, [eraseRemovedWords], console).runDue();
    expect(await stored()).toBe(false);
    expect(await finds('admin', 'cracked', id)).toBe(true);
  });
});

test('a reply after many logs indexes its own words alone, and is found, also after a rebuild', async () => {
  const id = await openWithLogs(12);
  const writePart = vi.spyOn(searchEngines[desk.platform.dialect], 'writePart');
  onTestFinished(() => writePart.mockRestore());
  await say('technician', id, 'Reseated it');
  expect(writePart.mock.calls.map(([, , , part]) => part.tokens)).toEqual([['preseated', 'preseat', 'pit']]);
  expect(await finds('requester', 'screen reseated', id)).toBe(true);

  await desk.platform.db.deleteFrom('searchThreadParts').execute();
  await writeMeta(desk.platform.db, 'searchOutdated', 'yes');
  await rebuildOutdatedSearch(desk.platform, [ticketsModule]);
  expect(await finds('requester', 'screen reseated', id)).toBe(true);
});

test('long and short threads share pages, newest first', async () => {
  const ids = [];
  for (const logs of [1, 0, 0, 1, 1, 0, 0, 0, 1]) ids.unshift(await openWithLogs(logs, { subject: 'Laminator' }));
  expect((await list('technician', { q: 'laminator', limit: 2 })).map(({ id }) => id)).toEqual(ids);
});
