import type { PersonDetail } from '@schooldesk/contract/people/schemas';
import { useState } from 'react';
import { Button, confirm, Picker, Section, Stack, Text } from '@/common/components';
import { errorMessage } from '@/common/errors';
import { joinWithDots } from '@/common/text';
import { toastFailure } from '@/common/toastFailure';
import { useTranslation } from '@/i18n';
import { peopleStrings } from '@/i18n/en/people';
import { Note } from '@/modules/lookup/components/PagedSection';
import { useUserSearch } from '@/modules/users/hooks/useUserSearch';
import { useJoinToAccount } from '../services/api';

type Account = { id: string; name: string; email: string };

function AccountPicker({ onPick, onClose }: { onPick: (account: Account) => unknown; onClose: () => void }) {
  const { t } = useTranslation(peopleStrings);
  const [q, setQ] = useState('');
  const found = useUserSearch(q);
  const accounts = (found.items ?? []).filter(({ status }) => status !== 'deactivated');
  return (
    <Picker
      title={t('account.join')}
      options={accounts.map(({ id, name, email }) => ({ value: id, label: name, description: email }))}
      loading={found.isPending}
      emptyText={found.error ? errorMessage(found.error) : t('account.noMatch')}
      onSearch={setQ}
      onChange={(picked: string) => accounts.filter(({ id }) => id === picked).forEach(onPick)}
      onClose={onClose}
    />
  );
}

/** Where an admin says that a staff record and an account under another name or email are one employee. */
export function PersonAccount({
  person: { id, name, account },
  onChanged,
}: {
  person: PersonDetail;
  onChanged: () => void;
}) {
  const { t } = useTranslation(peopleStrings);
  const [choosing, setChoosing] = useState(false);
  const joining = useJoinToAccount({ onSuccess: onChanged, onError: toastFailure });
  const save = (userId: string | null) => joining.mutate({ params: { id }, body: { userId } });
  async function join(chosen: Account) {
    const message = t('account.confirmMessage', { name, account: chosen.name, email: chosen.email });
    if (await confirm({ title: t('account.confirm'), message, confirmLabel: t('account.confirmJoin') }))
      save(chosen.id);
  }
  const button = { compact: true, variant: 'tinted', busy: joining.isPending } as const;
  return (
    <Section title={t('account.title')}>
      <Stack gap="sm">
        {account ? (
          <Text>
            {joinWithDots(account.name, account.email, account.active ? undefined : t('account.deactivated'))}
          </Text>
        ) : (
          <Note>{t('account.none')}</Note>
        )}
        {!account?.active && <Button {...button} label={t('account.join')} onPress={() => setChoosing(true)} />}
        {account?.joined && <Button {...button} label={t('account.separate')} onPress={() => save(null)} />}
      </Stack>
      {choosing && <AccountPicker onPick={join} onClose={() => setChoosing(false)} />}
    </Section>
  );
}
