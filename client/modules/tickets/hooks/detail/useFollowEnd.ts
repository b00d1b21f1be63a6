import { useLayoutEffect, useRef, useState } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

const NEAR = 48;

/**
 * Keeps a thread at its newest message while the reader is there, and otherwise leaves the scroll position alone.
 * `newest` is the last message; one of the user's own always comes into view.
 */
export function useFollowEnd(newest: { id: string; own: boolean } | undefined) {
  const scroller = useRef<ScrollView>(null);
  const place = useRef({ offset: 0, content: 0, window: 0, following: false, heldFromEnd: 0 });
  /** The message that was newest when the reader scrolled away from it. */
  const [leftAt, setLeftAt] = useState<string | null>(null);
  const { id = '', own } = newest ?? {};

  const follow = () => place.current.following && scroller.current?.scrollToEnd({ animated: false });
  const jump = () => {
    place.current.following = true;
    follow();
  };

  useLayoutEffect(() => {
    const { offset, content, window, following } = place.current;
    if (!id || !(own || following || content - offset - window < NEAR)) return;
    place.current.following = true;
    scroller.current?.scrollToEnd({ animated: false });
  }, [id, own]);

  const scrolling: ScrollViewProps = {
    scrollEventThrottle: 1,
    onLayout({ nativeEvent }) {
      place.current.window = nativeEvent.layout.height;
      follow();
    },
    onContentSizeChange(_width, height) {
      const { heldFromEnd } = place.current;
      Object.assign(place.current, { content: height, heldFromEnd: 0 });
      if (heldFromEnd) scroller.current?.scrollTo({ y: height - heldFromEnd, animated: false });
      else follow();
    },
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const atEnd = contentSize.height - contentOffset.y - layoutMeasurement.height < NEAR;
      // Growing content also leaves the end, so only a move upwards counts as the reader's.
      const following = atEnd || (place.current.following && contentOffset.y >= place.current.offset);
      Object.assign(place.current, { offset: contentOffset.y, following });
      setLeftAt((left) => (following ? null : (left ?? id)));
    },
  };

  return {
    scroller,
    scrolling,
    jump,
    away: leftAt !== null && id !== '',
    missed: leftAt !== null && leftAt !== id,
    /** Call before adding content above, so that what is on screen stays put. */
    keepPosition() {
      const { content, offset } = place.current;
      Object.assign(place.current, { following: false, heldFromEnd: content - offset });
    },
  };
}
