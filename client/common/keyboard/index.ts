export { offerFocus, releaseFocus, useKeyDown } from './keys';
export { useShortcuts, useShortcutsEnabled, type Shortcuts } from './useShortcuts';
