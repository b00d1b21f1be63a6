import { foldedWords } from '@schooldesk/contract/text';
import { compact, once } from 'es-toolkit';
import { indexBy } from './indexBy';
import { type ImportTarget, labelFrom } from './plan';

/** How a row names a person. `any` may be an email, an ID, a user name or a full name. */
export type Naming = Partial<Record<'email' | 'id' | 'userName' | 'any', string>>;

export const nameKey = (name: string) => foldedWords(name.replace(/^([^,]+),([^,]+)$/, '$2 $1')).join('');

/** Finds everyone whom a row may mean. A user name is the part of an email before its @. */
export async function peopleNamed({ db, workspaceId }: Pick<ImportTarget, 'db' | 'workspaceId'>) {
  const people = await db
    .selectFrom('people')
    .select(['id', 'name', 'kind', 'email', 'externalId', 'active', 'joinedToId'])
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
  const byName = lazily(({ name }) => nameKey(name));

  function byId(id?: string) {
    const exact = byAnyCaseId(id).filter(({ externalId }) => externalId === id);
    return exact.length > 0 ? exact : byAnyCaseId(id);
  }
  // Windows writes a user as DOMAIN\name.
  const byLogin = (login?: string) => [...byEmail(login), ...byId(login), ...byMailbox(login?.replace(/.*\\/, ''))];

  return ({ email, id, userName, any = '' }: Naming): Person[] => {
    const [, name = any, login] = /^([^(<]+)[(<]([^)>]+)[)>]$/.exec(any) ?? [];
    const address = [email, userName, login].find((text) => text?.includes('@'))?.toLowerCase();
    // Someone with another email or ID is only a namesake.
    const mayHaveAddress = (person: Person) => !address || !person.email || person.email === address;
    const mayHaveId = (person: Person) => !id || !person.externalId;
    const surestFirst = [
      byLogin(email),
      byId(id),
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
export type Holder = { id: string } | { id?: undefined; warning: string } | undefined;

export async function holderFinder(workspace: ImportTarget) {
  const find = await peopleNamed(workspace);
  return (naming: Naming, currentId?: string | null): Holder => {
    const [text] = compact(Object.values(naming));
    if (!text) return undefined;
    const people = find(naming);
    if (currentId && people.some(({ id }) => id === currentId)) return { id: currentId };
    const [person, another] = people;
    if (person?.active && !another) return { id: person.id };
    const why = another ? 'could be several people' : person ? 'is not active' : 'is nobody here';
    return { warning: `"${labelFrom(text)}" ${why}, so it is not assigned to them.` };
  };
}
