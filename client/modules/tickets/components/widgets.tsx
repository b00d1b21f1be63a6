import { TICKET_WIDGET_VIEWS } from '@schooldesk/contract/dashboard/rules';
import { USES_TICKETS, WORKS_TICKETS } from '@schooldesk/contract/tickets/rules';
import type { IconName } from '@/common/components';
import { useAppNavigation, type Widget } from '@/common/navigation';
import type { Tone } from '@/common/theme';
import { ticketStrings } from '@/i18n/en/tickets';
import { WidgetTile } from '@/modules/dashboard';
import { useTicketCounts } from '../services/api';
import { ReportDoor } from './ReportDoor';
import { UpNext } from './UpNext';

function tile(key: keyof typeof TICKET_WIDGET_VIEWS, look: { title: string; icon: IconName; tone: Tone }) {
  function TicketTile() {
    const navigation = useAppNavigation();
    const open = () => navigation.navigate('Tickets', { view: TICKET_WIDGET_VIEWS[key] });
    // The badge keeps the counts current anyway, so a change costs the three tiles no call of their own.
    const { data, dataUpdatedAt } = useTicketCounts();
    const recount = data && { value: data.views[TICKET_WIDGET_VIEWS[key]], at: dataUpdatedAt };
    return <WidgetTile widgetKey={key} recount={recount} onPress={open} {...look} />;
  }
  return { key, size: 'tile', component: TicketTile } as const;
}

export const ticketWidgets: Widget[] = [
  { key: 'report', size: 'lead', component: ReportDoor, access: USES_TICKETS, order: 0 },
  {
    ...tile('my-open', { title: ticketStrings.t('widget.mine'), icon: 'ticket-outline', tone: 'indigo' }),
    access: USES_TICKETS,
    order: 10,
  },
  {
    ...tile('unassigned', { title: ticketStrings.t('unassigned'), icon: 'file-tray-outline', tone: 'violet' }),
    access: WORKS_TICKETS,
    order: 20,
  },
  {
    ...tile('overdue', { title: ticketStrings.t('overdue'), icon: 'alarm-outline', tone: 'red' }),
    access: WORKS_TICKETS,
    order: 30,
  },
  { key: 'up-next', size: 'list', component: UpNext, access: USES_TICKETS, order: 100 },
];
