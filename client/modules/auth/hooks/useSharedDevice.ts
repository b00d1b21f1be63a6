import { noop } from 'es-toolkit/function';
import { useEffect, useState } from 'react';
import { isSharedDevice } from '../services/device';

/** Starts as at the last sign-in, so that someone who overlooks the box is not left signed in on a classroom computer. */
export function useSharedDevice(): [boolean, (shared: boolean) => void] {
  const [remembered, setRemembered] = useState(false);
  const [chosen, choose] = useState<boolean>();
  useEffect(() => void isSharedDevice().then(setRemembered, noop), []);
  return [chosen ?? remembered, choose];
}
