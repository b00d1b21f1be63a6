import type { Workspace } from '@schooldesk/contract/workspaces/schemas';
import { noop } from 'es-toolkit/function';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Banner, Button, Inline, Text } from '@/common/components';
import { errorMessage } from '@/common/errors';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { authStartupStrings } from '@/i18n/en/auth.startup';
import { ssoStartupStrings } from '@/i18n/en/sso.startup';
import { useAttempt } from '@/modules/auth/hooks/useAttempt';
import { startSignOn, wasProviderUsed } from '../services/signOn';
import { ChooseAccount } from './ChooseAccount';

export function OrganizationSignIn({ workspace, sharedDevice }: { workspace: Workspace; sharedDevice: boolean }) {
  const { t } = useTranslation(ssoStartupStrings);
  const { t: signIn } = useTranslation(authStartupStrings);
  const styles = useStyles();
  const { run, busy, error } = useAttempt();
  const { address, ssoEnabled, localSignIn } = workspace;
  const [used, setUsed] = useState(false);
  useEffect(() => void wasProviderUsed().then(setUsed, noop), []);
  if (!ssoEnabled) return null;
  const start = async () => {
    await startSignOn({ address, sharedDevice });
  };
  return (
    <>
      {localSignIn && (
        <Inline gap="md">
          <View style={styles.rule} />
          <Text variant="bodySmall" color="secondary">
            {signIn('or')}
          </Text>
          <View style={styles.rule} />
        </Inline>
      )}
      <Button
        variant={localSignIn ? 'tinted' : 'solid'}
        icon="business-outline"
        label={t('button')}
        busy={busy}
        onPress={() => run(start)}
      />
      {used && <Banner tone="blue" message={t('stillSignedIn')} />}
      {sharedDevice && !used && (
        <Text variant="bodySmall" color="secondary" center>
          {t('sharedHint')}
        </Text>
      )}
      {error !== undefined && <Banner tone="red" message={errorMessage(error)} />}
      <ChooseAccount after={error} />
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({ rule: { flex: 1, height: 1, backgroundColor: colors.divider } }));
