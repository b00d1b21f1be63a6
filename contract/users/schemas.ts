import { z } from 'zod';
import { id } from '../fields';
import { PERMISSIONS, ROLES } from '../permissions';

export const userSchema = z.object({
  id,
  workspaceId: id,
  personId: id,
  name: z.string(),
  email: z.string(),
  roles: z.array(z.enum(ROLES)),
  permissions: z.array(z.enum(PERMISSIONS)),
  teamIds: z.array(id),
  queueIds: z.array(id),
});
export type User = z.infer<typeof userSchema>;
