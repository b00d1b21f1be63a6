import { create } from 'zustand';
import { announce } from './platform';

export type ToastAction = { label: string; onPress: () => unknown };
export type Notice = { kind: 'success' | 'error' | 'info'; message: string; action?: ToastAction };

const BRIEF_MS = 3500;
const LONG_MS = 7000;

export const useNotice = create<{ notice: Notice | null }>(() => ({ notice: null }));

let timer: ReturnType<typeof setTimeout> | undefined;

function hide(): void {
  clearTimeout(timer);
  useNotice.setState({ notice: null });
}

const show = (kind: Notice['kind']) => (message: string, action?: ToastAction) => {
  clearTimeout(timer);
  timer = setTimeout(hide, action || kind === 'error' ? LONG_MS : BRIEF_MS);
  useNotice.setState({ notice: { kind, message, action } });
  announce(message);
};

export const toast = { success: show('success'), error: show('error'), info: show('info'), hide };
