import { z } from 'zod';
import { idInput } from '../fields';
import { stepLines, stepsInput } from '../tickets/steps';
import { REQUEST_LIMITS } from './rules';
import { kindsInput } from './setup';

/** One more ticket that an approval opens. A queue may have several entries, each for other kinds. */
const entry = z.object({ queueId: idInput, steps: stepsInput.default([]), kinds: kindsInput });
export type OtherWork = z.output<typeof entry>;

export const otherWorkForm = entry.extend({ steps: stepLines });

export const otherWorkInput = z
  .array(entry)
  .max(REQUEST_LIMITS.otherWork, `Use at most ${REQUEST_LIMITS.otherWork} entries.`);
