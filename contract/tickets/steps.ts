import { z } from 'zod';
import { clientMadeId, id, linesOf, requiredText } from '../fields';
import { TICKET_LIMITS } from './rules';

export const stepSchema = z.object({ id, label: z.string(), done: z.boolean() });
export type Step = z.infer<typeof stepSchema>;

const label = requiredText(TICKET_LIMITS.step);

export const newStepInput = z.object({ id: clientMadeId, label });
export type NewStep = z.output<typeof newStepInput>;

export const stepTickInput = z.object({ done: z.boolean() });

export const TOO_MANY_STEPS = `Use at most ${TICKET_LIMITS.steps} steps.`;

/** The steps that a ticket will start with. */
export const stepsInput = z.array(label).max(TICKET_LIMITS.steps, TOO_MANY_STEPS);

export const stepLines = linesOf(stepsInput);
