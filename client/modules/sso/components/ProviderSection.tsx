import { PRESET_NAMES, type PresetName } from '@schooldesk/contract/sso/presets';
import { isSameClient } from '@schooldesk/contract/sso/rules';
import type { SsoSettings } from '@schooldesk/contract/sso/schemas';
import { Card, IconButton, Inline, Section, Stack, Text } from '@/common/components';
import { copyText } from '@/common/device/clipboard';
import { SelectControl, TextControl } from '@/common/forms';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { ssoStrings } from '@/i18n/en/sso';
import type { SettingsForm } from '../hooks/useSettingsForm';
import { exactText } from '@/common/forms/fieldProps';

const presetOptions = PRESET_NAMES.map((value) => ({ value, label: ssoStrings.t(`preset.${value}`) }));

function Address({ label, url }: { label: string; url: string }) {
  const { t } = useTranslation(ssoStrings);
  const styles = useStyles();
  return (
    <Inline style={styles.address}>
      <Stack gap="xxs" grow>
        <Text variant="caption" color="secondary">
          {label}
        </Text>
        <Text selectable variant="code">
          {url}
        </Text>
      </Stack>
      <IconButton
        icon="copy-outline"
        color="action"
        label={t('provider.copy', { label })}
        onPress={() => copyText(url)}
      />
    </Inline>
  );
}

export function ProviderSection({ form, saved }: { form: SettingsForm; saved: SsoSettings }) {
  const { t } = useTranslation(ssoStrings);
  const styles = useStyles();
  const { control, current } = form;
  const keepsSecret = saved.hasSecret && isSameClient(saved, current);
  return (
    <Section title={t('provider.title')}>
      <Card>
        <SelectControl
          control={control}
          name="preset"
          label={t('provider.preset')}
          hint={t(`guide.${current.preset}`)}
          options={presetOptions}
          onPick={(preset) => form.applyPreset(preset as PresetName)}
        />
        <Stack gap="sm" style={styles.addresses}>
          <Address label={t('provider.redirectUri')} url={saved.redirectUri} />
          <Address label={t('provider.launchUrl')} url={saved.launchUrl} />
        </Stack>
        <TextControl
          control={control}
          name="issuer"
          label={t('provider.issuer')}
          placeholder={t(`issuerExample.${current.preset}`)}
          inputMode="url"
          {...exactText}
        />
        <TextControl control={control} name="clientId" label={t('provider.clientId')} {...exactText} />
        <TextControl
          secure
          control={control}
          name="clientSecret"
          label={t('provider.clientSecret')}
          hint={t(keepsSecret ? 'provider.secretKept' : 'provider.secretNew')}
          {...exactText}
          // Password managers ignore "off", and would fill in the admin's own password.
          autoComplete="new-password"
        />
      </Card>
    </Section>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  addresses: { marginTop: space.sm, marginBottom: space.lg },
  address: {
    paddingVertical: space.sm,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderRadius: radius.well,
    backgroundColor: colors.well,
  },
}));
