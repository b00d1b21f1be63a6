import { z } from 'zod';
import { clientMadeId, commaList, idInput, optionalText, pageQuery, queryFlag, requiredText } from '../fields';
import { ASSET_LIMITS, ASSET_STATUSES, HOLDER_GROUPS } from './rules';

export const assetListQuery = pageQuery.extend({
  status: commaList(ASSET_STATUSES),
  /** With `heldBy` it is the holder's school, if they have one. */
  schoolId: idInput.optional(),
  onLoan: queryFlag,
  heldBy: z.enum(HOLDER_GROUPS).optional(),
});
export type AssetListQuery = z.output<typeof assetListQuery>;
export type AssetFilter = Omit<AssetListQuery, 'cursor' | 'limit'>;

export const assetIndexQuery = z.object({
  /** How much JSON the device has room for. */
  bytes: z.coerce.number<number>().int().min(1).max(ASSET_LIMITS.indexBytes).default(ASSET_LIMITS.indexBytes),
});

export const assetFieldsInput = z.object({
  tag: requiredText(ASSET_LIMITS.identifier, 'Enter the asset tag.'),
  name: requiredText(ASSET_LIMITS.text, 'Enter a name.'),
  serial: optionalText(ASSET_LIMITS.identifier),
  model: optionalText(ASSET_LIMITS.text),
  schoolId: idInput.nullish(),
  location: optionalText(ASSET_LIMITS.text),
  status: z.enum(ASSET_STATUSES).optional(),
});
export const newAssetInput = assetFieldsInput.extend({ id: clientMadeId });
export type NewAsset = z.output<typeof newAssetInput>;
export const assetEditInput = assetFieldsInput.partial();
export type AssetEdit = z.output<typeof assetEditInput>;

export const assignmentInput = z.object({
  personId: idInput,
  undoesReturn: z.boolean().optional(),
  /** With `undoesReturn`: the status to put back. */
  statusBefore: z.enum(ASSET_STATUSES).optional(),
});
