import { ticketWith } from '@/testing/tickets';
import { detailEdits, detailsForm, detailsOf } from './details';

const ticket = ticketWith({ location: 'Room 12', dueAt: new Date(2027, 0, 5, 15, 0, 42).toISOString() });
const names = { school: (id) => id && `School ${id}`, category: (id) => id && `Category ${id}` };
const editsAfter = (typed) => detailEdits(ticket, detailsForm.parse({ ...detailsOf(ticket), ...typed }), null, names);

test('only the fields that were altered are sent', () => {
  expect(editsAfter({})).toEqual([]);
  expect(editsAfter({ location: ' ', dueDate: '' })).toEqual([
    { field: 'location', to: null },
    { field: 'dueAt', to: null },
  ]);
});

test('a new school or category carries its name, for the history line that waits', () => {
  expect(editsAfter({ schoolId: 'a', categoryId: 'b' })).toEqual([
    { field: 'category', to: 'b', shown: { fromName: null, toName: 'Category b' } },
    { field: 'school', to: 'a', shown: { fromName: null, toName: 'School a' } },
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
