import { secondFactorInput } from '@schooldesk/contract/auth/inputs';
import { Button } from '@/common/components';
import { FormError, submitWith, TextControl, useSchemaForm } from '@/common/forms';
import { useTranslation } from '@/i18n';
import { authStrings } from '@/i18n/en/auth';

const codeOnly = secondFactorInput.pick({ code: true });

type CodeFormProps = { recovery?: boolean; autoFocus?: boolean; onSubmit: (code: string) => Promise<void> };

export function CodeForm({ recovery, autoFocus, onSubmit }: CodeFormProps) {
  const { t } = useTranslation(authStrings);
  const form = useSchemaForm(codeOnly, { code: '' });
  const submit = submitWith(form, ({ code }) => onSubmit(code));
  return (
    <>
      <TextControl
        control={form.control}
        name="code"
        label={t(recovery ? 'code.recoveryLabel' : 'code.label')}
        inputMode={recovery ? 'text' : 'numeric'}
        autoComplete={recovery ? 'off' : 'one-time-code'}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus={autoFocus}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <FormError control={form.control} />
      <Button label={t('code.verify')} busy={form.formState.isSubmitting} onPress={submit} />
    </>
  );
}
