import { expect, test } from 'vitest';
import { overlaySteps } from './steps';

const add = (id) => ({ endpoint: 'POST /tickets/:id/steps', body: { id, label: id } });
const tick = (stepId) => ({ endpoint: 'PUT /tickets/:id/steps/:stepId', params: { stepId }, body: { done: true } });
const remove = (stepId) => ({ endpoint: 'DELETE /tickets/:id/steps/:stepId', params: { stepId } });

test('unsent changes show the same steps, whether or not the server has them yet', () => {
  const pending = [add('b'), tick('b'), remove('a'), tick('a'), add('c')];
  const shown = overlaySteps([{ id: 'a', label: 'a', done: false }], pending);
  expect(shown).toEqual([
    { id: 'b', label: 'b', done: true },
    { id: 'c', label: 'c', done: false },
  ]);
  expect(overlaySteps(shown, pending)).toEqual(shown);
});
