import { noop } from 'es-toolkit/function';
import { createContext, use, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

export function useMotionSetting(): boolean {
  const [reduced, setReduced] = useState(false);
  useEffect(() => {
    const listener = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    AccessibilityInfo.isReduceMotionEnabled().then((enabled) => enabled && setReduced(true), noop);
    return () => listener.remove();
  }, []);
  return reduced;
}

export const ReducedMotionContext = createContext(false);

export const useReducedMotion = (): boolean => use(ReducedMotionContext);
