import { availableParallelism } from 'node:os';
import { buildServerIfStale, buildWebAppIfStale } from './build/index.js';
import { ensureChromium, headlessShell } from './lib/chromium.js';
import { installPackagesIfStale, installSqliteIfMissing } from './lib/install.js';
import { main, run, ScriptError, tool } from './lib/run.js';
import { runSteps } from './lib/steps.js';

const cores = availableParallelism();
const halfTheCores = Math.max(2, Math.floor(cores / 2));
const all = process.argv.includes('--all');
const named = process.argv.slice(2).filter((word) => word !== '--all');

/** Its output is held back, so that it does not interleave with a test runner's. */
const quietly = (...command) => run(command, { quiet: true });
const script = (name) => quietly(process.execPath, `scripts/${name}.js`);

async function lint() {
  await quietly(...tool('oxlint'));
  await quietly(...tool('eslint'), '--max-warnings=0', '.');
}

async function checkTypes() {
  for (const folder of ['server', 'client', 'client/plugins', 'bench'])
    await quietly(...tool('@typescript/native-preview', 'tsgo'), '--project', folder);
}

async function testInBrowser(...options) {
  await ensureChromium(headlessShell);
  await run([...tool('@playwright/test', 'playwright'), 'test', ...options]);
}

const projects = ['unit', 'sqlite', ...(all ? ['postgres'] : [])].map((name) => `--project=${name}`);
const wholeProgram = ['sqlite', 'bundle', 'build'];

/** Each uses about one core. */
const checks = {
  sqlite: { work: installSqliteIfMissing },
  bundle: { work: buildServerIfStale },
  build: { work: () => buildWebAppIfStale({ quick: false }), needs: ['bundle'] },
  lint: { work: lint },
  package: { work: () => script('check-package'), needs: wholeProgram },
  native: { work: () => script('export-native').then(() => script('check-native')) },
  format: { work: () => quietly(...tool('prettier'), '--check', '--log-level=warn', '.') },
  types: { work: checkTypes },
  engines: {
    work: () => testInBrowser('e2e/engines', '--workers=1', '--output=test-results/engines'),
    needs: wholeProgram,
  },
};

/** They take turns. Jest needs nothing built, so it goes first, with few workers: each compiles React Native anew. */
const suites = {
  components: { work: () => run([...tool('jest'), '--config=client/jest.config.js', `--maxWorkers=${halfTheCores}`]) },
  api: {
    work: () => run([...tool('vitest'), 'run', ...projects, `--maxWorkers=${cores}`]),
    needs: ['sqlite', 'bundle'],
  },
  browser: {
    work: () => testInBrowser(`--grep-invert=${all ? '@engines' : '@engines|@tour'}`, '--output=test-results/chromium'),
    needs: wholeProgram,
  },
};

const steps = { ...checks, ...suites };

function chooseSteps() {
  const names = Object.keys(steps);
  const unknown = named.find((name) => !names.includes(name));
  if (unknown) throw new ScriptError(`There is no step "${unknown}". The steps are ${names.join(', ')}.`);
  const asked =
    named.length > 0 ? named : names.filter((name) => all || !['package', 'native', 'engines'].includes(name));
  return new Set(asked.flatMap((name) => [...(steps[name].needs ?? []), name]));
}

await main(async () => {
  const chosen = chooseSteps();
  const chosenOf = (group) => Object.entries(group).filter(([name]) => chosen.has(name));
  await installPackagesIfStale();

  console.log(`Running ${[...chosen].join(', ')}.`);
  const failed = await runSteps([
    { steps: chosenOf(checks), atOnce: halfTheCores },
    { steps: chosenOf(suites), atOnce: 1 },
  ]);
  if (!all)
    console.log(
      '\n"npm test -- --all" adds PostgreSQL, the accessibility tour, WebKit and Firefox, and the package and native checks.',
    );
  if (failed.length > 0) {
    const again = [...(all ? ['--all'] : []), ...failed].join(' ');
    throw new ScriptError(`\nFailed: ${failed.join(', ')}. Repeat with: npm test -- ${again}`);
  }
});
