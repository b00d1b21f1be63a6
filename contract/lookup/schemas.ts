import { z } from 'zod';
import { id } from '../fields';
import { ASSET_STATUSES, PERSON_KINDS } from './rules';

const maybeText = z.string().nullable();

export const assetSchema = z.object({
  id,
  tag: z.string(),
  serial: maybeText,
  name: z.string(),
  model: maybeText,
  location: maybeText,
  status: z.enum(ASSET_STATUSES),
  /** True also when the user may not see who has it. */
  assigned: z.boolean(),
  assignedPersonId: id.nullable(),
  assignedPersonName: maybeText,
});
export type Asset = z.output<typeof assetSchema>;

export const personSchema = z.object({
  id,
  name: z.string(),
  kind: z.enum(PERSON_KINDS),
  email: maybeText,
  externalId: z.string(),
  role: maybeText,
  department: maybeText,
  location: maybeText,
  active: z.boolean(),
});
export type Person = z.output<typeof personSchema>;

export const personDetailSchema = personSchema.extend({ assets: z.array(assetSchema) });
export type PersonDetail = z.output<typeof personDetailSchema>;

export const searchResultSchema = z.object({ assets: z.array(assetSchema), people: z.array(personSchema) });

/** It says nothing about people, since devices keep it. */
export const assetIndexSchema = z.object({
  /** id, tag, serial, name, location */
  rows: z.array(z.tuple([id, z.string(), maybeText, z.string(), maybeText])),
  /** False when the rest did not fit. */
  complete: z.boolean(),
});
export type AssetIndex = z.output<typeof assetIndexSchema>;
