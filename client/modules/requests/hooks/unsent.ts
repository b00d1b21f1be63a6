import type { NewRequest } from '@schooldesk/contract/requests/inputs';
import type { RequestDetail, ServiceRequest } from '@schooldesk/contract/requests/schemas';
import { useAccount } from '@/common/session/access';
import { type OutboxItem, useParked, usePending } from '@/sync';
import { useRequestTypes } from './useRequestTypes';

/** Set while the request exists only on this device. */
type Unsent = { unsent?: { refusal?: string } };
export type ShownRequest = ServiceRequest & Unsent;
export type ShownDetail = RequestDetail & Unsent;

function fromOutbox(item: OutboxItem, { user: requester, workspace }: ReturnType<typeof useAccount>): ShownDetail {
  const { currency = null } = workspace;
  const { type, formData, schoolId } = item.body as NewRequest;
  const { name, externalId } = item.shown ?? {};
  return {
    id: item.lane,
    type,
    formData,
    schoolId,
    person: formData.personId ? { id: formData.personId, name: name ?? '', externalId: externalId ?? '' } : null,
    requesterId: requester.id,
    requesterName: requester.name,
    status: 'submitted',
    createdAt: item.createdAt,
    unsent: item.state === 'sent' ? undefined : { refusal: item.refusal?.detail },
    approverId: null,
    approverName: null,
    approvingTeamName: null,
    requesterActive: true,
    version: 1,
    commentCount: 0,
    currency,
    stagesAhead: [],
    needsCost: false,
    coveringFor: null,
    canOverride: false,
    waitingFor: null,
    decidedAt: null,
    decisionNote: null,
    selfApproved: false,
    confidential: false,
    account: null,
    noAccount: false,
    carriedOut: null,
    outcomeNote: null,
    linkedTicketId: null,
    ticket: null,
    tickets: [],
    partlyCarriedOut: false,
    awaitsAnswer: false,
    accountToDeactivate: null,
    questions: [],
    timeline: [],
    comments: [],
    attachments: [],
    steps: [],
    toCollect: [],
    handedOut: [],
    canDecide: false,
    canWork: false,
    canCollect: false,
    canHandOut: false,
    canChangeRecord: false,
  };
}

/** The requests in the outbox, refused ones included, newest first and shaped like the server's. */
export function useUnsentRequests(id?: string): ShownDetail[] {
  const account = useAccount();
  const refused = useParked(id).filter(({ endpoint }) => endpoint === 'POST /requests');
  const { forms } = useRequestTypes();
  return [...refused, ...usePending('POST /requests', id)]
    .map((item) => fromOutbox(item, account))
    .map((request) => ({ ...request, questions: forms.find(({ type }) => type === request.type)?.questions ?? [] }))
    .reverse();
}
