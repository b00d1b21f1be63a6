import { type Access, allows, type Viewer } from '../permissions';

export const PERSON_KINDS = ['staff', 'student'] as const;
export type PersonKind = (typeof PERSON_KINDS)[number];

export const PERSON_LIMITS = { identifier: 100, text: 200 };

export const READS_PEOPLE: Access = { module: 'lookup', permission: ['people.read', 'students.read'] };
export const EDITS_PEOPLE: Access = { module: 'lookup', permission: 'people.edit' };

const READS_KIND: Record<PersonKind, Access> = {
  staff: { module: 'lookup', permission: 'people.read' },
  student: { module: 'lookup', permission: 'students.read' },
};

/** The kinds of people whom a user may see, wherever one might show. */
export const visibleKinds = (viewer: Viewer): PersonKind[] =>
  PERSON_KINDS.filter((kind) => allows(viewer, READS_KIND[kind]));
