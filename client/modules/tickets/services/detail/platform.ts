import type { TextInputKeyPressEvent, TextStyle } from 'react-native';

// What the ticket screen does differently on a phone. `platform.web.ts` is the browser's twin.

/** A multiline field grows by itself here. */
export const growingStyle: TextStyle = {};

export type Chord = 'send' | 'sendAndResolve' | 'leave';

/** A field here is not told of modifier keys, so a tablet's keyboard leaves it first and sends from the pane. */
export function chordOf({ nativeEvent: { key } }: TextInputKeyPressEvent): Chord | undefined {
  return key === 'Tab' || key === 'Escape' ? 'leave' : undefined;
}
