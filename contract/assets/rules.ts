import type { Access } from '../permissions';

export const ASSET_STATUSES = ['in_use', 'spare', 'repair', 'retired'] as const;
export type AssetStatus = (typeof ASSET_STATUSES)[number];

/** Whose assets a list is narrowed to. `left` is anyone who is no longer at the school. */
export const HOLDER_GROUPS = ['student', 'staff', 'left'] as const;

/** A loan is `out` until the loaner comes `back` or is `kept` for good. */
export const LOAN_STATES = ['out', 'back', 'kept'] as const;
export type LoanState = (typeof LOAN_STATES)[number];

export const ASSET_LIMITS = { identifier: 100, text: 200, indexBytes: 8_000_000, shownPerHolder: 200 };

export const READS_ASSETS: Access = { module: 'lookup', permission: 'assets.read' };
export const EDITS_ASSETS: Access = { module: 'lookup', permission: 'assets.edit' };

/** How a spreadsheet names each status. */
export const ASSET_STATUS_WORDS: Record<AssetStatus, string> = {
  in_use: 'In use',
  spare: 'Spare',
  repair: 'In repair',
  retired: 'Retired',
};
