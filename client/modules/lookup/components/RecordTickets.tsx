import { ACTIVE_STATUSES, USES_TICKETS } from '@schooldesk/contract/tickets/rules';
import { Button, ListItem } from '@/common/components';
import { formatAgo } from '@/common/dates';
import { useAppNavigation } from '@/common/navigation';
import { useAllows } from '@/common/session/access';
import { joinWithDots } from '@/common/text';
import { useTranslation } from '@/i18n';
import { lookupStrings } from '@/i18n/en/lookup';
import { StatusPill } from '@/modules/tickets/components/marks';
import { useTicketPages } from '@/modules/tickets/services/api';
import { PagedSection } from './PagedSection';

type About = { assetId: string } | { personId: string };

const PAGE = 10;

/** Every ticket of an asset, or the open ones of a person. */
export function RecordTickets({ about }: { about: About }) {
  const { t } = useTranslation(lookupStrings);
  const navigation = useAppNavigation();
  const enabled = useAllows(USES_TICKETS);
  const ofAsset = 'assetId' in about;
  const query = { ...about, limit: PAGE, status: ofAsset ? undefined : ACTIVE_STATUSES.join(',') };
  const tickets = useTicketPages(query, enabled);
  if (!enabled) return null;
  return (
    <PagedSection
      title={t(ofAsset ? 'tickets.linked' : 'tickets.open')}
      none={t('tickets.none')}
      query={tickets}
      row={({ id, number, subject, status, originalStatus, createdAt }) => (
        <ListItem
          key={id}
          title={subject}
          trailing={<StatusPill status={status} originalStatus={originalStatus} />}
          subtitle={joinWithDots(`#${number}`, formatAgo(createdAt))}
          onPress={() => navigation.navigate('Ticket', { id })}
        />
      )}
    />
  );
}

export function NewTicketButton({ about }: { about: About }) {
  const { t } = useTranslation(lookupStrings);
  const navigation = useAppNavigation();
  if (!useAllows(USES_TICKETS)) return null;
  return <Button icon="add" label={t('newTicket')} onPress={() => navigation.navigate('NewTicket', about)} />;
}
