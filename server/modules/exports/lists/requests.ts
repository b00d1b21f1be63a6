import type { Received } from '@schooldesk/contract/endpoints';
import { headlineOf, personNameOf, ticketTextOf } from '@schooldesk/contract/requests/answers';
import { REQUEST_DEFINITIONS } from '@schooldesk/contract/requests/catalog';
import type { Reading } from '../../../platform/change';
import { listRequests } from '../../requests';
import { readWording, statusOfRequest } from '../words';
import { csvOf, everyPage } from './slices';

export async function* exportRequests(reading: Reading, filter: Received<'GET /exports/requests', 'query'>) {
  const { nameOf, timeOf } = await readWording(reading);
  const slices = everyPage((page) => listRequests(reading, { ...filter, ...page }));
  yield* csvOf(slices, {
    Type: ({ type }) => REQUEST_DEFINITIONS[type].label,
    Summary: headlineOf,
    About: personNameOf,
    Status: statusOfRequest,
    School: ({ schoolId }) => nameOf(schoolId),
    Requester: ({ requesterName }) => requesterName,
    Submitted: ({ createdAt }) => timeOf(createdAt),
    'Decided by': ({ approverName }) => approverName,
    Decided: ({ decidedAt }) => timeOf(decidedAt),
    'Decision note': ({ decisionNote }) => decisionNote,
    Cost: ({ formData }) => formData.cost,
    Currency: ({ formData, currency }) => (formData.cost === undefined ? null : currency),
    Answers: (request) => ticketTextOf(request).description,
  });
}
