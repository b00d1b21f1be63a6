import { z } from 'zod';
import { id } from '../fields';

export const followerSchema = z.object({ id, name: z.string(), active: z.boolean() });
export type Follower = z.infer<typeof followerSchema>;

/** All that any member of staff learns of another: enough to tell namesakes apart. */
export const colleagueSchema = z.object({ id, name: z.string(), role: z.string().nullable(), schoolId: id.nullable() });
export type Colleague = z.infer<typeof colleagueSchema>;
