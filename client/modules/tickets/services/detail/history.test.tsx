import { describeChanges } from './history';

const move = (from, to, automatic) => ({ field: 'status', from, to, automatic, byId: 'taylor', byName: 'Taylor Kim' });

test('a line names whoever chose any of its changes, and nobody for those that only followed', () => {
  const opened = move('new', 'open', true);
  expect(describeChanges([opened])).toBe('New to Open');
  expect(describeChanges([opened, move('open', 'pending', false)])).toBe('Taylor Kim: New to Open · Open to Pending');
});
