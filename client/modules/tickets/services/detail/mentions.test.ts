import { expect, test } from 'vitest';
import { completionsOf } from './mentions';

const TEAM = [
  { id: '1', name: 'Robin Ames', email: 'robin@school.example' },
  { id: '2', name: 'Alex Morgan', email: 'alex@school.example' },
];

test.each([
  ['Ask @', ['Ask @Robin Ames ', 'Ask @Alex Morgan ']],
  ['Ask @am', ['Ask @Robin Ames ']],
  ['Ask @Robin A', ['Ask @Robin Ames ']],
  ['Ask @priya', []],
  ['Ask @Robin Ames ', undefined],
  ['Meet @ noon', undefined],
  ['Write to vendor@a', undefined],
])('"%s" completes to %j', (note, completed) => {
  expect(completionsOf(note, TEAM)?.map((each) => each.note)).toEqual(completed);
});
