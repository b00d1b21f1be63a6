import { afterEach, beforeEach, expect, it } from 'vitest';
import { transact } from '../../../platform/change';
import { TaskRunner } from '../../../platform/tasks/runner';
import { startTestServer } from '../../../testing';
import { importsOf } from '../../../testing/imports';
import { closeDueTickets } from '../../tickets';
import { runImport } from '../run';
import { isPlainlyPublic } from './columns';
import { hideLateStudents } from './lateStudents';

let desk, imports;
beforeEach(async () => {
  desk = await startTestServer();
  imports = importsOf(desk);
  await desk.platform.db.updateTable('workspaces').set({ timeZone: 'America/Chicago' }).execute();
});
afterEach(() => desk.close());

const HEADER = 'Number,Subject,Description,Status,Priority,Queue,Requester,Assignee,Created,Resolved';
const TICKETS = `${HEADER}
INC-7,Dim projector,Since Monday,Solved,Medium,IT Support,requester@demo.example,Taylor Kim,2024-03-05 09:00,2024-03-06 10:00
#880,Cold room,,Hold,Emergency,Facilities,Pat Doe <pat@home.example>,Taylor Kim,2024-02-01 08:00,`;
const MESSAGES = `Number,Author,Date,Text,Internal
INC-7,technician@demo.example,2024-03-05 10:00,New lamp ordered,No
INC-7,Gone Away,2024-03-05 10:00,She dropped it,
880.0,Pat Doe,2024-02-02 08:00,Still cold,false
999,Pat Doe,2024-02-02 08:00,Of another ticket,false`;

const run = (file, job) => imports.run('tickets', file, job);
const search = async (q, who = 'admin') => (await desk.as(who).get(`/tickets?q=${encodeURIComponent(q)}`)).body.items;
const open = async (formerNumber, who = 'admin') =>
  (await desk.as(who).get(`/tickets/${(await search(formerNumber))[0].id}`)).body;
const thread = ({ messages }) => messages.map(({ authorName, body, internal }) => [authorName, body, internal]);
const rowsIn = (table) => desk.platform.db.selectFrom(table).selectAll().execute();
const causes = ({ rows }) => rows.filter(({ outcome }) => outcome === 'wrong').map(({ cause }) => cause);

it('keeps dates, people, status and the old number, and tells nobody then or later', async () => {
  const preview = await run(TICKETS, { messages: MESSAGES, dryRun: true });
  expect(preview).toMatchObject({ applied: false, counts: { added: 2, skipped: 1 }, messages: { added: 3 } });
  expect(await rowsIn('tickets')).toEqual([]);
  const tasks = await rowsIn('tasks');
  await run(TICKETS, { messages: MESSAGES });

  const solved = await open('inc-7');
  expect(solved).toMatchObject({
    number: 2,
    formerNumber: 'INC-7',
    status: 'resolved',
    priority: 'normal',
    requesterName: 'Marisol Ortiz',
    assigneeName: 'Taylor Kim',
    createdAt: '2024-03-05T15:00:00.000Z',
    updatedAt: '2024-03-06T16:00:00.000Z',
  });
  expect(thread(solved)).toEqual([
    ['Taylor Kim', 'New lamp ordered', false],
    ['Gone Away', 'She dropped it', true],
  ]);
  expect(thread(await open('INC-7', 'requester'))).toHaveLength(1);
  expect(await search('dropped', 'requester')).toEqual([]);
  const cold = await open('#880');
  expect(cold).toMatchObject({ status: 'pending', priority: 'urgent', requesterId: null, assigneeId: null });
  expect(cold).toMatchObject({ requesterName: 'Pat Doe (pat@home.example)', formerAssignee: 'Taylor Kim' });
  for (const q of ['880', '7', 'doe', 'lamp']) expect(await search(q)).toHaveLength(1);
  expect(await search('880', 'technician')).toEqual([]);

  expect(await transact(desk.platform, desk.workspaceId, closeDueTickets)).toBe(1);
  expect([await rowsIn('notifications'), await rowsIn('ticketAlarms')]).toEqual([[], []]);
  expect(await rowsIn('tasks')).toEqual(tasks);
});

