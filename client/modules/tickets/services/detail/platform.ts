import type { TextInputKeyPressEvent } from 'react-native';

// What the ticket screen does differently on a phone. `platform.web.ts` is the browser's twin.

export type Chord = 'send' | 'sendAndResolve' | 'leave';

/**
 * A native text field reports no modifier keys, so on a tablet the user leaves the field and then sends with the pane's
 * shortcut.
 */
export function chordOf({ nativeEvent: { key } }: TextInputKeyPressEvent): Chord | undefined {
  return key === 'Tab' || key === 'Escape' ? 'leave' : undefined;
}
