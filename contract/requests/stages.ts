import { z } from 'zod';
import { id, idInput } from '../fields';
import { REQUEST_LIMITS } from './rules';

export const costInput = z
  .number('Enter an amount, such as 1,200.')
  .min(0, 'Enter an amount of 0 or more.')
  .max(REQUEST_LIMITS.cost, 'That amount is too large.');

/** One turn of approval. Without a team, admins decide it. */
export const stageSchema = z.object({ teamId: id.nullable(), sameSchool: z.boolean(), minCost: z.number().nullable() });
export type Stage = z.infer<typeof stageSchema>;

export const laterStagesInput = z
  .array(
    z.object({
      teamId: idInput.nullable(),
      sameSchool: z.boolean().default(false),
      minCost: costInput.nullable().default(null),
    }),
  )
  .max(REQUEST_LIMITS.stages - 1, `Use at most ${REQUEST_LIMITS.stages} stages.`);
