import type { Step } from '@schooldesk/contract/tickets/steps';
import type { ItemOf } from '@/sync';

export const STEP_WRITES = [
  'POST /tickets/:id/steps',
  'PUT /tickets/:id/steps/:stepId',
  'DELETE /tickets/:id/steps/:stepId',
] as const;

type StepWrite = ItemOf<(typeof STEP_WRITES)[number]>;

function after(steps: readonly Step[], write: StepWrite): readonly Step[] {
  const isMeant = ({ id }: Step) => id === write.params?.stepId;
  switch (write.endpoint) {
    case 'POST /tickets/:id/steps': {
      const { id = write.id, label } = write.body;
      return steps.some((step) => step.id === id) ? steps : [...steps, { id, label, done: false }];
    }
    case 'PUT /tickets/:id/steps/:stepId':
      return steps.map((step) => (isMeant(step) ? { ...step, done: write.body.done } : step));
    case 'DELETE /tickets/:id/steps/:stepId':
      return steps.filter((step) => !isMeant(step));
  }
}

/** A ticket's steps as they will be once its pending writes have arrived. */
export const overlaySteps = (steps: readonly Step[], pending: readonly StepWrite[]) => pending.reduce(after, steps);
