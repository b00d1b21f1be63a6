import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { ensureChromium } from './lib/chromium.js';
import { installIfStale } from './lib/install.js';
import { inRoot } from './lib/paths.js';
import { isStopping, main, run, ScriptError, secondsSince, tool } from './lib/run.js';

const cores = availableParallelism();
const typedFolders = ['server', 'client', 'bench'].filter((folder) => existsSync(inRoot(folder, 'tsconfig.json')));

/** Steps that use one core each run side by side. Their output is held back, so that it does not interleave. */
const checks = () => ({
  lint: [[...tool('eslint'), '--max-warnings=0', '.']],
  build: [[process.execPath, 'scripts/build.js']],
  types: typedFolders.map((folder) => [...tool('typescript', 'tsc'), '--project', folder]),
  format: [[...tool('prettier'), '--check', '--log-level=warn', '.']],
});

/** Each test runner fills the cores by itself, so they take turns. */
const suites = () => ({
  api: [[...tool('vitest'), 'run', `--maxWorkers=${cores}`]],
  components: [[...tool('jest'), '--config=client/jest.config.js', `--maxWorkers=${cores}`]],
  browser: [[...tool('@playwright/test', 'playwright'), 'test']],
});

const results = [];

async function runStep([name, commands], { quiet }) {
  const start = performance.now();
  let passed = true;
  for (const command of commands) {
    await run(command, { quiet }).catch((error) => {
      console.error(error.message);
      passed = false;
    });
    if (isStopping()) throw new ScriptError('Stopped.');
  }
  const line = `${passed ? 'ok    ' : 'FAILED'} ${name.padEnd(10)} ${secondsSince(start).padStart(8)}`;
  results.push({ name, passed, line });
  console.log(line);
}

async function runSideBySide(steps) {
  const waiting = [...steps];
  async function runLane() {
    while (waiting.length > 0) await runStep(waiting.shift(), { quiet: true });
  }
  await Promise.all(Array.from({ length: cores }, runLane));
}

await main(async () => {
  await installIfStale();
  const names = Object.keys({ ...checks(), ...suites() });
  const asked = process.argv.length > 2 ? process.argv.slice(2) : names;
  const unknown = asked.find((name) => !names.includes(name));
  if (unknown) throw new ScriptError(`There is no step "${unknown}". The steps are ${names.join(', ')}.`);
  const askedOf = (steps) => Object.entries(steps).filter(([name]) => asked.includes(name));

  if (asked.includes('browser')) await ensureChromium();
  console.log(`Running ${asked.join(', ')}.`);
  await runSideBySide(askedOf(checks()));
  for (const suite of askedOf(suites())) await runStep(suite, { quiet: false });

  console.log(`\n${results.map(({ line }) => line).join('\n')}`);
  const failed = results.filter(({ passed }) => !passed).map(({ name }) => name);
  if (failed.length > 0)
    throw new ScriptError(`\nFailed: ${failed.join(', ')}. Repeat with: npm test -- ${failed.join(' ')}`);
});
