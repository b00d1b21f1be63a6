import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { useEscape, useReturnFocus } from './platform';
import { ToastHost } from './ToastHost';

/** Covers the whole window, keeps the focus, and closes on Escape or Android's Back. */
export function Overlay({ title, onClose, children }: { title: string; onClose: () => void; children: ReactNode }) {
  useReturnFocus();
  useEscape(onClose);
  return (
    <Modal
      // The modal is transparent because iOS removes the views behind an opaque one, including the hardware keyboard's
      // listener.
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      {children}
      <ToastHost />
    </Modal>
  );
}
