import { type FilledForm, headlineOf, personNameOf, type PickedPerson } from '@schooldesk/contract/requests/answers';
import { REQUEST_DEFINITIONS, type RequestType } from '@schooldesk/contract/requests/catalog';
import type { Device, RequestDetail } from '@schooldesk/contract/requests/schemas';
import { ACTIVE_STATUSES } from '@schooldesk/contract/tickets/rules';
import { uniq } from 'es-toolkit';
import type { IconName } from '@/common/components';
import { formatDate, toCalendarDate } from '@/common/dates';
import { joinWithDots } from '@/common/text';
import type { Tone } from '@/common/theme';
import { requestStrings } from '@/i18n/en/requests';
import type { ShownRequest } from './hooks/unsent';

const TONES = {
  submitted: 'amber',
  approved: 'indigo',
  in_progress: 'blue',
  fulfilled: 'green',
  rejected: 'red',
  cancelled: 'grey',
  not_carried_out: 'grey',
  partly_carried_out: 'amber',
  awaits_answer: 'amber',
  unsent: 'grey',
  refused: 'red',
} satisfies Record<string, Tone>;

function stateOf({ status, carriedOut, partlyCarriedOut, awaitsAnswer, unsent }: ShownRequest): keyof typeof TONES {
  if (unsent) return unsent.refusal ? 'refused' : 'unsent';
  if (awaitsAnswer) return 'awaits_answer';
  if (carriedOut === false) return partlyCarriedOut ? 'partly_carried_out' : 'not_carried_out';
  return status;
}

export function statusLook(request: ShownRequest) {
  const name = stateOf(request);
  return { label: requestStrings.t(`status.${name}`), tone: TONES[name] };
}

/** The contract names icons without knowing the icon set; a test checks that each one exists. */
export const iconOf = ({ icon }: { icon: string }) => icon as IconName;

export const requestName = (type: RequestType) => requestStrings.t('named', { type: REQUEST_DEFINITIONS[type].label });

export const kindOptions = (type: RequestType) =>
  Object.entries(REQUEST_DEFINITIONS[type].kinds ?? {}).map(([value, { label }]) => ({ value, label }));

export const titleOf = (form: FilledForm) => joinWithDots(headlineOf(form), personNameOf(form));

/** The effective date in words, until that day comes. */
export function dateAhead({ formData: { effectiveDate } }: FilledForm): string | undefined {
  return effectiveDate && effectiveDate > toCalendarDate() ? formatDate(effectiveDate) : undefined;
}

/** Those for whom an approved request's unresolved tickets wait. */
export function whoHasTheWork({ tickets, requesterName }: Pick<RequestDetail, 'tickets' | 'requesterName'>): string {
  const active = tickets.filter(({ status }) => ACTIVE_STATUSES.includes(status));
  return uniq(
    active.map((ticket) => (ticket.awaitsAnswer ? requesterName : (ticket.assigneeName ?? ticket.queueName))),
  ).join(', ');
}

export const deviceLabel = ({ tag, name }: Device) => `${tag} ${name}`;

export const requestPath = (id: string) => `/requests/${id}`;

/** Each search is counted and audited, so it waits for a pause in typing. */
export const PICKER_PAUSE_MS = 250;

/** Enough to tell namesakes apart. */
export const describeMatch = ({ externalId, detail, hasAccount }: PickedPerson & { detail?: string }) =>
  joinWithDots(
    externalId ? requestStrings.t('picker.id', { id: externalId }) : requestStrings.t('picker.noId'),
    detail,
    hasAccount === false ? requestStrings.t('picker.noAccount') : undefined,
  );
