import { OfflineError } from '@/common/api/errors';
import { Banner, EmptyState, Loading, QueryState } from '@/common/components';
import type { QueryLike } from '@/common/components/QueryState';
import { errorMessage } from '@/common/errors';
import { useAppNavigation } from '@/common/navigation';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { ticketDetailStrings } from '@/i18n/en/tickets.detail';

/** Fills the screen while there is no ticket to show. `refused` is why the server would not create it. */
export function MissingTicket({ query, refused }: { query: QueryLike<unknown>; refused?: string }) {
  const { t } = useTranslation(ticketDetailStrings);
  const navigation = useAppNavigation();
  if (refused === undefined) return <QueryState query={query}>{() => null}</QueryState>;
  const action = { label: t('refused.review'), onPress: () => navigation.navigate('Unsent') };
  return (
    <EmptyState icon="alert-circle-outline" tone="red" title={t('refused.title')} message={refused} action={action} />
  );
}

/** Shown in place of the thread while only the ticket's list row is loaded. */
export function MissingRecords({ query: { error, fetchStatus, refetch } }: { query: QueryLike<unknown> }) {
  const { t } = useTranslation(ticketDetailStrings);
  const { t: common } = useTranslation(commonStrings);
  if (fetchStatus === 'paused' || error instanceof OfflineError) {
    return <Banner tone="grey" icon="cloud-offline-outline" testID="not-saved" message={t('thread.notSaved')} />;
  }
  if (!error) return <Loading rows={1} />;
  return (
    <Banner tone="red" message={errorMessage(error)} action={{ label: common('tryAgain'), onPress: () => refetch() }} />
  );
}
