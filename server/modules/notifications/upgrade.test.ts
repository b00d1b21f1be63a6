import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { pickBy, sortBy } from 'es-toolkit';
import { extract } from 'tar';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { modules } from '../../app';
import { tableFile } from '../../backup/manifest';
import { migrate } from '../../platform/database/migrate';
import { connect, migrationsOf } from '../../platform/platform';
import { storedTitles } from '../../testing/inbox';
import { makeTestStorage } from '../../testing/storage';

const ARCHIVE = fileURLToPath(new URL('../../backup/formats/0001.tar.gz', import.meta.url));
const TABLES = ['workspaces', 'people', 'users', 'queues', 'assets', 'tickets', 'ticketMessages', 'requests'];

/** With those in the archive, every sentence that format 0001 wrote. `N` stands for the ticket's number. */
const KNOWN = [
  ['ticket', 'New ticket #N in Keys in #2\nand locks', 'ticket.created'],
  ['ticket', '#N was moved to Facilities', 'ticket.moved'],
  ['ticket', '#N is back in its queue', 'ticket.backInQueue'],
  ['ticket', '#N was assigned to you', 'ticket.assigned'],
  ['ticket', 'Søren "$&" replied on #0 replied on #N', 'ticket.replied'],
  ['ticket', 'Dana Whitfield added a note to #N', 'ticket.noted'],
  ['ticket', 'Dana Whitfield set #N to pending', 'ticket.statusChosen'],
  ['request', 'Equipment request awaits your approval', 'request.awaiting'],
  ['request', 'Equipment request has nobody to decide it', 'request.withoutDecider'],
  ['request', 'Equipment request was approved', 'request.approved'],
  ['request', 'Equipment request was rejected', 'request.rejected'],
  ['request', 'Equipment request was cancelled', 'request.cancelled'],
  ['request', 'Equipment request has a new comment', 'request.commented'],
  ['request', 'Equipment request is in progress', 'request.started'],
  ['request', 'Equipment request was fulfilled', 'request.fulfilled'],
  ['request', 'Equipment request was not carried out', 'request.notCarriedOut'],
  ['request', 'Equipment request had its ticket reopened', 'request.reopened'],
  ['request', "Equipment request is done: deactivate the leaver's account", 'request.leaverStillActive'],
  ['alert', 'Warning: Disk: 91%', 'alert.raised'],
  ['ticket', '#0 was assigned to you', 'sentence'],
  ['request', 'Student change request was approved', 'sentence'],
  ['alert', 'Something else', 'sentence'],
];

let place, db, before, after, tickets;
beforeAll(async () => {
  place = await makeTestStorage();
  const { dataDir } = place.storage;
  await extract({
    file: ARCHIVE,
    cwd: dataDir,
    filter: (name) => path.extname(name) === path.extname(tableFile('', 'a')),
  });
  const archived = (table) => readFileSync(tableFile(dataDir, table), 'utf8').trim().split('\n').map(JSON.parse);
  tickets = archived('tickets');
  const records = {
    ticket: tickets.find(({ priority }) => priority !== 'urgent'),
    request: archived('requests').find(({ type }) => type === 'equipment'),
    alert: { id: 'outage' },
  };
  const real = archived('notifications');
  const made = KNOWN.map(([kind, title], at) => {
    const { id: recordId, number } = records[kind];
    return { ...real[0], id: `made-${100 + at}`, kind, recordId, title: title.replace('#N', `#${number}`) };
  });
  before = sortBy([...real, ...made], ['id']);

  const connection = connect(place.storage);
  ({ db } = connection);
  const migrations = migrationsOf(modules);
  await migrate(
    db,
    connection.dialect,
    pickBy(migrations, (_step, name) => name.startsWith('0001')),
  );
  for (const table of TABLES) await db.insertInto(table).values(archived(table)).execute();
  await db.insertInto('notifications').values(before).execute();
  await migrate(db, connection.dialect, migrations);
  after = await db.selectFrom('notifications').selectAll().orderBy('id').execute();
}, 60_000);
afterAll(async () => {
  await db.destroy();
  await place.remove();
});

test('every notification is kept, and reads as it did but for "Urgent"', async () => {
  expect(after).toMatchObject(before.map(({ title: _title, ...kept }) => kept));
  const titles = await storedTitles(db);
  expect(titles.map((title) => title.replace(/^Urgent: /, ''))).toEqual(before.map(({ title }) => title));
});

test('each known sentence becomes its type of news', () => {
  const isMade = ({ id }) => id.startsWith('made');
  expect(after.filter(isMade).map(({ type }) => type)).toEqual(KNOWN.map(([, , type]) => type));
  expect(after.filter((row) => !isMade(row) && row.type === 'sentence')).toEqual([]);
});

test('a call to decide is tied to its type of request', () => {
  const made = after.filter(({ id, kind }) => id.startsWith('made') && kind === 'request');
  const tied = made.filter(({ scope }) => scope === 'equipment').map(({ type }) => type);
  expect(tied).toEqual(['request.awaiting', 'request.cancelled']);
});

test('news of a reply finds its message, and what a requester heard is tied to no queue', () => {
  const replies = after.filter(({ id, type }) => type === 'ticket.replied' && !id.startsWith('made'));
  expect(replies).not.toHaveLength(0);
  for (const { recordId, userId, messageId, scope } of replies) {
    const { requesterId, queueId } = tickets.find(({ id }) => id === recordId);
    expect(messageId).not.toBeNull();
    expect(scope).toBe(userId === requesterId ? 'ticket' : queueId);
  }
});
