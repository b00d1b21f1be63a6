import { defineStrings } from '@/i18n';

export const stepStrings = defineStrings('tickets.steps', {
  title: 'Steps',
  progress: '{{done}} of {{total}} done',
  done: 'Done',
  open: 'Not done',
  edit: 'Add or remove steps',
  new: 'New steps',
  hint: {
    private: 'One step a line. The requester does not see them.',
    shared: 'One step a line. Everyone who sees the request sees them.',
  },
  remove: 'Remove “{{label}}”',
  unsent: {
    add: 'New step on {{ticket}}',
    tick: 'Step ticked on {{ticket}}',
    untick: 'Step unticked on {{ticket}}',
    remove: 'Step removed from {{ticket}}',
  },
});
