import { useEscape, useReturnFocus } from './platform';
import { Hosted, type HostedProps } from './SheetHost';
import { ToastHost } from './ToastHost';

/** Covers the whole window, keeps the focus, and closes on Escape or Android's Back. */
export function Overlay({ title, onClose, children }: HostedProps) {
  useReturnFocus();
  useEscape(onClose);
  return (
    <Hosted title={title} onClose={onClose}>
      {children}
      <ToastHost />
    </Hosted>
  );
}
