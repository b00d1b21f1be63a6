import { listSchools } from '../schools';
import { keyword } from './headings';
import { type ImportTarget, labelFrom } from './plan';

export const SCHOOL_HEADINGS = ['School', 'School name', 'Campus'] as const;

/** Finds a row's school by name. An import adds no school, since each misspelling would become one. */
export async function schoolFinder({ db, workspaceId }: ImportTarget) {
  const schools = await listSchools(db, workspaceId);
  const byName = new Map(schools.map((school) => [school.name, school]));
  const byKeyword = new Map(schools.map((school) => [keyword(school.name), school]));
  return (name: string | undefined, current: string | null = null): { id: string | null; warning?: string } => {
    if (!name || schools.length === 0) return { id: current };
    const school = byName.get(name) ?? byKeyword.get(keyword(name));
    if (school && (!school.retired || school.id === current)) return { id: school.id };
    const reason = school ? `${school.name} is retired` : `No school here is called "${labelFrom(name)}"`;
    return { id: current, warning: `${reason}, so that column is left out.` };
  };
}
