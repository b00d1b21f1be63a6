import { useEffect, useEffectEvent, useRef } from 'react';
import { keyName } from './keyName';

const FIELDS = 'input, textarea, select, [contenteditable]';
const CONTROLS = 'button, a, [tabindex="0"]';
const SHEET_CONTROLS = '[aria-modal] :is(button, [role=option], [role=menuitem])';

const isFocused = (selector: string) => document.activeElement?.matches(selector) ?? false;

export function useKeyDown(handler: (key: string, typing: boolean) => boolean): void {
  const undrawnKey = useRef<string>(null);
  const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const key = keyName(event.key, event);
    if (!key || event.isComposing) return;
    // In a sheet, Enter belongs to a control that the user has tabbed to.
    if (key === 'Enter' && isFocused(SHEET_CONTROLS)) return;
    // A held key acts once a frame. On a slow device its repeats would pile up, and go on acting after its release.
    const early = event.repeat && key === undrawnKey.current;
    if (!early && !handler(key, isFocused(FIELDS))) return;
    undrawnKey.current = key;
    requestAnimationFrame(() => (undrawnKey.current = null));
    event.preventDefault();
    event.stopPropagation();
  });
  useEffect(() => {
    const listener = (event: KeyboardEvent) => onKeyDown(event);
    // Text inputs stop key events from bubbling, so listen on the way down.
    window.addEventListener('keydown', listener, true);
    return () => window.removeEventListener('keydown', listener, true);
  }, []);
}

/** Only phones need a view that listens for keys. */
export const HardwareKeys = () => null;

export const resumeKeys = () => undefined;

export function releaseFocus(): void {
  if (document.activeElement instanceof HTMLElement) document.activeElement.blur();
}

/** Focuses the view unless a control has the focus, so that Tab and a screen reader follow a shortcut. */
export function offerFocus(view: unknown): void {
  if (view instanceof HTMLElement && isFocused('body, [role=heading]')) view.focus({ preventScroll: true });
}

export const isControlFocused = () => isFocused(CONTROLS);
