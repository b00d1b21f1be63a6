import { findFocusedRoute, getPathFromState, getStateFromPath, type InitialState } from '@react-navigation/native';
import type { ScreenEntry } from '@/common/navigation/feature';

/** The stack's first route, which holds the main screens as tabs. */
export const MAIN = 'Main';
export const HOME = 'Dashboard';
export const SIGN_IN = 'SignIn';
export const WORKSPACE_ENTRY = 'WorkspaceEntry';

export type ScreenRoute = { name: string; params?: object };

export type RouteTable = {
  /** Every screen that is loaded, permitted or not. */
  known: ScreenEntry[];
  /** The screens that the user can open now. */
  open: ScreenEntry[];
  signedIn: boolean;
  /** The dashboard when signed in; otherwise sign-in, or the workspace entry before it. */
  start: string;
};

const pathsOf = (screens: ScreenEntry[]) => ({
  screens: Object.fromEntries(screens.map(({ name, path }) => [name, path])),
});

export const screenNamed = (screens: ScreenEntry[], name: string | undefined) =>
  screens.find((screen) => screen.name === name);

export const isRootPath = (path: string) => /^\/?([?#]|$)/.test(path);

export function routeAt(path: string, screens: ScreenEntry[]): ScreenRoute | undefined {
  try {
    const route = findFocusedRoute(getStateFromPath(path.replace(/#.*/, ''), pathsOf(screens)) ?? { routes: [] });
    return route && { name: route.name, params: route.params };
  } catch {
    // Broken percent-encoding names no screen.
    return undefined;
  }
}

export function pathOf({ name, params }: ScreenRoute, screens: ScreenEntry[]): string {
  if (name === 'NotFound') return params && 'path' in params ? String(params.path) : '/not-found';
  return screenNamed(screens, name) ? getPathFromState({ routes: [{ name, params }] }, pathsOf(screens)) : '/';
}

/** The screen and its parents, outermost first. Parents share its params, so `tickets/:id/time` can go back to `:id`. */
function lineage(route: ScreenRoute, screens: ScreenEntry[]): ScreenRoute[] {
  const screen = screenNamed(screens, route.name);
  const parent = screen?.main ? undefined : screenNamed(screens, screen?.parent);
  if (!parent) return [route];
  const needed = [...parent.path.matchAll(/:(\w+)(\??)/g)]
    .filter(([, , optional]) => !optional)
    .map(([, name]) => name);
  const params = Object.entries(route.params ?? {}).filter(([name]) => needed.includes(name));
  if (params.length < needed.length) return [route];
  return [
    ...lineage({ name: parent.name, params: params.length ? Object.fromEntries(params) : undefined }, screens),
    route,
  ];
}

/** The names of a screen and of its parents, nearest first. */
export function sectionOf(name: string | undefined, screens: ScreenEntry[]): string[] {
  const screen = screenNamed(screens, name);
  return screen ? [screen.name, ...sectionOf(screen.parent, screens)] : [];
}

/** Whether a signed-out visitor has to sign in to see this path. */
export function needsSignIn(path: string, table: RouteTable): boolean {
  return !table.signedIn && !isRootPath(path) && !screenNamed(table.open, routeAt(path, table.known)?.name);
}

/** The navigation state for a URL, with something underneath for the back arrow to reveal. */
export function stateAt(path: string, table: RouteTable): InitialState {
  const { known, open, signedIn } = table;
  const start = { name: (screenNamed(open, table.start) ?? open.find(({ main }) => main))?.name ?? 'NotFound' };
  const asked = routeAt(path, known);
  const permitted = screenNamed(open, asked?.name) ? asked : undefined;

  if (!signedIn) {
    const shown = permitted ?? start;
    return { routes: [start.name, SIGN_IN, WORKSPACE_ENTRY].includes(shown.name) ? [shown] : [start, shown] };
  }
  const goesHome = isRootPath(path) || screenNamed(known, asked?.name)?.session === 'signedOut';
  const places = lineage(permitted ?? (goesHome ? start : { name: 'NotFound', params: { path } }), open);
  const [tab = start, ...pushed] = screenNamed(open, places[0]?.name)?.main ? places : [start, ...places];
  return { routes: [{ name: MAIN, state: { routes: [tab] } }, ...pushed] };
}

/** What Back passes through from a link to a record: its list, and any screens in between. */
export function pathsBehind(path: string, { open }: RouteTable): string[] {
  const route = routeAt(path, open);
  if (!route) return [];
  const { selected, ...list } = (route.params ?? {}) as { selected?: string };
  const behind = [...lineage(route, open).slice(0, -1), ...(selected ? [{ name: route.name, params: list }] : [])];
  return behind.map((place) => pathOf(place, open));
}
