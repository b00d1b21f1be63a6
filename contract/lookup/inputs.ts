import { z } from 'zod';
import { LOOKUP_LIMITS } from './rules';

export const searchQuery = z.object({
  q: z.string('Enter something to search for.').max(LOOKUP_LIMITS.query),
  only: z.enum(['assets', 'people']).optional(),
});
