import { isOverdue, WORKS_TICKETS } from '@schooldesk/contract/tickets/rules';
import type { Ticket } from '@schooldesk/contract/tickets/schemas';
import { compact } from 'es-toolkit';
import { OfflineError } from '@/common/api/errors';
import { Button, ListItem, Text } from '@/common/components';
import { formatDateTime } from '@/common/dates';
import { useAppNavigation } from '@/common/navigation';
import { useAllows } from '@/common/session/access';
import { makeStyles, useLayout } from '@/common/theme';
import { useMinute } from '@/common/useMinute';
import { t } from '@/i18n/en/tickets';
import { WidgetFailure, WidgetFrame } from '@/modules/dashboard';
import { useApiQuery } from '@/sync';
import { PRIORITY_LOOKS, StatusPill, ticketName, useShownTickets } from './shared';

const MOST_SHOWN = 5;

/** The dashboard's way into the work: the user's tickets that are due first, or a requester's latest. */
export function UpNext() {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { split } = useLayout();
  const now = useMinute();
  const works = useAllows(WORKS_TICKETS);
  const list = works ? ({ view: 'mine', sort: 'due' } as const) : ({ view: 'asked' } as const);
  const query = useApiQuery('GET /tickets', { topic: 'tickets', query: { ...list, limit: MOST_SHOWN }, save: true });
  const tickets = useShownTickets(query.data?.items);
  const widget = { widgetKey: 'up-next', title: t(works ? 'widget.upNext' : 'widget.reported') };
  if (query.error) {
    return (
      <WidgetFailure
        {...widget}
        offline={query.error instanceof OfflineError}
        busy={query.isFetching}
        onRetry={query.refetch}
      />
    );
  }

  const open = (id: string) =>
    split ? navigation.navigate('Tickets', { ...list, selected: id }) : navigation.navigate('Ticket', { id });
  const dueOf = (ticket: Ticket) =>
    works &&
    ticket.dueAt &&
    (isOverdue(ticket, now) ? t('overdue') : t('widget.due', { when: formatDateTime(ticket.dueAt) }));
  return (
    <WidgetFrame {...widget} updatedAt={query.dataUpdatedAt} onPress={() => navigation.navigate('Tickets', list)}>
      {tickets?.map((ticket) => (
        <ListItem
          key={ticket.id}
          {...(works && PRIORITY_LOOKS[ticket.priority])}
          title={ticket.subject}
          subtitle={compact([ticketName(ticket), ticket.location, dueOf(ticket)]).join(' · ')}
          trailing={<StatusPill status={ticket.status} />}
          style={styles.line}
          onPress={() => open(ticket.id)}
        />
      ))}
      {tickets?.length === 0 && (
        <Text variant="bodySmall" color="secondary">
          {t(works ? 'widget.nothingNext' : 'empty.ownHint')}
        </Text>
      )}
      {(!works || tickets?.length === 0) && (
        <Button
          compact
          icon="add"
          label={t(works ? 'create.title' : 'create.report')}
          style={styles.create}
          onPress={() => navigation.navigate('NewTicket')}
        />
      )}
    </WidgetFrame>
  );
}

const useStyles = makeStyles(({ space }) => ({
  line: { marginHorizontal: -space.sm, paddingHorizontal: space.sm, paddingVertical: space.xs },
  create: { alignSelf: 'flex-start', marginTop: space.sm },
}));
