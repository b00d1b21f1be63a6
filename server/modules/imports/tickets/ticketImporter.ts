import { compact } from 'es-toolkit';
import { compareImport, type FormerTicket, storedImports } from '../../tickets';
import { type Importer, labelFrom, LeftOut, wrong } from '../plan';
import type { Table, Values } from '../table';
import type { TicketField } from './columns';
import type { DateCell } from './dateCells';
import type { Desk } from './desk';
import type { Thread } from './messageRows';
import { inThreadOrder } from './texts';
import { formerNumberOf, readTicket } from './ticketRows';

export interface TicketLine {
  id: string;
  ticket: FormerTicket;
  newDetails: boolean;
  newDescription: boolean;
  newMessages: boolean;
}

const NOTHING_NEW = { newDetails: false, newDescription: false, newMessages: false };

/** Reads every ticket at once, so that the messages can be put to them before they are judged. */
export async function ticketImporter(desk: Desk, dateIn: DateCell, { rows }: Table<TicketField>) {
  const namesakesOf = await storedImports(desk, compact(rows.map(({ values }) => formerNumberOf(values.number))));

  function readThread(values: Values<TicketField>): Thread | LeftOut {
    const read = readTicket(desk, dateIn, values);
    if (read instanceof LeftOut) return read;
    const namesakes = namesakesOf(read.ticket.formerNumber);
    if (namesakes.length === 0) return { ...read, brought: '' };
    const { stored } = compareImport(read.ticket, namesakes);
    if (stored) return { ...read, brought: stored.texts };
    const twin = namesakes.find(({ subject }) => subject === read.ticket.fields.subject);
    if (twin)
      return wrong(`It is here already, created ${twin.createdAt}. Check the order and time zone of its dates.`);
    return { ...read, brought: '', warnings: [...read.warnings, 'Another imported ticket has this number too.'] };
  }

  const threads = new Map(rows.map(({ values }) => [values, readThread(values)]));
  const byNumber = new Map<string, Thread>();
  for (const thread of [...threads.values()].reverse()) {
    if (!(thread instanceof LeftOut)) byNumber.set(thread.ticket.formerNumber.toLowerCase(), thread);
  }

  const importer: Importer<TicketField, TicketLine> = {
    compared: { newDetails: 'Details', newDescription: 'Description', newMessages: 'Messages' },
    labelOf: ({ number, subject }) => labelFrom(number, subject),
    propose(values) {
      const thread = threads.get(values)!;
      if (thread instanceof LeftOut) return thread;
      const ticket = { ...thread.ticket, messages: inThreadOrder(thread.ticket.messages) };
      const id = ticket.formerNumber.toLowerCase();
      const namesakes = namesakesOf(id);
      const { stored, updates, identifies, describes, messages, nowNotes, outranked } =
        namesakes.length > 0 ? compareImport(ticket, namesakes) : {};
      const kept = outranked && 'It has changed here since it was imported, so it keeps its details.';
      return {
        row: {
          id,
          ticket,
          newDetails: Boolean(updates || identifies),
          newDescription: Boolean(describes),
          newMessages: Boolean(messages?.length || nowNotes?.length),
        },
        before: stored && { id, ticket, ...NOTHING_NEW },
        claims: [['number', id]],
        warning: compact([...thread.warnings, kept]).join(' ') || undefined,
      };
    },
  };
  return { importer, threadOf: (formerNumber: string) => byNumber.get(formerNumber.toLowerCase()) };
}
