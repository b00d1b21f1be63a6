import { type UserLimits, userLimitsSchema } from '@schooldesk/contract/administration/limits';
import { Button, Card, QueryState, Screen, Section, toast } from '@/common/components';
import { FormError, NumberControl, submitWith, useDiscardGuard, useEditForm } from '@/common/forms';
import { useTranslation } from '@/i18n';
import { administrationStrings } from '@/i18n/en/administration';
import { commonStrings } from '@/i18n/en/common';
import { useSaveUserLimits, useUserLimits } from '../services/api';

export function UserLimitsScreen() {
  const { t } = useTranslation(administrationStrings);
  const limits = useUserLimits();
  if (limits.data) return <UserLimitsForm limits={limits.data} />;
  return (
    <Screen readable title={t('limits.title')}>
      <QueryState query={limits}>{() => null}</QueryState>
    </Screen>
  );
}

function UserLimitsForm({ limits }: { limits: UserLimits }) {
  const { t } = useTranslation(administrationStrings);
  const { t: common } = useTranslation(commonStrings);
  const save = useSaveUserLimits();
  const { form, edit } = useEditForm(userLimitsSchema, limits);
  useDiscardGuard(form.formState.isDirty);
  const submit = submitWith(form, async (values) => {
    await edit(values, ({ changes }) => save.mutateAsync({ body: changes }));
    toast.success(t('saved'));
  });
  return (
    <Screen
      readable
      title={t('limits.title')}
      footer={<Button label={common('save')} busy={form.formState.isSubmitting} onPress={submit} />}
    >
      <FormError control={form.control} />
      <Section title={t('limits.eachUser')} description={t('limits.hint')}>
        <Card>
          {userLimitsSchema.keyof().options.map((name) => (
            <NumberControl key={name} control={form.control} name={name} label={t(`limits.${name}`)} />
          ))}
        </Card>
      </Section>
    </Screen>
  );
}
