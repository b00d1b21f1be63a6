import { z } from 'zod';
import {
  clientMadeId,
  commaList,
  emailInput,
  idInput,
  optionalText,
  pageQuery,
  queryFlag,
  requiredText,
  text,
} from '../fields';
import { stepLines, stepsInput } from '../tickets/steps';
import { foldedWords } from '../text';
import { REQUEST_TYPES, type RequestType } from './catalog';
import { formDataInput } from './forms';
import { otherWorkInput } from './otherWork';
import { PICKER, REQUEST_LIMITS, REQUEST_STATUSES, REQUEST_VIEWS } from './rules';
import { formRulesInput, questionsInput } from './setup';
import { laterStagesInput } from './stages';

export const requestListQuery = pageQuery.extend({
  view: z.enum(REQUEST_VIEWS).default('mine'),
  type: commaList(REQUEST_TYPES),
  status: commaList(REQUEST_STATUSES),
  /** Only the fulfilled requests that were carried out, or only those that were not. */
  carriedOut: queryFlag,
});
export type RequestListQuery = z.output<typeof requestListQuery>;

const ofType = (type: RequestType) =>
  z.object({
    id: clientMadeId,
    type: z.literal(type),
    formData: formDataInput(type),
    /** The school of the person concerned comes first. Without either, it is the requester's. */
    schoolId: idInput.nullish(),
    /** For an employee with no known account: the one that is theirs, or null to confirm that there is none. */
    accountId: idInput.nullish(),
    /** Of the questions that were answered, if they may have changed since. */
    questionsVersion: z.int32().min(0).optional(),
  });
const [firstType, ...otherTypes] = REQUEST_TYPES;
export const newRequestInput = z.discriminatedUnion(
  'type',
  [ofType(firstType), ...otherTypes.map(ofType)],
  'Choose one of the request types.',
);
export type NewRequest = z.output<typeof newRequestInput>;

const amendmentOf = (type: RequestType) => ofType(type).pick({ type: true, formData: true, schoolId: true });
export const amendmentInput = z.discriminatedUnion(
  'type',
  [amendmentOf(firstType), ...otherTypes.map(amendmentOf)],
  'Choose one of the request types.',
);
export type Amendment = z.output<typeof amendmentInput>;

const WHY = 'Say why, so that the requester knows what to do next.';
export const rejectionInput = z.object({
  // Trimming leaves zero-width characters, which would pass for a note that says nothing.
  note: requiredText(REQUEST_LIMITS.paragraph, WHY).regex(/[^\s\u200b-\u200f\u2060\u2800\u3164]/, WHY),
});
const seen = {
  /** The request's `version` as the decider read it. Any other is a 409. */
  seenVersion: z.int32().optional(),
  /** How many of its comments they read. A later one by someone else makes an approval a 409. */
  seenComments: z.int32().min(0).optional(),
};
export const decisionInput = z.discriminatedUnion(
  'decision',
  [
    z.object({ decision: z.literal('approved'), note: optionalText(REQUEST_LIMITS.paragraph), ...seen }),
    rejectionInput.extend({ decision: z.literal('rejected'), ...seen }),
  ],
  'Use approved or rejected.',
);
export type Decision = z.output<typeof decisionInput>;

export const newCommentInput = z.object({
  id: clientMadeId,
  body: requiredText(REQUEST_LIMITS.paragraph, 'Write something first.'),
  /** Makes it a reply on that one of the request's tickets. Null keeps it from answering a pending ticket. */
  ticketId: idInput.nullish(),
});
export type NewComment = z.output<typeof newCommentInput>;

export const isPickerQuery = (q: string) => foldedWords(q).join('').length >= PICKER.minLength;
export const pickerQuery = z.object({
  type: z.enum(REQUEST_TYPES),
  q: text(REQUEST_LIMITS.line).refine(isPickerQuery, `Type at least ${PICKER.minLength} letters or digits.`),
});

export const accountPickerQuery = pickerQuery.pick({ q: true });

export const searchQuery = z.object({ q: text(REQUEST_LIMITS.line).default('') });

/** Only for a new record; the other changes take all that they need from the request. */
export const recordChangeInput = z.object({ externalId: optionalText(64), email: emailInput.nullish() });
export type RecordChangeInput = z.output<typeof recordChangeInput>;

/** The editor holds each kind's steps as text, one step a line. */
export const workflowForm = z.object({
  teamId: idInput.nullable(),
  sameSchool: z.boolean(),
  laterStages: laterStagesInput,
  queueId: idInput,
  steps: z.record(z.string(), stepLines),
  submitterTeamId: idInput.nullable(),
  questions: questionsInput,
  otherWork: otherWorkInput,
});

export const workflowInput = z.object({
  /** Null leaves the decisions to admins. */
  teamId: idInput.nullable().optional(),
  /** Only the team's members at the request's school decide the first stage. */
  sameSchool: z.boolean().optional(),
  laterStages: laterStagesInput.optional(),
  queueId: idInput.optional(),
  /** By kind, or under `default` for a type without kinds. Kinds left out keep their steps. */
  steps: z.record(z.string().max(64), stepsInput).optional(),
  otherWork: otherWorkInput.optional(),
  ...formRulesInput.shape,
});
export type WorkflowInput = z.output<typeof workflowInput>;
