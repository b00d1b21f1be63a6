import { ticketWith } from '@/testing/tickets';
import { detailEdits, detailsForm, detailsOf } from './details';

const ticket = ticketWith({ location: 'Room 12', dueAt: new Date(2027, 0, 5, 15, 0, 42).toISOString() });
const editsAfter = (typed) => detailEdits(ticket, detailsForm.parse({ ...detailsOf(ticket), ...typed }), null);

test('only the fields that were altered are sent', () => {
  expect(editsAfter({})).toEqual([]);
  expect(editsAfter({ location: ' ', dueDate: '' })).toEqual([
    { field: 'location', to: null },
    { field: 'dueAt', to: null },
  ]);
});

test.each([
  ['3:30 pm', 15, 30],
  ['15:30', 15, 30],
  ['09:05', 9, 5],
  ['9am', 9, 0],
  ['', 23, 59],
])('the due time "%s" is read on the clock of the device', (dueTime, hour, minute) => {
  expect(editsAfter({ dueTime })).toEqual([{ field: 'dueAt', to: new Date(2027, 0, 5, hour, minute).toISOString() }]);
});

test.each(['25:00', 'lunch', '3'])('the due time "%s" is refused at its field', (dueTime) => {
  expect(detailsForm.safeParse({ ...detailsOf(ticket), dueTime }).error.issues).toMatchObject([{ path: ['dueTime'] }]);
});
