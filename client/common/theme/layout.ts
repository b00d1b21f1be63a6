import { createContext, use } from 'react';
import { Dimensions } from 'react-native';
import { create } from 'zustand';
import { onTextScaleChange, textScale } from './textScale';

export type Layout = {
  /** From 600: sheets become dialogs, and grids gain columns. */
  roomy: boolean;
  /** From 720: the sidebar replaces the tabs, and list and detail share the screen. */
  wide: boolean;
  /** From 720 to 839: lists and margins are narrower. */
  upright: boolean;
  /** From 720 to 1279: the sidebar folds to icons, which leaves an 11-inch tablet room for three panes. */
  rail: boolean;
  panes: 1 | 2 | 3;
  textScale: number;
  /** From 130%: what shares a line at the usual size takes a line of its own. */
  largeText: boolean;
};

function currentLayout(): Layout {
  const { width } = Dimensions.get('window');
  const wide = width >= 720;
  return {
    roomy: width >= 600,
    wide,
    upright: wide && width < 840,
    rail: wide && width < 1280,
    panes: width >= 1100 ? 3 : wide ? 2 : 1,
    textScale: textScale(),
    largeText: textScale() >= 1.3,
  };
}

export const useWindowLayout = create<Layout>(currentLayout);

function follow() {
  const next = currentLayout();
  if (JSON.stringify(next) !== JSON.stringify(useWindowLayout.getState())) useWindowLayout.setState(next);
}

Dimensions.addEventListener('change', follow);
onTextScaleChange(follow);

export const LayoutContext = createContext(currentLayout());

/** Renders again only when the window crosses a breakpoint or the text changes size. */
export const useLayout = (): Layout => use(LayoutContext);
