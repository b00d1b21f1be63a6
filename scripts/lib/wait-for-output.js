/**
 * Resolves with the match once a child process has printed `pattern`, and rejects with all that it printed if it ends
 * first. The pipes keep draining afterwards, so a talkative child never blocks.
 */
export function waitForOutput(child, pattern) {
  return new Promise((resolve, reject) => {
    let output = '';
    const streams = [child.stdout, child.stderr];
    const read = (chunk) => {
      output += chunk;
      const match = pattern.exec(output);
      if (!match) return;
      for (const stream of streams) stream.off('data', read).resume();
      resolve(match);
    };
    for (const stream of streams) stream.on('data', read);
    child.once('error', reject);
    child.once('close', (code) => reject(new Error(`${child.spawnfile} ended with ${code} too early:\n${output}`)));
  });
}
