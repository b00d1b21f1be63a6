import type { Db } from '../../platform/database/tables';
import type { TicketRow } from './schema';

type Continued = Pick<TicketRow, 'requestId' | 'followUpOfId'>;

/** The request that a ticket fulfils, or that the ticket which it continues did, however far back. */
export async function requestBehind(db: Db, { requestId, followUpOfId }: Continued): Promise<string | null> {
  if (requestId || !followUpOfId) return requestId;
  const earlier = db.selectFrom('tickets').select(['requestId', 'followUpOfId']).where('id', '=', followUpOfId);
  return requestBehind(db, await earlier.executeTakeFirstOrThrow());
}
