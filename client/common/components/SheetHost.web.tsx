import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import type { HostedProps } from './SheetHost';

/** The page's body is the host. */
export const SheetHost = ({ children }: { children: ReactNode }) => children;

/** A browser knows what has the focus. */
export const notePress = () => undefined;

export function Hosted({ title, onClose, children }: HostedProps) {
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
