import { z } from 'zod';
import { emailInput, text } from '../fields';
import { addressInput } from '../workspaces/schemas';
import { MAX_DEVICE_TOKENS, PASSWORD_LENGTH } from './rules';
import { sessionOptions } from './schemas';

export const tokenInput = z.string().min(1).max(200);

export const passwordInput = z.string('Enter your password.').min(1, 'Enter your password.').max(1000);

export const newPasswordInput = z
  .string('Choose a password.')
  .min(PASSWORD_LENGTH.min, `Use at least ${PASSWORD_LENGTH.min} characters.`)
  .max(PASSWORD_LENGTH.max, `Use at most ${PASSWORD_LENGTH.max} characters.`);

export const codeInput = z.string('Enter the code.').trim().min(1, 'Enter the code.').max(64);

const signInOptions = sessionOptions.extend({
  /** From earlier sign-ins on this device. With one for the account, others' wrong guesses do not count here. */
  deviceTokens: z.array(tokenInput).max(MAX_DEVICE_TOKENS).optional(),
});
export type SignInOptions = z.infer<typeof signInOptions>;

export const loginInput = signInOptions.extend({ address: addressInput, email: emailInput, password: passwordInput });
export const forgotInput = loginInput.pick({ address: true, email: true });
export const secondFactorInput = signInOptions.extend({ challenge: tokenInput, code: codeInput });
export const linkUseInput = signInOptions.extend({ token: tokenInput, password: newPasswordInput });

export const passwordCheckInput = z.object({ password: passwordInput });
export const confirmationInput = passwordCheckInput.extend({ code: z.string().trim().max(64).optional() });
export const passwordChangeInput = z.object({ password: passwordInput, newPassword: newPasswordInput });

export const signInPolicyInput = z.object({
  localSignIn: z.boolean(),
  requireSecondFactor: z.boolean(),
  /** Shown to anyone under "Forgot password". Blank gives the app's own sentence. */
  help: text(300),
});
