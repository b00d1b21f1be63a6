import { afterAll, beforeAll, beforeEach } from 'vitest';
import { TaskRunner } from '../platform/tasks/runner';
import { startSmtp } from './smtp';
import { ticketDesk } from './tickets';
import { gatherMail } from '../modules/mail/outgoing/gather';
import { sendMail } from '../modules/mail/outgoing/send';

export const PUBLIC_URL = 'https://desk.demo.example';

/** A desk whose mail is on, with no delay, and goes to a server on loopback. Each test starts with none waiting. */
export function mailDesk() {
  const tickets = ticketDesk({ publicUrl: PUBLIC_URL, onDisk: true });
  const { desk } = tickets;
  const smtp = {} as Awaited<ReturnType<typeof startSmtp>>;
  const save = (more: object = {}) =>
    desk
      .as('admin')
      .put('/mail-settings', { address: 'help@demo.example', smtp: smtp.settings, sendDelaySeconds: 0, ...more });

  beforeAll(async () => void Object.assign(smtp, await startSmtp()));
  afterAll(() => smtp.close());
  beforeEach(async () => {
    for (const table of [
      'mails',
      'mailChoices',
      'mailAccounts',
      'mailHealth',
      'tasks',
      'taskPauses',
      'throttles',
    ] as const) {
      await desk.platform.db.deleteFrom(table).execute();
    }
    for (const step of ['auth', 'from', 'to', 'data'] as const) smtp.faults[step] = undefined;
    smtp.received.length = smtp.signIns.length = 0;
    await save();
  });

  const run = (task: typeof gatherMail | typeof sendMail) =>
    new TaskRunner(desk.platform, [task], { error() {} }).runDue();

  /** Sends what is due, and returns what has arrived since the last call. */
  async function flush() {
    await run(gatherMail);
    await run(sendMail);
    return smtp.received.splice(0);
  }

  /** As `flush`, once every delay and pause of a set length is over. */
  async function later() {
    const { db } = desk.platform;
    await run(gatherMail);
    const now = new Date().toISOString();
    await db.updateTable('mails').set({ readyAt: now }).where('readyAt', '>', now).execute();
    await db.updateTable('tasks').set({ dueAt: now }).where('dueAt', '>', now).execute();
    await db.deleteFrom('taskPauses').where('until', 'is not', null).execute();
    return flush();
  }

  const status = async () => (await desk.as('admin').get('/mail-status')).body;

  return { ...tickets, smtp, save, flush, later, status };
}
