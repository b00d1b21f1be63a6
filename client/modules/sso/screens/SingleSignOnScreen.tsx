import type { SsoSettings } from '@schooldesk/contract/sso/schemas';
import { useState } from 'react';
import { Banner, Button, Card, Inline, ListItem, QueryState, Screen, Stack } from '@/common/components';
import { ChecksSheet } from '@/common/components/ChecksSheet';
import { formatDateTime } from '@/common/dates';
import { FormError, ToggleControl } from '@/common/forms';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { ssoStrings } from '@/i18n/en/sso';
import { AccessSection } from '../components/AccessSection';
import { DetailsSection } from '../components/DetailsSection';
import { GroupsSection } from '../components/GroupsSection';
import { LinkUserSheet } from '../components/LinkUserSheet';
import { ProviderSection } from '../components/ProviderSection';
import { useSettingsForm } from '../hooks/useSettingsForm';
import { useSsoSettings } from '../services/api';

export function SingleSignOnScreen() {
  const { t } = useTranslation(ssoStrings);
  const settings = useSsoSettings();
  if (settings.data) return <SettingsForm saved={settings.data} />;
  return (
    <Screen readable title={t('title')}>
      <QueryState query={settings}>{() => null}</QueryState>
    </Screen>
  );
}

function SettingsForm({ saved }: { saved: SsoSettings }) {
  const { t } = useTranslation(ssoStrings);
  const { t: common } = useTranslation(commonStrings);
  const form = useSettingsForm(saved);
  const [linking, setLinking] = useState(false);
  const { lastFailure } = saved;
  const footer = (
    <>
      <FormError control={form.control} />
      <Inline gap="md">
        <Stack grow>
          <Button variant="tinted" label={t('test.button')} busy={form.testing} onPress={form.test} />
        </Stack>
        <Stack grow>
          <Button label={common('save')} busy={form.saving} onPress={form.save} />
        </Stack>
      </Inline>
    </>
  );
  return (
    <Screen readable title={t('title')} footer={footer}>
      {lastFailure && (
        <Banner
          testID="last-failure"
          message={t('lastFailure', { cause: lastFailure.cause, when: formatDateTime(lastFailure.at) })}
        />
      )}
      <Card>
        <ToggleControl control={form.control} name="enabled" label={t('enabled')} hint={t('enabledHint')} />
      </Card>
      <ProviderSection form={form} saved={saved} />
      <AccessSection form={form} />
      <GroupsSection form={form} />
      <DetailsSection form={form} />
      {saved.hasSecret && (
        <Card flush>
          <ListItem
            icon="link-outline"
            title={t('link.title')}
            subtitle={t('link.description')}
            onPress={() => setLinking(true)}
          />
        </Card>
      )}
      {form.checks && (
        <ChecksSheet
          checks={form.checks}
          labelOf={(name) => t(`test.${name}`)}
          note={t('test.lead')}
          onClose={form.closeChecks}
        />
      )}
      {linking && <LinkUserSheet onClose={() => setLinking(false)} />}
    </Screen>
  );
}
