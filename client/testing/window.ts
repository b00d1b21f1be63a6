import { act } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

export const windows = {
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
  landscape: { width: 1180, height: 820 },
};

/** Resizes the window, as turning or splitting a tablet does. Each test starts on a phone. */
export function setWindow(size: { width: number; height: number; fontScale?: number }) {
  const metrics = { scale: 2, fontScale: 1, ...size };
  act(() => Dimensions.set({ window: metrics, screen: metrics }));
}
