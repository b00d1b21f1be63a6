import fc from 'fast-check';
import { FATES, type Fate } from './network';

const weighted = <Value>(...choices: [number, fc.Arbitrary<Value>][]) =>
  fc.oneof(...choices.map(([weight, arbitrary]) => ({ weight, arbitrary })));

const choice = fc.nat(5);
const device = fc.nat(1);
const rarely = weighted([4, fc.constant(false)], [1, fc.constant(true)]);
const fate = weighted<Fate>(
  [5, fc.constant('answered')],
  [3, fc.constantFrom('answerLost', 'delayed')],
  [1, fc.constantFrom(...FATES)],
);

const step = <Name extends string, Fields extends object>(
  name: Name,
  fields: { [Key in keyof Fields]: fc.Arbitrary<Fields[Key]> },
) => fc.record(fields, { noNullPrototype: true }).map((values) => ({ do: name, ...(values as Fields) }));

const what = weighted(
  [4, fc.constant('priority')],
  [4, fc.constant('status')],
  [2, fc.constantFrom('assignee', 'queue')],
  [3, fc.constantFrom('reply', 'note', 'time', 'create')],
);

const steps = [
  [14, step('write', { device, tab: fc.nat(1), what, choice, onNewest: rarely, doubleTap: rarely })],
  [16, step('carry', { choice, fate })],
  [5, step('look', { device })],
  [5, step('decide', { device, reapply: fc.boolean() })],
  [4, step('wait', { device, clockJump: fc.constantFrom(0, -86_400_000) })],
  [2, step('straggle', { choice })],
  [3, step('heal', { device })],
  [2, step('close', {})],
  [1, step('requesterReplies', {})],
  [1, step('crash', { device, after: fc.nat(8) })],
  [1, step('expire', {})],
  [1, step('switch', { device })],
] as const;

export type Step = (typeof steps)[number][1] extends fc.Arbitrary<infer Value> ? Value : never;

export const stories = fc.array(weighted(...(steps as unknown as [number, fc.Arbitrary<Step>][])), {
  minLength: 5,
  maxLength: 60,
  size: 'max',
});
