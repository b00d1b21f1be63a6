import { ACTIVE_STATUSES, PRIORITIES, STATUSES, TICKET_LIMITS } from '@schooldesk/contract/tickets/rules';
import { capitalize, compact, pickBy } from 'es-toolkit';
import type { FormerTicket } from '../../tickets';
import { labelFrom, LeftOut, roundedIdentifier, wrong } from '../plan';
import type { Values } from '../table';
import { priorityMeant, statusMeant, type TicketField } from './columns';
import type { DateCell } from './dateCells';
import type { Desk } from './desk';
import { messagesOf, piecesOf, startOf } from './texts';

export const DATE_FIELDS = ['created', 'updated', 'due', 'resolved'] as const;
const LONGEST_NUMBER = 40;
const STATUS_NAMES = STATUSES.map((status) => capitalize(status));
const PRIORITY_NAMES = PRIORITIES.map((priority) => capitalize(priority));
const DAY_MS = 86_400_000;

export const UNNAMED = { name: 'Someone' };

export interface ReadTicket {
  ticket: FormerTicket;
  values: Values<TicketField>;
  warnings: string[];
}

/** A spreadsheet may have written 1042 as 1,042 or 1042.0. */
export function formerNumberOf(cell = ''): string {
  const number = cell.normalize('NFKC').replace(/^#\s*/, '');
  return /^(\d+|\d{1,3}([ ,]\d{3})+)(\.0+)?$/.test(number) ? number.replace(/[ ,]|\.0+$/g, '') : number;
}

/** Zendesk writes a dash where there is nothing. */
const withoutDashes = <Field extends string>(values: Values<Field>) =>
  pickBy(values, (value) => value !== '-' && value !== '--') as Values<Field>;

/** A day's grace, for a file from another time zone. Later replies would be dated after a date in the future. */
export const inTheFuture = ({ now }: Desk, column: string, date: string) =>
  Date.parse(date) > Date.parse(now) + DAY_MS ? wrong(`${column} is in the future: ${date.slice(0, 10)}.`) : undefined;

function readDates(desk: Desk, dateIn: DateCell, values: Values<TicketField>) {
  const dates: Partial<Record<(typeof DATE_FIELDS)[number], string>> = {};
  for (const field of DATE_FIELDS) {
    if (!values[field]) continue;
    const date = dateIn(capitalize(field), values[field], field === 'due' ? '23:59' : undefined);
    if (date instanceof LeftOut) return date;
    const flaw = field !== 'due' && inTheFuture(desk, capitalize(field), date);
    if (flaw) return flaw;
    dates[field] = date;
  }
  return dates.created ? { ...dates, created: dates.created } : wrong('It does not say when it was created.');
}

function readStatus({ ask }: Desk, { status, resolved, assignee }: Values<TicketField>) {
  if (!status) return resolved ? 'resolved' : assignee ? 'open' : 'new';
  const answer = statusMeant(status) ? status : ask('Status', status, STATUS_NAMES);
  if (answer instanceof LeftOut) return answer;
  const meant = statusMeant(answer ?? '') ?? wrong(`The status "${labelFrom(status)}" is not known.`);
  return meant === 'deleted' ? new LeftOut('skipped', 'The old desk has deleted it.') : meant;
}

function readPriority({ ask }: Desk, priority = 'normal') {
  const answer = priorityMeant(priority) ? priority : ask('Priority', priority, PRIORITY_NAMES);
  if (answer instanceof LeftOut) return answer;
  return priorityMeant(answer ?? '') ?? wrong(`The priority "${labelFrom(priority)}" is not known.`);
}

/** A subject that is too long is cut, and goes whole above the description. */
function readTexts({ subject, description = '' }: Values<TicketField>) {
  const whole = (subject ?? description.split('\n', 1)[0]!).replace(/\s+/g, ' ') || '(No subject)';
  const isCut = whole.length > TICKET_LIMITS.subject;
  const [first = '', ...more] = piecesOf(compact([isCut && subject, description]).join('\n\n'));
  return { subject: isCut ? `${startOf(whole, TICKET_LIMITS.subject - 1)}…` : whole, description: first, more };
}

const latestOf = (...dates: (string | null | undefined)[]) => compact(dates).sort().at(-1)!;

export function readTicket(desk: Desk, dateIn: DateCell, cells: Values<TicketField>): ReadTicket | LeftOut {
  const values = withoutDashes(cells);
  const formerNumber = formerNumberOf(values.number);
  if (!formerNumber) return wrong('It has no number.');
  if (formerNumber.length > LONGEST_NUMBER) return wrong(`Its number is longer than ${LONGEST_NUMBER} characters.`);
  const status = roundedIdentifier(formerNumber) ?? readStatus(desk, values);
  const priority = readPriority(desk, values.priority);
  const queue = desk.queueNamed(values.queue);
  const school = desk.schools.find(values.school);
  const dates = readDates(desk, dateIn, values);
  if (status instanceof LeftOut) return status;
  if (priority instanceof LeftOut) return priority;
  if (queue instanceof LeftOut) return queue;
  if (school instanceof LeftOut) return school;
  if (dates instanceof LeftOut) return dates;

  const isActive = ACTIVE_STATUSES.includes(status);
  const requester = desk.personNamed(values.requester, values.requesterEmail);
  const assignee = desk.personNamed(values.assignee, values.assigneeEmail);
  const accountId = assignee?.staff?.accountId;
  const assigneeId = accountId && (!isActive || queue.workerIds.has(accountId)) ? accountId : null;
  const { created: createdAt, updated } = dates;
  // Without a date, reports must not take it for solved at once.
  const endedAt = dates.resolved ?? updated;
  const resolvedAt = isActive || !endedAt ? null : latestOf(createdAt, endedAt);
  const { subject, description, more } = readTexts(values);
  const ticket: FormerTicket = {
    formerNumber,
    createdAt,
    description,
    requester,
    fields: {
      subject,
      status,
      priority,
      queueId: queue.id,
      assigneeId,
      formerAssignee: assigneeId ? null : (assignee?.name ?? null),
      personId: requester?.student?.personId ?? null,
      schoolId: school.id,
      categoryId: desk.categoryNamed(values.category),
      location: values.room ? startOf(values.room, TICKET_LIMITS.location) : null,
      dueAt: dates.due ?? null,
      resolvedAt,
      updatedAt: latestOf(createdAt, updated, resolvedAt),
    },
    messages: [
      ...messagesOf(more, 'description', {
        author: requester ?? UNNAMED,
        byWorker: false,
        internal: false,
        createdAt,
      }),
      ...messagesOf(piecesOf(values.resolution ?? ''), 'resolution', {
        author: assignee ?? UNNAMED,
        byWorker: true,
        internal: true,
        createdAt: resolvedAt ?? createdAt,
      }),
    ],
  };
  const warnings = compact([
    isActive && assignee && !assigneeId && `${assignee.name} does not work ${queue.name} here, so it is unassigned.`,
    isActive &&
      requester &&
      !requester.staff &&
      !requester.student &&
      'Its requester is not known here, and stays as text.',
    requester?.student?.personId === null && "Several students have its requester's name, so it is linked to none.",
    school.warning,
  ]);
  return { ticket, values, warnings };
}
