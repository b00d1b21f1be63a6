import type { ManagedUser } from '@schooldesk/contract/users/schemas';
import { useState } from 'react';
import {
  Avatar,
  Button,
  Card,
  Facts,
  Inline,
  ListItem,
  Pill,
  QueryState,
  Screen,
  Stack,
  Text,
  toast,
  type Option,
} from '@/common/components';
import { formatDateTime } from '@/common/dates';
import { useAppNavigation } from '@/common/navigation';
import { useAccount } from '@/common/session/access';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { userStrings } from '@/i18n/en/users';
import { AwayItem } from '@/modules/away/components/AwayItem';
import { useAllQueues } from '@/modules/queues/services/api';
import { useSchoolFact } from '@/modules/schools/hooks/useSchoolFact';
import { useAccountActions } from '../hooks/useAccountActions';
import { useGroupOptions } from '../hooks/useGroupOptions';
import { roleNames, STATUS_TONES } from '../looks';
import { useLockout, useUser, useRoles } from '../services/api';
import { LinkSheet } from './LinkSheet';
import { UserSheet } from './UserSheet';

export function UserDetail({ id, onBack }: { id: string; onBack?: () => void }) {
  const { t } = useTranslation(userStrings);
  const { t: common } = useTranslation(commonStrings);
  const query = useUser(id);
  const [editing, setEditing] = useState(false);
  const saved = () => {
    setEditing(false);
    toast.success(t('saved'));
  };
  return (
    <Screen
      readable
      title={query.data?.name ?? t('user')}
      onBack={onBack}
      testID="user-detail"
      actions={
        query.data && (
          <Button
            compact
            variant="text"
            icon="create-outline"
            label={common('edit')}
            onPress={() => setEditing(true)}
          />
        )
      }
    >
      <QueryState query={query}>
        {(user) => (
          <>
            <Profile user={user} />
            <Actions user={user} />
            {editing && <UserSheet user={user} onSaved={saved} onClose={() => setEditing(false)} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const chosen = (options: Option[], ids: string[]) =>
  options
    .filter(({ value }) => ids.includes(value))
    .map(({ label }) => label)
    .join(', ');

function Profile({ user }: { user: ManagedUser }) {
  const { t } = useTranslation(userStrings);
  const { teams, queues } = useGroupOptions();
  const school = useSchoolFact(user);
  const protection = user.hasAuthenticator ? 'passwordAndCode' : user.hasPassword ? 'passwordOnly' : 'noPassword';
  return (
    <Card edge={STATUS_TONES[user.status]}>
      <Inline gap="md">
        <Avatar name={user.name} size={48} />
        <Stack gap="xs" grow>
          <Text selectable variant="label">
            {user.email}
          </Text>
          <Pill tone={STATUS_TONES[user.status]} label={t(`status.${user.status}`)} />
        </Stack>
      </Inline>
      <Facts
        facts={[
          { icon: 'ribbon-outline', label: t('roleList'), value: roleNames(user.roles) },
          school,
          { icon: 'file-tray-outline', label: t('queues'), value: chosen(queues, user.queueIds) },
          { icon: 'people-outline', label: t('teams.title'), value: chosen(teams, user.teamIds) },
          { icon: 'key-outline', label: t('protection'), value: t(protection) },
          {
            icon: 'business-outline',
            label: t('sso'),
            value: user.ssoSubject && t('ssoLinked', { id: user.ssoSubject }),
          },
          {
            icon: 'time-outline',
            label: t('lastSignIn'),
            value: user.lastSignInAt ? formatDateTime(user.lastSignInAt) : t('never'),
          },
        ]}
      />
    </Card>
  );
}

function Actions({ user }: { user: ManagedUser }) {
  const { t } = useTranslation(userStrings);
  const navigation = useAppNavigation();
  const account = useAccount();
  const act = useAccountActions(user);
  const [linking, setLinking] = useState(false);
  const lockedUntil = useLockout(user.id).data?.until;
  const active = user.status !== 'deactivated';
  const isWorker = useAllQueues().data?.items.some(({ workers }) => workers.some(({ id }) => id === user.id));
  const roles = useRoles().data?.items.filter(({ name }) => user.roles.includes(name));
  const approves = active && roles?.some(({ permissions }) => permissions.includes('requests.decide'));
  return (
    <Card flush>
      {(isWorker || approves) && <AwayItem userId={user.id} works={isWorker} approves={approves} />}
      {active && lockedUntil && (
        <ListItem
          icon="lock-open-outline"
          tone="amber"
          title={t('unlock.action')}
          subtitle={t('unlock.hint', { when: formatDateTime(lockedUntil) })}
          onPress={() => act('unlock')}
        />
      )}
      {active && account.workspace.localSignIn && (
        <ListItem
          icon="link-outline"
          title={t(user.hasPassword ? 'link.makeReset' : 'link.makeInvitation')}
          subtitle={t('link.makeHint')}
          onPress={() => setLinking(true)}
        />
      )}
      {user.hasAuthenticator && (
        <ListItem
          icon="shield-outline"
          title={t('resetAuthenticator.action')}
          onPress={() => act('resetAuthenticator')}
        />
      )}
      {user.ssoSubject && <ListItem icon="unlink-outline" title={t('unlink.action')} onPress={() => act('unlink')} />}
      {user.status === 'active' && user.id !== account.user.id && (
        <ListItem icon="log-out-outline" title={t('signOut.action')} onPress={() => act('signOut')} />
      )}
      <ListItem
        icon="receipt-outline"
        title={t('activity')}
        onPress={() => navigation.navigate('AuditLog', { userId: user.id })}
      />
      {active ? (
        <ListItem
          icon="person-remove-outline"
          tone="red"
          title={t('deactivate.action')}
          onPress={() => act('deactivate')}
        />
      ) : (
        <ListItem
          icon="person-add-outline"
          tone="green"
          title={t('reactivate.action')}
          onPress={() => act('reactivate')}
        />
      )}
      {linking && <LinkSheet user={user} onClose={() => setLinking(false)} />}
    </Card>
  );
}
