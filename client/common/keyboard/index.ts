export { SEND_CHORD } from './keyName';
export { offerFocus, releaseFocus, useKeyDown } from './keys';
export { useShortcuts, useShortcutsEnabled, type Shortcuts } from './useShortcuts';
