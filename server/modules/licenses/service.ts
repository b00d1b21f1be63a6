import type { LicenseFields } from '@schooldesk/contract/licenses/schemas';
import { z } from 'zod';
import type { Reading, UserChange } from '../../platform/change';
import { newId } from '../../platform/ids';
import { readCursor, toPage } from '../../platform/paging';
import { found } from '../../platform/problem';
import { audit } from '../audit';

const selectLicenses = ({ db, actor }: Reading) =>
  db.selectFrom('licenses').selectAll().where('workspaceId', '=', actor.workspaceId);

export async function listLicenses(reading: Reading, { cursor, limit }: { cursor?: string; limit: number }) {
  const [expiresOn, id] = readCursor(cursor, z.tuple([z.string(), z.string()])) ?? ['', ''];
  const rows = await selectLicenses(reading)
    .where((eb) => eb(eb.refTuple('expiresOn', 'id'), '>', eb.tuple(expiresOn, id)))
    .orderBy('expiresOn')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, (license) => [license.expiresOn, license.id]);
}

export async function readLicense(reading: Reading, id: string) {
  return found(await selectLicenses(reading).where('id', '=', id).executeTakeFirst(), 'License');
}

export async function addLicense(change: UserChange, { id = newId(), ...fields }: LicenseFields & { id?: string }) {
  await change.db
    .insertInto('licenses')
    .values({ ...fields, id, workspaceId: change.workspaceId })
    .execute();
  change.touch('licenses');
  return id;
}

export async function editLicense(change: UserChange, id: string, fields: Partial<LicenseFields>) {
  const license = await readLicense(change, id);
  await change.db
    .updateTable('licenses')
    .set({ ...license, ...fields })
    .where('id', '=', id)
    .execute();
  change.touch('licenses');
  return id;
}

export async function removeLicense(change: UserChange, id: string): Promise<void> {
  const { product } = await readLicense(change, id);
  await change.db.deleteFrom('licenses').where('id', '=', id).execute();
  await audit(change, { action: 'license.removed', recordId: id, summary: `Removed the license for ${product}` });
  change.touch({ topic: 'licenses', id, withdrawn: true });
}
