import { ADMINS } from '@schooldesk/contract/users/rules';
import { read, write } from '../../platform/http/routes';
import { newToken } from '../../platform/secrets';
import { audit } from '../audit/service';
import { removeAuthenticator } from '../auth/authenticators';
import { issueLink, linkUrl } from '../auth/links';
import { endOtherSessions } from '../auth/sessions';
import { shownOnce } from '../auth/shownOnce';
import { findUserRow, listUsers, readUser } from './queries';
import { listRoles, readRole, setRolePermissions } from './roles';
import { editUser, inviteUser } from './service';
import { createTeam, deleteTeam, editTeam, listTeams, readTeam } from './teams';

export const userRoutes = [
  read('GET /users', ADMINS, ({ db, actor, query }) => listUsers(db, actor.workspaceId, query)),
  read('GET /users/:id', ADMINS, ({ db, actor, params }) => readUser(db, actor.workspaceId, params.id)),
  write('POST /users', ADMINS, {
    apply: (change, { body }) => inviteUser(change, body),
    answer: ({ db, actor }, id) => readUser(db, actor.workspaceId, id),
  }),
  write('PATCH /users/:id', ADMINS, {
    apply: (change, { params, body }) => editUser(change, params.id, body),
    answer: ({ db, actor, params }) => readUser(db, actor.workspaceId, params.id),
    current: ({ db, actor, params }) => readUser(db, actor.workspaceId, params.id),
  }),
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

  read('GET /teams', ADMINS, async ({ db, actor }) => ({
    items: await listTeams(db, actor.workspaceId),
    nextCursor: null,
  })),
  write('POST /teams', ADMINS, {
    apply: (change, { body }) => createTeam(change, body),
    answer: ({ db, actor }, id) => readTeam(db, actor.workspaceId, id),
  }),
  write('PATCH /teams/:id', ADMINS, {
    apply: (change, { params, body }) => editTeam(change, params.id, body),
    answer: ({ db, actor, params }) => readTeam(db, actor.workspaceId, params.id),
  }),
  write('DELETE /teams/:id', ADMINS, { apply: (change, { params }) => deleteTeam(change, params.id) }),

  read('GET /roles', ADMINS, async ({ db, actor }) => ({
    items: await listRoles(db, actor.workspaceId),
    nextCursor: null,
  })),
  write('PUT /roles/:id', ADMINS, {
    apply: (change, { params, body }) => setRolePermissions(change, params.id, body.permissions),
    answer: ({ db, actor, params }) => readRole(db, actor.workspaceId, params.id),
  }),
];
