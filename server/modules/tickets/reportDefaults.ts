import { ASSET_LIMITS } from '@schooldesk/contract/assets/rules';
import { allows } from '@schooldesk/contract/permissions';
import type { ReportDefaults } from '@schooldesk/contract/tickets/schemas';
import { expressionBuilder } from 'kysely';
import type { Reading } from '../../platform/change';
import type { Tables } from '../../platform/database/tables';
import { schoolOfUser } from '../schools';
import { criteriaOf } from './filter';
import { selectFromSource } from './sources';
import { visibleBecause } from './policy';

/** A room at another school is passed over, since the form starts with the user's own. */
async function lastRoom(reading: Reading): Promise<string | null> {
  const { db, actor } = reading;
  const { schoolId } = await schoolOfUser(db, actor.id);
  const where = visibleBecause(actor, expressionBuilder<Tables, 'tickets'>()('tickets.requesterId', '=', actor.id));
  const last = await selectFromSource(reading, { index: 'ticketsByRequester', where }, criteriaOf(actor, {}))
    .select('location')
    .where('location', 'is not', null)
    .where('requestId', 'is', null)
    .where((eb) => eb.or([eb('schoolId', 'is', null), eb('schoolId', '=', schoolId)]))
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirst();
  const own =
    last ?? (await db.selectFrom('people').select('location').where('id', '=', actor.personId).executeTakeFirst());
  return own?.location ?? null;
}

async function ownDevices({ db, actor }: Reading): Promise<ReportDefaults['devices']> {
  if (!allows(actor, { module: 'lookup' })) return [];
  const joined = db.selectFrom('people').select('id').where('joinedToId', '=', actor.personId);
  const records = [actor.personId, ...(await joined.execute()).map(({ id }) => id)];
  return db
    .selectFrom('assets')
    .select(['id', 'tag', 'name'])
    .where('assignedPersonId', 'in', records)
    .where('status', '!=', 'retired')
    .orderBy('tag')
    .limit(ASSET_LIMITS.shownPerHolder)
    .execute();
}

/** Needs no right to look anything up, so it takes no input and tells only of the caller. */
export const readReportDefaults = async (reading: Reading): Promise<ReportDefaults> => ({
  location: await lastRoom(reading),
  devices: await ownDevices(reading),
});
