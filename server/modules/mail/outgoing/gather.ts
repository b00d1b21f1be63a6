import { setImmediate } from 'node:timers/promises';
import { type Change, type CommitStep, type Events, type Listeners, transact } from '../../../platform/change';
import { flag } from '../../../platform/database/tables';
import { newId } from '../../../platform/ids';
import { queueTask } from '../../../platform/tasks/queue';
import type { Task } from '../../../platform/tasks/task';
import type { News, Recipient } from '../../notifications';
import { hasAccount, loadCorrespondent } from '../../users';
import { isMailOn } from '../../workspaces';
import { readAccount } from '../account';
import { wishesOf } from '../choices';
import { LEAST_FOLDED } from './folding';
import { asksForIt, isPressing, topicsOf } from './mailing';
import { touchTicketOf } from './outcome';
import { addMail } from './queue';
import { type Facts, readFacts } from './records';

type Told = Events['news.told'] & { id: string; at: string };

/** How long news counts as one burst, in send delays: five minutes by default. */
const BURST_DELAYS = 10;

const after = (instant: string, ms: number) => new Date(Date.parse(instant) + ms).toISOString();

/** Someone who has just had several mails gets the next ones together. */
async function isSwamped({ db, now }: Change, userId: string, burstMs: number): Promise<boolean> {
  const recent = db.selectFrom('mails').select('id').where('userId', '=', userId);
  const mails = await recent.where('triedAt', '>', after(now, -burstMs)).limit(LEAST_FOLDED).execute();
  return mails.length === LEAST_FOLDED;
}

/** Joins the user's unsent mail about the same record, or else starts one. Undefined when mail cannot reach them. */
async function mailFor(change: Change, told: Told, recipient: Recipient, facts: Facts, delayMs: number) {
  const { db, now } = change;
  const { kind, recordId, messageId } = told.news;
  const { userId } = recipient;
  const reader = await loadCorrespondent(db, userId);
  if (!reader) return undefined;
  const urgent = flag(isPressing(facts));
  const folds = flag(hasAccount(reader) && !(messageId && asksForIt(recipient)));
  const burstMs = BURST_DELAYS * delayMs;
  const readyAt = after(told.at, folds && !urgent && (await isSwamped(change, userId, burstMs)) ? burstMs : delayMs);
  const unsent = await db
    .selectFrom('mails')
    .selectAll()
    .where((eb) => eb.and({ userId, kind, recordId, urgent, state: 'waiting' }))
    .where((eb) => eb('triedAt', 'is', null).and('letter', 'is', null))
    // Each addition puts the mail off, so a lively thread has to start another.
    .where('createdAt', '>', after(now, -Math.max(burstMs, 60_000)))
    .executeTakeFirst();
  if (!unsent)
    return addMail(change, { userId, address: reader.email, kind, recordId, letter: null, folds, urgent, readyAt });
  const due = after(told.at, delayMs);
  const joined = { folds: folds && unsent.folds, readyAt: due > unsent.readyAt ? due : unsent.readyAt };
  await db.updateTable('mails').set(joined).where('id', '=', unsent.id).execute();
  return unsent.id;
}

const itemOf = ({ kind, recordId, type, details, messageId }: News) => ({
  kind,
  recordId,
  type,
  messageId,
  details: JSON.stringify(details),
});

async function addToMails(change: Change, told: Told): Promise<void> {
  const { db, workspaceId } = change;
  const { enabled, sendDelaySeconds } = await readAccount(db, workspaceId);
  if (!enabled) return;
  const { news, at } = told;
  const facts = await readFacts(db, news);
  for (const recipient of told.recipients) {
    const { userId, role } = recipient;
    const topics = topicsOf(news, { ...facts, userId, role });
    if (topics.length === 0 || !topics.some(await wishesOf(db, userId))) continue;
    // An item's id follows from its news, so that a second run adds nothing.
    const id = `${told.id}:${userId}`;
    if (await db.selectFrom('mailItems').select('id').where('id', '=', id).executeTakeFirst()) continue;
    const mailId = await mailFor(change, told, recipient, facts, sendDelaySeconds * 1000);
    if (!mailId) continue;
    await db
      .insertInto('mailItems')
      .values({ ...itemOf(news), id, mailId, role, at })
      .execute();
    if (asksForIt(recipient)) await touchTicketOf(change, news);
  }
}

/** Works out who gets which mail. That is left to a task, so that a write pays for one row, however many hear of it. */
export const gatherMail: Task<{ told: Told[] }> = {
  name: 'gather-mail',
  async run(platform, { workspaceId, payload, signal }) {
    for (const told of payload.told) {
      await transact(platform, workspaceId, (change) => addToMails(change, told));
      await setImmediate(undefined, { signal });
    }
  },
};

const queueGathering: CommitStep<Events['news.told']> = async (change, events) => {
  if (!(await isMailOn(change.db, change.workspaceId))) return;
  await queueTask(change, gatherMail, { told: events.map((event) => ({ ...event, id: newId(), at: change.now })) });
};

function hear(change: Change, event: Events['news.told']): Promise<void> {
  change.beforeCommit(queueGathering, event);
  return Promise.resolve();
}

export const mailChannel: Listeners = { 'news.told': hear, 'news.toldByMail': hear };
