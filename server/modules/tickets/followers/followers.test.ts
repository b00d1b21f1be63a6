import { describe, expect, test } from 'vitest';
import { ticketDesk } from '../../../testing/tickets';
import { upload } from '../../../testing/uploads';
import { createPerson } from '../../people/service';

const { desk, open, insert, read, set, say, bring, list, finds, inbox } = ticketDesk();

const pathOf = (id, whom) => `/tickets/${id}/followers/${desk.userIds[whom] ?? whom}`;
const follow = (who, id, whom) => desk.as(who).put(pathOf(id, whom));
const unfollow = (who, id, whom) => desk.as(who).delete(pathOf(id, whom));
const statusOf = async (who, path) => (await desk.as(who).get(path)).status;

/** Every way to a ticket whose subject holds `word`. */
async function reach(who, id, word, file) {
  const listed = async (query) => (await list(who, query)).filter((ticket) => ticket.id === id).length === 1;
  return {
    detail: (await statusOf(who, `/tickets/${id}`)) === 200,
    file: (await statusOf(who, `/attachments/${file.body.id}/content`)) === 200,
    list: await listed({ view: 'asked' }),
    sorted: await listed({ sort: 'priority' }),
    search: await finds(who, word, id),
    inbox: (await desk.as(who).get('/notifications')).body.items.some(({ recordId }) => recordId === id),
  };
}
const reachesBy = async (...args) => [...new Set(Object.values(await reach(...args)))];

describe('a follower', () => {
  test('reads, answers and hears as the requester does, and loses it all on leaving', async () => {
    const { id, number } = await bring((await open({ subject: 'Zither broken' })).id, 'pending');
    const file = await upload(desk.as('requester'), { parentId: id, messageId: id });
    const asked = async () => (await desk.as('approver').get('/ticket-counts')).body.views.asked;
    const before = await asked();
    expect(await reachesBy('approver', id, 'zither', file)).toEqual([false]);

    await follow('requester', id, 'approver');
    const again = await follow('requester', id, 'approver');
    expect(again.body.followers).toEqual([{ id: desk.userIds.approver, name: 'Priya Raman', active: true }]);
    expect(await reachesBy('approver', id, 'zither', file)).toEqual([true]);
    expect(await asked()).toBe(before + 1);

    await say('technician', id, '@Priya Raman thinks it was dropped', true);
    await say('technician', id, 'Which string?');
    expect((await say('approver', id, 'A note', true)).status).toBe(403);
    expect((await set('approver', id, 'priority', 'urgent')).status).toBe(403);
    await say('approver', id, 'The top one');
    const seen = await read(id, 'approver');
    expect([seen.status, seen.messages.map(({ body }) => body)]).toEqual(['open', ['Which string?', 'The top one']]);
    expect(await finds('approver', 'dropped', id)).toBe(false);
    expect((await inbox('approver', id)).toSorted()).toEqual([
      `Marisol Ortiz added you as a follower of #${number}`,
      `Taylor Kim replied on #${number}`,
    ]);
    expect(await inbox('requester', id)).toContain(`Priya Raman replied on #${number}`);

    await bring(id, 'closed');
    expect((await unfollow('approver', id, 'approver')).status).toBeLessThan(300);
    expect(await reachesBy('approver', id, 'zither', file)).toEqual([false]);
    expect((await follow('requester', id, 'approver')).body.code).toBe('ticket_closed');
  });

  test('is an active colleague, chosen by a worker or the requester', async () => {
    const { id } = await open();
    expect((await follow('requester2', id, 'requester2')).status).toBe(404);
    await follow('technician', id, 'approver');
    await follow('technician', id, 'approver2');
    expect((await follow('approver', id, 'requester2')).status).toBe(403);
    expect((await unfollow('approver', id, 'approver2')).status).toBe(403);
    expect((await follow('requester', id, crypto.randomUUID())).status).toBe(400);

    const account = `/users/${desk.userIds.approver2}`;
    await desk.as('admin').patch(account, { active: false });
    await say('technician', id, 'Looking');
    expect(await inbox('approver2', id)).toHaveLength(1);
    expect((await read(id)).followers.map(({ active }) => active)).toEqual([false, true]);
    await unfollow('requester', id, 'approver2');
    expect((await follow('requester', id, 'approver2')).status).toBe(400);
    expect((await desk.as('requester').get('/colleagues?q=helen')).body.items).toEqual([]);
    await desk.as('admin').patch(account, { active: true });
  });

  test('is picked by a name, which shows a teacher no address', async () => {
    const search = async (q) => (await desk.as('requester').get(`/colleagues?q=${q}`)).body.items;
    expect([await search(''), await search('p')]).toEqual([[], []]);
    expect((await search('priya')).map(Object.keys)).toEqual([['id', 'name', 'role', 'schoolId']]);
  });

  test('who works the ticket hears of notes, until it leaves their queue', async () => {
    const { id, number } = await bring((await open({ subject: 'Oboe stuck' })).id, 'open');
    await follow('technician2', id, 'technician2');
    await say('technician', id, 'Ordered a reed', true);
    await say('admin', id, 'Over to you, @robin. Not @Frank Delgado.', true);
    expect((await inbox('technician2', id)).filter((title) => title.includes('note')).toSorted()).toEqual([
      `Alex Morgan named you in a note on #${number}`,
      `Taylor Kim added a note to #${number}`,
    ]);
    expect(await inbox('facilities', id)).toEqual([]);
    for (const query of [{}, { q: 'oboe' }])
      expect((await list('technician2', { view: 'following', ...query })).map((one) => one.id)).toEqual([id]);

    await set('dispatcher', id, 'queue', desk.queueIds.Facilities);
    expect(await read(id, 'technician2')).toMatchObject({ canWork: false, messages: [] });
    expect(await finds('technician2', 'oboe', id)).toBe(true);
    expect(JSON.stringify((await desk.as('technician2').get('/notifications')).body)).not.toContain('a note');
  });
});

