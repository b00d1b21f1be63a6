import type { Sent } from '@schooldesk/contract/endpoints';
import { ADMINS } from '@schooldesk/contract/users/rules';
import { difference } from 'es-toolkit';
import { requireRecentSignIn } from '../../platform/actor';
import { type Change, emit } from '../../platform/change';
import { toCsv } from '../../platform/csv';
import { write } from '../../platform/http/routes';
import { hashToken, newToken } from '../../platform/secrets';
import { audit } from '../audit';
import { findAwaited, inviteStaff } from '../users';
import { isMailOn } from '../workspaces';
import { expiryOf } from './lifetimes';
import { linkUrl } from './links';
import { mailLink } from './mailedLinks';
import { readSignInPolicy } from './policy';
import { shownOnce } from './shownOnce';

type Invited = { id: string; personId: string; name: string };
/** By the record's id. */
type Tokens = Record<string, string>;

/** Replaces any earlier links. Gives the expiry, or null where nobody signs in with a password. */
async function issueInvitations(change: Change, users: Invited[], tokens: Tokens): Promise<string | null> {
  const { db, workspaceId, now } = change;
  if (users.length === 0 || !(await readSignInPolicy(db, workspaceId)).localSignIn) return null;
  requireRecentSignIn(change);
  const expiresAt = expiryOf('invitation', now);
  const rows = users.map(({ id, personId }) => ({
    hash: hashToken(tokens[personId]!),
    userId: id,
    purpose: 'invitation' as const,
    expiresAt,
  }));
  const userIds = users.map(({ id }) => id);
  await db.deleteFrom('oneTimeTokens').where('userId', 'in', userIds).execute();
  await db.insertInto('oneTimeTokens').values(rows).execute();
  await audit(
    change,
    ...users.map(({ id, name }) => ({
      action: 'user.linkMade' as const,
      recordId: id,
      summary: `Made an invitation link for ${name}`,
    })),
  );
  return expiresAt;
}

/** Returns whether mail is on. */
async function mailInvitations(change: Change, userIds: string[], withLinks: boolean): Promise<boolean> {
  if (!(await isMailOn(change.db, change.workspaceId))) return false;
  const inBulk = userIds.length > 1;
  for (const userId of userIds) {
    if (withLinks) await mailLink(change, userId, 'invitation', inBulk);
    else await emit(change, 'signIn.notice', { userId, notice: 'invitedToSignOn', inBulk });
  }
  return true;
}

export const invitationRoutes = [
  write('POST /invitations', ADMINS, {
    prepare: ({ body }) => Promise.resolve<Tokens>(Object.fromEntries(body.personIds.map((id) => [id, newToken()]))),
    async apply(change, { body: { personIds, again }, prepared }) {
      const users = await (again ? findAwaited : inviteStaff)(change, personIds);
      const userIds = users.map(({ id }) => id);
      const expiresAt = await issueInvitations(change, users, prepared);
      return { userIds, expiresAt, mailed: await mailInvitations(change, userIds, expiresAt !== null) };
    },
    async answer(call, { userIds, expiresAt, mailed }) {
      const users = await call.db
        .selectFrom('users')
        .select(['id', 'personId', 'name', 'email'])
        .where('id', 'in', ['', ...userIds])
        .orderBy('searchText')
        .execute();
      const items = users.map((user) => ({
        ...user,
        url: expiresAt && linkUrl(call.origin, call.prepared[user.personId]!),
      }));
      const invitedIds = users.map(({ personId }) => personId);
      const lines = items.map(({ name, email, url }) => [name, email, url]);
      const answer: Sent<'POST /invitations', 'response'> = {
        items,
        skippedIds: difference(call.body.personIds, invitedIds),
        expiresAt,
        mailed,
        csv: expiresAt && toCsv(['Name', 'Email', 'Link'], lines),
      };
      return expiresAt ? shownOnce(call, answer) : answer;
    },
  }),
];
