import type { Change } from '../../platform/change';
import type { Tables } from '../../platform/database/tables';
import { newId } from '../../platform/ids';

type PersonFields = Omit<Tables['people'], 'workspaceId' | 'createdAt' | 'active'>;
export type NewPerson = Pick<PersonFields, 'name' | 'kind'> & Partial<PersonFields>;

export async function createPerson(change: Change, { id = newId(), externalId = '', ...fields }: NewPerson) {
  await change.db
    .insertInto('people')
    .values({ ...fields, id, externalId, workspaceId: change.workspaceId, active: 1, createdAt: change.now })
    .execute();
  change.touch('people');
  return id;
}
