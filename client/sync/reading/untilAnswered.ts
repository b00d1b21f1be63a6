import { delay } from 'es-toolkit';
import { OfflineError, UnconfirmedError } from '@/common/api/errors';

/** Repeats a write whose answer was lost, after each pause. Under the same key, its receipt then tells how it went. */
export async function untilAnswered<Answer>(send: () => Promise<Answer>, pausesMs: readonly number[]): Promise<Answer> {
  try {
    return await send();
  } catch (error) {
    if (!(error instanceof OfflineError)) throw error;
    const [pause, ...later] = pausesMs;
    if (pause === undefined) throw new UnconfirmedError({ cause: error, foreignStatus: error.foreignStatus });
    await delay(pause);
    return untilAnswered(send, later);
  }
}
