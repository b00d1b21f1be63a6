import { ACKNOWLEDGES_ALERTS } from '@schooldesk/contract/operations/rules';
import { allows } from '@schooldesk/contract/permissions';
import { headlineOf } from '@schooldesk/contract/requests/answers';
import { REQUEST_DEFINITIONS } from '@schooldesk/contract/requests/catalog';
import type { Reading } from '../../../platform/change';
import { findRow } from '../../../platform/database/rows';
import type { Db, Tables } from '../../../platform/database/tables';
import type { News, Titled } from '../../notifications';
import { findVisibleRequest } from '../../requests';
import { findVisibleTicket, requestBehind, type TicketRow } from '../../tickets';

export type RecordRef = Pick<News, 'kind' | 'recordId'>;

/** A record as it is stored, which decides whether its news is worth a mail. Nothing of it is put into one. */
export interface Facts {
  ticket?: TicketRow;
  request?: Tables['requests'];
  alert?: Tables['alerts'];
}

export async function readFacts(db: Db, { kind, recordId }: RecordRef): Promise<Facts> {
  return { [kind]: await findRow(db, `${kind}s`, recordId) };
}

/** What one reader may be told of a record by mail. */
export interface Shown extends RecordRef {
  /** Such as "#12" or "Equipment request". */
  name: string;
  /** Missing for an employee or student change, of which a mail says nothing but the name. */
  subject?: string;
  path: string;
  titled: Titled;
  ticket?: TicketRow & { canWork: boolean };
  request?: Awaited<ReturnType<typeof findVisibleRequest>>;
}

const UNTITLED: Titled = { number: null, priority: null, status: null, requestType: null };

async function showTicket(reading: Reading, id: string) {
  const { db } = reading;
  const ticket = await findVisibleTicket(reading, id);
  if (!ticket) return undefined;
  const requestId = await requestBehind(db, ticket);
  const request = await db.selectFrom('requests').select('type').where('id', '=', requestId).executeTakeFirst();
  const definition = request && REQUEST_DEFINITIONS[request.type];
  const shown = { path: `/tickets/${id}`, titled: { ...ticket, requestType: null }, ticket };
  if (definition?.about || ticket.hiddenFromPersonId) {
    return { ...shown, name: `${definition?.label ?? 'Ticket'} #${ticket.number}` };
  }
  return { ...shown, name: `#${ticket.number}`, subject: ticket.subject };
}

async function showRequest(reading: Reading, id: string) {
  const request = await findVisibleRequest(reading, id);
  if (!request) return undefined;
  const { label, about } = REQUEST_DEFINITIONS[request.type];
  const titled = { ...UNTITLED, requestType: request.type };
  return {
    name: `${label} request`,
    subject: about ? undefined : headlineOf(request),
    path: `/requests/${id}`,
    titled,
    request,
  };
}

async function showAlert({ db, actor }: Reading, id: string) {
  if (!allows(actor, ACKNOWLEDGES_ALERTS)) return undefined;
  const { title } = await db.selectFrom('alerts').select('title').where('id', '=', id).executeTakeFirstOrThrow();
  return { name: 'Critical alert', subject: title, path: '/operations', titled: UNTITLED };
}

const SHOWERS = { ticket: showTicket, request: showRequest, alert: showAlert };

/** Undefined when the reader may not see the record now. */
export async function showRecord(reading: Reading, { kind, recordId }: RecordRef): Promise<Shown | undefined> {
  const shown = await SHOWERS[kind](reading, recordId);
  return shown && { ...shown, kind, recordId };
}
