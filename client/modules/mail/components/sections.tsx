import { SECURITIES } from '@schooldesk/contract/mail/rules';
import type { FieldPath } from 'react-hook-form';
import { Card, Chip, Inline, Section, Stack, Text } from '@/common/components';
import { NumberControl, SelectControl, TextControl, ToggleControl } from '@/common/forms';
import { FieldPair } from '@/common/forms/FieldPair';
import { exactText } from '@/common/forms/fieldProps';
import { useTranslation } from '@/i18n';
import { mailStrings } from '@/i18n/en/mail';
import type { MailForm } from '../hooks/useMailForm';
import { type MailFields, PRESET_NAMES } from '../services/settingsForm';

type Props = { form: MailForm };

const securityOptions = SECURITIES.map((value) => ({ value, label: mailStrings.t(`security.${value}`) }));

function Secret({ form, ...rest }: Props & { name: FieldPath<MailFields>; label: string; optional?: boolean }) {
  const { t } = useTranslation(mailStrings);
  const hint = form.isSetUp ? t('secretKept') : undefined;
  // Password managers ignore "off", and would fill in the admin's own password.
  return <TextControl secure control={form.control} hint={hint} {...exactText} autoComplete="new-password" {...rest} />;
}

function Server({ form, name }: Props & { name: 'smtp' | 'imap' }) {
  const { t } = useTranslation(mailStrings);
  const { control } = form;
  return (
    <>
      <TextControl control={control} name={`${name}.host`} label={t('server.host')} inputMode="url" {...exactText} />
      <FieldPair>
        <NumberControl control={control} name={`${name}.port`} label={t('server.port')} />
        <SelectControl
          control={control}
          name={`${name}.security`}
          label={t('server.security')}
          options={securityOptions}
        />
      </FieldPair>
      <TextControl control={control} name={`${name}.user`} label={t('server.user')} {...exactText} />
      {!form.current.usesOauth && <Secret form={form} name={`${name}.password`} label={t('server.password')} />}
    </>
  );
}

export function MailboxSection({ form }: Props) {
  const { t } = useTranslation(mailStrings);
  const { control } = form;
  return (
    <Section title={t('mailbox.title')}>
      <Card>
        <Stack gap="sm">
          {form.isSetUp && (
            <ToggleControl control={control} name="enabled" label={t('enabled')} hint={t('enabledHint')} />
          )}
          <TextControl
            control={control}
            name="address"
            label={t('mailbox.address')}
            hint={t('mailbox.addressHint')}
            inputMode="email"
            {...exactText}
          />
          <Inline wrap>
            <Text variant="label" color="secondary">
              {t('mailbox.fillFor')}
            </Text>
            {PRESET_NAMES.map((name) => (
              <Chip key={name} label={t(`preset.${name}`)} onPress={() => form.applyPreset(name)} />
            ))}
          </Inline>
          <ToggleControl
            control={control}
            name="usesOauth"
            label={t('mailbox.usesOauth')}
            hint={t('mailbox.usesOauthHint')}
          />
        </Stack>
      </Card>
    </Section>
  );
}

export function OauthSection({ form }: Props) {
  const { t } = useTranslation(mailStrings);
  const { control } = form;
  return (
    <Section title={t('oauth.title')}>
      <Card>
        <TextControl
          control={control}
          name="oauth.tokenUrl"
          label={t('oauth.tokenUrl')}
          inputMode="url"
          {...exactText}
        />
        <TextControl control={control} name="oauth.clientId" label={t('oauth.clientId')} {...exactText} />
        <Secret form={form} name="oauth.clientSecret" label={t('oauth.clientSecret')} />
        <TextControl control={control} name="oauth.scope" label={t('oauth.scope')} {...exactText} />
        <Secret optional form={form} name="oauth.refreshToken" label={t('oauth.refreshToken')} />
      </Card>
    </Section>
  );
}

export function SendingSection({ form }: Props) {
  const { t } = useTranslation(mailStrings);
  const { control } = form;
  return (
    <Section title={t('server.smtp')}>
      <Card>
        <Server form={form} name="smtp" />
        <FieldPair>
          <NumberControl control={control} name="sendDelaySeconds" label={t('delay')} hint={t('delayHint')} />
          <NumberControl control={control} name="mailsPerMinute" label={t('pace')} />
        </FieldPair>
      </Card>
    </Section>
  );
}

export function FetchingSection({ form }: Props) {
  const { t } = useTranslation(mailStrings);
  const { control } = form;
  return (
    <Section title={t('server.imap')}>
      <Card>
        <ToggleControl control={control} name="fetches" label={t('server.fetches')} />
        {form.current.fetches && (
          <>
            <Server form={form} name="imap" />
            <TextControl
              optional
              control={control}
              name="groupAddress"
              emptyAs={null}
              label={t('group')}
              hint={t('groupHint')}
              inputMode="email"
              {...exactText}
            />
          </>
        )}
      </Card>
    </Section>
  );
}
