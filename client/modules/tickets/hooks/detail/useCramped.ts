import { useRef, useState } from 'react';
import { Dimensions, type LayoutChangeEvent } from 'react-native';
import { useLayout } from '@/common/theme';

/** A few lines of the thread. */
const THREAD_NEEDED = 200;
/** Pinning the header again takes a little more, since the title line changes its height too. */
const SLACK = 40;
/** The first guess, before anything is measured: the title line, the header, the composer and the thread. */
const WINDOW_NEEDED = 590;

/**
 * Whether pinning the header would leave too little of the thread, whatever takes the room: a short window, the
 * keyboard, a banner, a draft's files or large text. The heights stay out of state, or every ticket would render twice.
 */
export function useCramped() {
  const scale = Math.max(1, useLayout().textScale);
  const [cramped, setCramped] = useState(() => Dimensions.get('window').height < WINDOW_NEEDED * scale);
  const heights = useRef({ header: 0, thread: 0 });
  const measure = (part: 'header' | 'thread', { nativeEvent }: LayoutChangeEvent) => {
    // A hidden pane measures nothing.
    if (nativeEvent.layout.width === 0) return;
    heights.current[part] = Math.max(1, nativeEvent.layout.height);
    const { header, thread } = heights.current;
    if (header && thread) setCramped((cramped ? thread - header - SLACK : thread) < THREAD_NEEDED * scale);
  };
  return {
    cramped,
    measureHeader: (event: LayoutChangeEvent) => measure('header', event),
    measureThread: (event: LayoutChangeEvent) => measure('thread', event),
  };
}
