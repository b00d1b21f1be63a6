import { AppState } from 'react-native';

/** The root view reports touches on a phone. This hears only of the app coming back, which timers can miss. */
export function watchDevice(onReturn: () => void): () => void {
  const subscription = AppState.addEventListener('change', onReturn);
  return () => subscription.remove();
}
