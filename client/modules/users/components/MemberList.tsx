import type { ManagedUser, Member } from '@schooldesk/contract/users/schemas';
import { useState } from 'react';
import { Avatar, Banner, Button, IconButton, Inline, Picker, Stack, Text } from '@/common/components';
import { errorMessage } from '@/common/errors';
import { useTranslation } from '@/i18n';
import { userStrings } from '@/i18n/en/users';
import { useUserSearch } from '../hooks/useUserSearch';
import { useRoles } from '../services/api';
import { type Group, memberOf, warningOf, whyUnable } from '../services/members';

interface MemberListProps {
  group: Group;
  /** The members as they were saved. */
  known: Member[];
  ids: string[];
  onChange: (ids: string[]) => void;
}

/** Chooses users by search, since a district has too many to list. */
export function MemberList({ group, known, ids, onChange }: MemberListProps) {
  const { t } = useTranslation(userStrings);
  const [adding, setAdding] = useState(false);
  const [picked, setPicked] = useState<ManagedUser[]>([]);
  const roles = useRoles().data?.items;
  const users = [...known, ...picked.map((user) => memberOf(group, user, roles))];
  const members = ids.flatMap((id) => users.find((user) => user.id === id) ?? []);
  const warning = members.length > 0 && warningOf(group, members);
  const add = (user: ManagedUser) => {
    setPicked([...picked, user]);
    onChange([...ids, user.id]);
  };
  return (
    <Stack gap="xs">
      <Text variant="label">{t('teams.members')}</Text>
      {warning && <Banner message={warning} />}
      {members.map(({ id, name, unable }) => (
        <Inline key={id} gap="md">
          <Avatar name={name} size={32} />
          <Stack grow gap="xxs">
            <Text>{name}</Text>
            {whyUnable(group, unable) && (
              <Text variant="caption" color="danger">
                {whyUnable(group, unable)}
              </Text>
            )}
          </Stack>
          <IconButton
            icon="close"
            color="secondary"
            label={t('teams.removeMember', { name })}
            onPress={() => onChange(ids.filter((other) => other !== id))}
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
      {adding && <MemberPicker ids={ids} onPick={add} onClose={() => setAdding(false)} />}
    </Stack>
  );
}

type MemberPickerProps = { ids: string[]; onPick: (user: ManagedUser) => void; onClose: () => void };

function MemberPicker({ ids, onPick, onClose }: MemberPickerProps) {
  const { t } = useTranslation(userStrings);
  const [q, setQ] = useState('');
  const found = useUserSearch(q);
  const candidates = (found.items ?? []).filter((user) => user.status !== 'deactivated' && !ids.includes(user.id));
  return (
    <Picker
      visible
      title={t('teams.addMember')}
      options={candidates.map(({ id, name, email }) => ({ value: id, label: name, description: email }))}
      loading={found.isPending}
      emptyText={found.error ? errorMessage(found.error) : t('empty')}
      onSearch={setQ}
      onChange={(picked: string) => candidates.filter(({ id }) => id === picked).forEach(onPick)}
      onClose={onClose}
    />
  );
}
