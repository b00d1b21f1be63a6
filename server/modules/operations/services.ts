import { MAX_SERVICES, needsAttention } from '@schooldesk/contract/operations/rules';
import type { ServiceFields } from '@schooldesk/contract/operations/schemas';
import { foldText } from '@schooldesk/contract/text';
import dayjs from 'dayjs';
import { z } from 'zod';
import type { Change, Reading, UserChange } from '../../platform/change';
import type { Db, Tables } from '../../platform/database/tables';
import { newId } from '../../platform/ids';
import { readCursor, toPage } from '../../platform/paging';
import { found, Problem } from '../../platform/problem';
import { audit } from '../audit';

type Check = ServiceFields & { freshMinutes?: number };

// Folding can lengthen a name many times over, and an index entry and a cursor have limits.
const foldName = (name: string) => [...foldText(name)].slice(0, 100).join('');

const selectServices = (db: Db, workspaceId: string) =>
  db.selectFrom('services').selectAll().where('workspaceId', '=', workspaceId);

export async function listServices(
  { db, actor }: Reading,
  query: { attention?: boolean; cursor?: string; limit: number },
) {
  const after = readCursor(query.cursor, z.string()) ?? '';
  const board = await selectServices(db, actor.workspaceId)
    .where('foldedName', '>', after)
    .orderBy('foldedName')
    .execute();
  const wanted = board.filter(
    (service) => query.attention === undefined || needsAttention(service, Date.now()) === query.attention,
  );
  return toPage(wanted, query.limit, (service) => service.foldedName);
}

export const findService = ({ db, actor }: Reading, id: string) =>
  selectServices(db, actor.workspaceId).where('id', '=', id).executeTakeFirst();

export const readService = async (reading: Reading, id: string) => found(await findService(reading, id), 'Service');

export const findServiceNamed = ({ db, workspaceId }: Change, name: string) =>
  selectServices(db, workspaceId).where('foldedName', '=', foldName(name)).executeTakeFirst();

async function requireFreeName(change: Change, name: string, ownId?: string): Promise<void> {
  const holder = await findServiceNamed(change, name);
  if (holder && holder.id !== ownId) throw Problem.invalid('service', 'The board has a service of this name already.');
}

const columnsOf = ({ now }: Change, { service, state, message = null, freshMinutes }: Check) => ({
  service,
  foldedName: foldName(service),
  state,
  message,
  lastCheckedAt: now,
  staleAt: freshMinutes ? dayjs(now).add(freshMinutes, 'minute').toISOString() : null,
});

export async function addService(change: Change, { id = newId(), ...check }: Check & { id?: string }) {
  const { db, workspaceId } = change;
  await requireFreeName(change, check.service);
  if ((await selectServices(db, workspaceId).execute()).length >= MAX_SERVICES) {
    throw Problem.invalid('service', `The board holds at most ${MAX_SERVICES} services.`);
  }
  await db
    .insertInto('services')
    .values({ ...columnsOf(change, check), id, workspaceId })
    .execute();
  change.touch('services');
  return id;
}

async function storeCheck(change: Change, { id, state, recoveredAt }: Tables['services'], check: Check) {
  const recovers = state !== 'operational' && check.state === 'operational';
  await change.db
    .updateTable('services')
    .set({ ...columnsOf(change, check), recoveredAt: recovers ? change.now : recoveredAt })
    .where('id', '=', id)
    .execute();
  change.touch('services');
  return id;
}

export async function setService(change: UserChange, id: string, fields: ServiceFields) {
  const service = await readService(change, id);
  await requireFreeName(change, fields.service, id);
  return storeCheck(change, service, fields);
}

/** Monitoring knows a service by its name, and its first check puts it on the board. */
export async function recordCheck(change: Change, check: Check) {
  const known = await findServiceNamed(change, check.service);
  return known ? storeCheck(change, known, { ...check, service: known.service }) : addService(change, check);
}

export async function removeService(change: UserChange, id: string): Promise<void> {
  const { service } = await readService(change, id);
  await change.db.deleteFrom('services').where('id', '=', id).execute();
  await audit(change, { action: 'service.removed', recordId: id, summary: `Took ${service} off the health board` });
  change.touch({ topic: 'services', id, withdrawn: true });
}
