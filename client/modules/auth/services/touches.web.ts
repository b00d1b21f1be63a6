import { noteTouch } from '@/common/session/idle';

export function watchDevice(onReturn: () => void): () => void {
  const leaving = new AbortController();
  // Text inputs stop events from bubbling, so listen on the way down.
  const options = { capture: true, passive: true, signal: leaving.signal };
  for (const touch of ['pointerdown', 'keydown', 'wheel']) window.addEventListener(touch, noteTouch, options);
  document.addEventListener('visibilitychange', onReturn, options);
  return () => leaving.abort();
}
