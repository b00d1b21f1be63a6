import { CATEGORY_KINDS, type CategoryKind } from '@schooldesk/contract/schools/rules';
import { newTicketInput } from '@schooldesk/contract/tickets/inputs';
import { TICKET_LIMITS, WORKS_TICKETS, type Priority } from '@schooldesk/contract/tickets/rules';
import type { Requester } from '@schooldesk/contract/tickets/schemas';
import { useSchemaForm } from '@/common/forms';
import { useAccount, useAllows } from '@/common/session/access';
import { useTranslation } from '@/i18n';
import { ticketStrings } from '@/i18n/en/tickets';
import type { PickedAsset } from '@/modules/assets/components/AssetPicker';
import { useAsset } from '@/modules/assets/hooks/useAsset';
import { usePerson } from '@/modules/people/services/api';
import { useQueueNames, useWorkedQueues } from '@/modules/queues/services/api';
import { useDraft } from '@/sync';
import { useReportDefaults, useTicketRecord } from '../services/api';
import { useTicketPlace } from './useTicketPlace';

export type NewTicketParams = {
  assetId?: string;
  personId?: string;
  followUpOf?: string;
  queueId?: string;
  kind?: string;
};

/** Without an `id`, the staff record stands for them. */
export type PickedRequester = Pick<Requester, 'id' | 'name'> & Partial<Pick<Requester, 'personId' | 'location'>>;

/**
 * The fields that the user has edited. The others default from the record that the form was opened from, which may load
 * late.
 */
export interface Typed {
  subject?: string;
  description?: string;
  queueId?: string;
  kind?: CategoryKind;
  schoolId?: string | null;
  categoryId?: string | null;
  priority?: Priority;
  asset?: PickedAsset | null;
  aboutNobody?: boolean;
  requester?: PickedRequester | null;
  location?: string;
}

const UNTOUCHED: Typed = {};

const orElse = <Value>(typed: Value | undefined, prefilled: Value) => (typed === undefined ? prefilled : typed);

function useOrigin({ assetId, personId, followUpOf }: NewTicketParams) {
  const earlier = useTicketRecord(followUpOf).data;
  const linkedId = assetId ?? earlier?.assetId;
  const { summary, data: linked } = useAsset(linkedId);
  const person = usePerson(personId).data;
  const employee = person?.kind === 'staff' && person.active ? { id: null, personId, name: person.name } : null;
  const earlierRequester = earlier?.requesterId ? { id: earlier.requesterId, name: earlier.requesterName ?? '' } : null;
  return {
    earlier,
    person,
    linkedId,
    linked,
    asset: summary ? { id: summary.id, tag: summary.tag, name: summary.name, location: summary.location } : null,
    requester: employee ?? earlierRequester,
  };
}

/** The form's values: the draft laid over what the asset, person or earlier ticket suggests. */
export function useNewTicket(params: NewTicketParams) {
  const { t } = useTranslation(ticketStrings);
  const { user } = useAccount();
  const works = useAllows(WORKS_TICKETS);
  const draft = useDraft(`newTicket:${params.followUpOf ?? params.assetId ?? params.personId ?? ''}`, UNTOUCHED);
  const typed = draft.value;
  const origin = useOrigin(params);
  const { earlier, person } = origin;
  const queues = useQueueNames().data?.items ?? [];
  const workedQueues = useWorkedQueues().data?.items;
  const worked = workedQueues ?? [];

  const queueOf = (id?: string) => queues.find((queue) => queue.id === id);
  const wantedKind = CATEGORY_KINDS.find((kind) => kind === params.kind);
  const ownQueue =
    queues.find(({ kind }) => kind === wantedKind) ?? worked.find(({ kind }) => kind === 'it') ?? worked[0];
  const kind = typed.kind ?? wantedKind ?? (params.followUpOf ? undefined : 'it');
  const queue = works
    ? (queueOf(typed.queueId) ?? queueOf(earlier?.queueId) ?? queueOf(params.queueId) ?? ownQueue)
    : (queues.find((each) => each.kind === kind) ?? queueOf(earlier?.queueId));
  const worksQueue = worked.some(({ id }) => id === queue?.id);
  const asset = orElse(typed.asset, origin.asset);
  const requester: PickedRequester | null = works ? orElse(typed.requester, origin.requester) : null;
  /** Only those who work a queue may open a ticket there in someone else's name. */
  const requesterError =
    requester &&
    requester.id !== user.id &&
    requester.personId !== user.personId &&
    queue &&
    workedQueues &&
    !worksQueue
      ? t('create.requesterElsewhere', { queue: queue.name })
      : undefined;
  const { lacksSchool, ...place } = useTicketPlace(
    typed,
    { categoryId: earlier?.categoryId, schoolId: earlier?.schoolId ?? (works ? undefined : origin.linked?.schoolId) },
    works,
  );
  const own = useReportDefaults(!works).data;
  const stopsClass = typed.priority === 'high';
  const followUpSubject = earlier && t('create.followUpSubject', { subject: earlier.subject });

  const body = {
    id: draft.id,
    subject: typed.subject ?? followUpSubject?.slice(0, TICKET_LIMITS.subject) ?? '',
    description: typed.description ?? '',
    // What a report leaves out is for the routing rules to decide.
    queueId: works ? queue?.id : undefined,
    kind: works ? undefined : kind,
    priority: works || stopsClass ? (typed.priority ?? 'normal') : undefined,
    ...place,
    assetId: typed.asset === undefined ? origin.linkedId : (typed.asset?.id ?? null),
    requesterId: typed.requester === null ? null : requester?.id,
    requesterPersonId: requester?.id ? undefined : requester?.personId,
    personId: params.personId ?? (typed.aboutNobody ? null : undefined),
    location:
      typed.location ??
      asset?.location ??
      earlier?.location ??
      requester?.location ??
      person?.location ??
      own?.location ??
      '',
    followUpOfId: params.followUpOf,
  };
  // The draft holds the values, and the form only checks them.
  const form = useSchemaForm(newTicketInput, body, { values: body });
  const devices = own?.devices ?? [];
  return {
    draft,
    form,
    body,
    devices,
    lacksSchool,
    works,
    worksQueue,
    queues,
    queue,
    asset,
    requester,
    requesterError,
    person,
    earlier,
  };
}

export type NewTicketState = ReturnType<typeof useNewTicket>;
