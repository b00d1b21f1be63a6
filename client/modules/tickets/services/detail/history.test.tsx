import { describeChanges } from './history';

const move = (from, to, automatic) => ({ field: 'status', from, to, automatic, byId: 'taylor', byName: 'Taylor Kim' });

test('a routed ticket names its rule only to those who are given it', () => {
  const routed = { field: 'queue', from: null, to: 'it', toName: 'IT Support', automatic: true };
  expect(describeChanges([{ ...routed, rule: '2 (South)' }])).toBe('Sent to IT Support by rule 2 (South)');
  expect(describeChanges([routed])).toBe('Sent to IT Support');
});

test('a line names whoever chose any of its changes, and nobody for those that only followed', () => {
  const opened = move('new', 'open', true);
  expect(describeChanges([opened])).toBe('New to Open');
  expect(describeChanges([opened, move('open', 'pending', false)])).toBe('Taylor Kim: New to Open · Open to Pending');
});
