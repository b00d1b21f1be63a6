import { isPickerQuery } from '@schooldesk/contract/requests/inputs';
import { REQUEST_LIMITS } from '@schooldesk/contract/requests/rules';
import { useState } from 'react';
import { useOnline } from '@/common/api/connection';
import { Banner, Select, Stack } from '@/common/components';
import { errorMessage } from '@/common/errors';
import { useAfterPause } from '@/common/useAfterPause';
import { useTranslation } from '@/i18n';
import { requestStrings } from '@/i18n/en/requests';
import type { AccountQuestion } from '../hooks/useAccountQuestion';
import { describeMatch, PICKER_PAUSE_MS } from '../looks';
import { useFormAccounts } from '../services/api';

const NONE = 'none';

/** Opens on the accounts whose names are like the employee's, and chooses none of them itself. */
export function AccountControl({ question, onAnswer }: { question: AccountQuestion; onAnswer: () => void }) {
  const { t } = useTranslation(requestStrings);
  const { name, picked } = question;
  // Null until the picker opens, since each search is counted and audited.
  const [typed, setTyped] = useState<string | null>(null);
  const online = useOnline();
  const wanted = typed === null ? '' : (typed || name).slice(0, REQUEST_LIMITS.line);
  const q = useAfterPause(wanted, PICKER_PAUSE_MS);
  const searching = online && isPickerQuery(wanted);
  const { data, error, isPlaceholderData } = useFormAccounts(q, searching);
  const loading = searching && !error && (q !== wanted || !data || isPlaceholderData);
  const accounts = (searching && !loading && !error && data?.items) || [];
  const trouble = online ? error && errorMessage(error) : t('account.offline');
  const none = { value: NONE, label: t('account.none'), description: trouble ?? undefined };

  return (
    <Stack gap="sm">
      {question.isUnlinked && picked === undefined && (
        <Banner icon="key-outline" message={t('account.unlinked', { name })} />
      )}
      <Select
        label={t('account.label')}
        placeholder={t('account.placeholder')}
        hint={t(picked === null ? 'account.noneHint' : 'account.hint')}
        error={question.isMissing ? t('account.missing') : undefined}
        value={picked === null ? NONE : picked?.id}
        valueLabel={picked === null ? none.label : picked?.name}
        options={[
          ...accounts.map((account) => ({
            value: account.id,
            label: account.name,
            description: describeMatch(account),
          })),
          // It comes with the suggestions, so that nobody confirms it before seeing them.
          ...(loading ? [] : [none]),
        ]}
        loading={loading}
        onOpen={() => setTyped('')}
        onSearch={(text) => setTyped(text.trim())}
        onChange={(id) => {
          question.answer(accounts.find((account) => account.id === id) ?? null);
          onAnswer();
        }}
      />
    </Stack>
  );
}
