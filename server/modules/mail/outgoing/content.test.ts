import { beforeAll, expect, test } from 'vitest';
import { seedLookup } from '../../../demo/records/lookup';
import { routeRequests } from '../../../demo/records/requests';
import { emit, transact } from '../../../platform/change';
import { upload } from '../../../testing/uploads';
import { mailDesk, PUBLIC_URL } from '../../../testing/mailDesk';
import { remindDeciders } from '../../requests/reminders';
import { readTicketRow } from '../../tickets';
import { findMailByToken, tokensIn } from '../tokens';

const { desk, open, read, say, set, smtp, save, flush, later, personOf } = mailDesk();
beforeAll(async () => {
  await seedLookup(desk, 'small');
  await routeRequests(desk);
});

const to = (mails, who) => mails.filter(({ recipients }) => recipients.join() === `${who}@demo.example`);
const whoGot = (mails) => mails.map(({ recipients }) => recipients.join().split('@')[0]).sort();
const rowOf = ({ messageId }) => findMailByToken(desk.platform.db, desk.workspaceId, tokensIn(messageId)[0]);
const assign = (id) => set('admin', id, 'assignee', desk.userIds.technician);
const attach = (id, message, sample) =>
  upload(desk.as('technician'), { parentId: id, messageId: message.body.id }, sample);
const fetching = () => ({ imap: { ...smtp.settings, user: 'help', password: 'x' } });

test('a reply, its file and the resolution are one mail, in which users’ text stays text', async () => {
  const { id, number } = await open({ subject: 'Lamp <b>é\r\nBcc: spy@evil.example' });
  await set('technician', id, 'assignee', desk.userIds.technician);
  const reply = await say('technician', id, 'New lamp <script>alert(1)</script>\nfitted');
  await attach(id, reply, { name: 'how.txt' });
  await set('technician', id, 'status', 'resolved');
  const [mail, ...others] = await flush();

  expect([mail.recipients, others]).toEqual([['requester@demo.example'], []]);
  expect(mail.subject).toMatch(new RegExp(`^\\[#${number}\\] Lamp <b>é\\s+Bcc: spy`));
  expect(mail.headers.has('bcc')).toBe(false);
  for (const part of [
    'New lamp <script>alert(1)</script>\nfitted',
    'resolved',
    `${PUBLIC_URL}/tickets/${id}`,
    '/settings/email',
  ]) {
    expect(mail.text).toContain(part);
  }
  expect(mail.html).toContain('&lt;script&gt;');
  expect(mail.html).not.toMatch(/<script|<b>/);
  expect(mail.attachments.map(({ filename, content }) => [filename, String(content)])).toEqual([
    ['how.txt', 'The lamp flickers.'],
  ]);
  expect(mail.headers.get('auto-submitted')).toBe('auto-generated');
  expect(mail.headers.has('x-auto-response-suppress')).toBe(true);
  const [token] = tokensIn(mail.messageId);
  for (const place of [mail.references.join(), mail.text, mail.html]) expect(tokensIn(place)).toEqual([token]);
  expect((await read(id)).mails).toMatchObject([{ messageId: reply.body.id, state: 'sent' }]);
  expect((await read(id, 'requester')).mails).toEqual([]);

  await say('technician', id, 'One more thing');
  const [next] = await flush();
  expect([next.subject, next.references[0]]).toEqual([mail.subject, mail.references[0]]);
  expect(tokensIn(next.raw)).not.toContain(token);
});

