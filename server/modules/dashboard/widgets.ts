import { TICKET_WIDGET_VIEWS, type WidgetKey } from '@schooldesk/contract/dashboard/rules';
import type { WidgetSnapshot } from '@schooldesk/contract/dashboard/schemas';
import type { Access } from '@schooldesk/contract/permissions';
import { DECIDES_REQUESTS } from '@schooldesk/contract/requests/rules';
import { USES_TICKETS, WORKS_TICKETS } from '@schooldesk/contract/tickets/rules';
import type { Reading } from '../../platform/change';
import { countAwaiting } from '../requests/list';
import { countTickets } from '../tickets/list';

interface Widget {
  key: WidgetKey;
  access: Access;
  read(reading: Reading): Promise<Omit<WidgetSnapshot, 'key' | 'generatedAt'>>;
}

const ticketWidget = (key: keyof typeof TICKET_WIDGET_VIEWS, access: Access): Widget => ({
  key,
  access,
  read: async (reading) => ({ value: await countTickets(reading, { view: TICKET_WIDGET_VIEWS[key] }) }),
});

/** In the dashboard's order. */
export const widgets: readonly Widget[] = [
  ticketWidget('my-open', USES_TICKETS),
  ticketWidget('unassigned', WORKS_TICKETS),
  ticketWidget('overdue', WORKS_TICKETS),
  {
    key: 'pending-approvals',
    access: DECIDES_REQUESTS,
    read: async (reading) => ({ value: await countAwaiting(reading) }),
  },
];
