import type { WidgetKey } from '@schooldesk/contract/dashboard/rules';
import type { WidgetSnapshot } from '@schooldesk/contract/dashboard/schemas';
import type { ReactNode } from 'react';
import { OfflineError } from '@/common/api/errors';
import { ErrorBoundary } from '@/common/components';
import { useWidget } from '../services/api';
import { WidgetFailure } from './WidgetFailure';

export interface WidgetSource {
  widgetKey: WidgetKey;
  title: string;
  /** The same figure from another answer, which shows once it is the newer of the two. */
  recount?: { value: number; at: number };
}

type Content = (snapshot: WidgetSnapshot) => ReactNode;

type WidgetDataProps = WidgetSource & { loading: ReactNode; children: Content };

/** A separate component, so that the error boundary catches what `children` throws. */
function Loaded({ snapshot, children }: { snapshot: WidgetSnapshot; children: Content }) {
  return children(snapshot);
}

/** Loads one widget by itself, and keeps a failure to load or to draw inside its slot. */
export function WidgetData({ widgetKey, title, recount, loading, children }: WidgetDataProps) {
  const { data, dataUpdatedAt, error, isFetching, refetch } = useWidget(widgetKey);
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
  const newer = recount && recount.at > dataUpdatedAt;
  const snapshot = newer ? { ...data, value: recount.value, generatedAt: new Date(recount.at).toISOString() } : data;
  return (
    <ErrorBoundary fallback={(redraw) => failure(() => refetch().then(redraw))}>
      <Loaded snapshot={snapshot}>{children}</Loaded>
    </ErrorBoundary>
  );
}
