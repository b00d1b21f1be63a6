import { ADMINS } from '@schooldesk/contract/users/rules';
import { write } from '../../platform/http/routes';
import { newToken } from '../../platform/secrets';
import { audit } from '../audit';
import { findUserRow } from '../users';
import { removeAuthenticator } from './authenticators';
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
      await removeAuthenticator(change, await findUserRow(change.db, change.workspaceId, params.id));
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
