import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const useMotionStore = create(() => ({ reduced: false }));

/** Called once, at start-up. */
export async function followMotionSetting(): Promise<void> {
  const apply = (reduced: boolean) => {
    useMotionStore.setState({ reduced });
  };
  AccessibilityInfo.addEventListener('reduceMotionChanged', apply);
  apply(await AccessibilityInfo.isReduceMotionEnabled());
}

export function useReducedMotion(): boolean {
  return useMotionStore((state) => state.reduced);
}
