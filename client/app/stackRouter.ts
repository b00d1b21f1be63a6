import {
  StackActions,
  type NavigationAction,
  type ParamListBase,
  type Router,
  type StackNavigationState,
} from '@react-navigation/native';
import { isEqual } from 'es-toolkit/predicate';
import { MAIN } from './routes';

type State = StackNavigationState<ParamListBase>;

const OPENING_ACTIONS = ['NAVIGATE', 'PUSH', 'REPLACE', 'POP_TO'];

/** Lets any screen open a main screen by its bare name, although that lives in the nested tab navigator. */
export function reachMainScreens(isMain: (name: string) => boolean) {
  return <Action extends NavigationAction>(stack: Router<State, Action>): Partial<Router<State, Action>> => ({
    getStateForAction(state, action, options) {
      const { name = '', params, merge }: { name?: string; params?: object; merge?: boolean } = action.payload ?? {};
      const opensMain = OPENING_ACTIONS.includes(action.type) && isMain(name);
      // Opening one record from another of its kind gets a screen of its own, not the first one's state.
      const current = state.routes[state.index];
      const opensSibling =
        action.type === 'NAVIGATE' && !merge && current?.name === name && !isEqual(current.params, params);
      const redirected = opensMain
        ? StackActions.popTo(MAIN, { screen: name, params, merge })
        : opensSibling
          ? StackActions.push(name, params)
          : action;
      const next = stack.getStateForAction(state, redirected as Action, options);
      if (!next || next === state || next.stale !== false || action.type === 'RESET') return next;

      // The browser's history follows the length of `history`. Leaving a pushed screen through the menu shortens the
      // stack but is a step forward, so it counts as growth and Back returns to that screen. It counts as two, since
      // the library undoes a growth of one by popping, rather than by restoring the earlier state.
      const growth = next.routes.length - state.routes.length;
      const steps = opensMain && action.type === 'NAVIGATE' && growth < 0 ? 2 : growth;
      const length = (state.history ?? state.routes).length + steps;
      return { ...next, history: Array.from({ length }, (_, index) => index) };
    },
  });
}
