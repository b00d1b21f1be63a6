import { create } from 'zustand';

/** `reload` is set once a newer release of the web app has been installed. Phones update through their store. */
export const useNewRelease = create<{ reload?: () => void }>(() => ({}));
