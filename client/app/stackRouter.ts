import {
  StackActions,
  type NavigationAction,
  type ParamListBase,
  type Router,
  type StackNavigationState,
} from '@react-navigation/native';
import { MAIN } from './routes';

type State = StackNavigationState<ParamListBase>;

const OPENING_ACTIONS = ['NAVIGATE', 'PUSH', 'REPLACE', 'POP_TO'];

/** Lets any screen open a main screen by its bare name, although that lives in the nested tab navigator. */
export function reachMainScreens(isMain: (name: string) => boolean) {
  return <Action extends NavigationAction>(stack: Router<State, Action>): Partial<Router<State, Action>> => ({
    getStateForAction(state, action, options) {
      const { name = '', params, merge }: { name?: string; params?: object; merge?: boolean } = action.payload ?? {};
      const opensMain = OPENING_ACTIONS.includes(action.type) && isMain(name);
      const redirected = opensMain ? (StackActions.popTo(MAIN, { screen: name, params, merge }) as Action) : action;
      const next = stack.getStateForAction(state, redirected, options);
      if (!next || next === state || next.stale !== false || action.type === 'RESET') return next;

      // The browser's history follows the length of `history`. Leaving a pushed screen through the menu shortens the
      // stack but is a step forward, so count it as one: Back then returns to that screen.
      const growth = next.routes.length - state.routes.length;
      const steps = opensMain && action.type === 'NAVIGATE' && growth < 0 ? 1 : growth;
      const length = (state.history ?? state.routes).length + steps;
      return { ...next, history: Array.from({ length }, (_, index) => index) };
    },
  });
}
