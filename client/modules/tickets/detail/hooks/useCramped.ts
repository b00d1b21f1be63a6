import { useEffect, useState } from 'react';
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
  const [header, setHeader] = useState(USUAL_HEADER);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) => setKeyboard(endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setKeyboard(0)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return {
    cramped: height - keyboard - header < ROOM_NEEDED * Math.max(1, fontScale),
    measureHeader: ({ nativeEvent }: LayoutChangeEvent) => setHeader(nativeEvent.layout.height),
  };
}
