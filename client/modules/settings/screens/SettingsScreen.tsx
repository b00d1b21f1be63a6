import { DECIDES_REQUESTS } from '@schooldesk/contract/requests/rules';
import { WORKS_TICKETS } from '@schooldesk/contract/tickets/rules';
import { Avatar, Card, Inline, ListItem, MenuList, Pill, Screen, Stack, Text } from '@/common/components';
import { useMenu } from '@/common/navigation';
import { useAccount, useAllows } from '@/common/session/access';
import { leaveWorkspace, signOut } from '@/common/session/store';
import { useTranslation } from '@/i18n';
import { settingsStrings } from '@/i18n/en/settings';
import { userStrings } from '@/i18n/en/users';
import { AwayItem } from '@/modules/away/components/AwayItem';
import { InstallItem } from '@/modules/install/components/InstallOffer';
import { MailChoicesItem } from '@/modules/mail/components/MailChoicesItem';
import { PushSetting } from '@/modules/notifications/components/PushSetting';
import { useConfirmSignOut } from '@/modules/offline/hooks/useConfirmSignOut';
import { OwnSchoolSetting } from '@/modules/schools/components/OwnSchoolSetting';

export function SettingsScreen() {
  const { t } = useTranslation(settingsStrings);
  const { t: users } = useTranslation(userStrings);
  const { user, workspace } = useAccount();
  const worksTickets = useAllows(WORKS_TICKETS);
  const approves = useAllows(DECIDES_REQUESTS);
  const entries = useMenu('settings');
  const confirmSignOut = useConfirmSignOut();
  const leaveBy = (leave: () => Promise<void>) => async () => {
    if (await confirmSignOut()) await leave();
  };
  return (
    <Screen readable title={t('title')}>
      <Card edge="indigo">
        <Inline gap="lg">
          <Avatar name={user.name} size={56} />
          <Stack grow gap="xs">
            <Text variant="subheading">{user.name}</Text>
            <Text color="secondary">{user.email}</Text>
            <Inline wrap>
              {user.roles.map((role) => (
                <Pill key={role} label={users(`roleName.${role}`)} tone="indigo" />
              ))}
            </Inline>
          </Stack>
        </Inline>
      </Card>
      {(worksTickets || approves) && (
        <Card flush>
          <AwayItem userId={user.id} works={worksTickets} approves={approves} />
        </Card>
      )}
      <OwnSchoolSetting />
      <InstallItem />
      <PushSetting />
      <MailChoicesItem />
      <MenuList entries={entries} />
      <Card flush>
        <ListItem
          icon="swap-horizontal-outline"
          title={t('switchWorkspace')}
          subtitle={t('signedInTo', { name: workspace.displayName, address: workspace.address })}
          onPress={leaveBy(leaveWorkspace)}
        />
        <ListItem icon="log-out-outline" tone="red" title={t('signOut')} onPress={leaveBy(signOut)} />
      </Card>
    </Screen>
  );
}
