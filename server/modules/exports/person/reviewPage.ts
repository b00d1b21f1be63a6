import { headlineOf, summaryOf } from '@schooldesk/contract/requests/answers';
import { REQUEST_DEFINITIONS } from '@schooldesk/contract/requests/catalog';
import type { HistoryEntry } from '@schooldesk/contract/tickets/schemas';
import { compact, groupBy, lowerCase, upperFirst } from 'es-toolkit';
import { inWords, statusOfRequest, yesOrNo } from '../words';
import type { StoredFile } from './files';
import type { Records } from './gather';
import { factTable, heading, link, opening, paragraph, quote, table, tableIfAny, warning } from './html';

const byline = (...parts: (string | false | null | undefined)[]) => compact(parts).join(' · ');

function describeChange({ field, from, to, fromName, toName, at, byName }: HistoryEntry, { timeOf }: Records) {
  const isId = /[0-9a-f]{8}-[0-9a-f]{4}-/;
  const shown = (value: string | null, name: string | null) => {
    if (field === 'dueAt') return timeOf(value);
    return name ?? (value && isId.test(value) ? '(not shown)' : value);
  };
  return {
    When: timeOf(at),
    Who: byName,
    What: field === 'dueAt' ? 'Due' : upperFirst(lowerCase(field)),
    From: shown(from, fromName),
    To: shown(to, toName),
  };
}

function* ticketPart(ticket: Records['tickets'][number], records: Records): Generator<string> {
  const { timeOf, nameOf } = records;
  yield heading(2, `Ticket #${ticket.number}: ${ticket.subject}`);
  yield factTable({
    'Why it is here': ticket.why,
    Status: inWords(ticket.status),
    Priority: inWords(ticket.priority),
    Requester: ticket.requesterName,
    About: ticket.aboutName ?? ticket.person?.name,
    Assignee: ticket.assigneeName ?? ticket.formerAssignee,
    'Number at the old desk': ticket.formerNumber,
    Followers: ticket.followers?.map(({ name }) => name).join(', '),
    School: nameOf(ticket.schoolId),
    Room: ticket.location,
    Device: ticket.asset && byline(ticket.asset.tag, ticket.asset.name),
  });
  const opener = ticket.openedByName ?? ticket.requesterName;
  yield quote(byline('Opened', opener, timeOf(ticket.createdAt), ticket.byEmail && 'by email'), ticket.description);
  for (const { internal, authorName, createdAt, byEmail, body } of ticket.messages) {
    yield quote(
      byline(internal ? 'INTERNAL NOTE' : 'Reply', authorName, timeOf(createdAt), byEmail && 'by email'),
      body,
    );
  }
  const steps = (ticket.steps ?? []).map(({ label, done }) => ({ Step: label, Done: yesOrNo(done) }));
  yield* tableIfAny(4, 'Steps', steps);
  const time = ticket.timeEntries.map(({ createdAt, startedAt, userName, minutes, note }) => ({
    When: timeOf(startedAt ?? createdAt),
    Who: userName,
    Minutes: minutes,
    Note: note,
  }));
  yield* tableIfAny(4, 'Time spent', time);
  const history = ticket.statusChanges.map((entry) => describeChange(entry, records));
  yield* tableIfAny(4, 'History', history);
}

function* requestPart(request: Records['requests'][number], { timeOf }: Records): Generator<string> {
  yield heading(2, `${REQUEST_DEFINITIONS[request.type].label} request: ${headlineOf(request)}`);
  yield factTable({ 'Why it is here': request.why, Status: statusOfRequest(request), Outcome: request.outcomeNote });
  const answers = summaryOf(request).map(({ label, value }) => ({ Question: label, Answer: value }));
  yield* table(answers);
  for (const { authorName, createdAt, body } of request.comments) {
    yield quote(byline('Comment', authorName, timeOf(createdAt)), body);
  }
  const history = request.timeline.map(({ at, byName, kind, note }) => ({
    When: timeOf(at),
    Who: byName,
    What: inWords(kind),
    Note: note,
  }));
  yield* tableIfAny(4, 'History', history);
}

/** All that people typed or attached. */
export function* reviewPage(records: Records, files: StoredFile[]): Generator<string> {
  const { timeOf, mentions } = records;
  const byParent = groupBy(files, ({ parentId }) => parentId);
  const filesOf = ({ id }: { id: string }) =>
    (byParent[id] ?? []).map(({ path, label, size }) =>
      size === undefined ? paragraph(`Missing from the server’s disk: ${label}`) : link(path, `File: ${label}`),
    );
  yield opening(`For review: notes, free text and files about ${records.name}`);
  yield warning(
    'Read this page and every file beside it before handing them over. They may name or show other children, and hold internal notes.',
  );
  for (const ticket of records.tickets) yield* [...ticketPart(ticket, records), ...filesOf(ticket)];
  for (const request of records.requests) yield* [...requestPart(request, records), ...filesOf(request)];
  for (const mail of records.heldMails) {
    yield heading(2, `Held mail: ${mail.subject}`);
    yield quote(byline(mail.fromName, mail.from, timeOf(mail.createdAt)), mail.excerpt);
    yield* filesOf(mail);
  }

  const activity = records.activity.map(({ at, actorName, summary, personName }) => ({
    When: timeOf(at),
    Who: actorName,
    What: byline(summary, personName),
  }));
  yield* tableIfAny(2, 'The audit log of their account', activity);

  yield heading(2, 'Other tickets that search finds by their name or address');
  yield paragraph('These are not linked to them, and may be about someone else. Open each in the desk to decide.');
  yield* table(
    mentions.tickets.map(({ number, createdAt, subject }) => ({
      Number: `#${number}`,
      Opened: timeOf(createdAt),
      Subject: subject,
    })),
  );
  if (mentions.truncated) yield paragraph('There are older ones too. Search the desk to see them all.');
}
