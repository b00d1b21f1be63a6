import { CommonActions, StackRouter } from '@react-navigation/native';
import { reachMainScreens } from './stackRouter';

const options = { routeNames: ['Main', 'Ticket'], routeParamList: {}, routeGetIdList: {} };
const stack = StackRouter({});
const router = reachMainScreens((name) => name === 'Tickets')(stack);

function routesAfter(...targets) {
  const navigate = (state, [name, params]) =>
    router.getStateForAction(state, CommonActions.navigate(name, params), options);
  return targets.reduce(navigate, stack.getInitialState(options)).routes;
}

test('a second record opens over the first, and the same record opens once', () => {
  const routes = routesAfter(['Ticket', { id: '1' }], ['Ticket', { id: '2' }], ['Ticket', { id: '2' }]);
  expect(routes.map(({ params }) => params?.id)).toEqual([undefined, '1', '2']);
});

test('a pushed screen reaches a main screen by its name', () => {
  expect(routesAfter(['Ticket', { id: '1' }], ['Tickets', { view: 'mine' }])).toMatchObject([
    { name: 'Main', params: { screen: 'Tickets', params: { view: 'mine' } } },
  ]);
});
