import { findMatches, personFields, personSearchText } from '@schooldesk/contract/lookup/matching';
import type { PersonKind } from '@schooldesk/contract/people/rules';
import type { Person } from '@schooldesk/contract/people/schemas';
import { REQUEST_DEFINITIONS, type RequestType } from '@schooldesk/contract/requests/catalog';
import { PICKER } from '@schooldesk/contract/requests/rules';
import { foldedWords } from '@schooldesk/contract/text';
import { compact, orderBy } from 'es-toolkit';
import { type Reading, transact } from '../../platform/change';
import type { Platform } from '../../platform/platform';
import { Problem } from '../../platform/problem';
import { spendTry } from '../../platform/throttle';
import { audit } from '../audit';
import { searchPeople } from '../lookup';
import { findLinkedAccount, selectAccounts } from '../people';
import { usersWith } from '../users';
import { requireMayAsk } from './formRules';
import { accountsAlike, LIKENESS, likenessOf } from './likeness';

export const PICKER_ALLOWANCE = { tries: 60, windowMs: 10 * 60_000 };
const MOST_WORDS = 8;

type Call = Reading & { platform: Platform };
type Match = Pick<Person, 'id' | 'name' | 'externalId' | 'role' | 'department' | 'location'> & { accountId?: string };

/** The first match who can read the audit log. The search is hidden from them, since a request about them may follow. */
async function firstAdminAmong({ db, actor: { workspaceId, id } }: Reading, matches: Match[]) {
  const admins = await selectAccounts(db, workspaceId)
    .where('users.id', 'in', usersWith(db, workspaceId, 'workspace.administer').select('users.id'))
    .where('users.id', '!=', id)
    .execute();
  const adminOf = (match: Match) =>
    admins.find((admin) => admin.id === match.accountId) ?? accountsAlike(match, admins)[0];
  return matches.map(adminOf).find(Boolean)?.personId;
}

async function countedAndAudited<Found extends Match>(call: Call, about: PersonKind, search: () => Promise<Found[]>) {
  const { db, actor, platform } = call;
  await spendTry(db, `request-picker:${actor.id}`, PICKER_ALLOWANCE);
  const matches = await search();
  // The log leaves out what was typed, which could name a student or reveal to an admin a request about them.
  const summary = `Searched ${about === 'student' ? 'students' : 'staff'} from a request form (${matches.length} found)`;
  const hiddenFromPersonId = about === 'staff' ? await firstAdminAmong(call, matches) : null;
  await transact(platform, actor.workspaceId, (change) =>
    audit({ ...change, actor }, { action: `${about}Picker.searched`, summary, hiddenFromPersonId }),
  );
  return matches;
}

/** Any requester may be allowed these pickers, so more than a name and an ID is shown only to tell namesakes apart. */
function detailOf(match: Match, matches: Match[], email?: string | null): string | undefined {
  const hasNamesake = matches.some(({ id, name }) => id !== match.id && likenessOf(name, match.name) === LIKENESS.same);
  return hasNamesake ? compact([match.role, match.department, match.location, email]).join(' · ') : undefined;
}

/** Lookup also matches email addresses, which the picker must not let anyone probe. */
async function findByNameOrId(call: Call, kind: PersonKind, query: string): Promise<Person[]> {
  const found = await searchPeople(call, query, { kinds: [kind], activeOnly: true });
  const people = found.map((person) => ({ ...person, searchText: personSearchText({ ...person, email: null }) }));
  return findMatches<Person>(query, {
    fieldsOf: (person) => personFields({ ...person, email: null }),
    find: (needles) => people.filter(({ searchText }) => needles.every((needle) => searchText.includes(needle))),
    limit: PICKER.maxNames,
  });
}

async function findStaff(call: Call, query: string) {
  const { workspaceId } = call.actor;
  const withAccount = async (person: Person) => {
    const account = await findLinkedAccount(call.db, { workspaceId, personId: person.id });
    return { ...person, accountId: account?.id, hasAccount: account?.active === 1 };
  };
  return Promise.all((await findByNameOrId(call, 'staff', query)).map(withAccount));
}

export async function pickPeople(call: Call, type: RequestType, query: string) {
  const { about } = REQUEST_DEFINITIONS[type];
  if (!about) throw Problem.invalid('type', 'This type of request is not about a person.');
  await requireMayAsk(call, type);
  if (about === 'staff') {
    const staff = await countedAndAudited(call, about, () => findStaff(call, query));
    return staff.map((person) => ({ ...person, detail: detailOf(person, staff, person.email) }));
  }
  const students = await countedAndAudited(call, about, () => findByNameOrId(call, about, query));
  return students.map((person) => ({ ...person, detail: person.externalId ? undefined : detailOf(person, students) }));
}

/** One word in common is enough, so that a search for Robert Jones suggests Bob Jones. */
async function findAccounts({ db, actor }: Reading, query: string) {
  const words = foldedWords(query).slice(0, MOST_WORDS);
  const found = await selectAccounts(db, actor.workspaceId)
    .where('users.active', '=', 1)
    .where((eb) => eb.or(words.map((word) => eb('users.searchText', 'like', `%${word}%`))))
    .execute();
  const ranked = found.map((account) => {
    const own = foldedWords(account.name);
    // Later words count for more, since a surname says more than a first name.
    const hits = words.reduce((sum, word, at) => sum + (own.some((part) => part.startsWith(word)) ? at + 1 : 0), 0);
    return { ...account, accountId: account.id, hits, likeness: likenessOf(query, account.name) };
  });
  const named = ranked.filter(({ hits }) => hits > 0);
  return orderBy(named, ['likeness', 'hits', 'name'], ['desc', 'desc', 'asc']).slice(0, PICKER.maxNames);
}

export async function pickAccounts(call: Call, query: string) {
  await requireMayAsk(call, 'employee_change');
  const accounts = await countedAndAudited(call, 'staff', () => findAccounts(call, query));
  return accounts.map((account) => ({ ...account, detail: detailOf(account, accounts, account.email) }));
}
