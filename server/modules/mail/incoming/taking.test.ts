import sharp from 'sharp';
import { expect, test } from 'vitest';
import { inboxDesk } from '../../../testing/inboxDesk';
import { bounceOf, filePart, htmlPart, multipart, rawMail, textPart } from '../../../testing/mails';

const { desk, read, open, insert, say, set, bring, personOf, takeRaw, take, mailed } = inboxDesk();
const from = (who) => ({ From: who.includes('@') ? who : `${who}@demo.example` });
const answering = (token, who = 'requester') => ({ ...from(who), 'In-Reply-To': `<${token}@demo.example>` });
const enclosing = (token) =>
  multipart('mixed', textPart('Attached'), textPart(`Message-ID: <${token}@demo.example>\n\nHello`, 'message/rfc822'));
const held = async (who = 'dispatcher') => (await desk.as(who).get('/held-mail')).body.items;
const mailsTo = (address) => desk.platform.db.selectFrom('mails').selectAll().where('address', '=', address).execute();

test('mail from staff opens a routed ticket with its files, and its sender can add to it', async () => {
  const picture = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  const content = multipart(
    'mixed',
    multipart(
      'related',
      htmlPart('<p>No picture</p><blockquote>No signal</blockquote><img src="cid:a">'),
      filePart('image.png', 'image/png', picture, 'a'),
    ),
    filePart('../notes.txt', 'text/plain', 'Since Monday'),
    filePart('empty.txt', 'text/plain', ''),
  );
  const headers = {
    Subject: 'Re: [#1] Projector',
    'Message-ID': '<first@demo.example>',
    'Reply-To': 'thief@else.example',
  };
  const raw = rawMail(content, headers);
  const { ticketId } = await takeRaw(raw);
  expect(await read(ticketId, 'requester')).toMatchObject({
    queueName: 'IT Support',
    requesterId: desk.userIds.requester,
    description: 'No picture\n\n> No signal\n\nNot attached: empty.txt: This file is empty.',
    byEmail: true,
    attachments: [
      { fileName: 'image.png', width: 8, messageId: ticketId },
      { fileName: 'notes.txt', sizeBytes: 12 },
    ],
  });
  expect(await mailsTo('requester@demo.example')).toMatchObject([{ recordId: ticketId }]);
  expect(await mailsTo('thief@else.example')).toEqual([]);

  expect(await takeRaw(Buffer.concat([Buffer.from('Received: by another way\r\n'), raw]))).toBeUndefined();
  expect((await take('Another fault', headers)).ticketId).not.toBe(ticketId);
  const { ticketId: own } = await take('Lamp', { 'Message-ID': '<lamp@demo.example>' });
  await take('Room 204', { References: '<lamp@demo.example>' });
  expect((await take('Me too', { ...from('requester2'), References: '<lamp@demo.example>' })).ticketId).not.toBe(own);
  await say('technician', own, 'Coming');
  expect((await read(own)).messages).toMatchObject([
    { body: 'Room 204', internal: false, byEmail: true },
    { byEmail: false },
  ]);

  const original = (who) => desk.as(who).get(`/tickets/${ticketId}/messages/${ticketId}/original`);
  expect((await original('technician')).bytes).toEqual(raw);
  expect([(await original('requester')).status, (await original('facilities')).status]).toEqual([403, 404]);
  await desk.as('admin').delete(`/attachments/${(await read(ticketId)).attachments[0].id}`);
  expect((await original('technician')).status).toBe(404);
});

test('a file past a limit is named, and a removed message takes its original along', async () => {
  const files = Array.from({ length: 11 }, (_, at) => filePart(`${at}.txt`, 'text/plain', 'x'.repeat(at + 1)));
  const { ticketId } = await take(multipart('mixed', textPart('Logs'), ...files));
  const { description, attachments } = await read(ticketId);
  expect([description, attachments.length]).toEqual([
    'Logs\n\nNot attached: 0.txt: A message can have at most 10 files.',
    10,
  ]);
  const { messageId } = await take('My password is hunter2', answering(await mailed('requester', ticketId, 'reply')));
  for (const id of [messageId, ticketId]) {
    const path = `/tickets/${ticketId}/messages/${id}`;
    expect((await desk.as('admin').get(`${path}/original`)).status).toBe(200);
    await desk.as('admin').delete(path);
    expect((await desk.as('admin').get(`${path}/original`)).status).toBe(404);
  }
});