test('no internal note can be made to leave by mail', async () => {
  const everything = { notes: true, queues: true };
  for (const who of ['technician', 'technician2', 'admin', 'requester'])
    await desk.as(who).patch('/me/mail-choices', everything);
  const { id } = await open({ priority: 'urgent' });
  await assign(id);
  await desk.as('admin').put(`/tickets/${id}/followers/${desk.userIds.technician2}`);
  const { name } = (await desk.as('technician2').get('/me')).body.user;
  const note = await say('technician', id, `SECRET note for @${name}`, true);
  await attach(id, note, { name: 'SECRET.txt', bytes: 'SECRET' });
  await say('admin', id, 'SECRET from the admin', true);
  const hidden = await say('technician', id, 'SECRET made internal');
  await attach(id, hidden, { name: 'SECRET-too.txt' });
  await desk.as('technician').post(`/tickets/${id}/messages/${hidden.body.id}/make-internal`);
  const removed = await say('technician', id, 'SECRET removed');
  await desk.as('admin').delete(`/tickets/${id}/messages/${removed.body.id}`);
  await say('technician', id, 'On my way');
  const mails = await flush();

  // One that is made internal between two tries.
  smtp.faults.to = () => 451;
  const late = await say('technician', id, 'SECRET at the second try');
  await flush();
  await desk.as('technician').post(`/tickets/${id}/messages/${late.body.id}/make-internal`);
  smtp.faults.to = undefined;
  expect(await later()).toEqual([]);

  expect(to(mails, 'technician2')[0].text).toContain('named you in a note');
  expect(to(mails, 'requester')[0].text).toContain('On my way');
  expect(to(mails, 'requester')[0].text).not.toContain('note');
  expect(JSON.stringify(mails.map(({ raw, text, html }) => [raw, text, html]))).not.toContain('SECRET');
  expect(mails.flatMap(({ attachments }) => attachments)).toEqual([]);
});

test('a mail waits for the delay, and is written under the rights that hold then', async () => {
  await save({ sendDelaySeconds: 30 });
  const { id } = await open();
  await say('technician', id, 'For the first requester');
  expect(await flush()).toEqual([]);
  expect((await read(id)).mails).toMatchObject([{ state: 'waiting' }]);
  await set('admin', id, 'requester', desk.userIds.approver);
  expect(whoGot(await later())).toEqual(['approver']);
});

test('a worker’s answer goes to the requester only if the mail held her reply alone', async () => {
  await save(fetching());
  const { id, requesterName } = await open();
  await assign(id);
  await say('requester', id, 'Any news?');
  const [mixed] = await flush();
  await say('requester', id, 'Hello?');
  const [alone] = await flush();
  expect([(await rowOf(mixed)).answerAs, (await rowOf(alone)).answerAs]).toEqual(['note', 'reply']);
  expect(mixed.text).toContain('becomes an internal note');
  expect(alone.text).toContain(`goes to ${requesterName}`);
});

test('defaults are quiet, and each user chooses', async () => {
  await open();
  expect(await flush()).toEqual([]);
  await desk.as('technician').patch('/me/mail-choices', { queues: true });
  await desk.as('technician2').patch('/me/mail-choices', { urgent: false });
  await open();
  expect(whoGot(await flush())).toEqual(['technician']);
  await open({ priority: 'urgent' }, 'admin');
  const urgent = await flush();
  expect(whoGot(urgent)).toEqual(['dispatcher', 'technician']);
  expect(urgent[0].subject).toMatch(/^Urgent: /);

  const offered = async () => (await desk.as('requester').get('/me/mail-choices')).body.items.map(({ topic }) => topic);
  expect(await offered()).toEqual(['ownTickets', 'ownRequests']);
  await save({ enabled: false });
  expect(await offered()).toEqual([]);
});

test('escalations reach workers, and a reminder the requester', async () => {
  const { id } = await open();
  const ring = (kind) =>
    transact(desk.platform, desk.workspaceId, async (change) =>
      emit(change, 'ticket.alarmRang', { ticket: await readTicketRow(change, id), kind }),
    );
  await set('technician', id, 'assignee', desk.userIds.technician);
  await ring('overdue');
  const overdue = await flush();
  expect(whoGot(overdue)).toEqual(['admin', 'dispatcher', 'technician']);
  expect(overdue[0].text).toContain('fell overdue');
  await set('dispatcher', id, 'priority', 'urgent');
  expect(whoGot(await flush())).toEqual(['technician']);
  await set('technician', id, 'status', 'pending');
  await ring('unanswered');
  expect(await flush()).toMatchObject([
    { recipients: ['requester@demo.example'], text: expect.stringContaining('Reminder') },
  ]);
});

