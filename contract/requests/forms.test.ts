import { afterEach, describe, expect, test, vi } from 'vitest';
import { TICKET_LIMITS } from '../tickets/rules';
import { areAlike, fieldsOf, summaryOf, ticketTextOf } from './answers';
import { REQUEST_DEFINITIONS, REQUEST_TYPES } from './catalog';
import { formSchema } from './forms';
import { newRequestInput, workflowForm } from './inputs';
import { REQUEST_LIMITS } from './rules';
import { newQuestionKey } from './setup';

const VARIANTS = REQUEST_TYPES.flatMap((type) =>
  Object.keys(REQUEST_DEFINITIONS[type].kinds ?? { '': null }).map((kind) => [type, kind || undefined]),
);
const longest = 'x'.repeat(REQUEST_LIMITS.line);
const EVERY_ANSWER = {
  ...{ item: longest, quantity: REQUEST_LIMITS.quantity, reason: 'Why', location: longest, issue: 'What' },
  ...{ cost: 1200, personId: 'p1', newPersonName: 'Ana Rivera', effectiveDate: '2027-03-01' },
  details: { newName: 'Ana Soto', newLocation: 'Annex', role: 'Aide', note: 'Ana starts late' },
};
const complaints = (type, typed) =>
  formSchema(type)
    .safeParse(typed)
    .error.issues.map(({ path }) => path.join('.'));

describe.each(VARIANTS)('the form of %s %s', (type, changeKind) => {
  const fields = fieldsOf({ type, formData: { changeKind } });

  test('complains at each required field that is empty', () => {
    const required = fields.filter(({ whenMissing, path }) => whenMissing && path !== 'changeKind');
    expect(complaints(type, { changeKind }).sort()).toEqual(required.map(({ path }) => path).sort());
  });

  test('sends only its own answers, which the API takes and the summary shows', () => {
    const formData = formSchema(type).parse({ ...EVERY_ANSWER, changeKind });
    expect(newRequestInput.parse({ type, formData }).formData).toEqual(formData);
    const filled = { type, formData, person: { id: 'p1', name: 'Ana Rivera', externalId: '004217' } };
    expect(summaryOf(filled).map(({ path }) => path)).toEqual(fields.map(({ path }) => path));
    expect(ticketTextOf(filled).subject).not.toContain('Ana');
    expect(ticketTextOf(filled).subject.length).toBeLessThanOrEqual(TICKET_LIMITS.subject);
  });
});

test('a change without a kind complains of all that is missing at once', () => {
  expect(complaints('student_change', {}).sort()).toEqual(['changeKind', 'effectiveDate', 'personId']);
});

afterEach(() => vi.unstubAllEnvs());

test.each(['America/Los_Angeles', 'Pacific/Auckland'])('2027-03-01 reads as March 1 in %s', (timeZone) => {
  vi.stubEnv('TZ', timeZone);
  expect(new Date('2027-03-01').getHours()).not.toBe(0);
  const form = { type: 'student_change', formData: { changeKind: 'withdrawal', effectiveDate: '2027-03-01' } };
  expect(ticketTextOf(form)).toEqual({
    subject: 'Student change: Withdrawal on Mar 1',
    description: 'Change: Withdrawal\nEffective date: Mon, Mar 1, 2027',
  });
});

test('requests are alike by what they are for, whatever the case, accents or other answers', () => {
  const at = (location, issue = 'Leak') => ({ type: 'facilities', formData: { location, issue } });
  const about = (personId, changeKind) => ({ type: 'student_change', formData: { personId, changeKind } });
  expect(areAlike(at('Cafétéria '), at('cafeteria', 'Door'))).toBe(true);
  expect(areAlike(at('Room 12'), at('Room 120'))).toBe(false);
  expect(areAlike(at(''), at(''))).toBe(false);
  expect(areAlike(about('a', 'transfer'), about('a', 'transfer'))).toBe(true);
  expect(areAlike(about('a', 'transfer'), about('b', 'transfer'))).toBe(false);
});

test("the workflow editor reads a step from each line, and complains at the kind's field", () => {
  const parse = (hire) => workflowForm.pick({ steps: true }).safeParse({ steps: { hire } });
  expect(parse(' Badge \n\nLaptop\n').data.steps).toEqual({ hire: ['Badge', 'Laptop'] });
  expect(parse('x'.repeat(TICKET_LIMITS.step + 1)).error.issues).toMatchObject([{ path: ['steps', 'hire'] }]);
});

test("the form insists on the kind's required questions, and takes No and 0 for answers", () => {
  const questions = [
    { key: 'keys', label: 'Needs keys', type: 'yes_no', required: true, kinds: ['hire'] },
    { key: 'rooms', label: 'Rooms', type: 'number', required: true },
    { key: 'born', label: 'Born', type: 'date' },
    { key: 'forward', label: 'Forward mail to', type: 'text', required: true, kinds: ['departure'] },
  ];
  const hire = { changeKind: 'hire', newPersonName: 'Ana', effectiveDate: '2027-03-01' };
  const parse = (answers) => formSchema('employee_change', questions).safeParse({ ...hire, answers });
  expect(parse().error.issues.map(({ path }) => path.join('.'))).toEqual(['answers.keys', 'answers.rooms']);
  const answers = { keys: false, rooms: 0, born: '1990-05-04' };
  expect(parse({ ...answers, forward: 'Typed for another kind' }).data).toEqual({ ...hire, answers });
});

test('a new question gets a key that reads like it, and is free', () => {
  const keys = ['Budget code?', 'Fund', '部門', 'Constructor'].map((label) => newQuestionKey(label, [{ key: 'fund' }]));
  expect(keys).toEqual(['budgetCode', 'fund2', expect.stringMatching(/^[a-z]\w*$/), 'question']);
});
