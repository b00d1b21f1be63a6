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
      // An opaque one takes the app's views off screen on iOS, and with them the listener for a tablet's keyboard.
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
