interface Modifiers {
  ctrlKey?: boolean;
  metaKey?: boolean;
  altKey?: boolean;
  shiftKey?: boolean;
}

/** Also stands for ⌘ with Enter. */
export const SEND_CHORD = 'Ctrl+Enter';

/** What handlers know a key press as. Every other chord is left to the browser or the system. */
export function keyName(key: string | null | undefined, { ctrlKey, metaKey, altKey, shiftKey }: Modifiers) {
  if (!key || altKey) return undefined;
  if (!ctrlKey && !metaKey) return key;
  return key === 'Enter' && !shiftKey ? SEND_CHORD : undefined;
}
