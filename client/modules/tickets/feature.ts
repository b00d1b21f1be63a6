import { USES_TICKETS } from '@schooldesk/contract/tickets/rules';
import type { Feature } from '@/common/navigation';
import { t } from '@/i18n/en/tickets';
import { NewTicketScreen } from './create/NewTicketScreen';
import type { NewTicketParams } from './create/useNewTicket';
import { TicketScreen } from './detail/TicketScreen';
import { useTicketBadge } from './list/counts';
import { ListsAhead } from './list/ListsAhead';
import type { ListParams } from './list/listView';
import { TicketsScreen } from './TicketsScreen';
import { ticketWidgets } from './widgets';

declare module '@/common/navigation/feature' {
  interface ScreenParams {
    /** `selected` and `pinned` are the tickets in the panes beside the list. */
    Tickets: (ListParams & { selected?: string; pinned?: string }) | undefined;
    Ticket: { id: string };
    NewTicket: NewTicketParams | undefined;
  }
}

const access = USES_TICKETS;
const parent = 'Tickets';

export const feature: Feature = {
  screens: [
    { name: 'Tickets', path: 'tickets', component: TicketsScreen, access, main: true, detailParam: 'selected' },
    { name: 'NewTicket', path: 'tickets/new', component: NewTicketScreen, access, parent },
    { name: 'Ticket', path: 'tickets/:id', component: TicketScreen, access, parent },
  ],
  menu: [
    {
      screen: 'Tickets',
      label: t('title'),
      icon: 'ticket-outline',
      placement: 'work',
      tab: true,
      order: 20,
      useBadge: useTicketBadge,
    },
  ],
  widgets: ticketWidgets,
  background: [{ key: 'ticket-lists', component: ListsAhead, access }],
};
