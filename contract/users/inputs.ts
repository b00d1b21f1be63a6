import { z } from 'zod';
import { clientMadeId, emailInput, idInput, pageQuery, queryFlag, requiredText, text } from '../fields';
import { PERMISSIONS, ROLES } from '../permissions';
import { MOST_INVITED } from './rules';
import { USER_STATUSES } from './schemas';

export const userNameInput = requiredText(120, 'Enter a name.');

const roles = z.array(z.enum(ROLES)).min(1, 'Choose at least one role.').max(ROLES.length);
const ids = (max: number) => z.array(idInput).max(max, `Choose at most ${max}.`);

export const userInput = z.object({
  name: userNameInput,
  email: emailInput,
  roles,
  /** Kept on the user's record in the directory. */
  schoolId: idInput.nullish(),
  teamIds: ids(200).optional(),
  queueIds: ids(200).optional(),
});
export const newUserInput = userInput.extend({
  id: clientMadeId,
  /** False mails nothing, for a caller that makes a link next. */
  sendInvitation: z.boolean().optional(),
});

export const userEditInput = userInput
  .extend({
    active: z.boolean(),
    /** With a new email. Unless true, the provider's link ends. False also ends the password and the authenticator. */
    samePerson: z.boolean(),
  })
  .partial();
export type UserEdit = z.output<typeof userEditInput>;

export const userListQuery = pageQuery.extend({
  q: text(200).optional(),
  role: z.enum(ROLES).optional(),
  status: z.enum(USER_STATUSES).optional(),
});

export const invitableQuery = z.object({
  q: text(200).optional(),
  schoolId: idInput.optional(),
  /** Lists the requesters who have not used their invitation instead. */
  again: queryFlag,
});

export const invitationsInput = z.object({
  personIds: ids(MOST_INVITED).min(1, 'Choose at least one person.'),
  /** Makes new links for requesters who have not used their invitation, and invites nobody. */
  again: z.boolean().optional(),
});

export const teamInput = z.object({ name: requiredText(80, 'Enter a name.'), memberIds: ids(500).optional() });
export const newTeamInput = teamInput.extend({ id: clientMadeId });

export const roleInput = z.object({ permissions: z.array(z.enum(PERMISSIONS)).max(PERMISSIONS.length) });
