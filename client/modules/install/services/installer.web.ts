import { create } from 'zustand';
import type { Installer } from './installer';

/** Chromium's offer, which can be shown once. */
type Offer = Event & { prompt(): Promise<unknown> };

const useBrowser = create<{ offer?: Offer; installed: boolean }>(() => ({
  // `app/prepare.ts` keeps an offer that came before this code did.
  offer: (window as { installOffer?: Offer }).installOffer,
  installed: window.matchMedia('(display-mode: standalone)').matches,
}));
window.addEventListener('beforeinstallprompt', (offer) => useBrowser.setState({ offer: offer as Offer }));
window.addEventListener('appinstalled', () => useBrowser.setState({ installed: true }));

const handheld = window.matchMedia('(pointer: coarse)').matches;
const maker = 'standalone' in navigator ? 'apple' : 'other';

export function useInstaller(): Installer | undefined {
  const { offer, installed } = useBrowser();
  if (installed || (!offer && !handheld)) return undefined;
  if (!offer) return { handheld, maker };
  const prompt = () => {
    useBrowser.setState({ offer: undefined });
    return offer.prompt();
  };
  return { handheld, maker, prompt };
}
