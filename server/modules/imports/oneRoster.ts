import { compact } from 'es-toolkit';
import { Problem } from '../../platform/problem';
import { keyword, type Layout } from './headings';
import { indexBy } from './indexBy';
import { kindMeant, type PersonField, stateMeant } from './personColumns';
import { readTable, type Values } from './table';
import { csvFilesIn, isZip } from './zips';

/** OneRoster 1.2 keeps roles in a file of their own. */
const roleLayout: Layout<'user' | 'role' | 'roleType' | 'org' | 'status'> = {
  headings: {
    user: ['userSourcedId'],
    role: ['role'],
    roleType: ['roleType'],
    org: ['orgSourcedId'],
    status: ['status'],
  },
  required: [['user'], ['role']],
};

const orgLayout: Layout<'id' | 'name' | 'type' | 'status'> = {
  headings: { id: ['sourcedId'], name: ['name'], type: ['type'], status: ['status'] },
  required: [['id'], ['name'], ['type']],
};

const manifestLayout: Layout<'property' | 'value'> = {
  headings: { property: ['propertyName'], value: ['value'] },
  required: [],
};

/** The rows that still hold, of a file that goes with the users. */
async function currentRows<Field extends string>(what: string, layout: Layout<Field>, bytes?: Buffer) {
  if (!bytes) return [];
  const refusal = (detail: string) => Problem.invalid(what === 'roles' ? what : 'file', `In the ${what} file${detail}`);
  const { rows, obstacle } = await readTable(bytes, layout).catch((error: unknown) => {
    throw error instanceof Problem ? refusal(`: ${error.detail}`) : error;
  });
  if (obstacle) throw refusal(`: ${obstacle}`);
  const flawed = rows.find(({ flaw }) => flaw);
  if (flawed) throw refusal(`, line ${flawed.line}: ${flawed.flaw}`);
  const isCurrent = ({ status = '' }: Values<string>) => stateMeant(status) !== 'inactive';
  return rows.map(({ values }) => values).filter(isCurrent);
}

/** Someone who also is a parent is there as staff, and a student is always a student. */
const rankOf = ({ role = '', roleType = '' }) =>
  ({ student: 0, staff: 1, family: 3 })[kindMeant(role) ?? 'staff'] + (keyword(roleType) === 'primary' ? 0 : 0.5);

/** Opens a list of people, and what OneRoster says of them elsewhere: in the same zip, or in a roles file. */
export async function openRoster(file: Buffer, rolesFile?: Buffer) {
  const files = (await isZip(file)) ? csvFilesIn(file) : [];
  const part = (name: string) => files.find((one) => one.name === `${name}.csv`)?.read();
  const roles = await currentRows('roles', roleLayout, rolesFile ?? part('roles'));
  const orgs = await currentRows('orgs', orgLayout, part('orgs'));
  const manifest = await currentRows('manifest', manifestLayout, part('manifest'));
  const rolesOf = indexBy(roles, ({ user }) => user ?? null);
  const schools = new Map(orgs.filter(({ type = '' }) => keyword(type) === 'school').map(({ id, name }) => [id, name]));

  return {
    users: part('users') ?? file,
    hasRoles: roles.length > 0,
    schoolNames: compact([...schools.values()]),
    /** A delta lists only those who changed. */
    isDelta: manifest.some(({ property, value }) => property === 'file.users' && value === 'delta'),
    /** Fills in a row's role and its first school. */
    complete(values: Values<PersonField>): void {
      const own = rolesOf(values.sourcedId).toSorted((a, b) => rankOf(a) - rankOf(b));
      const orgIds = [...(values.orgs?.split(',') ?? []), ...own.map(({ org }) => org)];
      const [school] = compact(orgIds.map((id) => schools.get(id?.trim())));
      if (own[0]?.role) values.role ??= own[0].role;
      if (school) values.school ??= school;
    },
  };
}

export type Roster = Awaited<ReturnType<typeof openRoster>>;
