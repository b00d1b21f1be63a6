import { tenantClaimOf } from '@schooldesk/contract/sso/presets';
import { CLIENT_AUTH_METHODS, parseUrl } from '@schooldesk/contract/sso/rules';
import { Card, Section } from '@/common/components';
import { SelectControl, TextControl, ToggleControl } from '@/common/forms';
import { useTranslation } from '@/i18n';
import { ssoStrings } from '@/i18n/en/sso';
import type { SettingsForm } from '../hooks/useSettingsForm';
import { FieldPair } from '@/common/forms/FieldPair';
import { exactText } from '@/common/forms/fieldProps';

const authOptions = CLIENT_AUTH_METHODS.map((value) => ({ value, label: ssoStrings.t(`clientAuth.${value}`) }));

export function DetailsSection({ form: { control, current } }: { form: SettingsForm }) {
  const { t } = useTranslation(ssoStrings);
  const issuer = parseUrl(current.issuer);
  const isShared = issuer && tenantClaimOf(issuer);
  return (
    <Section title={t('details.title')} description={t('details.description')}>
      <Card>
        <FieldPair>
          <TextControl control={control} name="emailClaim" label={t('details.emailClaim')} {...exactText} />
          <TextControl control={control} name="scopes" label={t('details.scopes')} {...exactText} />
        </FieldPair>
        <SelectControl control={control} name="clientAuth" label={t('details.clientAuth')} options={authOptions} />
        <ToggleControl
          control={control}
          name="requireVerifiedEmail"
          label={t('details.requireVerifiedEmail')}
          hint={t('details.requireVerifiedEmailHint')}
        />
        {(!isShared || current.trustEmails) && (
          <ToggleControl
            control={control}
            name="trustEmails"
            label={t('details.trustEmails')}
            hint={t('details.trustEmailsHint')}
          />
        )}
      </Card>
    </Section>
  );
}
