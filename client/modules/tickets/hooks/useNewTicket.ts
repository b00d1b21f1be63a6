import { TICKET_LIMITS, WORKS_TICKETS, type Priority } from '@schooldesk/contract/tickets/rules';
import type { Requester } from '@schooldesk/contract/tickets/schemas';
import { useAccount, useAllows } from '@/common/session/access';
import { useTranslation } from '@/i18n';
import { ticketStrings } from '@/i18n/en/tickets';
import type { PickedAsset } from '@/modules/assets/components/AssetPicker';
import { useAsset } from '@/modules/assets/hooks/useAsset';
import { usePerson } from '@/modules/people/services/api';
import { useQueueNames, useWorkedQueues } from '@/modules/queues/services/api';
import { useDraft } from '@/sync';
import { useTicketRecord } from '../services/api';

export type NewTicketParams = { assetId?: string; personId?: string; followUpOf?: string; queueId?: string };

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
  kind?: 'it' | 'facilities';
  priority?: Priority;
  asset?: PickedAsset | null;
  requester?: PickedRequester | null;
  location?: string;
}

const UNTOUCHED: Typed = {};

const orElse = <Value>(typed: Value | undefined, prefilled: Value) => (typed === undefined ? prefilled : typed);

function useOrigin({ assetId, personId, followUpOf }: NewTicketParams) {
  const earlier = useTicketRecord(followUpOf).data;
  const linkedId = assetId ?? earlier?.assetId;
  const summary = useAsset(linkedId).summary;
  const person = usePerson(personId).data;
  const employee = person?.kind === 'staff' && person.active ? { id: null, personId, name: person.name } : null;
  const earlierRequester = earlier?.requesterId ? { id: earlier.requesterId, name: earlier.requesterName ?? '' } : null;
  return {
    earlier,
    person,
    linkedId,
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
  const ownQueue = worked.find(({ kind }) => kind === 'it') ?? worked[0];
  const kind = typed.kind ?? (earlier ? undefined : 'it');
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
  const followUpSubject = earlier && t('create.followUpSubject', { subject: earlier.subject });

  const body = {
    id: draft.id,
    subject: typed.subject ?? followUpSubject?.slice(0, TICKET_LIMITS.subject) ?? '',
    description: typed.description ?? '',
    queueId: queue?.id,
    kind: works ? undefined : kind,
    priority: typed.priority ?? 'normal',
    assetId: typed.asset === undefined ? origin.linkedId : (typed.asset?.id ?? null),
    requesterId: typed.requester === null ? null : requester?.id,
    requesterPersonId: requester?.id ? undefined : requester?.personId,
    personId: params.personId,
    location: typed.location ?? asset?.location ?? earlier?.location ?? requester?.location ?? person?.location ?? '',
    followUpOfId: params.followUpOf,
  };
  return { draft, body, works, worksQueue, queues, queue, asset, requester, requesterError, person, earlier };
}

export type NewTicketState = ReturnType<typeof useNewTicket>;
