import type { Asset } from '@schooldesk/contract/assets/schemas';
import { EDITS_PEOPLE, READS_PEOPLE, visibleKinds } from '@schooldesk/contract/people/rules';
import type { Person, PersonDetail } from '@schooldesk/contract/people/schemas';
import { ADMINS } from '@schooldesk/contract/users/rules';
import { can } from '../../platform/actor';
import type { Reading } from '../../platform/change';
import { read, write } from '../../platform/http/routes';
import type { Platform } from '../../platform/platform';
import { found, Problem } from '../../platform/problem';
import { findLinkedAccount, joinToAccount } from './accounts';
import { findVisiblePerson } from './queries';
import { createPerson, updatePerson } from './service';
import { auditOpening } from './studentAudit';

export type ListHeldAssets = (reading: Reading, personId: string) => Promise<Asset[]>;

async function accountOf({ db, actor }: Reading, personId: string): Promise<PersonDetail['account']> {
  if (!can(actor, 'workspace.administer')) return null;
  const account = await findLinkedAccount(db, { workspaceId: actor.workspaceId, personId });
  const { joinedToId } = await db
    .selectFrom('people')
    .select('joinedToId')
    .where('id', '=', personId)
    .executeTakeFirstOrThrow();
  return account ? { ...account, active: account.active === 1, joined: account.personId === joinedToId } : null;
}

/** An employee's school can give a right, so a role that only edits the directory cannot set it. */
function guardSchool({ actor }: Reading, person: Pick<Person, 'kind' | 'schoolId'>, schoolId?: string | null): void {
  const changes = schoolId !== undefined && schoolId !== person.schoolId;
  if (changes && person.kind === 'staff' && !can(actor, 'workspace.administer')) {
    throw new Problem(403, 'forbidden', 'Only an admin can set the school of a member of staff.');
  }
}

export function personRoutes(listHeldAssets: ListHeldAssets) {
  async function openPerson(call: Reading & { platform: Platform }, id: string): Promise<PersonDetail> {
    const person = found(await findVisiblePerson(call, id), 'Person');
    await auditOpening(call.platform, call.actor, person);
    return { ...person, assets: await listHeldAssets(call, id), account: await accountOf(call, id) };
  }

  return [
    read('GET /people/:id', READS_PEOPLE, (call) => openPerson(call, call.params.id)),

    write('POST /people', EDITS_PEOPLE, {
      apply(change, { body }) {
        if (!visibleKinds(change.actor).includes(body.kind)) throw Problem.forbidden();
        guardSchool(change, { kind: body.kind, schoolId: null }, body.schoolId);
        return createPerson(change, body);
      },
      answer: openPerson,
    }),

    write('PATCH /people/:id', EDITS_PEOPLE, {
      edits: { stored: async (call) => found(await findVisiblePerson(call, call.params.id), 'Person') },
      async apply(change, { params, body }) {
        guardSchool(change, found(await findVisiblePerson(change, params.id), 'Person'), body.schoolId);
        if (body.kind && !visibleKinds(change.actor).includes(body.kind)) throw Problem.forbidden();
        await updatePerson(change, params.id, body);
      },
      answer: (call) => openPerson(call, call.params.id),
    }),

    write('PUT /people/:id/account', ADMINS, {
      async apply(change, { params, body }) {
        found(await findVisiblePerson(change, params.id), 'Person');
        await joinToAccount(change, params.id, body.userId);
      },
      answer: (call) => openPerson(call, call.params.id),
    }),
  ];
}
