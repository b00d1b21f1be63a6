import { WORKS_TICKETS } from '@schooldesk/contract/tickets/rules';
import { OfflineError } from '@/common/api/errors';
import { Button, Text, Touchable } from '@/common/components';
import { useAppNavigation } from '@/common/navigation';
import { useAllows } from '@/common/session/access';
import { makeStyles, useLayout } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { ticketStrings } from '@/i18n/en/tickets';
import { WidgetFailure, WidgetFrame } from '@/modules/dashboard';
import { useSchools } from '@/modules/schools/hooks/useSchools';
import { DISPATCHES_TICKETS } from '../hooks/list/useTicketCounts';
import { useShownTickets } from '../hooks/useShownTickets';
import { useFirstTickets } from '../services/api';
import { TicketSummary } from './list/TicketSummary';

const MOST_SHOWN = 7;

/** The dashboard's way into the work: what is due first of the user's or of the unassigned, or a requester's latest. */
export function UpNext() {
  const { t } = useTranslation(ticketStrings);
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { wide } = useLayout();
  const schools = useSchools();
  const works = useAllows(WORKS_TICKETS);
  const dispatches = useAllows(DISPATCHES_TICKETS);
  const view = dispatches ? 'unassigned' : works ? 'mine' : 'asked';
  const list = { view, sort: works ? 'due' : undefined } as const;
  const query = useFirstTickets({ ...list, limit: MOST_SHOWN }, { save: true });
  const tickets = useShownTickets(query.data?.items);
  const widget = { widgetKey: 'up-next', title: t(`upNext.${view}`) };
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
    wide ? navigation.navigate('Tickets', { ...list, selected: id }) : navigation.navigate('Ticket', { id });
  return (
    <WidgetFrame {...widget} updatedAt={query.dataUpdatedAt} onPress={() => navigation.navigate('Tickets', list)}>
      {tickets?.map((ticket) => (
        <Touchable key={ticket.id} style={styles.line} onPress={() => open(ticket.id)}>
          <TicketSummary ticket={ticket} school={schools.nameOf(ticket.schoolId)} />
        </Touchable>
      ))}
      {tickets?.length === 0 && (
        <Text variant="bodySmall" color="secondary">
          {t(`upNext.none.${view}`)}
        </Text>
      )}
      {works && tickets?.length === 0 && (
        <Button
          compact
          icon="add"
          label={t('create.title')}
          style={styles.create}
          onPress={() => navigation.navigate('NewTicket')}
        />
      )}
    </WidgetFrame>
  );
}

const useStyles = makeStyles(({ space, radius }) => ({
  line: { flexDirection: 'row', marginHorizontal: -space.sm, padding: space.sm, borderRadius: radius.well },
  create: { alignSelf: 'flex-start', marginVertical: space.xs },
}));
