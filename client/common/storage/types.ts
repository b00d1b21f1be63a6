export interface KeyValueStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
  keys(prefix: string): Promise<string[]>;
}

/** Runs a task while no other task of the same name runs. It is not re-entrant. */
export type Lock = <Result>(name: string, task: () => Promise<Result>) => Promise<Result>;
