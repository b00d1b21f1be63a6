import { WORKS_TICKETS } from '@schooldesk/contract/tickets/rules';
import { attempt } from 'es-toolkit';
import { useEffect, useMemo } from 'react';
import { useAppNavigation, useParams } from '@/common/navigation';
import { useAllows } from '@/common/session/access';
import { usePreference } from '@/common/usePreference';
import { useTicketCounts } from '../../services/api';
import { hasSource, paramsOf, readView, type ListParams, type ListView } from '../../services/list/listView';
import { DISPATCHES_TICKETS } from './useTicketCounts';

/** The view to start from when the URL names none: the last one, or what suits the user's job. */
function useStartingView(remembered: string | null | undefined): ListParams | undefined {
  const works = useAllows(WORKS_TICKETS);
  const dispatches = useAllows(DISPATCHES_TICKETS);
  const { data, isPending } = useTicketCounts();
  if (remembered === undefined) return undefined;

  const last = readView(attempt(() => JSON.parse(remembered ?? '') as ListParams | null)[1] ?? {});
  if (last.view) return paramsOf(last);
  if (!works) return { view: 'asked' };
  if (isPending) return undefined;
  const queues = data?.queues ?? [];
  if (queues.some(({ id }) => id === last.queueId)) return paramsOf(last);
  if (dispatches) return { view: 'unassigned' };
  return queues[0] ? { queueId: queues[0].id } : { view: 'mine' };
}

/** The view that the URL holds. It has no source only for the moment that it takes to recall the last one. */
export function useListView(): ListView {
  const navigation = useAppNavigation<'Tickets'>();
  const [remembered, remember] = usePreference('ticketView');
  const starting = useStartingView(remembered);
  const params = useParams<'Tickets'>() ?? {};
  const named = hasSource(readView(params));

  // The same view keeps its identity while the open ticket changes, so that the list doesn't render again.
  const written = JSON.stringify(paramsOf(readView(named ? params : { ...starting, ...withValues(params) })));
  const view = useMemo(() => readView(JSON.parse(written) as ListParams), [written]);

  useEffect(() => {
    if (!hasSource(view)) return;
    if (!named) navigation.setParams(paramsOf(view));
    // What someone searched for may name a child, so it isn't kept.
    remember(JSON.stringify(paramsOf({ ...view, q: undefined })));
  }, [view, named, navigation, remember]);

  return view;
}

const withValues = ({ view: _unknown, ...params }: ListParams): ListParams =>
  Object.fromEntries(Object.entries(params).filter(([, value]) => value));
