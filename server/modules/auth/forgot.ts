import { type Change, emit, transact } from '../../platform/change';
import type { Call } from '../../platform/http/routes';
import { found } from '../../platform/problem';
import { queueTask } from '../../platform/tasks/queue';
import type { Task } from '../../platform/tasks/task';
import { countUse, spendTry } from '../../platform/throttle';
import { audit } from '../audit';
import { findUserByEmail, findUserRow } from '../users';
import { findWorkspace, isMailOn } from '../workspaces';
import { LIFETIME_MS } from './lifetimes';
import { mailLink } from './mailedLinks';

/** A whole school may share one IP address. */
const EACH_CALLER = { tries: 100, windowMs: 15 * 60_000 };
/** Counted for as long as a link lasts, so whoever uses them up leaves the owner with links that work. */
const MAILS_EACH_USER = 5;

interface Asking {
  /** Null for an email that has no account. */
  userId: string | null;
  ip: string;
}

const holdsInvitation = ({ db, now }: Change, userId: string) =>
  db
    .selectFrom('oneTimeTokens')
    .select('userId')
    .where((eb) => eb.and({ userId, purpose: 'invitation' }))
    .where('expiresAt', '>', now)
    .executeTakeFirst();

/** Anyone can ask, so this ends no password, session or earlier link. */
async function answerUser(change: Change, userId: string, ip: string): Promise<void> {
  const { db, workspaceId } = change;
  const user = await findUserRow(db, workspaceId, userId);
  if (!user.active) return;
  // The key is among those that a new password clears.
  if ((await countUse(db, `${userId}:password:mailed`, LIFETIME_MS.reset)).count > MAILS_EACH_USER) return;
  // Only an admin gives a first password, which for someone with single sign-on would be a way round the provider.
  const purpose = user.passwordHash ? 'reset' : (await holdsInvitation(change, userId)) && 'invitation';
  if (!purpose) return emit(change, 'signIn.notice', { userId, notice: 'hasNoPassword' });
  await mailLink(change, userId, purpose);
  const summary = `A password link for ${user.name} was asked for, and mailed (${ip})`;
  await audit(change, { action: 'user.linkMade', recordId: userId, summary });
}

export const answerForgotten: Task<Asking> = {
  name: 'answer-forgotten-password',
  async run(platform, { workspaceId, payload: { userId, ip } }) {
    await transact(platform, workspaceId, async (change) => {
      if (userId) await answerUser(change, userId, ip);
    });
  },
};

/** Does the same work for every email, and leaves all that differs to a task, so that timing tells nothing. */
export async function askForLink({ platform, db, body, request: { ip } }: Call<'POST /auth/forgot'>): Promise<void> {
  const { id, localSignIn } = found(await findWorkspace(db, 'address', body.address), 'Workspace');
  if (!localSignIn || !(await isMailOn(db, id))) return;
  await spendTry(db, `forgot:${id}:${ip}`, EACH_CALLER);
  await transact(platform, id, async (change) => {
    const user = await findUserByEmail(change, body.email);
    await queueTask(change, answerForgotten, { userId: user?.id ?? null, ip });
  });
}
