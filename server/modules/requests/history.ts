import { REQUEST_DEFINITIONS } from '@schooldesk/contract/requests/catalog';
import { canMove, type RequestStatus } from '@schooldesk/contract/requests/rules';
import type { RequestEvent } from '@schooldesk/contract/requests/schemas';
import type { Change } from '../../platform/change';
import type { Tables } from '../../platform/database/tables';
import { newId } from '../../platform/ids';
import { Problem } from '../../platform/problem';
import { type Secrecy, secrecyOf } from '../../platform/secrecy';
import { audit } from '../audit';
import type { RequestRow } from './schema';
import { nextThreadTime } from './threadOrder';
import { touchRequest } from './updates';

type RequestSummary = Pick<RequestRow, 'id' | 'type' | 'status' | keyof Secrecy>;

/** All that the audit log says about which request it is. */
export const requestLabel = ({ type }: Pick<RequestRow, 'type'>) => `${REQUEST_DEFINITIONS[type].label} request`;

const AUDITED: Partial<Record<RequestEvent['kind'], string>> = {
  submitted: 'submitted',
  amended: 'amended',
  stage_approved: 'approved at one stage',
  approved: 'approved',
  rejected: 'rejected',
  cancelled: 'cancelled',
  fulfilled: 'fulfilled',
  not_carried_out: 'not carried out',
  record_changed: "applied to the person's record",
};

export async function addEvent(
  change: Change,
  request: RequestSummary,
  kind: RequestEvent['kind'],
  note?: string | null,
  decided?: Pick<Tables['requestEvents'], 'stageName' | 'forId' | 'overridden'>,
) {
  const { db, actor, writtenAt } = change;
  const at = await nextThreadTime(change, request.id);
  await db
    .insertInto('requestEvents')
    .values({ id: newId(), requestId: request.id, kind, byId: actor?.id, note, at, writtenAt, ...decided })
    .execute();
  touchRequest(change, request.id);
  if (!AUDITED[kind]) return;
  await audit(change, {
    action: `request.${kind}`,
    recordId: request.id,
    summary: `${requestLabel(request)} ${AUDITED[kind]}`,
    ...secrecyOf(request),
  });
}

export async function saveRequest(change: Change, id: string, fields: Partial<Omit<RequestRow, 'status'>>) {
  await change.db.updateTable('requests').set(fields).where('id', '=', id).execute();
  touchRequest(change, id);
}

/** The one way that a request's status changes. */
export async function moveRequest(change: Change, request: RequestSummary, to: RequestStatus): Promise<void> {
  if (!canMove(request.status, to)) {
    throw Problem.conflict('illegal_move', `A request cannot go from ${request.status} to ${to}.`);
  }
  await change.db.updateTable('requests').set({ status: to }).where('id', '=', request.id).execute();
  for (const copy of ['requestSeats', 'requestQueues'] as const) {
    await change.db.updateTable(copy).set({ status: to }).where('requestId', '=', request.id).execute();
  }
  touchRequest(change, request.id);
}
