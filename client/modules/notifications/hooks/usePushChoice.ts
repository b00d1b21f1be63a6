import { usePreference } from '@/common/usePreference';

/** Whether this account wants notifications on this device. It is off until they say so. */
export function usePushChoice(): [boolean, (on: boolean) => void] {
  const [choice, choose] = usePreference('push');
  return [choice === 'on', (on) => choose(on ? 'on' : 'off')];
}
