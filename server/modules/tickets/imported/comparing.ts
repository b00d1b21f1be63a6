import { createHash } from 'node:crypto';
import { chunk, groupBy } from 'es-toolkit';
import type { Change } from '../../../platform/change';
import type { TicketRow } from '../schema';
import { selectFormerlyNumbered } from './formerNumbers';

/** Someone whom an old desk names. */
export interface FormerPerson {
  name: string;
  /** A member of staff, with their account if they have one. Without it, only the name is kept. */
  staff?: { personId: string; accountId?: string };
}

export interface FormerMessage {
  /** Stands for the message as its file has it. See `digestOf`. */
  digest: string;
  author: FormerPerson;
  /** Only a worker's message counts as a reply in reports. */
  byWorker: boolean;
  body: string;
  internal: boolean;
  createdAt: string;
}

type Field =
  | 'subject'
  | 'status'
  | 'priority'
  | 'queueId'
  | 'assigneeId'
  | 'formerAssignee'
  | 'personId'
  | 'schoolId'
  | 'categoryId'
  | 'location'
  | 'dueAt'
  | 'resolvedAt'
  | 'updatedAt';

/** A ticket of an old desk, which the caller has checked. */
export interface FormerTicket {
  formerNumber: string;
  createdAt: string;
  description: string;
  requester?: FormerPerson;
  fields: Pick<TicketRow, Field>;
  messages: FormerMessage[];
}

/** Tells apart the texts of one ticket. */
export const digestOf = (...parts: unknown[]) =>
  createHash('sha256').update(JSON.stringify(parts)).digest('base64url').slice(0, 11);

/** Spreadsheets drop the seconds of a date. */
export const minuteOf = (instant: string) => instant.slice(0, 16);

/** How a ticket's record lists a message. A note is marked, so that a later file can show a reply to have been one. */
export const traceOf = ({ digest, internal }: FormerMessage) => (internal ? `${digest}.` : digest);

const NUMBERS_A_QUERY = 500;

const selectStored = ({ db, workspaceId }: Pick<Change, 'db' | 'workspaceId'>, formerNumbers: string[]) =>
  selectFormerlyNumbered(db, workspaceId, formerNumbers)
    .innerJoin('ticketImports', 'ticketImports.id', 'tickets.id')
    .select(['tickets.id', 'formerNumber', 'subject', 'createdAt', 'version', 'requesterId', 'formerRequester'])
    .select(['fields', 'texts'])
    .execute();

export type StoredImport = Awaited<ReturnType<typeof selectStored>>[number];

/** Finds the tickets that earlier imports brought under each of these numbers. */
export async function storedImports(target: Pick<Change, 'db' | 'workspaceId'>, formerNumbers: string[]) {
  const rows: StoredImport[] = [];
  for (const numbers of chunk(formerNumbers, NUMBERS_A_QUERY)) rows.push(...(await selectStored(target, numbers)));
  const byNumber = new Map(Object.entries(groupBy(rows, ({ formerNumber }) => `#${formerNumber!.toLowerCase()}`)));
  return (formerNumber: string) => byNumber.get(`#${formerNumber.toLowerCase()}`) ?? [];
}

/** What importing a ticket would do, given those that are here under its number. Its date says which of them it is. */
export function compareImport(ticket: FormerTicket, namesakes: StoredImport[]) {
  const { createdAt, description, requester, fields } = ticket;
  const stored = namesakes.find((each) => minuteOf(each.createdAt) === minuteOf(createdAt));
  const brought = new Set(stored?.texts.split(' '));
  const { dueAt, resolvedAt, updatedAt: _updatedAt, ...undated } = fields;
  const dates = [dueAt, resolvedAt].map((date) => date && minuteOf(date));
  const fieldsDigest = digestOf(undated, dates, requester?.staff?.personId ?? requester?.name);
  const descriptionDigest = description ? digestOf(description) : undefined;
  const differs = stored !== undefined && stored.fields !== fieldsDigest;
  const isWorkedHere = stored !== undefined && stored.version > 1;
  const messages = ticket.messages.filter(({ digest }) => !brought.has(digest) && !brought.has(`${digest}.`));
  const nowNotes = ticket.messages.filter((message) => brought.has(message.digest) && !brought.has(traceOf(message)));
  const describes = descriptionDigest !== undefined && !brought.has(descriptionDigest);
  for (const message of [...messages, ...nowNotes]) brought.add(traceOf(message));
  if (describes) brought.add(descriptionDigest);
  // Who asked is filled in even on a ticket that was worked here.
  const identifies = differs && !stored.requesterId && Boolean(requester?.staff ?? fields.personId);
  return {
    ticket,
    stored,
    messages,
    nowNotes,
    describes,
    identifies,
    updates: differs && !isWorkedHere,
    /** The file has other fields than last time, but work done here outranks them. */
    outranked: differs && isWorkedHere,
    record: { fields: fieldsDigest, texts: [...brought].join(' ') },
  };
}

export type ImportComparison = ReturnType<typeof compareImport>;
