import type { AuditRecord } from '@schooldesk/contract/audit/schemas';
import { REQUEST_DEFINITIONS } from '@schooldesk/contract/requests/catalog';
import { inWords, statusOfRequest, yesOrNo } from '../words';
import { LEFT_OUT } from './coverage';
import type { Records } from './gather';
import { factTable, heading, opening, paragraph, table, tableIfAny } from './html';

const LOANS = { out: 'On loan', back: 'Lent and returned', kept: 'Lent and kept' };

/** The facts. It holds nothing that anyone typed into a ticket, request or mail, and so names no other child. */
export function* recordsPage(records: Records): Generator<string> {
  const { name, reader, nameOf, timeOf } = records;
  yield opening(`Records of ${name}`);
  yield paragraph(
    `Made on ${timeOf(new Date().toISOString()) ?? ''} by ${reader.name}, of what they may see. Times are in ${reader.timeZone}. ` +
      'Messages, notes, other free text and files are kept apart, for review.',
  );

  yield heading(2, 'Directory record');
  for (const person of records.people) {
    yield factTable({
      Name: person.name,
      Kind: inWords(person.kind),
      'School ID': person.externalId,
      Email: person.email,
      'User name': person.userName,
      School: nameOf(person.schoolId),
      Role: person.role,
      Department: person.department,
      Location: person.location,
      'Has left': yesOrNo(!person.active),
      Added: timeOf(person.createdAt),
    });
  }
  for (const account of records.accounts) yield heading(2, 'Account') + factTable(account);

  yield heading(2, 'Devices');
  yield* table(
    records.devices.map((held) => ({
      'Asset tag': held.tag,
      Device: held.name,
      'Serial number': held.serial,
      From: `${held.carriedOver ? 'Before ' : ''}${timeOf(held.heldFrom) ?? ''}`,
      Until: timeOf(held.heldTo) ?? 'Still held',
      Loan: held.loan && LOANS[held.loan],
    })),
  );

  yield heading(2, 'Tickets');
  yield* table(
    records.tickets.map((ticket) => ({
      Number: `#${ticket.number}`,
      Opened: timeOf(ticket.createdAt),
      'Why it is here': ticket.why,
      Queue: ticket.queueName,
      Category: nameOf(ticket.categoryId),
      Device: ticket.asset?.tag,
      Status: inWords(ticket.status),
    })),
  );

  yield heading(2, 'Requests');
  yield* table(
    records.requests.map((request) => ({
      Type: REQUEST_DEFINITIONS[request.type].label,
      Submitted: timeOf(request.createdAt),
      'Why it is here': request.why,
      'Submitted by': request.requesterName,
      'Decided by': request.approverName,
      Status: statusOfRequest(request),
    })),
  );

  const logged = ({ at, actorName, summary }: AuditRecord) => ({ When: timeOf(at), Who: actorName, What: summary });
  yield heading(2, 'Who opened this record');
  if (records.people.some(({ kind }) => kind === 'staff'))
    yield paragraph('Only openings of students’ records are logged.');
  yield* table(records.openings.map(logged));

  const mails = records.sentMails.map(({ createdAt, address, kind, number, state }) => ({
    When: timeOf(createdAt),
    To: address,
    About: number ? `Ticket #${number}` : kind && inWords(kind),
    Outcome: inWords(state),
  }));
  yield* tableIfAny(2, 'Mail sent to them', mails);
  const work = records.work.map(({ label, count }) => ({ What: label, 'How many': count }));
  yield* tableIfAny(2, 'Their use of the desk', work);

  yield heading(2, 'Not included');
  yield* Object.keys(LEFT_OUT).map(paragraph);
}
