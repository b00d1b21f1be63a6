import { z } from 'zod';
import type { EndpointTable } from '../api';
import { idInput, pageOf, seenFields } from '../fields';
import { stepTickInput } from '../tickets/steps';
import {
  accountPickerQuery,
  amendmentInput,
  decisionInput,
  newCommentInput,
  newRequestInput,
  pickerQuery,
  recordChangeInput,
  requestListQuery,
  searchQuery,
  workflowInput,
} from './inputs';
import {
  deviceSchema,
  pickerMatchSchema,
  requestCommentSchema,
  requestDetailSchema,
  requestFormSchema,
  requestSchema,
  workflowSchema,
} from './schemas';

const oneAsset = z.object({ assetId: idInput });

export const requestEndpoints = {
  'GET /requests': {
    summary:
      'One view of the requests that the user may see, newest first, except that `waiting` starts with the oldest',
    query: requestListQuery,
    response: pageOf(requestSchema),
  },
  'POST /requests': {
    summary: 'Submit a request',
    body: newRequestInput,
    response: requestDetailSchema,
    creates: true,
  },
  'GET /requests/:id': { summary: 'A request with its timeline, comments and work', response: requestDetailSchema },
  'PUT /requests/:id': {
    summary: "Amend one's own submitted request, which starts its approvals again",
    body: amendmentInput,
    response: requestDetailSchema,
  },
  'POST /requests/:id/decision': {
    summary: 'Approve or reject the current stage of a submitted request; the first decision wins',
    body: decisionInput,
    response: requestDetailSchema,
  },
  'POST /requests/:id/cancel': { summary: "Withdraw one's own submitted request", response: requestDetailSchema },
  'POST /requests/:id/comments': {
    summary: 'Comment on a request',
    body: newCommentInput,
    response: requestCommentSchema,
    creates: true,
  },
  'PUT /requests/:id/steps/:stepId': {
    summary: 'Tick or untick a fulfilment step',
    body: stepTickInput,
    response: requestDetailSchema,
  },
  'POST /requests/:id/check-in': {
    summary: "Check in one of a leaver's devices",
    body: oneAsset,
    response: requestDetailSchema,
  },
  'GET /requests/:id/spares': {
    summary: 'Spare assets that could fill an equipment request, closest first',
    query: searchQuery,
    response: pageOf(deviceSchema),
  },
  'POST /requests/:id/hand-out': {
    summary: 'Assign a spare asset to the requester',
    body: oneAsset,
    response: requestDetailSchema,
  },
  'POST /requests/:id/take-back': {
    summary: 'Undo a hand-out',
    body: oneAsset,
    response: requestDetailSchema,
  },
  'POST /requests/:id/record-change': {
    summary: "Make a fulfilled request's change to the person's record",
    body: recordChangeInput,
    response: requestDetailSchema,
  },
  'GET /request-counts': {
    summary: "How many requests await the user's decision",
    response: z.object({ awaiting: z.number() }),
  },
  'GET /request-form/types': {
    summary: "The types that the user may submit, each with the district's questions",
    response: pageOf(requestFormSchema),
  },
  'GET /request-form/people': {
    summary: 'At most ten names with IDs for a request form; rate-limited and audited',
    query: pickerQuery,
    response: pageOf(pickerMatchSchema),
  },
  'GET /request-form/accounts': {
    summary: 'At most ten active accounts with names like the one given; rate-limited and audited',
    query: accountPickerQuery,
    response: pageOf(pickerMatchSchema),
  },
  'GET /request-form/suggestions': {
    summary: 'The commonest asset models and the known locations',
    response: z.object({ models: z.array(z.string()), locations: z.array(z.string()) }),
  },
  'GET /request-workflows': {
    summary: 'The approving team, fulfilling queue and steps of each request type',
    response: pageOf(workflowSchema),
  },
  'PATCH /request-workflows/:type': {
    summary: 'Change the workflow of one request type',
    body: workflowInput.extend(seenFields),
    response: workflowSchema,
  },
} satisfies EndpointTable;
