import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { Keyboard, type LayoutChangeEvent, useWindowDimensions } from 'react-native';

/** The title line, the composer and a few lines of the thread. */
const ROOM_NEEDED = 420;
const USUAL_HEADER = 170;

/**
 * Whether pinning the header would leave too little of the thread: a short window, an open keyboard, large text or a
 * long subject. `measureHeader` goes on the header.
 */
export function useCramped() {
  const { height, fontScale } = useWindowDimensions();
  const [keyboard, setKeyboard] = useState(0);
  const header = useRef(USUAL_HEADER);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) => setKeyboard(endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setKeyboard(0)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  const room = height - keyboard - ROOM_NEEDED * Math.max(1, fontScale);
  // The height is kept out of state, or measuring it would render every ticket twice.
  const [cramped, setCramped] = useState(room < USUAL_HEADER);
  useLayoutEffect(() => setCramped(room < header.current), [room]);
  return {
    cramped,
    measureHeader: ({ nativeEvent }: LayoutChangeEvent) => {
      header.current = nativeEvent.layout.height;
      setCramped(room < header.current);
    },
  };
}
