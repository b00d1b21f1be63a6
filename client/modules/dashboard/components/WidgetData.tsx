import type { WidgetKey } from '@schooldesk/contract/dashboard/rules';
import type { WidgetSnapshot } from '@schooldesk/contract/dashboard/schemas';
import type { Topic } from '@schooldesk/contract/live/topics';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { OfflineError } from '@/common/api/errors';
import { ErrorBoundary } from '@/common/components';
import { useApiQuery } from '@/sync';
import { WidgetFailure } from './WidgetFailure';

/** A ticket becomes overdue without anything being written, so no change counter tells of it. */
const RECOUNT_MS = 60_000;

export type WidgetSource = { widgetKey: WidgetKey; topic: Topic | readonly Topic[]; title: string };

type Content = (snapshot: WidgetSnapshot) => ReactNode;

type WidgetDataProps = WidgetSource & { loading: ReactNode; children: Content };

/** A component of its own, so that a fault in drawing happens under the boundary. */
function Loaded({ snapshot, children }: { snapshot: WidgetSnapshot; children: Content }) {
  return children(snapshot);
}

/** Loads one widget by itself, and keeps a failure to load or to draw inside its slot. */
export function WidgetData({ widgetKey, topic, title, loading, children }: WidgetDataProps) {
  const { data, error, isFetching, refetch } = useApiQuery('GET /widgets/:key', {
    topic,
    params: { key: widgetKey },
    save: true,
    refetchInterval: useIsFocused() ? RECOUNT_MS : undefined,
  });
  const failure = (retry: () => unknown) => (
    <WidgetFailure
      widgetKey={widgetKey}
      title={title}
      offline={error instanceof OfflineError}
      busy={isFetching}
      onRetry={retry}
    />
  );
  if (error) return failure(refetch);
  if (!data) return loading;
  return (
    <ErrorBoundary fallback={(redraw) => failure(() => refetch().then(redraw))}>
      <Loaded snapshot={data}>{children}</Loaded>
    </ErrorBoundary>
  );
}
