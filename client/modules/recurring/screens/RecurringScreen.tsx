import type { RecurringTicket } from '@schooldesk/contract/recurring/schemas';
import { todayIn } from '@schooldesk/contract/workspaces/calendar';
import { useState } from 'react';
import { EmptyState, PagedList, Screen } from '@/common/components';
import { useAccount } from '@/common/session/access';
import { useTranslation } from '@/i18n';
import { recurringStrings } from '@/i18n/en/recurring';
import { RecurringRow } from '../components/RecurringRow';
import { RecurringSheet } from '../components/RecurringSheet';
import { useRecurringTickets } from '../services/api';

export function RecurringScreen() {
  const { t } = useTranslation(recurringStrings);
  const query = useRecurringTickets();
  const today = todayIn(useAccount().workspace.timeZone);
  const [editing, setEditing] = useState<{ stored?: RecurringTicket }>();
  const add = { label: t('add'), onPress: () => setEditing({}) };
  return (
    <Screen readable scroll={false} title={t('title')} add={add}>
      <PagedList
        query={query}
        renderItem={({ item }) => (
          <RecurringRow recurring={item} today={today} onPress={() => setEditing({ stored: item })} />
        )}
        empty={<EmptyState icon="repeat-outline" title={t('none')} message={t('noneHint')} action={add} />}
      />
      {editing && <RecurringSheet stored={editing.stored} today={today} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
