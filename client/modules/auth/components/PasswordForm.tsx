import { isEmailAddress } from '@schooldesk/contract/auth/rules';
import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { Banner, Button, TextField } from '@/common/components';
import { errorMessage } from '@/common/errors';
import { useLayout } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { authStartupStrings } from '@/i18n/en/auth.startup';
import type { Credentials } from '../services/signIn';

type PasswordFormProps = {
  busy: boolean;
  error: unknown;
  onSubmit: (credentials: Credentials) => unknown;
  /** Between the fields and the button. */
  children?: ReactNode;
};

export function PasswordForm({ busy, error, onSubmit, children }: PasswordFormProps) {
  const { t } = useTranslation(authStartupStrings);
  const { wide } = useLayout();
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');
  const [tried, setTried] = useState(false);
  const emailField = useRef<TextInput>(null);
  const passwordField = useRef<TextInput>(null);

  const submit = () => {
    setTried(true);
    if (!isEmailAddress(email)) emailField.current?.focus();
    else if (!password) passwordField.current?.focus();
    else onSubmit({ email, password });
  };

  return (
    <>
      <TextField
        ref={emailField}
        label={t('email')}
        value={email}
        error={tried && !isEmailAddress(email) ? t('emailMissing') : undefined}
        autoFocus={wide}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        blurOnSubmit={false}
        onChangeText={setEmail}
        onSubmitEditing={() => (password ? submit() : passwordField.current?.focus())}
      />
      <TextField
        ref={passwordField}
        secure
        label={t('password')}
        value={password}
        error={tried && !password ? t('passwordMissing') : undefined}
        autoComplete="current-password"
        enterKeyHint="go"
        blurOnSubmit={false}
        onChangeText={setPassword}
        onSubmitEditing={submit}
      />
      {error ? <Banner tone="red" message={errorMessage(error)} /> : null}
      {children}
      <Button label={t('title')} busy={busy} onPress={submit} />
    </>
  );
}
