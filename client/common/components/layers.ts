import { useId, useLayoutEffect } from 'react';
import { create } from 'zustand';

/**
 * A modal covers whatever lies outside it. So the app and each sheet carry their own host for toasts and questions,
 * and only the host that mounted last draws.
 */
export function createLayers() {
  const useLayers = create<{ ids: string[] }>(() => ({ ids: [] }));

  function useIsTopmost(): boolean {
    const id = useId();
    useLayoutEffect(() => {
      useLayers.setState(({ ids }) => ({ ids: [...ids, id] }));
      return () => useLayers.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
    }, [id]);
    return useLayers(({ ids }) => ids.at(-1) === id);
  }

  return { useIsTopmost, depth: () => useLayers.getState().ids.length };
}

export const toastLayers = createLayers();

/** Keyboard shortcuts are off while a sheet or dialog is open. */
export const isSheetOpen = (): boolean => toastLayers.depth() > 1;
