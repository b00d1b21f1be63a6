import { fork } from 'node:child_process';
import { once } from 'node:events';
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

/** Has one question answered by a process of its own, and resolves once that has gone. */
export async function askWorker<Answer>(name: string, callerUrl: string, question: object): Promise<Answer> {
  const worker = forkWorker(name, callerUrl);
  let reply: { answer: Answer } | undefined;
  worker.on('message', (message) => (reply = message as typeof reply)).send(question);
  await once(worker, 'close');
  if (!reply) throw new Error(`The worker "${name}" stopped before it had an answer.`);
  return reply.answer;
}

/** The worker's side of `askWorker`. */
export async function answerParent<Question>(answer: (question: Question) => unknown): Promise<void> {
  const [question] = (await once(process, 'message')) as [Question];
  process.send?.({ answer: await answer(question) }, () => process.disconnect());
}
