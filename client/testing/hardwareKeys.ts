import { useEffect } from 'react';

type Listener = (event: object) => void;

const listeners = new Set<Listener>();
export const keyControls = { startListening: jest.fn(), stopListening: jest.fn() };

export const keyEventModule = {
  useKeyEventListener(listener: Listener, { listenOnMount = true }) {
    useEffect(() => {
      if (listenOnMount) keyControls.startListening();
    }, [listenOnMount]);
    useEffect(() => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    }, [listener]);
    return keyControls;
  },
};

/** Presses a key on a tablet's keyboard. Keys are named as expo-key-event names them: `KeyJ`, `Enter`. */
export function pressHardwareKey(key: string, details: object = {}) {
  const { act } = require('@testing-library/react-native');
  act(() => listeners.forEach((listener) => listener({ key, eventType: 'press', ...details })));
}