it('doubles nothing, brings what is new, and undoes no work done here', async () => {
  await run(TICKETS, { messages: MESSAGES });
  const cold = await open('880');
  await desk.as('admin').delete(`/tickets/${cold.id}/messages/${cold.messages[0].id}`);
  await desk.as('admin').post(`/tickets/${cold.id}/messages`, { body: 'On my way' });
  const again = await run(TICKETS.replace('09:00', '09:00:41'), { messages: MESSAGES });
  expect(again).toMatchObject({ counts: { added: 0, changed: 0, unchanged: 2 }, messages: { added: 0, unchanged: 3 } });

  const later = TICKETS.replace('Solved', 'Closed').replace('Hold', 'Closed');
  await run(later, { messages: `${MESSAGES}\n880,Pat Doe,2024-02-03 08:00,Warmer,no` });
  expect(await open('INC-7')).toMatchObject({ status: 'closed', messages: { length: 2 } });
  expect(await open('warmer')).toMatchObject({
    status: 'pending',
    messages: [{ body: 'Warmer' }, { body: 'On my way' }],
  });

  const corrected = { messages: MESSAGES.replace('ordered,No', 'ordered,Yes') };
  expect([(await run(later, corrected)).counts.changed, (await run(later, corrected)).counts.changed]).toEqual([1, 0]);
  await run(later, { messages: MESSAGES.replace('dropped it,', 'dropped it,No') });
  expect((await open('INC-7')).messages).toMatchObject([{ internal: true }, { internal: true }]);
  expect(await search('lamp', 'requester')).toEqual([]);

  expect(causes(await run(TICKETS.replace('2024-03-05', '2024-05-03')))).toEqual([
    expect.stringContaining('here already'),
  ]);
  await run('Number,Subject,Created\n880,From a second desk,2021-01-01');
  expect(await search('#880')).toHaveLength(2);
});

it('shows a student only to those who may read students, also when the roster comes later', async () => {
  const tickets =
    'Number,Subject,Queue,Requester,Requester email,Created\n51,Cracked,IT Support,Zoe Quill,zoe@kids.example,2024-01-09';
  const messages =
    'Number,Author,Date,Text,Public\n51,Zoe Quill,2024-01-10,It fell,true\n51,Max Orr,2024-01-11,I saw it,true';
  await run(`${tickets}\n50,Sticky,IT Support,Max Orr,,2024-01-09`, { messages });
  const followRoster = () => new TaskRunner(desk.platform, [hideLateStudents], console).runDue();
  await imports.run('people', 'Name,Email,Kind\nZoe Quill,zoe@kids.example,Student\nLee Park,lee@demo.example,Staff');
  await followRoster();
  expect(await open('51')).toMatchObject({ requesterName: 'A student', person: { name: 'Zoe Quill' } });
  expect((await open('51')).messages).toMatchObject([{ authorName: 'A student' }, { authorName: 'Max Orr' }]);
  await desk.as('admin').post('/people', { name: 'Max Orr', kind: 'student', externalId: 'M1' });
  await followRoster();
  await run(
    `${tickets}\n52,Lost,IT Support,"Quill, Zoe",,2024-01-09\n53,Key,,Lee Park,,2024-01-09\n54,Bus,,Lee Park,lee@home.example,2024-01-09`,
    { messages },
  );
  const { db } = desk.platform;
  await db
    .updateTable('roles')
    .set({ permissions: '["tickets.work","people.read"]' })
    .where('name', '=', 'technician')
    .execute();

  for (const number of ['51', '52']) {
    expect(await open(number)).toMatchObject({
      requesterId: null,
      requesterName: 'A student',
      person: { name: 'Zoe Quill' },
    });
    expect(JSON.stringify(await open(number, 'technician'))).not.toMatch(/zoe|max/i);
  }
  expect([(await search('orr')).length, (await search('orr', 'technician')).length]).toEqual([1, 0]);
  expect([(await search('quill')).length, (await search('quill', 'technician')).length]).toEqual([2, 0]);
  expect(await open('53')).toMatchObject({ requesterName: 'Lee Park', requesterId: expect.any(String) });
  expect(await open('54')).toMatchObject({ requesterName: 'Lee Park (lee@home.example)', requesterId: null });
});

it('makes a note of any message that a column does not show to be public', () => {
  const notes = [
    {},
    { visibility: 'No' },
    { visibility: '1' },
    { internal: 'No', private: 'Yes' },
    { public: 'maybe' },
  ];
  expect(notes.filter(isPlainlyPublic)).toEqual([]);
  expect([{ visibility: 'Public' }, { private: 'FALSE' }, { internal: '0', public: '1' }].every(isPlainlyPublic)).toBe(
    true,
  );
});

