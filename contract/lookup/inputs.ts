import { z } from 'zod';
import { clientMadeId, emailInput, idInput, optionalText, requiredText, text } from '../fields';
import { ASSET_STATUSES, LOOKUP_LIMITS, PERSON_KINDS } from './rules';

export const searchQuery = z.object({
  q: z.string('Enter something to search for.').max(LOOKUP_LIMITS.query),
  only: z.enum(['assets', 'people']).optional(),
});

export const assetIndexQuery = z.object({
  /** How much JSON the device has room for. */
  bytes: z.coerce.number<number>().int().min(1).max(LOOKUP_LIMITS.indexBytes).default(LOOKUP_LIMITS.indexBytes),
});

export const assetFieldsInput = z.object({
  tag: requiredText(LOOKUP_LIMITS.identifier, 'Enter the asset tag.'),
  name: requiredText(LOOKUP_LIMITS.text, 'Enter a name.'),
  serial: optionalText(LOOKUP_LIMITS.identifier),
  model: optionalText(LOOKUP_LIMITS.text),
  location: optionalText(LOOKUP_LIMITS.text),
  status: z.enum(ASSET_STATUSES).optional(),
});
export const newAssetInput = assetFieldsInput.extend({ id: clientMadeId });
export type NewAsset = z.output<typeof newAssetInput>;
export const assetEditInput = assetFieldsInput.partial();
export type AssetEdit = z.output<typeof assetEditInput>;

export const assignmentInput = z.object({ personId: idInput });

export const personFieldsInput = z.object({
  name: requiredText(LOOKUP_LIMITS.text, 'Enter a name.'),
  kind: z.enum(PERSON_KINDS, 'Choose staff or student.'),
  email: optionalText(254).pipe(emailInput.nullish()),
  externalId: text(LOOKUP_LIMITS.identifier).optional(),
  role: optionalText(LOOKUP_LIMITS.text),
  department: optionalText(LOOKUP_LIMITS.text),
  location: optionalText(LOOKUP_LIMITS.text),
  active: z.boolean().optional(),
});
export const newPersonInput = personFieldsInput.extend({ id: clientMadeId });
export type NewPerson = z.output<typeof newPersonInput>;
/** The kind decides who may see a record, so no edit changes it. */
export const personEditInput = personFieldsInput.omit({ kind: true }).partial();
export type PersonEdit = z.output<typeof personEditInput>;
