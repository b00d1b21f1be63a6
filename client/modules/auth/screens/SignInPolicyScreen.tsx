import { signInPolicyInput } from '@schooldesk/contract/auth/inputs';
import type { SignInPolicy } from '@schooldesk/contract/auth/schemas';
import { Button, Card, confirm, QueryState, Screen, toast } from '@/common/components';
import { FormError, submitWith, TextControl, ToggleControl, useDiscardGuard, useEditForm } from '@/common/forms';
import { useTranslation } from '@/i18n';
import { authStrings } from '@/i18n/en/auth';
import { commonStrings } from '@/i18n/en/common';
import { authStartupStrings } from '@/i18n/en/auth.startup';
import { useSaveSignInPolicy, useSignInPolicy } from '../services/api';

export function SignInPolicyScreen() {
  const { t } = useTranslation(authStrings);
  const policy = useSignInPolicy();
  return (
    <Screen readable title={t('policy.title')}>
      <QueryState query={policy}>{(data) => <PolicyForm policy={data} />}</QueryState>
    </Screen>
  );
}

/** Whom a change signs out, if anyone. */
function warningFor(before: SignInPolicy, after: SignInPolicy): string | undefined {
  if (before.localSignIn && !after.localSignIn) return authStrings.t('policy.localOff');
  return !before.requireSecondFactor && after.requireSecondFactor ? authStrings.t('policy.secondFactorOn') : undefined;
}

function PolicyForm({ policy }: { policy: SignInPolicy }) {
  const { t } = useTranslation(authStrings);
  const { t: common } = useTranslation(commonStrings);
  const { t: signIn } = useTranslation(authStartupStrings);
  const save = useSaveSignInPolicy();
  const { form, edit } = useEditForm(signInPolicyInput, policy);
  const { control } = form;
  useDiscardGuard(form.formState.isDirty);
  const submit = submitWith(form, async (values) => {
    const message = warningFor({ ...policy, ...form.formState.defaultValues }, values);
    if (message && !(await confirm({ title: t('policy.stricter'), message, confirmLabel: common('save') }))) return;
    await edit(values, ({ whole }) => save.mutateAsync({ body: whole }));
    toast.success(t('policy.saved'));
  });
  return (
    <>
      <Card>
        <ToggleControl
          control={control}
          name="localSignIn"
          label={t('policy.localSignIn')}
          hint={t('policy.localSignInHint')}
        />
        <ToggleControl
          control={control}
          name="requireSecondFactor"
          label={t('policy.requireSecondFactor')}
          hint={t('policy.requireSecondFactorHint')}
        />
      </Card>
      <Card>
        <TextControl
          multiline
          optional
          lines={3}
          control={control}
          name="help"
          label={t('policy.help')}
          hint={t('policy.helpHint')}
          placeholder={signIn('forgotHelp')}
        />
      </Card>
      <FormError control={control} />
      <Button label={common('save')} busy={form.formState.isSubmitting} onPress={submit} />
    </>
  );
}
