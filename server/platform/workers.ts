import { fork } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const FROM_SOURCE = import.meta.url.endsWith('.ts');

/** Starts `<name>.worker.ts`, which lies beside its caller in the source and beside the program once built. */
export function forkWorker(name: string, callerUrl: string, nodeFlags: string[] = []) {
  const script = fileURLToPath(new URL(`${name}.worker.${FROM_SOURCE ? 'ts' : 'js'}`, callerUrl));
  return fork(script, {
    execArgv: [...nodeFlags, ...(FROM_SOURCE ? ['--import', 'tsx'] : [])],
    serialization: 'advanced',
    stdio: ['pipe', 'inherit', 'inherit', 'ipc'],
  });
}
