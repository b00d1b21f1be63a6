import { useIsFocused } from '@react-navigation/native';
import { isSheetOpen } from '@/common/components/layers';
import { usePreference } from '@/common/usePreference';
import { isControlFocused, releaseFocus, useKeyDown } from './keys';

/** By key. `false` stands for a shortcut that doesn't apply now. */
export type Shortcuts = Partial<Record<string, (() => unknown) | false>>;

/** WCAG 2.1.4: shortcuts of a single character have to be able to be turned off. */
export function useShortcutsEnabled(): [boolean, (enabled: boolean) => void] {
  const [choice, choose] = usePreference('shortcuts');
  return [choice !== 'off', (enabled) => choose(enabled ? 'on' : 'off')];
}

/**
 * A screen's shortcuts. They are off while it is covered, while a sheet is open and while a field has the focus. Escape
 * leaves the field.
 */
export function useShortcuts(shortcuts: Shortcuts): void {
  const onScreen = useIsFocused();
  const [enabled] = useShortcutsEnabled();
  useKeyDown((key, typing) => {
    if (!onScreen || isSheetOpen()) return false;
    const run = typing ? key === 'Escape' && releaseFocus : shortcuts[key];
    if (!run || (key.length === 1 && !enabled) || (key === 'Enter' && isControlFocused())) return false;
    run();
    return true;
  });
}
