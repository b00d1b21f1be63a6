import { PRESETS } from '@schooldesk/contract/sso/presets';
import { ADMISSIONS } from '@schooldesk/contract/sso/rules';
import { Card, Section } from '@/common/components';
import { SelectControl, TextControl } from '@/common/forms';
import { useTranslation } from '@/i18n';
import { ssoStrings } from '@/i18n/en/sso';
import type { SettingsForm } from '../hooks/useSettingsForm';
import { FieldPair } from '@/common/forms/FieldPair';
import { exactText } from '@/common/forms/fieldProps';

const admissionOptions = ADMISSIONS.map((value) => ({ value, label: ssoStrings.t(`admission.${value}`) }));

export function AccessSection({ form: { control, current } }: { form: SettingsForm }) {
  const { t } = useTranslation(ssoStrings);
  const optional = !PRESETS[current.preset].requiredClaim;
  return (
    <Section title={t('access.title')} description={t('access.admissionHint')}>
      <Card>
        <SelectControl control={control} name="admission" label={t('access.admission')} options={admissionOptions} />
        {current.admission === 'claim' && (
          <FieldPair>
            <TextControl control={control} name="admitClaim" label={t('access.admitClaim')} {...exactText} />
            <TextControl
              control={control}
              name="admitValues"
              label={t('access.admitValues')}
              hint={t('access.valuesHint')}
              {...exactText}
            />
          </FieldPair>
        )}
        <FieldPair>
          <TextControl
            optional={optional}
            control={control}
            name="requiredClaim"
            label={t('access.requiredClaim')}
            hint={t(`access.required.${current.preset}`)}
            {...exactText}
          />
          <TextControl
            optional={optional}
            control={control}
            name="requiredValues"
            label={t('access.requiredValues')}
            hint={t('access.valuesHint')}
            {...exactText}
          />
        </FieldPair>
      </Card>
    </Section>
  );
}
