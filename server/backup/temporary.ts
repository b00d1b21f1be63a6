import { rmSync } from 'node:fs';

/** Returns a function that removes these paths. They hold records, so they also go if the process exits first. */
export function temporary(...paths: string[]): () => void {
  function remove() {
    process.off('exit', remove);
    for (const name of paths) rmSync(name, { recursive: true, force: true, maxRetries: 3 });
  }
  process.on('exit', remove);
  return remove;
}
