import type { SignInAnswer } from '@schooldesk/contract/auth/schemas';
import { useAppNavigation } from '@/common/navigation';
import { currentScope } from '@/common/session/store';
import { enterWith, holdSignIn, type SignInTarget } from '../services/signIn';

/** Follows the server's answer to a right password or code: into the app, or on to the code screen. */
export function useNextStep() {
  const navigation = useAppNavigation();
  return async (answer: SignInAnswer, target: SignInTarget) => {
    if ('challenge' in answer) {
      holdSignIn({ ...target, ...answer });
      navigation.navigate('SecondFactor');
      return;
    }
    const before = currentScope();
    await enterWith(answer);
    // Navigation resets only when the account changes, and an admin who used their own reset link is still the same
    // account.
    if (currentScope() === before) navigation.popToTop();
  };
}
