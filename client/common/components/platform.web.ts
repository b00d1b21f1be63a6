import { useEffect, useId, useLayoutEffect, useState, type KeyboardEvent as ReactKeyboardEvent } from 'react';
import { flushSync } from 'react-dom';
import type { Role } from 'react-native';

export const nativeDriver = false;

export const focusesSearchOnOpen = window.matchMedia('(pointer: fine)').matches;

const SPACE_ROLES: Role[] = ['checkbox', 'switch', 'radio', 'tab', 'menuitem', 'option'];

/** react-native-web presses on Space for buttons only, and leaves Enter on a link to an `href`. */
export function keyboardPress(role: Role, press: () => void) {
  const key = role === 'link' ? 'Enter' : SPACE_ROLES.includes(role) && ' ';
  if (!key) return {};
  return {
    onKeyDown(event: ReactKeyboardEvent) {
      if (event.key !== key) return;
      event.preventDefault();
      press();
    },
  };
}

export const currentPageProps = (current: boolean) => (current ? { 'aria-current': 'page' } : {});

export const tooltipRef = (text: string) => (view: unknown) => {
  if (view instanceof HTMLElement) view.title = text;
};

export function announce(): void {
  // The toast's live region does this in a browser.
}

/** In a browser, the role `alert` is enough. */
export const useSpokenAlert = () => undefined;

export function useReturnFocus(): void {
  // Read while rendering, before an autofocused field takes the focus.
  const [opener] = useState(() => document.activeElement);
  useEffect(
    () => () => {
      queueMicrotask(() => {
        if (opener instanceof HTMLElement && document.activeElement === document.body) opener.focus();
      });
    },
    [opener],
  );
}

/** A closing modal hands the focus back to its opener, and must do so before the next one focuses a field. */
export const closeAtOnce = (close: () => void) => flushSync(close);

/** A browser's modal renders with whatever opened it. */
export const useTypedText = () => ({});

/** A browser's modal answers Escape by itself. */
export const useEscape = () => undefined;

export function useDocumentTitle(title: string | undefined): void {
  useEffect(() => {
    if (title) document.title = title;
  }, [title]);
}

export function useUnloadWarning(active: boolean): void {
  useEffect(() => {
    if (!active) return;
    const warn = (event: BeforeUnloadEvent) => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [active]);
}

export const listboxProps = { role: 'listbox' };

export const gridCellProps = { role: 'gridcell' };

/** Keeps a table's head as wide as the rows that scroll under it. */
export const scrollbarRoom = { scrollbarGutter: 'stable' };

function fitToText(id: string): void {
  const area = document.getElementById(id) as HTMLTextAreaElement | null;
  if (!area) return;
  if (!area.value) return void area.style.removeProperty('height');
  // The box around it holds still meanwhile, or whatever scrolls nearby would lose its place.
  const box = area.parentElement!;
  box.style.height = `${box.offsetHeight}px`;
  area.style.height = '0';
  area.style.height = `${area.scrollHeight + area.offsetHeight - area.clientHeight}px`;
  box.style.height = '';
}

/** Props that keep a text area as high as its wrapped text. `field-sizing` would, but older Safaris lack it. */
export function useGrowing(text: string | undefined) {
  const id = useId();
  useLayoutEffect(() => fitToText(id), [id, text]);
  return { id, rows: 1, onLayout: () => fitToText(id) };
}

/** Takes a covered screen out of the tab order, and keeps its layout and scroll position. */
export const coveredStyle = { visibility: 'hidden' };

/** A browser's Back button follows the URL. */
export const useBackPress = () => undefined;

export { useKeyDown } from '@/common/keyboard/keys';
