import { z } from 'zod';
import { attachmentSchema } from '../attachments/schemas';
import { id, instant } from '../fields';
import { STATUSES } from '../tickets/rules';
import { stepSchema } from '../tickets/steps';
import { REQUEST_TYPES } from './catalog';
import { type Answers, QUESTION_TYPES } from './definition';
import { REQUEST_STATUSES } from './rules';
import { stageSchema } from './stages';

export const pickedPersonSchema = z.object({ id, name: z.string(), externalId: z.string() });

/** `detail` comes only with namesakes. */
export const pickerMatchSchema = pickedPersonSchema.extend({
  detail: z.string().optional(),
  hasAccount: z.boolean().optional(),
});

const formData = z.record(z.string(), z.unknown()) as z.ZodType<Answers, Answers>;

const questionsSchema = z.array(
  z.object({
    key: z.string(),
    label: z.string(),
    type: z.enum(QUESTION_TYPES),
    required: z.boolean().optional(),
    choices: z.array(z.string()).optional(),
    multiple: z.boolean().optional(),
    kinds: z.array(z.string()).optional(),
  }),
);

export const requestFormSchema = z.object({
  type: z.enum(REQUEST_TYPES),
  questions: questionsSchema,
  questionsVersion: z.number(),
  /** Whether a stage depends on the cost, so that the form insists on one. */
  needsCost: z.boolean().optional(),
});
export type RequestFormRules = z.infer<typeof requestFormSchema>;

export const DECIDERS = ['team', 'admins', 'requester', 'nobody'] as const;
export type Deciders = (typeof DECIDERS)[number];

export const requestSchema = z.object({
  id,
  type: z.enum(REQUEST_TYPES),
  formData,
  /** Who it is about, as the picker showed them when it was submitted. */
  person: pickedPersonSchema.nullable(),
  schoolId: id.nullish(),
  requesterId: id,
  requesterName: z.string(),
  requesterActive: z.boolean(),
  approverId: id.nullable(),
  approverName: z.string().nullable(),
  status: z.enum(REQUEST_STATUSES),
  linkedTicketId: id.nullable(),
  createdAt: instant,
  decidedAt: instant.nullable(),
  decisionNote: z.string().nullable(),
  selfApproved: z.boolean(),
  /** Null until it is fulfilled. */
  carriedOut: z.boolean().nullable(),
  /** Whether some of its tickets were, though not all. */
  partlyCarriedOut: z.boolean(),
  outcomeNote: z.string().nullable(),
  /** Whether one of its tickets waits for the reader, as its requester. */
  awaitsAnswer: z.boolean(),
  /** Null once it is no longer submitted. */
  waitingFor: z.enum(DECIDERS).nullable(),
  /** The team of the stage that it waits at, or ended at. */
  approvingTeamName: z.string().nullable(),
  canDecide: z.boolean(),
  /** Rises with each amendment and each stage's approval. */
  version: z.number(),
  commentCount: z.number(),
  /** That of `formData.cost`. */
  currency: z.string().nullable(),
});
export type ServiceRequest = z.infer<typeof requestSchema>;

export const EVENT_KINDS = [
  ...REQUEST_STATUSES,
  'stage_approved',
  'amended',
  'not_carried_out',
  'reopened',
  'record_changed',
] as const;
export const requestEventSchema = z.object({
  id,
  kind: z.enum(EVENT_KINDS),
  byId: id.nullable(),
  byName: z.string().nullable(),
  /** Of a decision: its stage's team where there are several, whom a cover stood in for, and whether an admin stepped in. */
  stageName: z.string().nullish(),
  forName: z.string().nullable(),
  overridden: z.boolean(),
  note: z.string().nullable(),
  at: instant,
  writtenAt: instant.nullish(),
});
export type RequestEvent = z.infer<typeof requestEventSchema>;

export const requestCommentSchema = z.object({
  id,
  requestId: id,
  authorId: id,
  authorName: z.string(),
  body: z.string(),
  writtenAt: instant.nullish(),
  createdAt: instant,
});
export type RequestComment = z.infer<typeof requestCommentSchema>;

export const deviceSchema = z.object({ id, tag: z.string(), name: z.string(), model: z.string().nullable() });
export type Device = z.infer<typeof deviceSchema>;

const linkedTicketSchema = z.object({
  id,
  number: z.number(),
  status: z.enum(STATUSES),
  queueName: z.string(),
  assigneeName: z.string().nullable(),
  /** An approver follows the ticket from here but may not open it. */
  canOpen: z.boolean(),
});

/** One queue's ticket. Its public replies and files are for a reader who may open it. */
const partSchema = linkedTicketSchema.extend({
  canWork: z.boolean(),
  /** Whether it waits for the requester. */
  awaitsAnswer: z.boolean(),
  outcome: z.object({ carriedOut: z.boolean(), note: z.string().nullable() }).nullable(),
  steps: z.array(stepSchema),
  replies: z.array(requestCommentSchema.omit({ requestId: true })),
  attachments: z.array(attachmentSchema),
});
export type RequestPart = z.infer<typeof partSchema>;

export const requestDetailSchema = requestSchema.extend({
  /** Those after the current one. Admins decide one without a team. */
  stagesAhead: z.array(z.object({ teamName: z.string().nullable() })),
  needsCost: z.boolean(),
  /** The absent approver in whose place the reader would decide. */
  coveringFor: z.string().nullable(),
  /** Whether the reader, as an admin, may decide a stage that waits for others. It takes a note. */
  canOverride: z.boolean(),
  /** Whether it is kept from an active account that is known to be the employee's. */
  confidential: z.boolean(),
  /** The employee's account, if a link to one is known or the submitter picked it. */
  account: z.object({ id, name: z.string(), active: z.boolean() }).nullable(),
  /** Whether the submitter confirmed that the employee had none. */
  noAccount: z.boolean(),
  /** The district's own, as they stood when it was filled in. */
  questions: questionsSchema,
  timeline: z.array(requestEventSchema),
  comments: z.array(requestCommentSchema),
  attachments: z.array(attachmentSchema),
  /** Those that the reader follows. `ticket`, `steps` and `linkedTicketId` are those of the first. */
  tickets: z.array(partSchema),
  ticket: linkedTicketSchema.nullable(),
  steps: z.array(stepSchema),
  /** A leaver's devices. Empty for a reader who only submitted the request. */
  toCollect: z.array(deviceSchema.extend({ collected: z.boolean() })),
  handedOut: z.array(deviceSchema),
  canWork: z.boolean(),
  canCollect: z.boolean(),
  canHandOut: z.boolean(),
  canChangeRecord: z.boolean(),
  /** For admins: a leaver's account that can still sign in. */
  accountToDeactivate: z.object({ id, name: z.string() }).nullable(),
});
export type RequestDetail = z.infer<typeof requestDetailSchema>;

export const workflowSchema = z.object({
  type: z.enum(REQUEST_TYPES),
  teamId: id.nullable(),
  sameSchool: z.boolean(),
  laterStages: z.array(stageSchema),
  queueId: id,
  steps: z.record(z.string(), z.array(z.string())),
  otherWork: z.array(z.object({ queueId: id, steps: z.array(z.string()), kinds: z.array(z.string()).optional() })),
  submitterTeamId: id.nullable(),
  questions: questionsSchema,
});
export type Workflow = z.infer<typeof workflowSchema>;
