import type { Asset } from '@schooldesk/contract/assets/schemas';
import { compact } from 'es-toolkit';
import { sql } from 'kysely';
import type { Reading } from '../../platform/change';
import { selectAssets, toAsset } from '../assets';
import { ticketToWork } from '../tickets';

const MOST_SPARES = 50;

const sameFirst = (column: 'assets.model' | 'assets.name', value?: string | null) =>
  sql`case when ${sql.ref(column)} = ${value ?? ''} then 0 else 1 end`;

/** Those of the ticket's school, of its asset's, and of none. */
export async function listSpares(reading: Reading, ticketId: string): Promise<Asset[]> {
  const { db, actor } = reading;
  const { assetId, schoolId } = await ticketToWork(reading, ticketId);
  const broken = await selectAssets(db).where('assets.id', '=', assetId).executeTakeFirst();
  const schoolIds = compact([schoolId, broken?.schoolId]);
  const spares = await selectAssets(db)
    .where((eb) => eb.and({ 'assets.workspaceId': actor.workspaceId, status: 'spare' }))
    .where('assignedPersonId', 'is', null)
    .where('assets.id', '!=', assetId ?? '')
    .$if(schoolIds.length > 0, (query) =>
      query.where((eb) => eb('assets.schoolId', 'in', schoolIds).or('assets.schoolId', 'is', null)),
    )
    .orderBy(sameFirst('assets.model', broken?.model))
    .orderBy(sameFirst('assets.name', broken?.name))
    .orderBy('tag')
    .limit(MOST_SPARES)
    .execute();
  return spares.map((row) => toAsset(actor, row));
}
