import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { builtProgram } from './paths.js';
import { waitForOutput } from './wait-for-output.js';

/** The caller's own settings are left out, so that a check can never reach real data. */
export function isolatedEnvironment() {
  return Object.fromEntries(Object.entries(process.env).filter(([name]) => !name.startsWith('SCHOOLDESK_')));
}

/** Starts `schooldesk` with `args` and resolves once it is ready to answer. */
export async function startServerProcess(args, { command = [process.execPath, builtProgram], cwd, env } = {}) {
  const [program, ...programArgs] = command;
  const child = spawn(program, [...programArgs, ...args], { cwd, env: { ...isolatedEnvironment(), ...env } });
  const ended = new Promise((resolve) => child.once('close', resolve));
  const killOnExit = () => child.kill('SIGKILL');
  process.once('exit', killOnExit);
  child.once('close', () => process.off('exit', killOnExit));

  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const [, url] = await waitForOutput(child, /Schooldesk is running at (http:\/\/\S+?)\/?\s/);

  return {
    url,
    pid: child.pid,
    output: () => output,
    /** Resolves with the match once the server has printed `pattern`, before or after this call. */
    async printed(pattern) {
      while (!pattern.test(output)) await once(child.stdout, 'data', { signal: AbortSignal.timeout(30_000) });
      return pattern.exec(output);
    },
    /** Resolves with the exit code. */
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}
