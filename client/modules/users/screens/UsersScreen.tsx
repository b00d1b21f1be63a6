import type { ManagedUser } from '@schooldesk/contract/users/schemas';
import { useState } from 'react';
import {
  Avatar,
  Button,
  ChipRow,
  EmptyState,
  FilterChip,
  Inline,
  PagedList,
  Pill,
  Row,
  Screen,
  SearchField,
  SplitView,
  Stack,
  Text,
  toast,
} from '@/common/components';
import { useAppNavigation, useOpenRecord, useParams, useShow } from '@/common/navigation';
import { useAccount } from '@/common/session/access';
import { useTranslation } from '@/i18n';
import { userStrings } from '@/i18n/en/users';
import { roleNames, roleOptions, STATUS_TONES, statusOptions } from '../looks';
import { LinkSheet } from '../components/LinkSheet';
import { UserDetail } from '../components/UserDetail';
import { UserSheet } from '../components/UserSheet';
import { useUserSearch } from '../hooks/useUserSearch';

export function UsersScreen() {
  const { t } = useTranslation(userStrings);
  const { selectedId, open, onBack } = useOpenRecord('User');
  return (
    <SplitView
      list={<UserList selectedId={selectedId} onOpen={open} />}
      detail={selectedId && <UserDetail key={selectedId} id={selectedId} onBack={onBack} />}
      placeholder={<EmptyState icon="person-outline" title={t('pick')} message={t('pickHint')} />}
    />
  );
}

function UserList({ selectedId, onOpen }: { selectedId?: string; onOpen: (id: string) => void }) {
  const { t } = useTranslation(userStrings);
  const { localSignIn } = useAccount().workspace;
  const navigation = useAppNavigation();
  const [q, setQ] = useState('');
  const show = useShow<'Users'>();
  const params = useParams<'Users'>();
  const role = roleOptions.find(({ value }) => value === params?.role)?.value;
  const status = statusOptions.find(({ value }) => value === params?.status)?.value;
  const [inviting, setInviting] = useState(false);
  const [invited, setInvited] = useState<ManagedUser>();
  const users = useUserSearch(q, { role, status });

  const welcome = (user: ManagedUser) => {
    setInviting(false);
    if (localSignIn) setInvited(user);
    else toast.success(t('invitedForSso', { name: user.name }));
  };

  return (
    <Screen
      title={t('title')}
      scroll={false}
      onBack={() => navigation.pop()}
      add={{ label: t('invite'), onPress: () => setInviting(true) }}
      toolbar={
        <>
          <SearchField label={t('search')} value={q} maxLength={200} onChangeText={setQ} />
          <ChipRow>
            <FilterChip
              label={t('role')}
              options={roleOptions}
              value={role}
              onChange={(next) => show({ role: next })}
              onClear={() => show({ role: undefined })}
            />
            <FilterChip
              label={t('statusLabel')}
              options={statusOptions}
              value={status}
              onChange={(next) => show({ status: next })}
              onClear={() => show({ status: undefined })}
            />
          </ChipRow>
          <Button
            compact
            variant="tinted"
            icon="people-outline"
            label={t('many.title')}
            onPress={() => navigation.navigate('InviteStaff')}
          />
        </>
      }
    >
      <PagedList
        query={users}
        renderItem={({ item }) => (
          <UserRow user={item} selected={item.id === selectedId} onPress={() => onOpen(item.id)} />
        )}
        empty={<EmptyState icon="search-outline" title={t('empty')} message={t('emptyHint')} />}
      />
      {inviting && <UserSheet onSaved={welcome} onClose={() => setInviting(false)} />}
      {invited && <LinkSheet user={invited} onClose={() => setInvited(undefined)} />}
    </Screen>
  );
}

function UserRow({ user, ...row }: { user: ManagedUser; selected: boolean; onPress: () => void }) {
  const { t } = useTranslation(userStrings);
  return (
    <Row edge={user.status === 'active' ? 'indigo' : STATUS_TONES[user.status]} testID="user-row" {...row}>
      <Inline gap="md">
        <Stack aria-hidden>
          <Avatar name={user.name} size={36} />
        </Stack>
        <Stack gap="xxs" grow>
          <Text variant="rowTitle" numberOfLines={1}>
            {user.name}
          </Text>
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {`${roleNames(user.roles)} · ${user.email}`}
          </Text>
        </Stack>
        {user.status !== 'active' && <Pill tone={STATUS_TONES[user.status]} label={t(`status.${user.status}`)} />}
      </Inline>
    </Row>
  );
}
