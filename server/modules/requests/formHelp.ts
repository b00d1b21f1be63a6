import { findMatches, personFields, personSearchText } from '@schooldesk/contract/lookup/matching';
import type { PickedPerson } from '@schooldesk/contract/requests/answers';
import { REQUEST_DEFINITIONS, type RequestType } from '@schooldesk/contract/requests/catalog';
import { PICKER } from '@schooldesk/contract/requests/rules';
import { type Reading, transact } from '../../platform/change';
import type { Platform } from '../../platform/platform';
import { Problem } from '../../platform/problem';
import { spendTry } from '../../platform/throttle';
import { audit } from '../audit';
import { knownLocations, knownModels, searchPeople } from '../lookup';
import { usersWith } from '../users';
import { accountOf, selectAccounts } from './accounts';

export const PICKER_ALLOWANCE = { tries: 60, windowMs: 10 * 60_000 };
const MOST_SUGGESTIONS = 600;

/** Lookup also matches email addresses, which the picker must not let anyone probe. */
function byNameOrId(found: PickedPerson[], query: string): Promise<PickedPerson[]> {
  const people = found.map(({ id, name, externalId }) => ({
    id,
    name,
    externalId,
    searchText: personSearchText({ name, externalId }),
  }));
  return findMatches<PickedPerson>(query, {
    fieldsOf: personFields,
    find: (needles) => people.filter(({ searchText }) => needles.every((needle) => searchText.includes(needle))),
    limit: PICKER.maxNames,
  });
}

/**
 * The first match who can read the audit log. The search is hidden from them, since a request about them may follow.
 */
async function firstAdminAmong({ db, actor: { workspaceId, id } }: Reading, people: PickedPerson[]) {
  const admins = await selectAccounts(db, workspaceId)
    .where('users.id', 'in', usersWith(db, workspaceId, 'workspace.administer').select('users.id'))
    .where('users.id', '!=', id)
    .execute();
  return people.map((person) => accountOf(person, admins)).find(Boolean)?.personId;
}

export async function pickPeople(call: Reading & { platform: Platform }, type: RequestType, query: string) {
  const { db, actor, platform } = call;
  const { about } = REQUEST_DEFINITIONS[type];
  if (!about) throw Problem.invalid('type', 'This type of request is not about a person.');
  await spendTry(db, `request-picker:${actor.id}`, PICKER_ALLOWANCE);
  const people = await byNameOrId(await searchPeople(call, query, { kinds: [about], activeOnly: true }), query);
  // The log leaves out what was typed, which could name a student or reveal to an admin a request about them.
  const summary = `Searched ${about === 'student' ? 'students' : 'staff'} from a request form (${people.length} found)`;
  const hiddenFromPersonId = about === 'staff' ? await firstAdminAmong(call, people) : null;
  await transact(platform, actor.workspaceId, (change) =>
    audit({ ...change, actor }, { action: `${about}Picker.searched`, summary, hiddenFromPersonId }),
  );
  return people;
}

/** Whole lists, so that a device can keep them and suggest without a connection. */
export async function listSuggestions(reading: Reading) {
  const [models, locations] = await Promise.all([knownModels(reading), knownLocations(reading)]);
  return { models: models.slice(0, MOST_SUGGESTIONS), locations: locations.slice(0, MOST_SUGGESTIONS) };
}
