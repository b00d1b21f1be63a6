import { ADMINISTERS_TICKETS, USES_TICKETS } from '@schooldesk/contract/tickets/rules';
import type { Feature } from '@/common/navigation';
import { ticketStrings } from '@/i18n/en/tickets';
import { ticketSettingsStrings } from '@/i18n/en/tickets.settings';
import { FormAhead } from './components/create/FormAhead';
import { ListsAhead } from './components/list/ListsAhead';
import { ticketWidgets } from './components/widgets';
import { useTicketBadge } from './hooks/list/useTicketCounts';
import type { NewTicketParams } from './hooks/useNewTicket';
import { NewTicketScreen } from './screens/NewTicketScreen';
import { SchoolHoursScreen } from './screens/SchoolHoursScreen';
import { TicketScreen } from './screens/TicketScreen';
import { TicketsScreen } from './screens/TicketsScreen';
import type { ListParams } from './services/list/listView';

declare module '@/common/navigation/feature' {
  interface ScreenParams {
    /** `selected` and `pinned` are the tickets in the panes beside the list. */
    Tickets: (ListParams & { selected?: string; pinned?: string }) | undefined;
    Ticket: { id: string };
    NewTicket: NewTicketParams | undefined;
    SchoolHours: undefined;
  }
}

const access = USES_TICKETS;
const parent = 'Tickets';

export const feature: Feature = {
  screens: [
    { name: 'Tickets', path: 'tickets', component: TicketsScreen, access, main: true, detailParam: 'selected' },
    { name: 'NewTicket', path: 'tickets/new', component: NewTicketScreen, access, parent },
    { name: 'Ticket', path: 'tickets/:id', component: TicketScreen, access, parent },
    {
      name: 'SchoolHours',
      path: 'administration/hours',
      component: SchoolHoursScreen,
      access: ADMINISTERS_TICKETS,
      parent: 'Administration',
    },
  ],
  menu: [
    {
      screen: 'Tickets',
      label: ticketStrings.t('title'),
      icon: 'ticket-outline',
      placement: 'work',
      tab: true,
      order: 20,
      useBadge: useTicketBadge,
    },
    {
      screen: 'SchoolHours',
      label: ticketSettingsStrings.t('title'),
      description: ticketSettingsStrings.t('description'),
      icon: 'time-outline',
      placement: 'adminDistrict',
      order: 3,
    },
  ],
  widgets: ticketWidgets,
  background: [
    { key: 'ticket-lists', component: ListsAhead, access },
    { key: 'ticket-form', component: FormAhead, access },
  ],
};
