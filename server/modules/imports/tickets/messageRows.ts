import { IMPORT_LIMITS } from '@schooldesk/contract/imports/rules';
import { compact } from 'es-toolkit';
import { type FormerMessage, type FormerTicket, traceOf } from '../../tickets';
import { nameKey } from '../holders';
import { type Importer, labelFrom, LeftOut, skippedWithWarning, wrong } from '../plan';
import type { Values } from '../table';
import { isPlainlyPublic, type MessageField } from './columns';
import type { DateCell } from './dateCells';
import type { Desk } from './desk';
import { readNameAndEmail } from './people';
import { messagesOf, piecesOf } from './texts';
import { formerNumberOf, inTheFuture, type ReadTicket, UNNAMED } from './ticketRows';

export interface MessageLine {
  id: string;
  ticket: FormerTicket;
  messages: FormerMessage[];
  becomesNote: boolean;
}

/** A ticket of the file, with the digests of what earlier imports brought for it. */
export type Thread = ReadTicket & { brought: string };

/** One file may give a name and the other an address, so the requester is known by either. */
function isRequester({ values }: ReadTicket, { author, authorEmail }: Values<MessageField>): boolean {
  const [asker, writer] = [
    readNameAndEmail(values.requester, values.requesterEmail),
    readNameAndEmail(author, authorEmail),
  ];
  if (asker.email && writer.email) return asker.email === writer.email;
  return writer.name !== '' && (asker.name === writer.name || nameKey(asker.name) === nameKey(writer.name));
}

export function messageImporter(
  desk: Desk,
  dateIn: DateCell,
  threadOf: (formerNumber: string) => Thread | undefined,
): Importer<MessageField, MessageLine> {
  const lengths = new Map<Thread, number>();
  return {
    compared: { becomesNote: 'Internal' },
    labelOf: ({ number }) => labelFrom('Messages file', number),
    propose(values) {
      const { number, author, authorEmail, date, text } = values;
      if (!number) return wrong('It has no ticket number.');
      if (!text) return new LeftOut('skipped', 'It has no text.');
      const thread = threadOf(formerNumberOf(number));
      if (!thread) return skippedWithWarning('Its ticket is not among those that are imported.');
      const createdAt = date ? dateIn('Date', date) : wrong('It has no date.');
      if (createdAt instanceof LeftOut) return createdAt;
      const tooLate = inTheFuture(desk, 'Date', createdAt);
      if (tooLate) return tooLate;

      const { ticket, brought } = thread;
      const found = desk.personNamed(author, authorEmail);
      const fromRequester = (found !== undefined && found === ticket.requester) || isRequester(thread, values);
      const messages = messagesOf(piecesOf(text), compact([author, authorEmail]).join(), {
        author: (fromRequester ? ticket.requester : found) ?? UNNAMED,
        byWorker: !fromRequester && found !== undefined && !found.student,
        internal: !isPlainlyPublic(values),
        createdAt,
      });
      const length = (lengths.get(thread) ?? 0) + messages.length;
      lengths.set(thread, length);
      const most = IMPORT_LIMITS.messages.ofOneTicket;
      if (length > most) return wrong(`Its ticket has more than ${most.toLocaleString('en')} messages.`);

      const row = {
        id: `${ticket.formerNumber} ${date} ${messages.map(({ digest }) => digest).join()}`,
        ticket,
        messages,
        becomesNote: !messages.every((message) => brought.includes(traceOf(message))),
      };
      const isHere = messages.every(({ digest }) => brought.includes(digest));
      return { row, before: isHere ? { ...row, becomesNote: false } : undefined, claims: [['message', row.id]] };
    },
  };
}
