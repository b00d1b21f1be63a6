import { chmod, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { builtProgram, inRoot, readJson, root } from '../lib/paths.js';
import { ScriptError } from '../lib/run.js';
import { sourceFiles } from '../lib/sources.js';

/** Bundled CommonJS packages still expect these, which an ES module lacks. */
const commonJsGlobals = {
  banner: {
    js: "import { createRequire as __createRequire } from 'node:module'; const require = __createRequire(import.meta.url);",
  },
  define: { __dirname: 'import.meta.dirname', __filename: 'import.meta.filename' },
};

async function removeEarlierBundles(folder) {
  const bundles = (await readdir(folder)).filter((name) => name.endsWith('.js'));
  await Promise.all(bundles.map((name) => rm(path.join(folder, name))));
}

async function makeExecutable(file) {
  const code = await readFile(file, 'utf8');
  if (!code.startsWith('#!')) await writeFile(file, `#!/usr/bin/env node\n${code}`);
  await chmod(file, 0o755);
}

export async function bundleServer(entry, outdir) {
  const { build, stop } = await import('esbuild');
  const workers = sourceFiles(['server']).filter((file) => file.endsWith('.worker.ts'));

  await build({
    absWorkingDir: root,
    entryPoints: [entry, ...workers.map((file) => ({ in: file, out: path.basename(file, '.ts') }))],
    outdir,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    // Dynamic imports stay lazy. Chunks lie flat, so that any of them finds the web app and the workers beside itself.
    splitting: true,
    chunkNames: '[name]-[hash]',
    // The root's dependencies are installed with the package. pg asks for pg-native only if told to use it.
    external: [...Object.keys(readJson('package.json').dependencies), 'pg-native'],
    logLevel: 'warning',
    ...commonJsGlobals,
  }).catch((error) => {
    throw error.errors ? new ScriptError('The server did not build.') : error;
  });
  await stop();
}

export async function buildServer() {
  await removeEarlierBundles(inRoot('dist'));
  await bundleServer({ in: 'server/cli/main.ts', out: 'cli' }, inRoot('dist'));
  await makeExecutable(builtProgram);
}
