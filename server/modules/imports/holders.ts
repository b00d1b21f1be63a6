import { foldedWords } from '@schooldesk/contract/text';
import { compact, intersection, once } from 'es-toolkit';
import { indexBy } from './indexBy';
import { type ImportTarget, labelFrom } from './plan';

/** How a row names a person. `any` may be an email, an ID, a user name or a full name. */
export type Naming = Partial<Record<'email' | 'id' | 'studentId' | 'userName' | 'any', string>>;

const FULL_NAME = /\p{L}[ ,]+\p{L}/u;

export const nameKey = (name: string) => foldedWords(name.replace(/^([^,]+),([^,]+)$/, '$2 $1')).join('');

/** Finds everyone whom a row may mean. A user name is the roster's, or the part of an email before its @. */
export async function peopleNamed({ db, workspaceId }: Pick<ImportTarget, 'db' | 'workspaceId'>) {
  const people = await db
    .selectFrom('people')
    .select(['id', 'name', 'kind', 'email', 'externalId', 'userName', 'active', 'joinedToId'])
    .where('workspaceId', '=', workspaceId)
    .where('kind', '!=', 'outside')
    .execute();
  type Person = (typeof people)[number];
  const lazily = (keyOf: (person: Person) => string | null) => {
    const index = once(() => indexBy(people, keyOf));
    return (key?: string) => (key ? index()(key) : []);
  };
  const byEmail = lazily(({ email }) => email);
  const byAnyCaseId = lazily(({ externalId }) => externalId);
  const byMailbox = lazily(({ email }) => email?.split('@')[0] ?? null);
  const byUserName = lazily(({ userName }) => userName);
  const byName = lazily(({ name }) => nameKey(name));

  function byId(id?: string) {
    const exact = byAnyCaseId(id).filter(({ externalId }) => externalId === id);
    return exact.length > 0 ? exact : byAnyCaseId(id);
  }
  function byLogin(login?: string) {
    // Windows writes a user as DOMAIN\name.
    const user = login?.replace(/.*\\/, '');
    return [...byEmail(login), ...byId(login), ...byUserName(user), ...byMailbox(user)];
  }

  return ({ email, id, studentId, userName, any = '' }: Naming): Person[] => {
    const [, name = any, login] = /^([^(<]+)[(<]([^)>]+)[)>]$/.exec(any) ?? [];
    const address = [email, userName, login].find((text) => text?.includes('@'))?.toLowerCase();
    // Someone with another email or ID is only a namesake.
    const mayHaveAddress = (person: Person) => !address || !person.email || person.email === address;
    const mayHaveId = (person: Person) => !(id ?? studentId) || !person.externalId;
    const surestFirst = [
      byLogin(email),
      [...byId(id), ...byId(studentId).filter(({ kind }) => kind === 'student')],
      [...byLogin(userName), ...byLogin(login ?? any)].filter(mayHaveAddress),
    ].filter((found) => found.length > 0);
    const namesakes = byName(nameKey(name));
    let [meant = namesakes.filter(mayHaveAddress).filter(mayHaveId)] = surestFirst;
    for (const found of [...surestFirst, namesakes]) {
      const both = meant.filter((person) => found.includes(person));
      if (both.length > 0) meant = both;
    }
    const ids = new Set(meant.map((person) => person.id));
    return [...new Set(meant)].filter(({ joinedToId }) => !joinedToId || !ids.has(joinedToId));
  };
}

/** Who is to hold an asset, or why the person named cannot. Undefined when the row names nobody. */
export type Holder =
  { id: string; isUnknown?: false } | { id?: undefined; warning: string; isUnknown?: boolean } | undefined;

export async function holderFinder(workspace: ImportTarget) {
  const find = await peopleNamed(workspace);

  /** The row's full name is someone else's, as when its email is a parent's or its ID is from another list. */
  function namesAnother({ any = '' }: Naming, person: { id: string; name: string }): boolean {
    if (!FULL_NAME.test(any)) return false;
    const named = find({ any });
    if (named.length > 0)
      return !named.some(({ id, name }) => id === person.id || nameKey(name) === nameKey(person.name));
    return intersection(foldedWords(any), foldedWords(person.name)).length === 0;
  }

  return (naming: Naming, currentId?: string | null): Holder => {
    const [text] = compact(Object.values(naming));
    if (!text) return undefined;
    const people = find(naming);
    if (currentId && people.some(({ id }) => id === currentId)) return { id: currentId };
    const [person, another] = people;
    if (person && !another && namesAnother(naming, person)) {
      return { warning: `"${labelFrom(text)}" and "${labelFrom(naming.any)}" are not one person, so neither gets it.` };
    }
    if (person?.active && !another) return { id: person.id };
    const why = another ? 'could be several people' : person ? 'is not active' : 'is nobody here';
    return { warning: `"${labelFrom(text)}" ${why}, so it is not assigned to them.`, isUnknown: !person };
  };
}
