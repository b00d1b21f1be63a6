import { z } from 'zod';
import { id, instant } from '../fields';
import { ASSET_STATUSES, LOAN_STATES } from './rules';

export const assetSchema = z.object({
  id,
  tag: z.string(),
  serial: z.string().nullable(),
  name: z.string(),
  model: z.string().nullable(),
  schoolId: id.nullish(),
  location: z.string().nullable(),
  status: z.enum(ASSET_STATUSES),
  onLoan: z.boolean().optional(),
  /** True also when the user may not see who has it. */
  assigned: z.boolean(),
  assignedPersonId: id.nullable(),
  assignedPersonName: z.string().nullable(),
});
export type Asset = z.output<typeof assetSchema>;

export const custodySchema = z.object({
  id,
  assetId: id,
  assetTag: z.string(),
  assetName: z.string(),
  /** Null when the reader may not look that person up. */
  personId: id.nullable(),
  personName: z.string().nullable(),
  from: instant,
  /** Null while they hold it. */
  to: instant.nullable(),
  /** They had it before custody was kept, so `from` is only when that began. */
  carriedOver: z.boolean(),
  /** Null also when the reader may not open the ticket. */
  ticketId: id.nullable(),
  ticketNumber: z.number().nullable(),
  loan: z.enum(LOAN_STATES).nullable(),
});
export type Custody = z.output<typeof custodySchema>;

/** It says nothing about people, since devices keep it. */
export const assetIndexSchema = z.object({
  /** id, tag, serial, name, location */
  rows: z.array(z.tuple([id, z.string(), z.string().nullable(), z.string(), z.string().nullable()])),
  /** False when the rest did not fit. */
  complete: z.boolean(),
  /** Sent back as `If-None-Match`, it gets a 304 while these rows hold. A copy that 0.1.0 saved has none. */
  etag: z.string().optional(),
});
export type AssetIndex = z.output<typeof assetIndexSchema>;
