import { ADMINS } from '@schooldesk/contract/users/rules';
import { requireRecentSignIn } from '../../platform/actor';
import { read, write } from '../../platform/http/routes';
import { newToken } from '../../platform/secrets';
import { audit } from '../audit';
import { findUserRow } from '../users';
import { removeAuthenticator } from './authenticators';
import { liftLockout, lockedUntil } from './guesses';
import { issueLink, linkUrl } from './links';
import { endOtherSessions } from './sessions';
import { shownOnce } from './shownOnce';

/** What an admin does about another user's sign-in. */
export const accountRoutes = [
  write('POST /users/:id/links', ADMINS, {
    prepare: () => Promise.resolve(newToken()),
    apply: (change, { params, prepared }) => issueLink(change, params.id, prepared),
    answer: (call, link) => Promise.resolve(shownOnce(call, { ...link, url: linkUrl(call.origin, call.prepared) })),
  }),
  write('DELETE /users/:id/authenticator', ADMINS, {
    async apply(change, { params }) {
      requireRecentSignIn(change);
      await removeAuthenticator(change, await findUserRow(change.db, change.workspaceId, params.id));
    },
  }),
  read('GET /users/:id/lockout', ADMINS, async ({ db, actor, params }) => {
    const { id } = await findUserRow(db, actor.workspaceId, params.id);
    return { until: await lockedUntil(db, id) };
  }),
  write('DELETE /users/:id/lockout', ADMINS, {
    async apply(change, { params }) {
      // Otherwise an old session could buy endless guesses at its own password.
      requireRecentSignIn(change);
      const { id, name } = await findUserRow(change.db, change.workspaceId, params.id);
      await liftLockout(change.db, id);
      await audit(change, { action: 'user.unlocked', recordId: id, summary: `Let ${name} try to sign in again` });
      change.touch('access');
    },
  }),
  write('DELETE /users/:id/sessions', ADMINS, {
    async apply(change, { params }) {
      const { id, name } = await findUserRow(change.db, change.workspaceId, params.id);
      await endOtherSessions(change, id);
      await audit(change, { action: 'user.signedOut', recordId: id, summary: `Signed ${name} out everywhere` });
    },
  }),
];
