import { allows, type Access, type Viewer } from '@schooldesk/contract/permissions';
import { createContext, use } from 'react';
import type { Feature, MenuEntry, Placement, ScreenEntry } from './feature';

export type Registry = Required<Feature>;

/** Merges the features into one table, keeping only what the viewer may use. */
export function buildRegistry(features: Feature[], viewer: Viewer | null): Registry {
  const permitted = <Item extends { access?: Access; order?: number }>(
    pick: (feature: Feature) => Item[] | undefined,
  ) =>
    features
      .flatMap((feature) => pick(feature) ?? [])
      .filter(({ access }) => !access || (viewer !== null && allows(viewer, access)))
      .sort((a, b) => (a.order ?? 0) - (b.order ?? 0));

  const screens = permitted<ScreenEntry>((feature) => feature.screens).filter(
    ({ session = 'signedIn' }) => session !== (viewer ? 'signedOut' : 'signedIn'),
  );
  return {
    screens,
    menu: permitted((feature) => feature.menu).filter((entry) => screens.some(({ name }) => name === entry.screen)),
    headerActions: permitted((feature) => feature.headerActions),
    statusItems: permitted((feature) => feature.statusItems),
    banners: permitted((feature) => feature.banners),
    widgets: permitted((feature) => feature.widgets),
    background: permitted((feature) => feature.background),
  };
}

export const RegistryContext = createContext<Registry>(buildRegistry([], null));

export function useRegistry(): Registry {
  return use(RegistryContext);
}

export function useMenu(placement: Placement): MenuEntry[] {
  return useRegistry().menu.filter((entry) => entry.placement === placement);
}