test('a duplicate’s requester gets the shared reply and the resolution, and nothing of the original', async () => {
  await save(fetching());
  const [original, copy] = [await open({ subject: 'Core switch' }, 'approver'), await open({ subject: 'No Wi-Fi' })];
  await set('technician', copy.id, 'status', 'resolved', { duplicateOfId: original.id });
  await desk.as('technician').post(`/tickets/${original.id}/messages`, { body: 'Back soon', toDuplicates: true });
  // Reopened before the mail left.
  for (const status of ['resolved', 'open']) await set('technician', original.id, 'status', status);
  const [shared] = to(await flush(), 'requester');
  await set('technician', original.id, 'status', 'resolved');
  const [fixed] = to(await flush(), 'requester');
  expect(shared.text).toMatch(/already reported.*Back soon/s);
  expect(shared.text).not.toMatch(/resolved|Not fixed/);
  expect(fixed.text).toMatch(/resolved.*Not fixed/s);
  expect(shared.text + fixed.text).not.toMatch(new RegExp(`Core switch|${original.id}`));
});

test('a burst becomes one mail, which no answer can join to a ticket', async () => {
  const tickets = [];
  for (let count = 0; count < 4; count++) tickets.push(await open({ subject: `Wi-Fi ${count}` }));
  for (const { id } of tickets) await assign(id);
  const [mail, ...others] = await flush();
  expect(others).toEqual([]);
  for (const { id, subject } of tickets) expect(mail.text).toMatch(new RegExp(`${subject}\n.*\n.*/tickets/${id}`));
  expect(await rowOf(mail)).toMatchObject({ answerAs: 'held', recordId: null });
});

test('files above 10 MB in all go as links', async () => {
  const { id } = await open();
  const reply = await say('technician', id, 'Two logs');
  for (const name of ['a.txt', 'b.txt']) await attach(id, reply, { name, bytes: 'x'.repeat(5_000_001) });
  const [mail] = await flush();
  expect(mail.attachments).toEqual([]);
  expect(mail.text).toContain(`b.txt\n${PUBLIC_URL}/tickets/${id}`);
});

test('a file that comes after its reply has left follows it, unless it is taken back in time', async () => {
  const { id } = await open();
  const reply = await say('technician', id, 'See the guide');
  await attach(id, reply, { name: 'early.txt' });
  await flush();
  for (const name of ['late.txt', 'later.txt']) await attach(id, reply, { name });
  const [mail, ...others] = await flush();
  expect([mail.attachments.map(({ filename }) => filename), others]).toEqual([['late.txt', 'later.txt'], []]);
  expect(mail.text.match(/added a file|See the guide/g)).toEqual(['added a file', 'See the guide']);

  await desk.as('technician').delete(`/attachments/${(await attach(id, reply, { name: 'wrong.txt' })).body.id}`);
  expect(await flush()).toEqual([]);
  await attach(id, reply, { name: 'SECRET.txt' });
  await desk.as('technician').post(`/tickets/${id}/messages/${reply.body.id}/make-internal`);
  expect(await flush()).toEqual([]);
});

