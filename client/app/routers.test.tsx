import { CommonActions, findFocusedRoute, StackActions, StackRouter } from '@react-navigation/native';
import { leaveScreen, withHistory } from './routers';

const options = { routeNames: ['Main', 'Ticket', 'Users'], routeParamList: {}, routeGetIdList: {} };
const router = withHistory(['Dashboard', 'Tickets', 'More'])(StackRouter({}));

const { navigate, goBack } = CommonActions;
const filter = (name, params) => navigate(name, params, { merge: true });
const apply = (state, action) => router.getStateForAction(state, action, options);

/** Where the actions lead from the start, followed by each place that Back then passes through. */
function trail(actions, start = 'Dashboard') {
  const first = { routes: [{ name: 'Main', state: { routes: [{ name: start }] } }] };
  const places = [];
  for (let at = actions.reduce(apply, router.getRehydratedState(first, options)); at; at = apply(at, goBack())) {
    const { name, params } = findFocusedRoute(at);
    places.push([name, ...Object.values(params ?? {})].join(' ').trim());
  }
  return places;
}

test('Back undoes an opened record, a filter and a tab, one at a time', () => {
  const steps = [navigate('Tickets'), filter('Tickets', { view: 'mine' }), filter('Tickets', { selected: '1' })];
  expect(trail(steps)).toEqual(['Tickets mine 1', 'Tickets mine', 'Tickets', 'Dashboard']);
});

test('choosing what is already shown is no step', () => {
  const steps = [navigate('Tickets', { view: 'mine' }), filter('Tickets', { view: 'mine', q: undefined })];
  expect(trail(steps)).toEqual(['Tickets mine', 'Dashboard']);
});

test('a second record opens over the first, and the same record opens once', () => {
  const steps = ['1', '2', '2'].map((id) => navigate('Ticket', { id }));
  expect(trail(steps)).toEqual(['Ticket 2', 'Ticket 1', 'Dashboard']);
});

test('Back returns to a screen that was left through the menu, but not to a form that was sent', () => {
  expect(trail([navigate('Users'), navigate('Tickets')])).toEqual(['Tickets', 'Users', 'Dashboard']);
  expect(trail([navigate('Users'), StackActions.popTo('Tickets')])).toEqual(['Tickets', 'Dashboard']);
});

test.each(['Users', 'Tickets'])('the back arrow leaves %s with its filters', (name) => {
  const steps = [navigate('More'), navigate(name), filter(name, { a: '1' }), filter(name, { a: '2' })];
  expect(trail([...steps, leaveScreen('Dashboard')])).toEqual(['More', 'Dashboard']);
});

test('after a cold link the back arrow opens the parent', () => {
  expect(trail([leaveScreen('More')], 'Tickets')).toEqual(['More']);
});
