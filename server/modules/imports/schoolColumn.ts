import { SCHOOL_LIMITS } from '@schooldesk/contract/schools/rules';
import type { School } from '@schooldesk/contract/schools/schemas';
import { newId } from '../../platform/ids';
import { listSchools } from '../schools';
import { isPlaceholder, keyword } from './headings';
import { type ImportTarget, LeftOut, wrong } from './plan';

export const SCHOOL_HEADINGS = ['School', 'School name', 'Campus'] as const;

const NEW_SCHOOL = 'A new school';

/** Finds a row's school by name. An unknown one is new, unless the admin says which school it means. */
export async function schoolFinder({ db, workspaceId, ask }: ImportTarget) {
  const schools = await listSchools(db, workspaceId);
  const byName = new Map(schools.map((school) => [school.name, school]));
  const byKeyword = new Map(schools.map((school) => [keyword(school.name), school]));
  const options = [NEW_SCHOOL, ...schools.filter(({ retired }) => !retired).map(({ name }) => name)];
  const added: School[] = [];

  function meantBy(name: string): School | LeftOut {
    const known = byName.get(name) ?? byKeyword.get(keyword(name));
    if (known) return known;
    const answer = ask('School', name, options, NEW_SCHOOL);
    if (answer instanceof LeftOut) return answer;
    const school = byName.get(answer ?? '') ?? { id: newId(), name, retired: false };
    if (!byName.has(school.name)) {
      if (name.length > SCHOOL_LIMITS.name) return wrong(`School: Use at most ${SCHOOL_LIMITS.name} characters.`);
      if (schools.length + added.length >= SCHOOL_LIMITS.schools) {
        return wrong(`A workspace holds at most ${SCHOOL_LIMITS.schools} schools.`);
      }
      added.push(school);
    }
    byKeyword.set(keyword(name), school);
    return school;
  }

  return {
    find(name?: string, current: string | null = null): { id: string | null; warning?: string } | LeftOut {
      if (!name || isPlaceholder(name)) return { id: current };
      const school = meantBy(name);
      if (school instanceof LeftOut) return school;
      if (!school.retired || school.id === current) return { id: school.id };
      return { id: current, warning: `${school.name} is retired, so that column is left out.` };
    },
    /** The new schools that these rows name. */
    newIn(rows: { schoolId: string | null }[]): School[] {
      const used = new Set(rows.map(({ schoolId }) => schoolId));
      return added.filter(({ id }) => used.has(id));
    },
  };
}

export type SchoolFinder = Awaited<ReturnType<typeof schoolFinder>>;
