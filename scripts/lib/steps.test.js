import { beforeEach, expect, test, vi } from 'vitest';
import { ScriptError } from './run.js';
import { runSteps } from './steps.js';

beforeEach(() => {
  for (const level of ['log', 'error']) vi.spyOn(console, level).mockImplementation(() => undefined);
});

test('a step waits for one in another queue that it needs, and the others do not', async () => {
  const ended = [];
  const step = (name, { needs, pause } = {}) => [name, { needs, work: async () => (await pause, ended.push(name)) }];

  const failed = await runSteps([
    { steps: [step('build', { pause: new Promise(setImmediate) }), step('lint')], atOnce: 2 },
    { steps: [step('browser', { needs: ['build'] })], atOnce: 1 },
  ]);

  expect([failed, ended]).toEqual([[], ['lint', 'build', 'browser']]);
});

test('a failure fails the steps that need it, and the rest still run', async () => {
  const [browser, lint] = [vi.fn(), vi.fn()];
  const steps = {
    build: { work: () => Promise.reject(new ScriptError('No.')) },
    browser: { work: browser, needs: ['build'] },
    lint: { work: lint },
  };

  expect(await runSteps([{ steps: Object.entries(steps), atOnce: 1 }])).toEqual(['build', 'browser']);
  expect(browser).not.toHaveBeenCalled();
  expect(lint).toHaveBeenCalledOnce();
});