test('a token counts wherever it survives, and only for its holder', async () => {
  const { id } = await bring((await open()).id, 'resolved');
  const token = await mailed('requester', id, 'reply');
  await take('Away', { ...answering(token), 'Auto-Submitted': 'auto-replied' });
  expect(await take('Forged', { ...answering(token), 'Authentication-Results': 'mx; dmarc=fail' })).toMatchObject({
    reason: 'dmarc_failed',
  });
  expect(await take(`Away ${token}`, { Precedence: 'bulk' })).toMatchObject({ ticketId: null, reason: null });
  expect(await take('By a list', { ...answering(token), 'List-ID': '<staff.demo.example>' })).toMatchObject({
    reason: 'bulk',
  });
  expect(await take('Outside', answering(token, 'parent@home.example'))).toMatchObject({ reason: 'unknown_sender' });
  const forwarded = await read((await take(`See this\n\n> Fixed ${token}`, answering(token, 'technician'))).ticketId);
  expect([forwarded.id === id, forwarded.description]).toEqual([false, 'See this\n\n> Fixed']);
  expect(await read(id)).toMatchObject({ status: 'resolved', messages: [] });

  await take('One', answering(token));
  await take('Two', { References: `<other@a> <ref.${token}@demo.example>` });
  await take(`Three\n\n> Fixed\n> ${token}`);
  expect(await read(id)).toMatchObject({
    status: 'open',
    messages: [{ body: 'One' }, { body: 'Two' }, { body: 'Three' }],
  });
});

test("a worker's answer is a note, unless our mail said that it goes to the requester", async () => {
  const { id } = await open();
  const [note, reply] = [await mailed('technician', id, 'note'), await mailed('technician', id, 'reply')];
  await take(multipart('mixed', textPart('Note'), filePart('a.txt', 'text/plain', 'a')), answering(note, 'technician'));
  await take('Reply', answering(reply, 'technician'));
  await take('Forward', { ...answering(reply, 'technician'), Subject: 'Fwd: Screen' });
  await take(`Both ${note}`, answering(reply, 'technician'));
  const colleagues = await mailed('technician2', id, 'note');
  await take(`A colleague's ${colleagues}`, answering(reply, 'technician'));
  await take('After a talk', { ...from('technician'), References: `<${reply}@a> <forward@a> <colleague@a>` });
  await take(enclosing(note), answering(reply, 'technician'));
  expect((await read(id)).messages).toHaveLength(7);
  expect(await read(id, 'requester')).toMatchObject({ messages: [{ body: 'Reply' }], attachments: [] });

  expect(await take('Which?', answering(await mailed('technician', null, 'held'), 'technician'))).toMatchObject({
    reason: 'several_tickets',
  });
  await set('dispatcher', id, 'queue', desk.queueIds.Facilities);
  expect((await take('Too late', answering(note, 'technician'))).ticketId).not.toBe(id);
});

test("a worker's answer is public under a replaced Message-ID, and a note once the requester has changed", async () => {
  const { id } = await open();
  const token = await mailed('technician', id, 'reply');
  const item = { kind: 'ticket', recordId: id, type: 'ticket.replied', details: '{}', role: 'assignee', at: '' };
  const messageId = (await say('requester', id, 'Any news?')).body.id;
  await desk.platform.db
    .insertInto('mailItems')
    .values({ ...item, id, mailId: token, messageId })
    .execute();
  const headers = { ...from('technician'), 'In-Reply-To': '<new@a>', References: `<ref.${token}@a> <new@a>` };
  await take('For her', headers);
  await set('admin', id, 'requester', desk.userIds.requester2);
  await take('For her alone', headers);
  expect((await read(id)).messages.map(({ internal }) => internal)).toEqual([false, false, true]);
});

