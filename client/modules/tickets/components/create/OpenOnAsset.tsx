import { ACTIVE_STATUSES } from '@schooldesk/contract/tickets/rules';
import { Card, ListItem, Text } from '@/common/components';
import { formatAgo } from '@/common/dates';
import { useAppNavigation } from '@/common/navigation';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { ticketStrings } from '@/i18n/en/tickets';
import { ticketName } from '../../looks';
import { useFirstTickets } from '../../services/api';
import { StatusPill } from '../marks';

const MOST_SHOWN = 5;

/** Someone may have reported it already. The draft waits while the user has a look. */
export function OpenOnAsset({ assetId }: { assetId: string }) {
  const { t } = useTranslation(ticketStrings);
  const styles = useStyles();
  const navigation = useAppNavigation();
  const query = { assetId, status: ACTIVE_STATUSES.join(','), limit: MOST_SHOWN };
  const tickets = useFirstTickets(query).data?.items ?? [];
  if (tickets.length === 0) return null;
  return (
    <Card flush edge="amber" role="status" testID="open-on-asset" style={styles.card}>
      <Text variant="label" tone="amber" style={styles.title}>
        {t('create.similar', { count: tickets.length })}
      </Text>
      {tickets.map((ticket) => (
        <ListItem
          key={ticket.id}
          title={ticket.subject}
          subtitle={t('named', { name: ticketName(ticket), subject: formatAgo(ticket.createdAt) })}
          trailing={<StatusPill status={ticket.status} originalStatus={ticket.originalStatus} />}
          onPress={() => navigation.navigate('Ticket', { id: ticket.id })}
        />
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  card: { marginBottom: space.md },
  title: { paddingHorizontal: space.md, paddingTop: space.sm },
}));
