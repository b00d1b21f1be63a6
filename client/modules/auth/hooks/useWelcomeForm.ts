import { linkUseInput } from '@schooldesk/contract/auth/inputs';
import { submitWith, useSchemaForm } from '@/common/forms';
import { choosePassword } from '../services/links';
import { useNextStep } from './useNextStep';
import { useSharedDevice } from './useSharedDevice';

const passwordChoice = linkUseInput.pick({ password: true });

export function useWelcomeForm(token: string, address: string) {
  const follow = useNextStep();
  const [sharedDevice, setSharedDevice] = useSharedDevice();
  const form = useSchemaForm(passwordChoice, { password: '' });
  const submit = submitWith(form, async ({ password }) => {
    const target = { address, sharedDevice };
    await follow(await choosePassword(target, { token, password }), target);
  });
  return { form, submit, sharedDevice, setSharedDevice };
}
