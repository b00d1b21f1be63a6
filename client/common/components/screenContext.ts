import { createContext, use } from 'react';
import type { ViewStyle } from 'react-native';
import { size, space, useLayout } from '@/common/theme';

/** Where the frame has put a screen. */
export type ScreenFrame = {
  /** Undefined for a screen that the tabs or the sidebar lead to. */
  goBack?: () => void;
  main: boolean;
  aboveTabBar: boolean;
  /** Undefined while signed out. */
  workspaceName?: string;
};

export const ScreenFrameContext = createContext<ScreenFrame>({ main: false, aboveTabBar: false });

/** Set inside a `SplitView` that shows more than one pane. */
export const PaneContext = createContext<'list' | 'detail' | null>(null);

export const ReadableContext = createContext(false);

/** The page's side margins and greatest width, for a list that scrolls by itself. */
export function useGutter(): ViewStyle {
  const pane = use(PaneContext);
  const readable = use(ReadableContext);
  const { wide, upright } = useLayout();
  const margin = pane === 'list' ? space.md : pane ? space.lg : wide && !upright ? space.xxl : space.page;
  return {
    alignSelf: 'center',
    width: '100%',
    maxWidth: readable ? size.readable + 2 * margin : undefined,
    paddingHorizontal: margin,
  };
}
