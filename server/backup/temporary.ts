import { rmSync } from 'node:fs';
import { attempt } from 'es-toolkit/util';

/** Returns a function that removes these paths. They hold records, so they also go if the process exits first. */
export function temporary(...paths: string[]): () => void {
  function removeAll() {
    for (const name of paths) rmSync(name, { recursive: true, force: true, maxRetries: 3 });
  }
  function remove() {
    process.off('exit', remove);
    // A write that is under way can add a file behind the first pass, whose own retries do not look again.
    attempt(removeAll);
    removeAll();
  }
  process.on('exit', remove);
  return remove;
}
