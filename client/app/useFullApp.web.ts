import { create } from 'zustand';
import type { FullApp } from './useFullApp';

/** The app's only lazy boundary. With a second one, Metro would move the code that they share into start-up. */
export const useFullApp = create<{ app: FullApp | null; failed: boolean; load: () => Promise<void> }>((set) => ({
  app: null,
  failed: false,
  async load() {
    set({ failed: false });
    try {
      set({ app: await import('./fullApp') });
    } catch {
      set({ failed: true });
    }
  },
}));
