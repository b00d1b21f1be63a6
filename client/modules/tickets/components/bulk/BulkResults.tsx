import { sortBy } from 'es-toolkit';
import { memo, useEffect } from 'react';
import { Button, Inline, Pill, Sheet, Stack, Text } from '@/common/components';
import { useKeyDown } from '@/common/keyboard';
import { useAppNavigation } from '@/common/navigation';
import type { Tone } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { ticketStrings } from '@/i18n/en/tickets';
import { ticketName } from '../../looks';
import { useTicketRecord } from '../../services/api';
import { clearResults, useResults, type Result, type ResultState } from '../../services/bulk/run';
import { UnseenReplies } from '../UnseenReplies';

const TONES: Record<ResultState, Tone> = {
  sending: 'grey',
  sent: 'green',
  waiting: 'amber',
  parked: 'red',
  skipped: 'amber',
};

/** How the latest bulk action went for each ticket. */
export function BulkResults() {
  const results = useResults((state) => state.results);
  // The next account on this device must not see them.
  useEffect(() => clearResults, []);
  return results.length > 0 && <ResultsSheet results={results} />;
}

function ResultsSheet({ results }: { results: Result[] }) {
  const { t } = useTranslation(ticketStrings);
  const { t: common } = useTranslation(commonStrings);
  const navigation = useAppNavigation();
  const count = (wanted: ResultState) => results.filter(({ state }) => state === wanted).length;
  const review = () => {
    clearResults();
    navigation.navigate('Unsent');
  };
  useKeyDown((key) => {
    if (key === 'Enter') clearResults();
    return key === 'Enter';
  });
  return (
    <Sheet
      testID="bulk-results"
      title={t('bulk.results', { done: count('sent'), count: results.length })}
      onClose={clearResults}
      footer={
        <>
          {count('parked') > 0 && <Button variant="tinted" label={t('bulk.review')} onPress={review} />}
          <Button label={common('done')} onPress={clearResults} />
        </>
      }
    >
      {sortBy(results, [({ reason }) => (reason ? 0 : 1)]).map((result) => (
        <ResultRow key={result.ticket.id} {...result} />
      ))}
    </Sheet>
  );
}

const ResultRow = memo(function ResultRow({ ticket, state, reason, serverSide }: Result) {
  const { t } = useTranslation(ticketStrings);
  const { data: thread } = useTicketRecord(ticket.id, Boolean(serverSide?.replyIds?.length));
  return (
    <Stack gap="sm" testID="bulk-result">
      <Inline>
        <Stack grow gap="xxs">
          <Text variant="label" numberOfLines={1}>
            {t('named', { name: ticketName(ticket), subject: ticket.subject })}
          </Text>
          {(reason !== undefined || state === 'waiting') && (
            <Text variant="caption" color="secondary">
              {reason ?? t('bulk.waitingHint')}
            </Text>
          )}
        </Stack>
        <Pill label={t(`bulk.result.${state}`)} tone={TONES[state]} />
      </Inline>
      {serverSide && <UnseenReplies ticket={thread} serverSide={serverSide} />}
    </Stack>
  );
});
