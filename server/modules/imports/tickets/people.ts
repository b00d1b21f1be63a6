import { memoize, uniqBy } from 'es-toolkit';
import { linkedAccount, selectAccounts } from '../../people';
import type { FormerPerson } from '../../tickets';
import { STUDENT } from '../../users';
import { peopleNamed } from '../holders';
import type { ImportTarget } from '../plan';

export interface NamedPerson extends FormerPerson {
  /** Set where the name is a student's, with their record if only one has it. */
  student?: { personId: string | null };
}

const LONGEST_NAME = 200;
const ADDRESS = /[^\s<>()",;]+@[^\s<>()",;]+/;

/** One cell may hold a name, an address, or both. */
export function readNameAndEmail(cell = '', emailCell = '') {
  const written = cell.slice(0, LONGEST_NAME);
  const [email] = ADDRESS.exec(`${emailCell.slice(0, LONGEST_NAME)} ${written}`) ?? [];
  const name = written.replace(ADDRESS, '').replace(/<>|\(\)|"/g, '');
  return { name: name.trim(), email: email?.toLowerCase() };
}

/** Finds whom an old desk means. Being a requester opens a ticket to someone, so a doubtful name stays text. */
export async function personFinder(target: Pick<ImportTarget, 'db' | 'workspaceId'>) {
  const accounts = await selectAccounts(target.db, target.workspaceId).execute();
  const findPeople = await peopleNamed(target);

  const identify = memoize(
    ({ id: personId, name, kind, email, joinedToId }: ReturnType<typeof findPeople>[number]): NamedPerson => {
      if (kind === 'student') return { name: STUDENT, student: { personId } };
      return { name, staff: { personId, accountId: linkedAccount({ personId, joinedToId, email }, accounts)?.id } };
    },
  );
  /** An employee may have a record in the directory, and another for their account. */
  const everyone = (naming: Parameters<typeof findPeople>[0]) =>
    uniqBy(
      findPeople(naming).map((person) => identify(person)),
      ({ staff, student }) => staff?.accountId ?? (staff ?? student)!.personId,
    );

  const find = memoize((cells: string): NamedPerson | undefined => {
    const { name, email } = readNameAndEmail(...(cells.split('\0') as [string, string]));
    const byEmail = everyone({ email });
    const candidates = byEmail.length > 0 ? byEmail : everyone({ any: name });
    const [first, another] = candidates;
    if (first && candidates.every(({ student }) => student)) {
      return another ? { name: STUDENT, student: { personId: null } } : first;
    }
    // Someone with a teacher's name and another address may well be a parent.
    if (first && !another && (byEmail.length > 0 || !email)) return first;
    const text = name && email ? `${name} (${email})` : name || email;
    return text ? { name: text } : undefined;
  });
  return (name = '', email = '') => find(`${name}\0${email}`);
}
