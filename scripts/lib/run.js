import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { inRoot, root } from './paths.js';

/** Progress goes to standard error, which leaves standard output to the program and to `npm pack --json`. */
export const say = (message) => console.error(message);

export const secondsSince = (start) => `${((performance.now() - start) / 1000).toFixed(1)} s`;

/** A failure whose message is all that the user needs, so it is printed without a stack. */
export class ScriptError extends Error {}

/**
 * npm passes a signal to the shell that it runs a script in, and some shells end without passing it on. So the end of
 * that shell is taken as the signal.
 */
function stopWhenOrphaned() {
  const shell = process.ppid;
  const watch = setInterval(() => {
    if (process.ppid === shell) return;
    clearInterval(watch);
    process.kill(process.pid, 'SIGTERM');
  }, 100).unref();
}

/** Runs a script's body and turns a `ScriptError` into one line and a failing exit code. */
export async function main(body) {
  if (process.env.npm_lifecycle_event) stopWhenOrphaned();
  try {
    await body();
  } catch (error) {
    if (!(error instanceof ScriptError)) throw error;
    say(error.message);
    process.exitCode = 1;
  }
}

const children = new Set();
const stopSignals = ['SIGINT', 'SIGTERM'];

let stoppedBy;

export function stopChildren(signal = 'SIGTERM') {
  stoppedBy = signal;
  for (const child of children) child.kill(signal);
}

/** Whether this script was told to stop, and should start nothing more. */
export const isStopping = () => stoppedBy !== undefined;

function forwardSignalsWhileRunning(child) {
  if (children.size === 0) for (const signal of stopSignals) process.on(signal, stopChildren);
  children.add(child);
  child.once('close', () => {
    children.delete(child);
    if (children.size === 0) for (const signal of stopSignals) process.off(signal, stopChildren);
  });
}

/**
 * Runs a command to its end and throws if it fails. With `quiet`, its output is shown only on failure, and what it
 * wrote to standard output is returned.
 */
export async function run([program, ...args], { cwd = root, env, quiet = false, stdio = 'inherit' } = {}) {
  const child = spawn(program, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: quiet ? ['ignore', 'pipe', 'pipe'] : stdio,
  });
  forwardSignalsWhileRunning(child);
  let stdout = '';
  let transcript = '';
  child.stdout?.on('data', (chunk) => (stdout += chunk));
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (chunk) => (transcript += chunk));

  const [code, signal] = await once(child, 'close');
  if (code === 0) return stdout;
  const words = [program, ...args]
    .join(' ')
    .replace(process.execPath, 'node')
    .replaceAll(root + path.sep, '');
  throw new ScriptError(`${transcript}"${words}" ${signal ? `was stopped by ${signal}` : `failed with code ${code}`}.`);
}

/** The command for an installed package's program. It goes through Node, so it needs no shell on any system. */
export function tool(packageName, programName = packageName) {
  const require = createRequire(inRoot('client/package.json'));
  const manifest = require.resolve(`${packageName}/package.json`);
  const { bin } = require(manifest);
  return [process.execPath, path.join(path.dirname(manifest), bin[programName] ?? bin)];
}

/** The npm that started this script, else the one on PATH. */
export const npm = process.env.npm_execpath?.endsWith('npm-cli.js')
  ? [process.execPath, process.env.npm_execpath]
  : ['npm'];