it('gives reports no time that the old desk did not record', async () => {
  await imports.run('people', 'Name,Student ID\nZoe Quill,Z1');
  await run(
    'Number,Subject,Status,Created,Resolved\n41,Lamp,Closed,2024-01-09 09:00,2024-01-09 15:00\n42,Fan,Resolved,2024-01-09 09:00,',
    {
      messages:
        'Number,Author,Date,Text,Public\n41,,2024-01-09 09:00,Dark,y\n41,Zoe Quill,2024-01-09 10:00,Here too,y\n41,Gone Away,2024-01-09 12:00,Coming,y',
    },
  );
  for (const [measure, hours] of Object.entries({ hoursToResolve: 6, hoursToFirstReply: 3 })) {
    const definition = { measure, groupBy: 'month', period: 'range', from: '2024-01-01', to: '2024-01-31' };
    const { id } = (await desk.as('admin').post('/reports', { name: measure, definition })).body;
    expect((await desk.as('admin').post(`/reports/${id}/run`)).body.rows).toEqual([['January 2024', hours]]);
  }
  expect(await transact(desk.platform, desk.workspaceId, closeDueTickets)).toBe(1);
});

it('asks about dates and words that it cannot place, and guesses no date', async () => {
  const file = 'Number,Subject,Status,Group,Created\n61,Bell,Parts ordered,Tier 2,03/04/2024 9:00 AM';
  const asked = await run(file);
  expect(asked).toMatchObject({ applied: false, counts: { wrong: 1 } });
  expect(asked.questions.map(({ field }) => field)).toEqual(['Dates', 'Status', 'Queue']);
  const values = Object.entries({ Dates: 'day first', 'Parts ordered': 'Pending', 'Tier 2': 'Facilities' });
  await run(file, { choices: { values: values.map(([value, meaning]) => ({ value, meaning })) } });
  expect(await open('61')).toMatchObject({
    createdAt: '2024-04-03T14:00:00.000Z',
    status: 'pending',
    queueName: 'Facilities',
  });

  await run('Number,Subject,Created\n62,Door,03/04/2024\n63,Gate,03/13/2024');
  expect((await open('62')).createdAt).toBe('2024-03-04T06:00:00.000Z');
  expect(causes(await run('Number,Subject,Created\n64,Bin,2999-01-01\n65,Tap,soon\n,Mop,2024-01-01'))).toEqual([
    'Created is in the future: 2999-01-01.',
    'Created: "soon" is not a date, such as 2026-03-01 14:30.',
    'It has no number.',
  ]);
});

it("reads Zendesk's, Freshservice's and osTicket's headings, and loses no long text", async () => {
  const long = 'word '.repeat(5000).trim();
  const files = {
    71: 'Summation column,Id,Requester,Requester id,Requester email,Assignee,Group,Subject,Status,Priority,Created at,Solved at\n1,71,M O,5,requester@demo.example,Frank Delgado,Facilities,Leak,Closed,-,2024-01-09 08:00,2024-01-10 08:00',
    72: `Ticket Id,Subject,Description,Status,Priority,Department,Group,Agent,Requester Email,Created Time,Resolved Time\n72,Leak,${long},Closed,Medium,Science,Facilities,Frank Delgado,requester@demo.example,2024-01-09 08:00:00,2024-01-10 08:00:00`,
    '000073':
      'Ticket Number,Date Created,Subject,From,From Email,Priority,Department,Current Status,Closed Date,Agent Assigned\n000073,2024-01-09 08:00:00,Leak,M O,requester@demo.example,Normal,Facilities,Closed,2024-01-10 08:00:00,Frank Delgado',
  };
  for (const [formerNumber, file] of Object.entries(files)) {
    await run(file);
    expect(await open(formerNumber)).toMatchObject({
      formerNumber,
      status: 'closed',
      priority: 'normal',
      queueName: 'Facilities',
      requesterName: 'Marisol Ortiz',
      assigneeName: 'Frank Delgado',
      createdAt: '2024-01-09T14:00:00.000Z',
      updatedAt: '2024-01-10T14:00:00.000Z',
    });
  }
  const { description, messages } = await open('72');
  expect(description + messages[0].body).toBe(long);
});

it('lets others write between batches, and finishes what a stopped import began', async () => {
  const file = Buffer.from(
    ['Number,Subject,Created', ...Array.from({ length: 400 }, (_, at) => `${at},Lamp,2024-01-09`)].join('\n'),
  );
  const job = { workspaceId: desk.workspaceId, subject: 'tickets', file };
  const stop = ({ stage }) => {
    if (stage === 'saving') throw new Error('Stopped');
  };
  await expect(runImport(desk.platform, job, stop)).rejects.toThrow('Stopped');
  const saved = (await rowsIn('tickets')).length;
  expect((await desk.as('requester').post('/tickets', { subject: 'Meanwhile' })).body.number).toBe(saved + 1);
  const reports = await Promise.all([runImport(desk.platform, job), runImport(desk.platform, job)]);
  expect(reports[0].counts).toMatchObject({ added: 400 - saved, unchanged: saved });
  expect(saved).toBeLessThan(400);
  expect(await rowsIn('tickets')).toHaveLength(401);
});
