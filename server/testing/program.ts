import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { onTestFinished } from 'vitest';
import { builtProgram } from '../../scripts/lib/paths.js';
import type { Storage } from '../platform/platform';

/** It may be in the middle of its build. */
const withoutWebApp = { SCHOOLDESK_WEB_DIR: '' };

export const storageArguments = ({ dataDir, databaseUrl }: Storage) => [
  ...['--data', dataDir],
  ...(databaseUrl ? ['--database-url', databaseUrl] : []),
];

/** Runs the built `schooldesk` as a process of its own, which ends with the test at the latest. */
export function runProgram(args: string[], env: Record<string, string> = {}) {
  const child = spawn(process.execPath, [builtProgram, ...args], { env: { ...process.env, ...withoutWebApp, ...env } });
  const printed = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (printed.stdout += chunk));
  child.stderr.on('data', (chunk) => (printed.stderr += chunk));
  const ended = once(child, 'close').then(([code]) => ({ code: code as number | null, ...printed }));
  const stop = (signal: NodeJS.Signals = 'SIGTERM') => {
    child.kill(signal);
    return ended;
  };
  onTestFinished(async () => void (await stop('SIGKILL')));
  return { child, printed, ended, stop };
}

export async function startProgram(args: string[], env?: Record<string, string>) {
  const program = runProgram([...args, '--port', '0', '--log-level', 'error'], env);
  const origin = await new Promise<string>((resolve, reject) => {
    program.child.stdout.on('data', () => {
      const announced = /running at (\S+)\n/.exec(program.printed.stdout)?.[1];
      if (announced) resolve(announced);
    });
    void program.ended.then(({ stderr }) => reject(new Error(stderr)));
  });
  return { ...program, origin };
}
