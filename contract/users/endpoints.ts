import type { EndpointTable } from '../api';
import { pageOf, seenFields } from '../fields';
import {
  invitableQuery,
  invitationsInput,
  newTeamInput,
  newUserInput,
  roleInput,
  teamInput,
  userEditInput,
  userListQuery,
} from './inputs';
import {
  accountLinkSchema,
  invitableSchema,
  invitationsSchema,
  lockoutSchema,
  managedUserSchema,
  roleSchema,
  teamSchema,
} from './schemas';

export const userEndpoints = {
  'GET /users': { summary: 'Users by name', query: userListQuery, response: pageOf(managedUserSchema) },
  'POST /users': { summary: 'Invite a user', body: newUserInput, response: managedUserSchema, creates: true },
  'GET /users/:id': { summary: 'One user', response: managedUserSchema },
  'PATCH /users/:id': {
    summary: 'Change, deactivate or reactivate a user',
    body: userEditInput.extend(seenFields),
    response: managedUserSchema,
  },
  'POST /users/:id/links': {
    summary: 'Make a one-time link for choosing a password, in place of any earlier one, and mail one',
    response: accountLinkSchema,
    creates: true,
  },
  'DELETE /users/:id/authenticator': { summary: "Remove a user's authenticator and recovery codes" },
  'GET /users/:id/lockout': { summary: 'Whether wrong passwords or codes hold a user up', response: lockoutSchema },
  'DELETE /users/:id/lockout': { summary: "Forget a user's wrong passwords and codes" },
  'DELETE /users/:id/sessions': { summary: 'Sign a user out everywhere' },
  'GET /invitable-staff': {
    summary: 'The first 1,000 active staff records that have an email and can be invited',
    query: invitableQuery,
    response: invitableSchema,
  },
  'POST /invitations': {
    summary: 'Invite staff records as requesters, and make their links',
    body: invitationsInput,
    response: invitationsSchema,
    creates: true,
  },

  'GET /teams': { summary: 'Every team with its members', response: pageOf(teamSchema) },
  'POST /teams': { summary: 'Add a team', body: newTeamInput, response: teamSchema, creates: true },
  'PATCH /teams/:id': {
    summary: 'Rename a team or replace its members',
    body: teamInput.partial().extend(seenFields),
    response: teamSchema,
  },
  'DELETE /teams/:id': { summary: 'Delete a team' },

  'GET /roles': { summary: 'The roles and their permissions', response: pageOf(roleSchema) },
  'PUT /roles/:id': {
    summary: 'Replace the permissions of a role, whose id is its name',
    body: roleInput.extend(seenFields),
    response: roleSchema,
  },
} satisfies EndpointTable;
