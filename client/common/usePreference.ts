import { noop } from 'es-toolkit';
import { useCallback, useEffect } from 'react';
import { create } from 'zustand';
import { useSession } from '@/common/session/store';
import { deviceStore } from '@/common/storage/deviceStore';

const usePreferences = create<Record<string, string | null>>(() => ({}));

/** A choice that this device remembers for the signed-in account: undefined while it loads, null when never made. */
export function usePreference(name: string): [string | null | undefined, (value: string) => void] {
  const key = useSession(({ scope }) => `${scope}/preference/${name}`);
  const value = usePreferences((preferences) => preferences[key]);

  useEffect(() => {
    if (value !== undefined) return;
    const adopt = (stored: string | null) => usePreferences.setState((known) => ({ [key]: known[key] ?? stored }));
    deviceStore.get(key).then(adopt, () => adopt(null));
  }, [key, value]);

  const choose = useCallback(
    (chosen: string) => {
      usePreferences.setState({ [key]: chosen });
      // On a full device the choice lasts until the app closes.
      deviceStore.set(key, chosen).catch(noop);
    },
    [key],
  );
  return [value, choose];
}
