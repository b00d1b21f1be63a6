import { REQUEST_TYPES } from '@schooldesk/contract/requests/catalog';
import { ROUTES_REQUESTS, SUBMITS_REQUESTS, USES_REQUESTS } from '@schooldesk/contract/requests/rules';
import type { Reading } from '../../platform/change';
import { read, write } from '../../platform/http/routes';
import { countAgainstLimit } from '../../platform/userLimits';
import { amendRequest } from './amend';
import { addComment, readComment } from './comments';
import { cancelRequest, decideRequest } from './decide';
import { readRequest } from './detail';
import { checkIn, handOut, listSpares, takeBack } from './devices';
import { listOpenForms } from './formRules';
import { countAwaiting, listRequests } from './list';
import { pickAccounts, pickPeople } from './pickers';
import { changeRecord } from './records';
import { submitRequest } from './submit';
import { listSuggestions } from './suggestions';
import { tickRequestStep } from './work';
import { changeWorkflow, readWorkflow, typeNamed } from './workflows';

const theRequest = (call: Reading & { params: { id: string } }) => readRequest(call, call.params.id);
const answersWithRequest = { answer: theRequest, current: { as: 'GET /requests/:id', read: theRequest } } as const;
const onePage = <Item>(items: Item[]) => ({ items, nextCursor: null });
const placeOf = ({ db, actor }: Reading) => ({ db, workspaceId: actor.workspaceId });

export const requestRoutes = [
  read('GET /requests', USES_REQUESTS, (call) => listRequests(call, call.query)),

  read('GET /requests/:id', USES_REQUESTS, theRequest),

  read('GET /request-counts', USES_REQUESTS, async (call) => ({ awaiting: await countAwaiting(call) })),

  write('POST /requests', SUBMITS_REQUESTS, {
    async apply(change, { body }) {
      await countAgainstLimit(change, 'newRecordsAnHour');
      return submitRequest(change, body);
    },
    answer: readRequest,
  }),

  write('PUT /requests/:id', SUBMITS_REQUESTS, {
    async apply(change, { params, body }) {
      await countAgainstLimit(change, 'newRecordsAnHour');
      return amendRequest(change, params.id, body);
    },
    ...answersWithRequest,
  }),

  write('POST /requests/:id/decision', USES_REQUESTS, {
    apply: (change, { params, body }) => decideRequest(change, params.id, body),
    ...answersWithRequest,
  }),

  write('POST /requests/:id/cancel', USES_REQUESTS, {
    apply: (change, { params }) => cancelRequest(change, params.id),
    ...answersWithRequest,
  }),

  write('POST /requests/:id/comments', USES_REQUESTS, {
    async apply(change, { params, body }) {
      await countAgainstLimit(change, 'repliesAnHour');
      return addComment(change, params.id, body);
    },
    answer: (call, commentId) => readComment(call, call.params.id, commentId),
  }),

  write('PUT /requests/:id/steps/:stepId', USES_REQUESTS, {
    apply: (change, { params, body }) => tickRequestStep(change, params.id, params.stepId, body.done),
    ...answersWithRequest,
  }),

  write('POST /requests/:id/check-in', USES_REQUESTS, {
    apply: (change, { params, body }) => checkIn(change, params.id, body.assetId),
    ...answersWithRequest,
  }),

  read('GET /requests/:id/spares', USES_REQUESTS, async (call) =>
    onePage(await listSpares(call, call.params.id, call.query.q)),
  ),

  write('POST /requests/:id/hand-out', USES_REQUESTS, {
    apply: (change, { params, body }) => handOut(change, params.id, body.assetId),
    ...answersWithRequest,
  }),

  write('POST /requests/:id/take-back', USES_REQUESTS, {
    apply: (change, { params, body }) => takeBack(change, params.id, body.assetId),
    ...answersWithRequest,
  }),

  write('POST /requests/:id/record-change', USES_REQUESTS, {
    apply: (change, { params, body }) => changeRecord(change, params.id, body),
    ...answersWithRequest,
  }),

  read('GET /request-form/types', SUBMITS_REQUESTS, async (call) => onePage(await listOpenForms(call))),

  read('GET /request-form/people', SUBMITS_REQUESTS, async (call) =>
    onePage(await pickPeople(call, call.query.type, call.query.q)),
  ),

  read('GET /request-form/accounts', SUBMITS_REQUESTS, async (call) => onePage(await pickAccounts(call, call.query.q))),

  read('GET /request-form/suggestions', SUBMITS_REQUESTS, listSuggestions),

  read('GET /request-workflows', ROUTES_REQUESTS, async (call) =>
    onePage(await Promise.all(REQUEST_TYPES.map((type) => readWorkflow(placeOf(call), type)))),
  ),

  write('PATCH /request-workflows/:type', ROUTES_REQUESTS, {
    edits: { stored: (call) => readWorkflow(placeOf(call), typeNamed(call.params.type)) },
    apply: (change, { params, body }) => changeWorkflow(change, typeNamed(params.type), body),
    answer: (call) => readWorkflow(placeOf(call), typeNamed(call.params.type)),
  }),
];
