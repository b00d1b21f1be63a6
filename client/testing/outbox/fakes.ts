import type { KeyValueStore } from '@/common/storage/types';

export function memoryStore(entries = new Map<string, string>()): KeyValueStore & { entries: Map<string, string> } {
  return {
    entries,
    get: async (key) => entries.get(key) ?? null,
    set: async (key, value) => void entries.set(key, value),
    remove: async (keys) => keys.forEach((key) => entries.delete(key)),
    keys: async (prefix) => [...entries.keys()].filter((key) => key.startsWith(prefix)),
  };
}

/** A clock whose timers fire only when told to. */
export function manualClock() {
  const timers = new Set<{ ms: number; task: () => void }>();
  return {
    time: Date.parse('2027-03-01T15:00:00Z'),
    now() {
      return this.time;
    },
    after(ms: number, task: () => void) {
      const timer = { ms, task };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    delays: () => [...timers].map(({ ms }) => ms),
    fire() {
      for (const timer of [...timers]) if (timers.delete(timer)) timer.task();
    },
  };
}

/** Resolves when all work that waits on nothing outside has run. */
export const quiet = () => new Promise((resolve) => setImmediate(resolve));