describe('correcting', () => {
  test('the requester takes the ticket from the earlier one, whose words stay theirs', async () => {
    const { id, number } = await insert({ subject: 'Marimba missing' });
    const file = await upload(desk.as('requester'), { parentId: id, messageId: id });
    await say('technician', id, 'Looking');
    await follow('requester', id, 'requester2');
    const { version: seenVersion } = await read(id);
    expect(await reachesBy('requester', id, 'marimba', file)).toEqual([true]);
    expect((await set('requester', id, 'requester', desk.userIds.requester2)).status).toBe(403);
    expect((await set('technician', id, 'requester', crypto.randomUUID())).status).toBe(400);

    const { body } = await set('technician', id, 'requester', desk.userIds.requester2);
    expect(body).toMatchObject({ requesterName: 'Jordan Wu', openedByName: 'Marisol Ortiz', followers: [] });
    expect(body.statusChanges.at(-1)).toMatchObject({ fromName: 'Marisol Ortiz', toName: 'Jordan Wu' });
    expect(await reachesBy('requester', id, 'marimba', file)).toEqual([false]);
    expect(await reachesBy('requester2', id, 'marimba', file)).toEqual([true]);
    expect(await inbox('requester2', id)).toContain(`Taylor Kim made you the requester of #${number}`);
    const late = await set('admin', id, 'requester', desk.userIds.approver, { seenVersion });
    expect(late.body.detail).toBe('Taylor Kim changed the requester first.');
  });

  test('the person keeps a student’s name from those who may not read it', async () => {
    const [pupil, aide] = await desk.act('admin', 0, async (change) => [
      await createPerson(change, { kind: 'student', name: 'Quentin Vale' }),
      await createPerson(change, { kind: 'staff', name: 'Nora Beck' }),
    ]);
    await desk.as('admin').patch(`/users/${desk.userIds.facilities}`, { roles: ['facilities'] });
    const { id } = await open({ queueId: desk.queueIds.Facilities });
    expect((await set('facilities', id, 'person', pupil)).status).toBe(400);
    const { body } = await set('admin', id, 'person', pupil);
    expect([body.person.name, body.statusChanges.at(-1).toName]).toEqual(['Quentin Vale', 'Quentin Vale']);
    expect(await finds('admin', 'quentin', id)).toBe(true);
    expect(JSON.stringify([await read(id, 'facilities'), await read(id, 'requester')])).not.toContain('Quentin');
    expect(JSON.stringify(await read(id, 'requester'))).not.toContain(pupil);

    await set('admin', id, 'person', null);
    expect(await finds('admin', 'quentin', id)).toBe(false);
    expect((await set('admin', id, 'requester', pupil, { isStaffRecord: true })).status).toBe(400);
    expect((await set('admin', id, 'requester', aide, { isStaffRecord: true })).body.requesterName).toBe('Nora Beck');
  });
});
