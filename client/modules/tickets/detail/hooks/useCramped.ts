import { useEffect, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

const LEAST_HEIGHT = 600;

/** Whether a pinned header and composer would leave too little of the thread: a short window, an open keyboard, large text. */
export function useCramped(): boolean {
  const { height, fontScale } = useWindowDimensions();
  const [keyboard, setKeyboard] = useState(0);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) => setKeyboard(endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setKeyboard(0)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return (height - keyboard) / Math.max(1, fontScale) < LEAST_HEIGHT;
}
