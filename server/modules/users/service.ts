import type { RoleName } from '@schooldesk/contract/permissions';
import { allows } from '@schooldesk/contract/permissions';
import { WORKS_TICKETS } from '@schooldesk/contract/tickets/rules';
import type { UserEdit } from '@schooldesk/contract/users/inputs';
import type { ManagedUser } from '@schooldesk/contract/users/schemas';
import { compact } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { requireRecentSignIn } from '../../platform/actor';
import { type Change, emit } from '../../platform/change';
import { flag } from '../../platform/database/tables';
import { Problem } from '../../platform/problem';
import { audit } from '../audit';
import { createPerson, updatePerson } from '../people';
import { insertAccounts } from './accounts';
import { loadActor } from './actors';
import { isAdmin, isAdministrable, requireAdministrable } from './administrable';
import { type Memberships, setMemberships } from './memberships';
import { readUser, searchTextOf } from './queries';
import { isCorrectedPupil } from './standIns';

interface NewUser extends Memberships {
  id?: string;
  name: string;
  email: string;
  roles: readonly RoleName[];
  passwordHash?: string;
  schoolId?: string | null;
}

export function findUserByEmail({ db, workspaceId }: Pick<Change, 'db' | 'workspaceId'>, email: string) {
  return db
    .selectFrom('users')
    .select(['id', 'name', 'active'])
    .where((eb) => eb.and({ workspaceId, email, standIn: 0 }))
    .executeTakeFirst();
}

async function requireUnusedEmail(change: Change, email: string): Promise<void> {
  if (await isCorrectedPupil(change, email)) throw Problem.invalid('email', "This is a student's email.");
  const holder = await findUserByEmail(change, email);
  if (!holder) return;
  throw Problem.invalid(
    'email',
    `${holder.name} has this email already${holder.active ? '' : ', and is deactivated'}.`,
  );
}

/** Queues list those who work them, by name. */
async function touchIfWorker(change: Change, userId: string): Promise<void> {
  const user = await loadActor(change.db, userId);
  if (user && allows(user, WORKS_TICKETS)) change.touch('queueMembers');
}

/** Takes the directory's staff record with the same email as the user's person, or makes one. */
export async function createUser(change: Change, user: NewUser) {
  const { id: wantedId, name, email, passwordHash, schoolId, ...memberships } = user;
  const { db, workspaceId } = change;
  await requireUnusedEmail(change, email);
  const listed = await db
    .selectFrom('people')
    .select(['id', 'name'])
    .where((eb) => eb.and({ workspaceId, email, kind: 'staff' }))
    .where((eb) =>
      eb.not(
        eb.exists(eb.selectFrom('users').select('id').whereRef('personId', '=', 'people.id').where('standIn', '=', 0)),
      ),
    )
    .executeTakeFirst();
  const personId = listed?.id ?? (await createPerson(change, { name, email, kind: 'staff' }));
  if (schoolId) await updatePerson(change, personId, { schoolId });
  const { id } = (await insertAccounts(change, [{ id: wantedId, personId, name, email, passwordHash }]))[0]!;
  // A stand-in may have held tickets under the record's name.
  if (listed && listed.name !== name) await emit(change, 'user.renamed', { userId: id });
  await setMemberships(change, id, memberships);
  await emit(change, 'access.changed', { userId: id });
  change.touch('access');
  await touchIfWorker(change, id);
  return id;
}

type Invitee = Omit<NewUser, 'passwordHash'> & { sendInvitation?: boolean };

export async function inviteUser(change: Change, { sendInvitation = true, ...user }: Invitee): Promise<string> {
  const id = await createUser(change, user);
  if (await isAdmin(change, id)) requireRecentSignIn(change);
  const summary = `Invited ${user.name} (${user.email}) as ${user.roles.join(', ')}`;
  await audit(change, { action: 'user.invited', recordId: id, summary });
  if (sendInvitation) await emit(change, 'user.invited', { userId: id });
  return id;
}

async function namesOf({ db }: Change, table: 'teams' | 'queues' | 'schools', ids: string[]): Promise<string> {
  if (ids.length === 0) return 'none';
  const rows = await db.selectFrom(table).select('name').where('id', 'in', ids).orderBy('name').execute();
  return rows.map(({ name }) => name).join(', ');
}

async function auditEdit(change: Change, before: ManagedUser, after: ManagedUser): Promise<void> {
  const differs = (field: keyof ManagedUser) => !isEqual(before[field], after[field]);
  const record = (what: string, summary: string) =>
    audit(change, { action: `user.${what}`, recordId: after.id, summary });
  const { name } = after;
  if (differs('name')) await record('renamed', `Renamed ${before.name} to ${name}`);
  if (differs('email'))
    await record('emailChanged', `Changed the email of ${name} from ${before.email} to ${after.email}`);
  if (differs('roles')) {
    await record(
      'rolesChanged',
      `Changed the roles of ${name} from ${before.roles.join(', ')} to ${after.roles.join(', ')}`,
    );
  }
  if (differs('teamIds'))
    await record('teamsChanged', `Set the teams of ${name} to ${await namesOf(change, 'teams', after.teamIds)}`);
  if (differs('queueIds'))
    await record('queuesChanged', `Set the queues of ${name} to ${await namesOf(change, 'queues', after.queueIds)}`);
  if (differs('schoolId')) {
    const school = await namesOf(change, 'schools', compact([after.schoolId]));
    await record('schoolChanged', `Set the school of ${name} to ${school}`);
  }
  if (differs('status') && [before.status, after.status].includes('deactivated')) {
    await (after.status === 'deactivated'
      ? record('deactivated', `Deactivated ${name}`)
      : record('reactivated', `Reactivated ${name}`));
  }
}

/** Changes what is given. Refuses, with a 409, an edit that takes away the last admin who can sign in. */
export async function editUser(change: Change, userId: string, edit: UserEdit): Promise<void> {
  const { db, workspaceId } = change;
  const before = await readUser(db, workspaceId, userId);
  // Until the first admin accepts their invitation nobody can sign in, and the command line must still be able to edit
  // them.
  const wasAdministrable = await isAdministrable(change);
  const wasAdmin = await isAdmin(change, userId);
  const { name = before.name, email = before.email, active = before.status !== 'deactivated' } = edit;
  if (email !== before.email) await requireUnusedEmail(change, email);
  await touchIfWorker(change, userId);
  await db
    .updateTable('users')
    .set({ name, email, searchText: searchTextOf({ name, email }), active: flag(active) })
    .where('id', '=', userId)
    .execute();
  if (name !== before.name || email !== before.email) await updatePerson(change, before.personId, { name, email });
  if (edit.schoolId !== undefined) await updatePerson(change, before.personId, { schoolId: edit.schoolId });
  await setMemberships(change, userId, edit);
  // Whoever holds the email can come in by single sign-on.
  if (email !== before.email || (!wasAdmin && (await isAdmin(change, userId)))) requireRecentSignIn(change);
  if (name !== before.name) await emit(change, 'user.renamed', { userId });
  if (!active) await emit(change, 'user.deactivated', { userId });
  if (email !== before.email)
    await emit(change, 'user.emailChanged', { userId, formerEmail: before.email, samePerson: edit.samePerson });
  if (wasAdministrable) await requireAdministrable(change);

  const after = await readUser(db, workspaceId, userId);
  if (isEqual(before, after)) return;
  await auditEdit(change, before, after);
  await emit(change, 'access.changed', { userId });
  change.touch('access');
  await touchIfWorker(change, userId);
}
