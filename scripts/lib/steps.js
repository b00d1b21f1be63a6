import { isStopping, ScriptError, secondsSince } from './run.js';

async function succeeds(work) {
  try {
    await work();
    return true;
  } catch (error) {
    console.error(error instanceof ScriptError ? error.message : error);
    return false;
  }
}

/**
 * Runs the queues side by side, each in its order and `atOnce` steps at a time. A step waits for those that it `needs`,
 * which come before it or in another queue, and fails unrun if one of them does. Gives the names of those that failed.
 */
export async function runSteps(queues) {
  const names = queues.flatMap(({ steps }) => steps.map(([name]) => name));
  const settlers = new Map();
  const outcomes = new Map(names.map((name) => [name, new Promise((settle) => settlers.set(name, settle))]));
  const results = [];

  async function runStep([name, { work, needs = [] }]) {
    const canRun = (await Promise.all(needs.map((need) => outcomes.get(need)))).every(Boolean) && !isStopping();
    const start = performance.now();
    const passed = canRun && (await succeeds(work));
    const line = `${passed ? 'ok    ' : 'FAILED'} ${name.padEnd(10)} ${(canRun ? secondsSince(start) : 'not run').padStart(8)}`;
    console.log(line);
    results.push({ name, passed, line });
    settlers.get(name)(passed);
  }

  function runQueue({ steps, atOnce }) {
    const waiting = [...steps];
    return Array.from({ length: atOnce }, async () => {
      while (waiting.length > 0) await runStep(waiting.shift());
    });
  }

  await Promise.all(queues.flatMap(runQueue));
  if (isStopping()) throw new ScriptError('Stopped.');
  console.log(`\n${results.map(({ line }) => line).join('\n')}`);
  return results.filter(({ passed }) => !passed).map(({ name }) => name);
}