test("answers to a closed ticket make one follow-up, and a worker's is held", async () => {
  const { id, subject } = await bring((await open()).id, 'closed');
  const token = await mailed('requester', id, 'reply');
  const { ticketId } = await take('Broke again', answering(token));
  await take('And smokes', answering(token));
  expect(await read(ticketId)).toMatchObject({
    subject,
    description: 'Broke again',
    links: [{ id, kind: 'followUpOf' }],
    messages: [{ body: 'And smokes' }],
  });
  expect(await take('Note', answering(await mailed('technician', id, 'note'), 'technician'))).toMatchObject({
    reason: 'ticket_closed',
  });
});

test('a bounce marks its mail, and a delay does not', async () => {
  const token = await mailed('requester2', (await open({}, 'requester2')).id, 'reply');
  const stateAfter = async (action) => {
    expect(await takeRaw(bounceOf(`<${token}@demo.example>`, action))).toMatchObject({ ticketId: null, reason: null });
    return (await mailsTo('requester2@demo.example')).find(({ id }) => id === token);
  };
  expect(await stateAfter('delayed')).toMatchObject({ state: 'sent' });
  expect(await stateAfter('failed')).toMatchObject({ state: 'bounced', error: '552 Mailbox full' });
});

test('an answer to a sign-in link shows no worker the link', async () => {
  const token = await mailed('requester', null, null, { letter: '{}' });
  const { ticketId, storageKey } = await take('It fails\n> https://desk.example/link#secret', answering(token));
  expect([(await read(ticketId)).description, storageKey]).toEqual(['It fails\n> [link removed]', null]);

  const link = `desk.example/welcome#${'a'.repeat(43)}`;
  const pasted = await take(`Is ${link} real?`, { Subject: `https://${link}` });
  expect([JSON.stringify(await read(pasted.ticketId)).includes('aaaaaa'), pasted.storageKey]).toEqual([false, null]);
  expect(await read((await take(enclosing(token))).ticketId)).toMatchObject({
    description: 'Attached\n\n[attached email removed]',
    attachments: [],
  });
});

test('staff without an account open tickets, and acknowledgements stop at the cap', async () => {
  await desk.as('admin').post('/people', { name: 'Noor Aziz', kind: 'staff', email: 'noor@demo.example' });
  for (let count = 0; count < 11; count++) await take(`Fault ${count}`, from('noor'));
  const { ticketId } = await take('Last', from('noor'));
  const { requesterName, requesterId } = await read(ticketId);
  expect(requesterName).toBe('Noor Aziz');
  expect(await mailsTo('noor@demo.example')).toHaveLength(10);
  expect(await take('More', answering(await mailed(requesterId, ticketId, 'reply'), 'noor'))).toMatchObject({
    ticketId,
  });
});

test('what cannot be filed is held with its cause, and gets no answer', async () => {
  await desk.as('admin').patch(`/users/${desk.userIds.approver2}`, { active: false });
  const reasons = [
    await take('Hello', from('approver2')),
    await take('Sale', { ...from('shop@vendor.example'), Precedence: 'bulk' }),
    await take('word '.repeat(5000)),
    await takeRaw(Buffer.from([0, 255, 254, 1])),
    await take(multipart('mixed', ...Array.from({ length: 1100 }, () => textPart('x')))),
  ].map(({ reason }) => reason);
  expect(reasons).toEqual(['unknown_sender', 'bulk', 'too_long', 'unreadable', 'unreadable']);
  expect(await mailsTo('approver2@demo.example')).toEqual([]);
  expect((await desk.as('dispatcher').get('/held-mail-count')).body.count).toBe((await held()).length);
  expect((await desk.as('technician').get('/held-mail')).status).toBe(403);
  expect(await held('admin@other.example')).toEqual([]);

  const [parts, junk, long, sale] = await held();
  expect(parts).toMatchObject({ from: 'requester@demo.example', subject: 'Projector' });
  for (const { id } of [parts, junk, long])
    expect((await desk.as('dispatcher').post(`/held-mail/${id}/ticket`)).status).toBe(201);
  const discard = async () => (await desk.as('dispatcher').delete(`/held-mail/${sale.id}`)).status;
  expect([await discard(), await discard()]).toEqual([204, 404]);
});

