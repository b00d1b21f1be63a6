import type { QueueKind } from '../queues/rules';

/** A request's answers. Which of them it has depends on its type and kind. */
export interface Answers {
  personId?: string;
  newPersonName?: string;
  changeKind?: string;
  quantity?: number;
  cost?: number;
  effectiveDate?: string;
  details?: { [name: string]: string | undefined };
  /** To the district's own questions, by key. */
  answers?: { [key: string]: Answer | undefined };
  [name: string]: string | number | Answers['answers'];
}

export type Answer = string | number | boolean | string[];

export const QUESTION_TYPES = ['text', 'number', 'date', 'choice', 'yes_no'] as const;

/** One that a district adds to a type's form. */
export interface Question {
  key: string;
  label: string;
  type: (typeof QUESTION_TYPES)[number];
  required?: boolean;
  choices?: string[];
  /** A choice that takes several answers, as a list. */
  multiple?: boolean;
  /** Without any, every kind asks it. */
  kinds?: string[];
}

export type SuggestionSource = 'models' | 'locations';

export interface FormField {
  /** Its key in `formData`, `details.<key>` or `answers.<key>`. */
  path: string;
  label: string;
  /** An Ionicons name. */
  icon: string;
  control: 'line' | 'paragraph' | 'quantity' | 'money' | 'date' | 'person' | 'kind' | Question['type'];
  /** What to say when it is left empty. A field without this is optional. */
  whenMissing?: string;
  suggests?: SuggestionSource;
  choices?: string[];
  multiple?: boolean;
}

/** What fulfilment offers to do to the person's record. */
export type RecordChange = 'create' | 'move' | 'rename' | 'changeRole' | 'markLeft';

export interface ChangeKind {
  label: string;
  /** Asked after the type's own fields. */
  fields: readonly FormField[];
  steps: readonly string[];
  recordChange?: RecordChange;
}

export interface RequestDefinition {
  label: string;
  description: string;
  icon: string;
  /** The kind of queue that fulfils it until an admin chooses one. */
  queueKind: QueueKind;
  fields: readonly FormField[];
  /** Two open requests are alike when they agree on these answers. */
  alikeBy: readonly string[];
  /** A few words for lists and the ticket's subject. They never name the person. */
  headline(formData: Answers): string;
  /** For a type without kinds. */
  steps?: readonly string[];
  kinds?: Readonly<Record<string, ChangeKind>>;
  /** Stands in for a kind's fields until one is chosen. */
  usualFields?: readonly FormField[];
  about?: 'staff' | 'student';
  handsOutAssets?: boolean;
  asksForPhotos?: boolean;
  /** Its form points repairs to a ticket, which waits for no approval. */
  mistakenForRepairs?: boolean;
}
