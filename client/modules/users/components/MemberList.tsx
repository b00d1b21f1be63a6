import type { Team } from '@schooldesk/contract/users/schemas';
import { useState } from 'react';
import { Avatar, Button, IconButton, Inline, Picker, Stack, Text } from '@/common/components';
import { errorMessage } from '@/common/errors';
import { useTranslation } from '@/i18n';
import { userStrings } from '@/i18n/en/users';
import { useUserSearch } from '../hooks/useUserSearch';

type Members = Team['members'];
type MemberListProps = { members: Members; onChange: (members: Members) => void };

/** Chooses users by search, since a district has too many to list. */
export function MemberList({ members, onChange }: MemberListProps) {
  const { t } = useTranslation(userStrings);
  const [adding, setAdding] = useState(false);
  return (
    <Stack gap="xs">
      <Text variant="label">{t('teams.members')}</Text>
      {members.map(({ id, name }) => (
        <Inline key={id} gap="md">
          <Avatar name={name} size={32} />
          <Stack grow>
            <Text>{name}</Text>
          </Stack>
          <IconButton
            icon="close"
            color="secondary"
            label={t('teams.removeMember', { name })}
            onPress={() => onChange(members.filter((member) => member.id !== id))}
          />
        </Inline>
      ))}
      <Button
        compact
        variant="tinted"
        icon="person-add-outline"
        label={t('teams.addMember')}
        onPress={() => setAdding(true)}
      />
      {adding && <MemberPicker members={members} onChange={onChange} onClose={() => setAdding(false)} />}
    </Stack>
  );
}

function MemberPicker({ members, onChange, onClose }: MemberListProps & { onClose: () => void }) {
  const { t } = useTranslation(userStrings);
  const [q, setQ] = useState('');
  const found = useUserSearch(q);
  const candidates = (found.items ?? []).filter(
    (user) => user.status !== 'deactivated' && !members.some(({ id }) => id === user.id),
  );
  return (
    <Picker
      visible
      title={t('teams.addMember')}
      options={candidates.map(({ id, name, email }) => ({ value: id, label: name, description: email }))}
      loading={found.isPending}
      emptyText={found.error ? errorMessage(found.error) : t('empty')}
      onSearch={setQ}
      onChange={(picked: string) => onChange([...members, ...candidates.filter(({ id }) => id === picked)])}
      onClose={onClose}
    />
  );
}
