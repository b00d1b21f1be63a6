import {
  CommonActions,
  findFocusedRoute,
  StackActions,
  TabRouter,
  type NavigationAction,
  type NavigationState,
  type ParamListBase,
  type Router,
  type StackActionType,
  type StackNavigationState,
  type TabNavigationState,
} from '@react-navigation/native';
import { omitBy } from 'es-toolkit/object/omitBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { isUndefined } from 'es-toolkit/predicate/isUndefined';
import { MAIN } from './routes';

type State = StackNavigationState<ParamListBase>;
type TabsState = TabNavigationState<ParamListBase>;
type Action = StackActionType | CommonActions.Action;
type Options = Parameters<Router<State, Action>['getStateForAction']>[2];

/** The screens as they stood, with the tab that was showing. */
type Visit = State['routes'];

/** The back arrow. It passes over the filters chosen on this screen, and opens `name` if nothing came before. */
export const leaveScreen = (name: string) => ({ type: 'LEAVE', payload: { name } }) as const;

const visitsOf = (state: State) => (state.history ?? []) as Visit[];

function placeOf(routes: Visit) {
  const { key, params } = findFocusedRoute({ routes, index: routes.length - 1 }) as Visit[number];
  return { key, params: omitBy({ ...params } as Record<string, unknown>, isUndefined) };
}

function returnTo(state: State, position: number): State | null {
  const visits = visitsOf(state);
  const routes = visits[position]?.filter(({ name }) => state.routeNames.includes(name));
  return routes?.length ? { ...state, routes, index: routes.length - 1, history: visits.slice(0, position) } : null;
}

/** The visits that remain once `next` has replaced `state`. */
function visitsAfter(state: State, next: State, opensAnother: boolean): Visit[] {
  const visits = visitsOf(state);
  if (opensAnother) return isEqual(placeOf(state.routes), placeOf(next.routes)) ? visits : [...visits, state.routes];
  if (next.index >= state.index) return visits;
  const revealed = visits.findLastIndex((routes) => routes.at(-1)?.key === next.routes.at(-1)?.key);
  return visits.slice(0, Math.max(revealed, 0));
}

const tabs = TabRouter({ backBehavior: 'none' });
const tabOptions = (routeNames: string[]) => ({ routeNames, routeParamList: {}, routeGetIdList: {} });

/** Shows a main screen and closes those above it. Null for any other screen. */
function openTab(state: State, payload: { name: string; params?: object; merge?: boolean }): State | null {
  const [main] = state.routes;
  const shown = main?.state as TabsState | undefined;
  if (!main || !shown) return null;
  const opened = tabs.getStateForAction(shown, { type: 'NAVIGATE', payload }, tabOptions(shown.routeNames));
  return opened && { ...state, index: 0, routes: [{ ...main, state: opened }] };
}

/**
 * The app's one history, for Back in a browser and on Android. Each `navigate` that leads somewhere else is a step,
 * whether to a screen, a tab or other params; `setParams` and `replace` are not.
 */
export function withHistory(mainScreens: string[]) {
  // The navigator's type leaves its actions open, while this router has to name the stack's own.
  return <Open extends NavigationAction>(stack: Router<State, Open>) =>
    extendStack(stack as unknown as Router<State, Action>, mainScreens) as Partial<Router<State, Open>>;
}

function extendStack(stack: Router<State, Action>, mainScreens: string[]) {
  function getStateForAction(state: State, action: Action | ReturnType<typeof leaveScreen>, options: Options) {
    const { type } = action;
    const visits = visitsOf(state);
    if (type === 'GO_BACK' && visits.length > 0) return returnTo(state, visits.length - 1);
    if (type === 'LEAVE') return leave(state, action.payload.name, options);

    const opens = type === 'NAVIGATE' || type === 'PUSH' || type === 'REPLACE' || type === 'POP_TO';
    const atTab = opens && openTab(state, action.payload);
    if (atTab) return type === 'NAVIGATE' ? { ...atTab, history: visitsAfter(state, atTab, true) } : atTab;

    // Opening one record from another of its kind gets a screen of its own, not the first one's state.
    const current = state.routes[state.index];
    const sibling =
      type === 'NAVIGATE' &&
      !action.payload.merge &&
      current?.name === action.payload.name &&
      !isEqual(current.params, action.payload.params);
    const next = stack.getStateForAction(
      state,
      sibling ? StackActions.push(action.payload.name, action.payload.params) : action,
      options,
    );
    if (!next || next === state || next.stale !== false || type === 'RESET') return next;
    const forward = (type === 'NAVIGATE' || type === 'PUSH') && next.index >= state.index;
    return { ...next, history: visitsAfter(state, next, forward) };
  }

  function leave(state: State, fallback: string, options: Options): ReturnType<typeof stack.getStateForAction> {
    if (state.index > 0) return getStateForAction(state, StackActions.pop(), options);
    const { key } = placeOf(state.routes);
    const elsewhere = visitsOf(state).findLastIndex((routes) => placeOf(routes).key !== key);
    return returnTo(state, elsewhere) ?? getStateForAction(state, StackActions.replace(fallback), options);
  }

  return {
    getStateForAction,
    // A visit holds the keys of the tabs from the start, or returning to it would mount their screens anew.
    getRehydratedState(...[partial, options]: Parameters<typeof stack.getRehydratedState>): State {
      const state = stack.getRehydratedState(partial, options);
      if (state === partial) return state;
      const tabsOf = (given: unknown) => tabs.getRehydratedState(given as TabsState, tabOptions(mainScreens));
      const routes = state.routes.map((route) =>
        route.name === MAIN ? { ...route, state: tabsOf(route.state) } : route,
      );
      return { ...state, routes, history: [] };
    },
  };
}

/** The tabs pass `navigate` up to the stack, which keeps the history. */
export const withoutHistory = <Tabs extends NavigationState, TabAction extends NavigationAction>(
  router: Router<Tabs, TabAction>,
): Partial<Router<Tabs, TabAction>> => ({
  getStateForAction: (state, action, options) =>
    action.type === 'NAVIGATE' ? null : router.getStateForAction(state, action, options),
});
