import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function tapHaptic(): void {
  // A device without a vibration motor refuses, and the press goes ahead all the same.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