test('staff with no account get replies, no link to sign in, and a link to each large file', async () => {
  const person = await desk
    .as('admin')
    .post('/people', { name: 'Ada Byron', kind: 'staff', email: 'ada@demo.example' });
  const { id } = await open({ requesterPersonId: person.body.id }, 'technician');
  await say('technician', id, 'Fixed it');
  const [mail] = to(await flush(), 'ada');
  expect(mail.text).toContain('Fixed it');
  expect(mail.text + mail.html).not.toContain(PUBLIC_URL);
  expect((await rowOf(mail)).answerAs).toBe('reply');

  const reply = await say('technician', id, 'The scans');
  const small = (await attach(id, reply, { name: 'small.txt' })).body;
  await attach(id, reply, { name: 'large.txt', bytes: 'x'.repeat(10_000_000) });
  const [path, other] = to(await flush(), 'ada')[0].text.match(/\/mailed-files\/\S+/g);
  const statusOf = async (link) => (await desk.visitor.get(link)).status;
  expect(String((await desk.visitor.get(path)).bytes)).toBe('The lamp flickers.');
  expect(await statusOf(other.replace(/[^/]+$/, small.id))).toBe(404);
  await set('admin', id, 'requester', desk.userIds.requester);
  expect(await statusOf(path)).toBe(404);
  await set('admin', id, 'requester', (await rowOf(mail)).userId);
  await desk.as('technician').post(`/tickets/${id}/messages/${reply.body.id}/make-internal`);
  expect(await statusOf(path)).toBe(404);
});

test('approvers get a link to the decision, and a change to a person says only its type', async () => {
  const submit = async (type, formData) => (await desk.as('requester').post('/requests', { type, formData })).body;
  const decide = ({ id }) =>
    desk.as('approver').post(`/requests/${id}/decision`, { decision: 'approved', note: 'Gladly' });
  await save(fetching());
  const lamp = await submit('equipment', { item: 'Lamp', quantity: 1, reason: 'Dark room' });
  const [asking] = to(await flush(), 'approver');
  expect(asking.text).toMatch(/Dark room.*decides nothing/s);
  expect(asking.text).toContain(`Approve or reject: ${PUBLIC_URL}/requests/${lamp.id}`);
  await desk.platform.db
    .updateTable('requests')
    .set({ askedAt: '2020-01-06T12:00:00.000Z' })
    .where('id', '=', lamp.id)
    .execute();
  await remindDeciders.run(desk.platform, { workspaceId: desk.workspaceId, signal: new AbortController().signal });
  expect(to(await later(), 'approver')).toMatchObject([
    { text: expect.stringMatching(/still awaits[^]*Dark room[^]*Approve or reject/) },
  ]);
  await decide(await submit('equipment', { item: 'Desk', quantity: 1, reason: 'Decided in time' }));
  expect((await flush()).map(({ subject, recipients }) => [subject, ...recipients])).toEqual([
    ['Equipment request: Desk', 'requester@demo.example'],
  ]);

  const { name } = (await desk.as('facilities').get('/me')).body.user;
  const leaving = await submit('employee_change', {
    personId: await personOf('facilities'),
    changeKind: 'departure',
    effectiveDate: '2037-03-01',
  });
  const mails = await flush();
  const { linkedTicketId } = (await decide(leaving)).body;
  await assign(linkedTicketId);
  await attach(linkedTicketId, await say('technician', linkedTicketId, 'Badge taken'));
  await say('admin', linkedTicketId, 'Badge seen');
  mails.push(...(await flush()));
  expect(whoGot(mails)).toEqual(expect.arrayContaining(['approver', 'requester', 'technician']));
  for (const { subject, text, html, attachments } of mails) {
    expect(subject).toMatch(/^Employee change (request|#\d+)$/);
    expect(text + html).not.toMatch(new RegExp(`${name}|departure|Badge|Gladly`, 'i'));
    expect(attachments).toEqual([]);
  }
});

test('only a critical alert that still stands is mailed, to those who may acknowledge it', async () => {
  const raise = async (severity, title) => (await desk.as('admin').post('/alerts', { severity, title })).body;
  await raise('warning', 'Toner low');
  await desk.as('admin').post(`/alerts/${(await raise('critical', 'Seen to')).id}/ack`);
  await raise('critical', 'Flood');
  const mails = await flush();
  expect(whoGot(mails)).toEqual(['dispatcher', 'facilities', 'technician', 'technician2']);
  expect(new Set(mails.map(({ subject }) => subject))).toEqual(new Set(['Critical alert: Flood']));
});
