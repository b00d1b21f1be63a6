import { z } from 'zod';
import { assetSchema } from '../assets/schemas';
import { personSchema } from '../people/schemas';

export const searchResultSchema = z.object({ assets: z.array(assetSchema), people: z.array(personSchema) });
