import type { PersonEdit } from '@schooldesk/contract/people/inputs';
import type { PersonKind } from '@schooldesk/contract/people/rules';
import type { personRow } from '../people';
import { keyword } from './headings';
import { indexBy } from './indexBy';
import { type LeftOut, lostZerosCheck, wrong } from './plan';

export type Person = ReturnType<typeof personRow>;

export function personFinder(people: Person[]) {
  const byId = indexBy(people, ({ externalId }) => externalId);
  const byEmail = indexBy(people, ({ email }) => email);
  const byNameAlone = indexBy(people, ({ name, externalId, email }) => (externalId || email ? null : name));
  const lostZeros = lostZerosCheck(people.map(({ externalId }) => externalId));
  const matchedByName = new Set<Person>();

  return (
    kind: PersonKind,
    { name, email, externalId }: PersonEdit,
    sourcedId?: string,
  ): Person | LeftOut | undefined => {
    const ofKind = (person: Person) => person.kind === kind;
    if (!email && !externalId && !sourcedId) {
      const namesake = byNameAlone(name).find((person) => ofKind(person) && !matchedByName.has(person));
      if (namesake) matchedByName.add(namesake);
      return namesake;
    }
    // A person first imported under OneRoster's key may now have a school ID, and the key may equal another person's
    // ID.
    const isSame = (person: Person) => !externalId || person.name === name || person.email === email;
    const alike = byId(externalId).filter(ofKind);
    const exact = alike.find((person) => person.externalId === externalId);
    if (!exact && alike.length > 1) return wrong('Several people here have this ID, in capitals and in small letters.');
    const withId = exact ?? alike[0] ?? byId(sourcedId).filter(ofKind).find(isSame);
    const withEmail = byEmail(email).find(ofKind);
    if (withId && withEmail && withId !== withEmail)
      return wrong('Its ID and its email belong to two different people here.');
    if (withId) return withId;
    const damaged = externalId ? lostZeros(externalId) : undefined;
    if (damaged) return damaged;
    if (withEmail?.externalId && externalId)
      return wrong(`Its email belongs to someone with the ID ${withEmail.externalId} here.`);
    const otherKind = withEmail ? undefined : byEmail(email)[0]?.kind;
    return otherKind
      ? wrong(`Its email belongs to ${otherKind === 'staff' ? 'a member of staff' : 'a student'} here.`)
      : withEmail;
  };
}

/** Finds a student who came in as staff by mistake, and so lacks a student's protection. */
export function misfiledFinder(people: (Person & { joinedToId: string | null })[], accountHolders: Set<string>) {
  const byName = indexBy(
    people.filter(({ id, kind, joinedToId }) => kind === 'staff' && !accountHolders.has(id) && !joinedToId),
    ({ name }) => name,
  );
  const students = people.filter(({ kind }) => kind === 'student');
  const studentsById = indexBy(students, ({ externalId }) => externalId);
  const studentsByEmail = indexBy(students, ({ email }) => email);
  return ({ name, email, externalId }: PersonEdit) => {
    if (studentsById(externalId)[0] ?? studentsByEmail(email)[0]) return undefined;
    return byName(name).find((person) => (person.email ? person.email === email : person.externalId === externalId));
  };
}

/** Tells whether a student with an ID and no email of their own is listed under that of a relative who is here already. */
export function relativeFinder(people: Person[]) {
  const byEmail = indexBy(people, ({ email }) => email);
  const byId = indexBy(people, ({ kind, externalId }) => (kind === 'student' ? externalId : null));
  return ({ name = '', email, externalId }: PersonEdit) =>
    Boolean(externalId) &&
    !byId(externalId)[0]?.email &&
    byEmail(email).some(
      (other) =>
        (other.externalId || other.kind === 'staff') &&
        other.externalId !== externalId &&
        keyword(other.name) !== keyword(name),
    );
}
