import { MAX_GROUP_ROLES } from '@schooldesk/contract/sso/rules';
import { useFieldArray } from 'react-hook-form';
import { Button, Card, IconButton, Inline, Section, Stack } from '@/common/components';
import { SelectControl, TextControl } from '@/common/forms';
import { useTranslation } from '@/i18n';
import { ssoStrings } from '@/i18n/en/sso';
import { roleOptions } from '@/modules/users/looks';
import type { SettingsForm } from '../hooks/useSettingsForm';
import { FieldPair } from '@/common/forms/FieldPair';
import { exactText } from '@/common/forms/fieldProps';

export function GroupsSection({ form: { control } }: { form: SettingsForm }) {
  const { t } = useTranslation(ssoStrings);
  const { fields, append, remove } = useFieldArray({ control, name: 'groupRoles' });
  return (
    <Section title={t('groups.title')} description={t('groups.description')}>
      <Card>
        {fields.length > 0 && (
          <TextControl control={control} name="groupsClaim" label={t('groups.claim')} {...exactText} />
        )}
        {fields.map(({ id }, index) => {
          const place = { number: index + 1 };
          return (
            <Inline key={id}>
              <Stack grow>
                <FieldPair>
                  <TextControl
                    control={control}
                    name={`groupRoles.${index}.group`}
                    label={t('groups.group', place)}
                    {...exactText}
                  />
                  <SelectControl
                    control={control}
                    name={`groupRoles.${index}.role`}
                    label={t('groups.role', place)}
                    options={roleOptions}
                  />
                </FieldPair>
              </Stack>
              <IconButton icon="trash-outline" label={t('groups.remove', place)} onPress={() => remove(index)} />
            </Inline>
          );
        })}
        {fields.length < MAX_GROUP_ROLES && (
          <Button
            variant="tinted"
            icon="add"
            label={t('groups.add')}
            onPress={() => append({ group: '', role: 'technician' })}
          />
        )}
      </Card>
    </Section>
  );
}
