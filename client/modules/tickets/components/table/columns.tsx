import { ACTIVE_STATUSES, isOverdue } from '@schooldesk/contract/tickets/rules';
import type { Ticket } from '@schooldesk/contract/tickets/schemas';
import type { TicketSort } from '@schooldesk/contract/tickets/views';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/common/components';
import { formatAge, formatDay } from '@/common/dates';
import { size, space } from '@/common/theme';
import { ticketStrings } from '@/i18n/en/tickets';
import { listedSubject, ticketName } from '../../looks';
import type { Shown } from '../../services/overlay';
import { PriorityMark, StatusPill, WaitingMark } from '../marks';

export const widths = StyleSheet.create({
  number: { width: 84 },
  subject: { flex: 3.6 },
  status: { width: 124 },
  priority: { width: 80 },
  requester: { flex: 1.2 },
  school: { flex: 1.3 },
  location: { flex: 1 },
  queue: { flex: 1 },
  assignee: { flex: 1.1 },
  due: { width: 84 },
  age: { width: 48 },
});

/** What the head and the rows share, so that their cells line up. */
export const grid = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.md },
  cell: { minWidth: 0, paddingRight: space.sm },
  parts: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  selection: { width: size.touch, marginLeft: -space.md },
});

export type ColumnName = keyof typeof widths;

interface Column {
  /** A plain string takes one element to draw. */
  draw: (ticket: Shown<Ticket>, context: { school?: string; now: number }) => ReactElement | string | null | undefined;
  /** The first press on its heading gives the first of these, and the next press the other. */
  sorts?: [TicketSort, TicketSort];
  /** Whether that first order starts with the highest. */
  descends?: boolean;
}

const drawSubject: Column['draw'] = ({ waiting, ...ticket }) => (
  <>
    <Text variant="label" numberOfLines={1} style={styles.shrinks}>
      {listedSubject(ticket)}
    </Text>
    {waiting && <WaitingMark />}
  </>
);

const drawDue: Column['draw'] = (ticket, { now }) =>
  isOverdue(ticket, now) ? (
    <Text variant="labelSmall" tone="red">
      {ticketStrings.t('overdue')}
    </Text>
  ) : ticket.canWork && ticket.dueAt && ACTIVE_STATUSES.includes(ticket.status) ? (
    formatDay(ticket.dueAt, now)
  ) : null;

/** A column sorts only if an index holds its order. The names are narrowed by a filter or a search instead. */
export const COLUMNS: Record<ColumnName, Column> = {
  number: {
    draw: (ticket) => (ticket.number ? ticketName(ticket) : ticketStrings.t('row.unsent')),
    sorts: ['newest', 'oldest'],
    descends: true,
  },
  subject: { draw: drawSubject },
  status: {
    draw: ({ status, originalStatus }) => <StatusPill {...{ status, originalStatus }} />,
    sorts: ['status', '-status'],
  },
  priority: {
    draw: ({ priority }) => <PriorityMark priority={priority} />,
    sorts: ['priority', '-priority'],
    descends: true,
  },
  requester: { draw: ({ requesterName }) => requesterName },
  school: { draw: (_ticket, { school }) => school },
  location: { draw: ({ location }) => location },
  queue: { draw: ({ queueName }) => queueName },
  assignee: { draw: ({ assigneeId, assigneeName }) => (assigneeId ? assigneeName : ticketStrings.t('unassigned')) },
  due: { draw: drawDue, sorts: ['due', '-due'] },
  age: { draw: ({ createdAt }, { now }) => formatAge(createdAt, now) },
};

export function columnsFor(shown: {
  works: boolean;
  follows?: boolean;
  withSchool: boolean;
  withQueue: boolean;
}): ColumnName[] {
  return compact([
    'number',
    'subject',
    'status',
    'priority',
    (shown.works || shown.follows) && 'requester',
    shown.withSchool && 'school',
    'location',
    shown.withQueue && 'queue',
    'assignee',
    shown.works && 'due',
    'age',
  ] as const);
}

const styles = StyleSheet.create({ shrinks: { flexShrink: 1 } });
