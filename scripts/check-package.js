import assert from 'node:assert/strict';
import { mkdir, mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { sqliteBinary, sqlitePackage } from './lib/install.js';
import { builtWebApp, inRoot, readJson, root } from './lib/paths.js';
import { main, npm, run, say, secondsSince } from './lib/run.js';
import { startServerProcess } from './lib/server-process.js';

/** Hands this checkout's SQLite to the installs as a prebuilt one, and gives the setting that points them at it. */
async function offerCompiledSqlite(folder) {
  const { version } = readJson(`${sqlitePackage}/package.json`);
  const name = `better-sqlite3-v${version}-node-v${process.versions.modules}-${process.platform}-${process.arch}.tar.gz`;
  await run(['tar', '-czf', path.join(folder, name), sqliteBinary], { cwd: inRoot(sqlitePackage) });
  return { npm_config_better_sqlite3_local_prebuilds: folder };
}

async function get(url, init) {
  const response = await fetch(url, init);
  assert.equal(response.status, 200, `${url} answered ${response.status}`);
  return response;
}

async function checkApiAndWebApp(url) {
  await get(`${url}/api/health`);
  const page = await (await get(`${url}/tickets`, { headers: { accept: 'text/html' } })).text();
  const scripts = [...page.matchAll(/<script[^>]* src="([^"]+)"/g)].map(([, source]) => source);
  assert.notEqual(scripts.length, 0, 'The page loads no script');
  for (const script of scripts) {
    const { headers } = await get(new URL(script, url), { headers: { 'accept-encoding': 'br' } });
    assert.match(headers.get('content-type'), /javascript/);
    assert.equal(headers.get('content-encoding'), 'br');
  }
}

async function checkDemoSignIn(url) {
  const body = JSON.stringify({ address: 'demo.example', email: 'admin@demo.example', password: 'demo-password' });
  await get(`${url}/api/auth/login`, { method: 'POST', headers: { 'content-type': 'application/json' }, body });
}

async function checkInstall(title, source, folder, env) {
  const start = performance.now();
  say(`Installing from ${title}.`);
  await mkdir(folder);
  const { allowScripts } = readJson('package.json');
  await writeFile(path.join(folder, 'package.json'), JSON.stringify({ private: true, allowScripts }));
  await run([...npm, 'install', '--no-audit', '--no-fund', '--prefer-offline', source], {
    cwd: folder,
    env,
    quiet: true,
  });

  const command = [path.join(folder, 'node_modules/.bin/schooldesk')];
  for (const [args, check] of [
    [['serve', '--data', 'data'], checkApiAndWebApp],
    [['demo'], checkDemoSignIn],
  ]) {
    const server = await startServerProcess([...args, '--port', '0'], { command, cwd: folder });
    await check(server.url).finally(() => server.stop());
  }
  say(`The package from ${title} serves the API and the web app (${secondsSince(start)}).`);
}

/** npm leaves out some names, such as node_modules, which Metro can use in the path of a font. */
async function checkNothingIsLeftOut(folder) {
  const list = async (webApp) => (await readdir(webApp, { recursive: true })).sort();
  assert.deepEqual(await list(path.join(folder, 'node_modules/schooldesk/dist/web')), await list(builtWebApp));
}

await main(async () => {
  const scratch = await mkdtemp(path.join(tmpdir(), 'schooldesk-package-'));
  try {
    await run([...npm, 'pack', '--pack-destination', scratch], { quiet: true });
    const [tarball] = await readdir(scratch);
    const env = { ...(await offerCompiledSqlite(scratch)), SCHOOLDESK_QUICK_BUILD: '1' };
    await checkInstall('a tarball', path.join(scratch, tarball), path.join(scratch, 'from-tarball'), env);
    await checkNothingIsLeftOut(path.join(scratch, 'from-tarball'));

    const commit = (await run(['git', 'rev-parse', 'HEAD'], { quiet: true })).trim();
    await checkInstall('a git URL', `git+${pathToFileURL(root)}#${commit}`, path.join(scratch, 'from-git'), env);
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
});
