import type { Slot } from '@/common/navigation/feature';
import { ErrorBoundary } from './ErrorState';

const nothing = () => null;

/** Draws what features have put in one of the frame's slots. An error in one does not crash the screen. */
export function Slots<Props extends object>({ slots, props }: { slots: Slot<Props>[]; props: Props }) {
  return slots.map(({ key, component: Item }) => (
    <ErrorBoundary key={key} fallback={nothing}>
      <Item {...props} />
    </ErrorBoundary>
  ));
}