test('an answer about a request, and a mail that the desk fails to file, are held with the cause', async () => {
  const token = await mailed('approver', 'some-request', null, { kind: 'request' });
  expect((await take('Approved', answering(token, 'approver'))).reason).toBe('about_request');

  const { listeners } = desk.platform;
  desk.platform.listeners = [...listeners, { 'ticket.created': () => Promise.reject(new Error('A fault of ours')) }];
  const { id, ticketId } = await take('Do not lose me').finally(() => (desk.platform.listeners = listeners));
  expect([ticketId, (await held())[0]]).toMatchObject([null, { id, reason: 'refused', refusal: 'A fault of ours' }]);
  expect((await desk.as('dispatcher').post(`/held-mail/${id}/ticket`)).body.description).toBe('Do not lose me');
});

test("a parent's mail becomes their ticket, with no account and no place in the directory", async () => {
  const parent = from('Pat Lee <pat@home.example>');
  const { id } = await take(
    multipart('mixed', textPart('The laptop is cracked'), filePart('a.txt', 'text/plain', 'a')),
    parent,
  );
  const admit = () => desk.as('dispatcher').post(`/held-mail/${id}/ticket`, undefined, { 'idempotency-key': id });
  const ticket = await read((await admit()).body.id);
  expect((await admit()).body.id).toBe(ticket.id);
  expect(ticket).toMatchObject({
    requesterName: 'Pat Lee (pat@home.example)',
    requesterPersonId: null,
    description: 'The laptop is cracked',
    byEmail: true,
    attachments: [{ fileName: 'a.txt' }],
  });
  const token = await mailed(ticket.requesterId, ticket.id, 'reply');
  expect(await take('Thank you', answering(token, 'pat@home.example'))).toMatchObject({ ticketId: ticket.id });
  expect(await take('Something else', parent)).toMatchObject({ reason: 'unknown_sender' });
  for (const path of ['/users', '/search?q=pat', '/exports/people', '/requesters?q=pat&directory=true']) {
    expect(String((await desk.as('admin').get(path)).bytes)).not.toContain('home.example');
  }
});

test('a pupil who mailed before the roster listed them loses their name on the ticket', async () => {
  const { id } = await take('My charger is lost', from('Kim Ode <kim@pupils.example>'));
  const ticket = (await desk.as('dispatcher').post(`/held-mail/${id}/ticket`)).body;
  expect((await read(ticket.id)).requesterName).toContain('Kim Ode');
  await desk.as('admin').post('/people', { kind: 'student', name: 'Kim Ode', email: 'kim@pupils.example' });
  expect(JSON.stringify(await read(ticket.id))).not.toMatch(/Kim Ode|kim@/);
});

test('mail that quotes a confidential ticket stays hidden from the person concerned', async () => {
  const { id: ticketId } = await insert({ hiddenFromPersonId: await personOf('dispatcher') });
  const { id, reason } = await take(
    'Is it true?',
    answering(await mailed('requester', ticketId, 'reply'), 'requester2'),
  );
  expect(reason).toBe('not_their_ticket');
  const dispatcher = desk.as('dispatcher');
  expect((await held('admin')).length - (await held()).length).toBe(1);
  expect((await dispatcher.get('/held-mail-count')).body.count).toBe((await held()).length);
  const tries = [
    dispatcher.get(`/held-mail/${id}/original`),
    dispatcher.post(`/held-mail/${id}/ticket`),
    dispatcher.delete(`/held-mail/${id}`),
  ];
  expect((await Promise.all(tries)).map(({ status }) => status)).toEqual([404, 404, 404]);
  const { body } = await desk.as('admin').post(`/held-mail/${id}/ticket`);
  expect((await dispatcher.get(`/tickets/${body.id}`)).status).toBe(404);
});

test("a sender's twenty-first answer on one ticket in a day is held, which ends a loop of two responders", async () => {
  const { id } = await insert();
  const headers = answering(await mailed('requester', id, 'reply'));
  for (let count = 0; count < 20; count++) expect((await take('Thank you', headers)).ticketId).toBe(id);
  expect((await take('Thank you', headers)).reason).toBe('looping');
});
