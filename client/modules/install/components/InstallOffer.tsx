import { useState } from 'react';
import { Button, Card, IconBadge, Inline, ListItem, Sheet, Stack, Text } from '@/common/components';
import { useSession } from '@/common/session/store';
import { makeStyles } from '@/common/theme';
import { usePreference } from '@/common/usePreference';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { installStrings } from '@/i18n/en/install';
import { type Installer, useInstaller } from '../services/installer';

function StepsSheet({ maker, onClose }: { maker: Installer['maker']; onClose: () => void }) {
  const { t } = useTranslation(installStrings);
  const { t: common } = useTranslation(commonStrings);
  return (
    <Sheet title={t('title')} onClose={onClose} footer={<Button label={common('done')} onPress={onClose} />}>
      <Text>{t(`steps.${maker}`)}</Text>
      {maker === 'apple' && <Text color="secondary">{t('steps.signInAgain')}</Text>}
    </Sheet>
  );
}

/** Opens the browser's own dialog, or else says which steps to take. */
function useInstall() {
  const installer = useInstaller();
  const [explaining, setExplaining] = useState(false);
  return (
    installer && {
      handheld: installer.handheld,
      start: installer.prompt ?? (() => setExplaining(true)),
      sheet: explaining && <StepsSheet maker={installer.maker} onClose={() => setExplaining(false)} />,
    }
  );
}

/** On the dashboard of someone's own phone or tablet, until they decline. */
export function InstallOffer() {
  const { t } = useTranslation(installStrings);
  const styles = useStyles();
  const install = useInstall();
  const shared = useSession(({ sharedDevice }) => sharedDevice);
  const [choice, choose] = usePreference('install');
  if (!install?.handheld || shared || choice !== null) return null;
  return (
    <Card testID="install-offer">
      <Inline gap="md">
        <IconBadge name="phone-portrait-outline" />
        <Stack grow gap="xxs">
          <Text variant="rowTitle">{t('title')}</Text>
          <Text variant="bodySmall" color="secondary">
            {t('reason')}
          </Text>
        </Stack>
      </Inline>
      <Inline wrap style={styles.actions}>
        <Button compact variant="text" label={t('decline')} onPress={() => choose('declined')} />
        <Button compact variant="tinted" label={t('install')} onPress={install.start} />
      </Inline>
      {install.sheet}
    </Card>
  );
}

/** In Settings, for as long as the app could be installed. */
export function InstallItem() {
  const { t } = useTranslation(installStrings);
  const install = useInstall();
  if (!install) return null;
  return (
    <Card flush>
      <ListItem icon="phone-portrait-outline" title={t('title')} subtitle={t('reason')} onPress={install.start} />
      {install.sheet}
    </Card>
  );
}

const useStyles = makeStyles(() => ({ actions: { justifyContent: 'flex-end' } }));
