import type { Access } from '@schooldesk/contract/permissions';
import type { ComponentType } from 'react';
import type { IconName } from '@/common/components/Icon';

/** Each screen's name and params. A feature adds its own by declaration merging. Params come from URLs: use strings. */
export interface ScreenParams {
  More: undefined;
  NotFound: undefined;
}

export type ScreenName = keyof ScreenParams;

export type ScreenEntry = {
  name: ScreenName;
  /** Without a leading slash, such as `tickets/:id`. Other params go in the query. */
  path: string;
  component: ComponentType;
  access?: Access;
  /** Defaults to `signedIn`. */
  session?: 'signedIn' | 'signedOut' | 'either';
  /** A main screen keeps the tab bar and stays mounted. Any other is pushed over it, with a back arrow. */
  main?: boolean;
  /** The screen underneath after a cold link. Its menu entry stays highlighted. */
  parent?: ScreenName;
  /** For a main screen with a detail pane: while this param is set, a phone hides the tab bar. */
  detailParam?: string;
};

/**
 * `top`, `work`, `oversight` and `footer` are the sidebar's groups. Settings and Administration list their own entries.
 */
export type Placement = 'top' | 'work' | 'oversight' | 'footer' | 'settings' | AdminGroup;

export type AdminGroup = 'adminDistrict' | 'adminWork' | 'adminPeople' | 'adminSystem';

export type MenuEntry = {
  screen: ScreenName;
  label: string;
  /** The second line in the More, Settings and Administration lists. */
  description?: string;
  /** An outline icon. The active entry shows its filled twin. */
  icon: IconName;
  placement: Placement;
  /** Also a bottom tab on phones. Other sidebar entries are listed under More. */
  tab?: boolean;
  order: number;
  /** Applies on top of the screen's own access. */
  access?: Access;
  useBadge?: () => number | undefined;
  /** Where `useBadge` stops counting, if it does. */
  badgeStopsAt?: number;
};

export type Slot<Props = object> = { key: string; component: ComponentType<Props>; access?: Access; order?: number };

export type StatusItemProps = { placement: 'header' | 'sidebar' | 'rail' };

/** In this order down a phone. On a larger screen the lists stand beside the cards. A lead may draw nothing. */
export type Widget = Slot & { size: 'lead' | 'tile' | 'list' | 'card' };

/** All that a feature adds to the app. */
export type Feature = {
  screens?: ScreenEntry[];
  menu?: MenuEntry[];
  /** Icon buttons above the title of main screens, on phones. */
  headerActions?: Slot[];
  /** Shown on every screen: in the header on phones, in the sidebar's footer on wide screens. */
  statusItems?: Slot<StatusItemProps>[];
  /** Under the header on phones, across the top on wide screens. */
  banners?: Slot[];
  widgets?: Widget[];
  /** Mounted once while signed in. */
  background?: Slot[];
};
