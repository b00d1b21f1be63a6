import { z } from 'zod';
import { newPasswordInput } from '../auth/inputs';
import { emailInput, requiredText } from '../fields';
import { userNameInput } from '../users/inputs';
import { addressInput, timeZoneInput } from './schemas';

/** A workspace and its first admin. */
export const foundingInput = z.object({
  displayName: requiredText(80, 'Enter a name.'),
  address: addressInput,
  timeZone: timeZoneInput,
  name: userNameInput,
  email: emailInput,
});
export type Founding = z.output<typeof foundingInput>;

export const setupInput = foundingInput.extend({ password: newPasswordInput });
