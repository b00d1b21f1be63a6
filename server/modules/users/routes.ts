import { ADMINS } from '@schooldesk/contract/users/rules';
import { read, write } from '../../platform/http/routes';
import { listInvitable } from './directory';
import { listUsers, readUser } from './queries';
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
    edits: {
      stored: ({ db, actor, params }) => readUser(db, actor.workspaceId, params.id),
      sets: ['roles', 'teamIds', 'queueIds'],
    },
    apply: (change, { params, body }) => editUser(change, params.id, body),
    answer: ({ db, actor, params }) => readUser(db, actor.workspaceId, params.id),
    current: { as: 'GET /users/:id', read: ({ db, actor, params }) => readUser(db, actor.workspaceId, params.id) },
  }),
  read('GET /invitable-staff', ADMINS, ({ db, actor, query }) => listInvitable(db, actor.workspaceId, query)),

  read('GET /teams', ADMINS, async ({ db, actor }) => ({
    items: await listTeams(db, actor.workspaceId),
    nextCursor: null,
  })),
  write('POST /teams', ADMINS, {
    apply: (change, { body }) => createTeam(change, body),
    answer: ({ db, actor }, id) => readTeam(db, actor.workspaceId, id),
  }),
  write('PATCH /teams/:id', ADMINS, {
    edits: { stored: ({ db, actor, params }) => readTeam(db, actor.workspaceId, params.id), sets: ['memberIds'] },
    apply: (change, { params, body }) => editTeam(change, params.id, body),
    answer: ({ db, actor, params }) => readTeam(db, actor.workspaceId, params.id),
  }),
  write('DELETE /teams/:id', ADMINS, { apply: (change, { params }) => deleteTeam(change, params.id) }),

  read('GET /roles', ADMINS, async ({ db, actor }) => ({
    items: await listRoles(db, actor.workspaceId),
    nextCursor: null,
  })),
  write('PUT /roles/:id', ADMINS, {
    edits: { stored: ({ db, actor, params }) => readRole(db, actor.workspaceId, params.id), sets: ['permissions'] },
    apply: (change, { params, body }) => setRolePermissions(change, params.id, body.permissions),
    answer: ({ db, actor, params }) => readRole(db, actor.workspaceId, params.id),
  }),
];
