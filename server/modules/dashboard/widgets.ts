import { TICKET_WIDGET_VIEWS, type WidgetKey } from '@schooldesk/contract/dashboard/rules';
import type { WidgetSnapshot } from '@schooldesk/contract/dashboard/schemas';
import { MAX_SERVICES, needsAttention, READS_ALERTS, READS_SERVICES } from '@schooldesk/contract/operations/rules';
import type { Access } from '@schooldesk/contract/permissions';
import { DECIDES_REQUESTS } from '@schooldesk/contract/requests/rules';
import { USES_TICKETS, WORKS_TICKETS } from '@schooldesk/contract/tickets/rules';
import type { Reading } from '../../platform/change';
import { countOpenAlerts, listAlerts, listServices } from '../operations';
import { countAwaiting } from '../requests';
import { countTickets } from '../tickets';

const LATEST_ALERTS = 5;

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
  {
    key: 'service-health',
    access: READS_SERVICES,
    async read(reading) {
      const { items: services } = await listServices(reading, { limit: MAX_SERVICES });
      return { value: services.filter((service) => needsAttention(service, Date.now())).length, services };
    },
  },
  {
    key: 'latest-alerts',
    access: READS_ALERTS,
    async read(reading) {
      const { items } = await listAlerts(reading, { acknowledged: false, limit: LATEST_ALERTS });
      return { value: await countOpenAlerts(reading), items };
    },
  },
];
