import type { WidgetSnapshot } from '@schooldesk/contract/dashboard/schemas';
import type { ReactNode } from 'react';
import { WidgetData, type WidgetSource } from './WidgetData';
import { WidgetFrame } from './WidgetFrame';

type WidgetCardProps = WidgetSource & {
  /** Opens the list behind the widget, from its heading. */
  onPress: () => void;
  children: (snapshot: WidgetSnapshot) => ReactNode;
};

/** A widget with lines of its own under a heading. */
export function WidgetCard({ onPress, children, ...source }: WidgetCardProps) {
  const frame = { widgetKey: source.widgetKey, title: source.title, onPress };
  return (
    <WidgetData {...source} loading={<WidgetFrame {...frame} />}>
      {(snapshot) => (
        <WidgetFrame {...frame} updatedAt={snapshot.generatedAt}>
          {children(snapshot)}
        </WidgetFrame>
      )}
    </WidgetData>
  );
}
