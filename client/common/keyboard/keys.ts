import { useKeyEventListener } from 'expo-key-event';
import { useEffect, useEffectEvent } from 'react';
import { Keyboard, TextInput, type View } from 'react-native';
import { keyName } from './keyName';

// A tablet's hardware keyboard. `keys.web.ts` is the browser's twin.

/** Keys are named as browsers name them: `j`, `?`, `Enter`. Return true to consume the key. */
export type KeyHandler = (key: string, typing: boolean) => boolean;

const NAMED_KEYS = ['Enter', 'Escape', 'ArrowUp', 'ArrowDown', 'ArrowLeft', 'ArrowRight'];

const handlers = new Set<KeyHandler>();
let restartListener: (() => void) | undefined;

const isTyping = () => Boolean(TextInput.State.currentlyFocusedInput());

export function useKeyDown(handler: KeyHandler): void {
  const onKeyDown = useEffectEvent(handler);
  useEffect(() => {
    const listener: KeyHandler = (key, typing) => onKeyDown(key, typing);
    handlers.add(listener);
    return () => void handlers.delete(listener);
  }, []);
}

/** Mounted once: the library has one native listener, which any of its hooks would stop on unmounting. */
export function HardwareKeys(): null {
  const { startListening, stopListening } = useKeyEventListener(
    ({ key, character, ...modifiers }) => {
      const name = keyName(NAMED_KEYS.includes(key) ? key : character, modifiers);
      if (name) [...handlers].some((handler) => handler(name, isTyping()));
    },
    // Without `preventReload`, r reloads a development build.
    { preventReload: true, captureModifiers: true, listenOnMount: false },
  );
  useEffect(() => {
    let frame = 0;
    const restart = () => {
      if (isTyping()) return;
      stopListening();
      startListening();
    };
    // Turning a phone on its side mounts this, which must not take the focus from a field.
    restart();
    // When the focus passes from one field to the next, the first blurs before the second is known.
    restartListener = () => {
      cancelAnimationFrame(frame);
      frame = requestAnimationFrame(restart);
    };
    return () => {
      cancelAnimationFrame(frame);
      restartListener = undefined;
    };
  }, [startListening, stopListening]);
  return null;
}

/** The listener is a hidden view that has to hold the focus, and a field or a sheet takes that from it. */
export function resumeKeys(): void {
  restartListener?.();
}

export const releaseFocus: () => void = () => Keyboard.dismiss();

/** Moving the system's focus would take it from the listener. */
export const offerFocus: (view: View | null) => void = () => undefined;

/** While a control has the system's focus, the listener hears nothing. */
export const isControlFocused: () => boolean = () => false;
