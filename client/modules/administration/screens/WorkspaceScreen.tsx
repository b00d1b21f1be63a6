import { workspaceSettingsInput } from '@schooldesk/contract/administration/endpoints';
import { MODULES } from '@schooldesk/contract/permissions';
import { useController } from 'react-hook-form';
import { Banner, Button, Card, Screen, Section, toast, Toggle } from '@/common/components';
import { FormError, SelectControl, submitWith, TextControl, useDiscardGuard, useEditForm } from '@/common/forms';
import { useAccount } from '@/common/session/access';
import { useTranslation } from '@/i18n';
import { administrationStrings } from '@/i18n/en/administration';
import { commonStrings } from '@/i18n/en/common';
import { timeZoneOptions } from '@/modules/workspaces/services/timeZones';
import { useSaveWorkspace } from '../services/api';

export function WorkspaceScreen() {
  const { t } = useTranslation(administrationStrings);
  const { t: common } = useTranslation(commonStrings);
  const { displayName, timeZone, currency, enabledModules } = useAccount().workspace;
  const save = useSaveWorkspace();
  const { form, edit } = useEditForm(workspaceSettingsInput, { displayName, timeZone, currency, enabledModules });
  const { control } = form;
  const { field: modules, fieldState } = useController({ control, name: 'enabledModules' });
  useDiscardGuard(form.formState.isDirty);
  const submit = submitWith(form, async (values) => {
    await edit(values, ({ whole }) => save.mutateAsync({ body: whole }));
    toast.success(t('saved'));
  });
  return (
    <Screen
      readable
      title={t('workspace.title')}
      footer={<Button label={common('save')} busy={form.formState.isSubmitting} onPress={submit} />}
    >
      <FormError control={control} />
      <Card>
        <TextControl control={control} name="displayName" label={t('workspace.name')} />
        <SelectControl
          control={control}
          name="timeZone"
          label={t('workspace.timeZone')}
          options={timeZoneOptions(timeZone)}
        />
        <TextControl
          control={control}
          name="currency"
          label={t('workspace.currency')}
          hint={t('workspace.currencyHint')}
          autoCapitalize="characters"
        />
      </Card>
      <Section title={t('workspace.modules')} description={t('workspace.modulesHint')}>
        {fieldState.error?.message && <Banner tone="red" message={fieldState.error.message} />}
        <Card>
          {MODULES.map((name) => (
            <Toggle
              key={name}
              label={t(`modules.${name}`)}
              value={modules.value.includes(name)}
              onChange={(on) =>
                modules.onChange(MODULES.filter((other) => (other === name ? on : modules.value.includes(other))))
              }
            />
          ))}
        </Card>
      </Section>
    </Screen>
  );
}
