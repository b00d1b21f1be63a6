import { type Access, allows, type Viewer } from '../permissions';

export const ASSET_STATUSES = ['in_use', 'spare', 'repair', 'retired'] as const;
export type AssetStatus = (typeof ASSET_STATUSES)[number];

export const PERSON_KINDS = ['staff', 'student'] as const;
export type PersonKind = (typeof PERSON_KINDS)[number];

export const LOOKUP_LIMITS = {
  identifier: 100,
  text: 200,
  query: 200,
  results: 20,
  indexBytes: 8_000_000,
  heldAssets: 200,
};

export const USES_LOOKUP: Access = { module: 'lookup', permission: ['assets.read', 'people.read', 'students.read'] };
export const READS_ASSETS: Access = { module: 'lookup', permission: 'assets.read' };
export const EDITS_ASSETS: Access = { module: 'lookup', permission: 'assets.edit' };
export const READS_PEOPLE: Access = { module: 'lookup', permission: ['people.read', 'students.read'] };
export const EDITS_PEOPLE: Access = { module: 'lookup', permission: 'people.edit' };

const READS_KIND: Record<PersonKind, Access> = {
  staff: { module: 'lookup', permission: 'people.read' },
  student: { module: 'lookup', permission: 'students.read' },
};

/** The kinds of people whom a user may see, wherever one might show. */
export const visibleKinds = (viewer: Viewer): PersonKind[] =>
  PERSON_KINDS.filter((kind) => allows(viewer, READS_KIND[kind]));
