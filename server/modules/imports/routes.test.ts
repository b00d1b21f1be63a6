import { IMPORT_LIMITS, PROGRESS_TYPE } from '@schooldesk/contract/imports/rules';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { seedLookup } from '../../demo/records/lookup';
import { TaskRunner } from '../../platform/tasks/runner';
import { startTestServer } from '../../testing';
import { importsOf } from '../../testing/imports';
import { relayTasks } from './relay';

let desk;
beforeAll(async () => {
  desk = await startTestServer({ onDisk: true });
  await seedLookup(desk, 'small');
});
afterAll(() => desk.close());

function formWith(content) {
  const form = new FormData();
  form.append('file', new Blob([content]), 'list.csv');
  return form;
}
const upload = (who, path, content) => desk.as(who).send('POST', path, formWith(content));

it('streams its progress, ends with the report, and audits the import', async () => {
  const headers = { accept: PROGRESS_TYPE, authorization: `Bearer ${(await desk.signIn('admin')).accessToken}` };
  const { body } = await desk.app.inject({
    method: 'POST',
    url: '/api/imports/assets',
    payload: formWith('Tag\nU-1'),
    headers,
  });
  const events = body
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(events.map(({ progress }) => progress?.stage)).toEqual(['reading', 'checking', 'saving', undefined]);
  expect(events.at(-1).report).toMatchObject({ applied: true, counts: { added: 1 } });
  const audited = await desk.platform.db
    .selectFrom('auditEntries')
    .selectAll()
    .where('action', '=', 'assets.imported')
    .execute();
  expect(audited).toMatchObject([{ actorId: desk.userIds.admin, summary: 'Imported assets: 1 added, 0 changed' }]);
});

it("hands the server what its own process cannot tell: a loan's end and a new school", async () => {
  await upload('admin', '/imports/people', 'Name,Kind,ID,School\nIda Relay,Staff,R1,Relay School');
  const admin = desk.as('admin');
  const spare = (await admin.post('/assets', { tag: 'LOAN-1', name: 'Loaner', status: 'spare' })).body;
  const ticket = (await admin.post('/tickets', { subject: 'Cracked' })).body;
  expect((await admin.post(`/tickets/${ticket.id}/loaner`, { assetId: spare.id })).body.loanerId).toBe(spare.id);
  await upload('admin', '/imports/assets', 'Tag,Status\nLOAN-1,Spare');

  const heard = [];
  const listener = {
    'asset.loanChanged': (_, { ticketId }) => heard.push(ticketId),
    'staff.schoolsChanged': () => heard.push('schools'),
  };
  await new TaskRunner({ ...desk.platform, listeners: [listener] }, relayTasks, console).runDue();
  expect(new Set(heard)).toEqual(new Set([ticket.id, 'schools']));
});

it('answers a file that it cannot use with the cause', async () => {
  expect(await upload('admin', '/imports/people', 'Name,ID\nAl,1')).toMatchObject({
    status: 400,
    body: { code: 'kind_needed' },
  });
});

it('lets a caller choose columns, and remembers them for those headings once saved', async () => {
  const { run } = importsOf(desk);
  const file = 'Stock list\nSticker;Thing;Room\nS-1;Loom;Attic';
  expect(await run('assets', file, { choices: {} })).toMatchObject({
    applied: false,
    obstacle: expect.stringContaining('A column is missing'),
    ignoredHeadings: ['Sticker', 'Thing'],
  });
  const columns = [
    { heading: 'Sticker', field: 'Asset tag' },
    { heading: 'Room', field: null },
  ];
  const form = formWith(file);
  form.append('choices', JSON.stringify({ columns }));
  expect((await desk.as('admin').send('POST', '/imports/assets', form)).body).toMatchObject({
    applied: true,
    ignoredHeadings: ['Thing', 'Room'],
  });
  expect((await run('assets', 'room,STICKER,Thing\nHall,S-2,Kiln', { dryRun: true })).columns).toEqual([
    { field: 'Asset tag', headings: ['STICKER'] },
  ]);
});

it('refuses a file over the limit, a request without a file, and anyone but an admin', async () => {
  expect((await upload('admin', '/imports/assets', Buffer.alloc(IMPORT_LIMITS.bytes + 1))).status).toBe(413);
  expect((await desk.as('admin').post('/imports/assets', { file: 'Tag' })).status).toBe(400);
  expect((await upload('technician', '/imports/assets', 'Tag\nA')).status).toBe(403);
  expect((await desk.as('technician').get('/exports/people')).status).toBe(403);
});

it('exports CSV that keeps text text, and that imports back here and elsewhere', async () => {
  await desk.as('admin').post('/assets', { tag: '-007', name: '=1+1', location: '\'@hall, "east"' });
  const exported = async (who, subject) => (await desk.as(who).get(`/exports/${subject}`)).bytes.toString();
  const [people, assets] = [await exported('admin', 'people'), await exported('admin', 'assets')];
  expect(assets).toContain(`"'-007","'=1+1"`);
  const elsewhere = (await desk.visitor.get('/workspace-config?address=other.example')).body;
  for (const { name } of (await desk.as('admin').get('/schools')).body.items) {
    await desk.as('admin@other.example').post('/schools', { name });
  }
  for (const [subject, file] of Object.entries({ people, assets })) {
    expect((await importsOf(desk).run(subject, file)).counts).toMatchObject({
      added: 0,
      changed: 0,
      wrong: 0,
      skipped: 0,
    });
    await importsOf({ ...desk, workspaceId: elsewhere.id }).run(subject, file);
  }
  expect(await exported('admin@other.example', 'assets')).toBe(assets);
  expect((await exported('admin@other.example', 'people')).split('\r\n')).toEqual(
    expect.arrayContaining(people.split('\r\n')),
  );
});
