import { ACTIVE_STATUSES, USES_TICKETS } from '@schooldesk/contract/tickets/rules';
import { OfflineError } from '@/common/api/errors';
import { Button, Card, ListItem, Loading, QueryState, Section, Text } from '@/common/components';
import { formatAgo } from '@/common/dates';
import { useAppNavigation } from '@/common/navigation';
import { useAllows } from '@/common/session/access';
import { joinWithDots } from '@/common/text';
import { useTranslation } from '@/i18n';
import { lookupStrings } from '@/i18n/en/lookup';
import { StatusPill } from '@/modules/tickets/components/marks';
import { useTicketPages } from '@/modules/tickets/services/api';

type About = { assetId: string } | { personId: string };

const PAGE = 10;

export const Note = ({ children }: { children: string }) => (
  <Text variant="bodySmall" color="secondary">
    {children}
  </Text>
);

/** Every ticket of an asset, or the open ones of a person. */
export function RecordTickets({ about }: { about: About }) {
  const { t } = useTranslation(lookupStrings);
  const navigation = useAppNavigation();
  const enabled = useAllows(USES_TICKETS);
  const ofAsset = 'assetId' in about;
  const query = { ...about, limit: PAGE, status: ofAsset ? undefined : ACTIVE_STATUSES.join(',') };
  const tickets = useTicketPages(query, enabled);
  if (!enabled) return null;
  const list = () =>
    tickets.items?.length ? (
      <Card flush>
        {tickets.items.map(({ id, number, subject, status, createdAt }) => (
          <ListItem
            key={id}
            title={subject}
            trailing={<StatusPill status={status} />}
            subtitle={joinWithDots(`#${number}`, formatAgo(createdAt))}
            onPress={() => navigation.navigate('Ticket', { id })}
          />
        ))}
        {tickets.hasNextPage && (
          <Button
            variant="text"
            label={t('tickets.more')}
            busy={tickets.isFetchingNextPage}
            onPress={tickets.fetchNextPage}
          />
        )}
      </Card>
    ) : (
      <Note>{t('tickets.none')}</Note>
    );
  return (
    <Section title={t(ofAsset ? 'tickets.linked' : 'tickets.open')}>
      {tickets.error instanceof OfflineError ? (
        <Note>{t('tickets.offline')}</Note>
      ) : (
        <QueryState query={tickets} loading={<Loading rows={1} />}>
          {list}
        </QueryState>
      )}
    </Section>
  );
}

export function NewTicketButton({ about }: { about: About }) {
  const { t } = useTranslation(lookupStrings);
  const navigation = useAppNavigation();
  if (!useAllows(USES_TICKETS)) return null;
  return <Button icon="add" label={t('newTicket')} onPress={() => navigation.navigate('NewTicket', about)} />;
}
