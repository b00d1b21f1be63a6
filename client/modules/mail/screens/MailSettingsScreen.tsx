import type { MailSettings } from '@schooldesk/contract/mail/schemas';
import { Banner, Button, Inline, QueryState, Screen, Stack } from '@/common/components';
import { ChecksSheet } from '@/common/components/ChecksSheet';
import { FormError } from '@/common/forms';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { mailStrings } from '@/i18n/en/mail';
import { DemoMailBanner } from '../components/DemoMailBanner';
import { FetchingSection, MailboxSection, OauthSection, SendingSection } from '../components/sections';
import { StatusSection } from '../components/StatusSection';
import { useMailForm } from '../hooks/useMailForm';
import { useMailSettings, useMailStatus } from '../services/api';

export function MailSettingsScreen() {
  const { t } = useTranslation(mailStrings);
  const settings = useMailSettings();
  if (settings.data) return <SettingsForm saved={settings.data} />;
  return (
    <Screen readable title={t('title')}>
      <QueryState query={settings}>{() => null}</QueryState>
    </Screen>
  );
}

function SettingsForm({ saved }: { saved: MailSettings }) {
  const { t } = useTranslation(mailStrings);
  const { t: common } = useTranslation(commonStrings);
  const form = useMailForm(saved);
  const status = useMailStatus().data;
  const footer = (
    <>
      <FormError control={form.control} />
      <Inline gap="md">
        <Stack grow>
          <Button
            variant="tinted"
            label={t(form.isDirty ? 'test.saveFirst' : 'test.button')}
            busy={form.testing}
            onPress={form.test}
          />
        </Stack>
        <Stack grow>
          <Button label={common('save')} busy={form.saving} onPress={form.save} />
        </Stack>
      </Inline>
    </>
  );
  return (
    <Screen readable title={t('title')} footer={footer}>
      <DemoMailBanner path={saved.demoMailPath} />
      {status?.publicUrl === null && <Banner message={t('noPublicUrl')} />}
      {status && (saved.enabled || status.paused) && <StatusSection status={status} fetches={saved.imap !== null} />}
      <MailboxSection form={form} />
      {form.current.usesOauth && <OauthSection form={form} />}
      <SendingSection form={form} />
      <FetchingSection form={form} />
      {form.checks && (
        <ChecksSheet checks={form.checks} labelOf={(name) => t(`test.${name}`)} onClose={form.closeChecks} />
      )}
    </Screen>
  );
}
