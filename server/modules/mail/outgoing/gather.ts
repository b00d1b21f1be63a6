import { setImmediate } from 'node:timers/promises';
import { sql } from 'kysely';
import { type Change, type CommitStep, type Events, type Listeners, transact } from '../../../platform/change';
import { keyed } from '../../../platform/database/precompiled';
import { findRow, insertRow, updateRow } from '../../../platform/database/rows';
import { type Flag, flag } from '../../../platform/database/tables';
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

const selectTried = keyed((db, { userId, since }: { userId: string; since: string }) =>
  db
    .selectFrom('mails')
    .select('id')
    .where('userId', '=', userId)
    .where('triedAt', '>', since)
    .limit(sql.lit(LEAST_FOLDED)),
);

/** Someone who has just had several mails gets the next ones together. */
async function isSwamped({ db, now }: Change, userId: string, burstMs: number): Promise<boolean> {
  return (await selectTried(db, { userId, since: after(now, -burstMs) })).length === LEAST_FOLDED;
}

const selectUnsent = keyed(
  (db, { since, ...about }: Pick<News, 'kind' | 'recordId'> & { userId: string; urgent: Flag; since: string }) =>
    db
      .selectFrom('mails')
      .select(['id', 'folds', 'readyAt'])
      .where((eb) => eb.and({ ...about, state: 'waiting' }))
      .where((eb) => eb('triedAt', 'is', null).and('letter', 'is', null))
      .where('createdAt', '>', since),
);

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
  // Each addition puts the mail off, so a lively thread has to start another.
  const since = after(now, -Math.max(burstMs, 60_000));
  const [unsent] = await selectUnsent(db, { userId, kind, recordId, urgent, since });
  if (!unsent) {
    const readyAt = after(told.at, folds && !urgent && (await isSwamped(change, userId, burstMs)) ? burstMs : delayMs);
    return addMail(change, { userId, address: reader.email, kind, recordId, letter: null, folds, urgent, readyAt });
  }
  const due = after(told.at, delayMs);
  const joined = { folds: folds && unsent.folds, readyAt: due > unsent.readyAt ? due : unsent.readyAt };
  await updateRow(db, 'mails', unsent.id, joined);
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
    if (await findRow(db, 'mailItems', id)) continue;
    const mailId = await mailFor(change, told, recipient, facts, sendDelaySeconds * 1000);
    if (!mailId) continue;
    await insertRow(db, 'mailItems', { ...itemOf(news), id, mailId, role, at });
    if (asksForIt(recipient)) await touchTicketOf(change, news);
  }
}

/** Works out who gets which mail. That is left to a task, so that a write pays for one row, however many hear of it. */
export const gatherMail: Task<{ told: Told[] }> = {
  name: 'gather-mail',
  atOnce: 32,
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
