import { PASSWORD_LENGTH } from '@schooldesk/contract/auth/rules';
import { authStrings } from '@/i18n/en/auth';

/** Makes password managers offer a new password rather than fill in the old one. */
export const newPasswordProps = {
  secure: true,
  autoComplete: 'new-password',
  enterKeyHint: 'go',
  hint: authStrings.t('passwordHint', { count: PASSWORD_LENGTH.min }),
} as const;
