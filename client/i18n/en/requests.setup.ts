import { defineStrings } from '@/i18n';

/** The workflow editor's sections on the form and on other queues. */
export const setupStrings = defineStrings('requestSetup', {
  done: 'Done',
  kinds: 'Only for',
  everyKind: 'Every kind',
  moveUp: 'Move up: {{name}}',
  removeTitle: 'Remove “{{name}}”?',
  form: {
    title: 'Form',
    askers: 'Who may ask',
    askersHint: 'Only this team and admins see the form.',
    everyone: 'Everyone',
    deletedTeam: 'Only admins, since its team was deleted',
  },
  question: {
    add: 'Add a question',
    label: 'Question',
    example: 'Budget code',
    type: 'Answer',
    types: { text: 'Text', number: 'Number', date: 'Date', choice: 'Choice', yes_no: 'Yes or no' },
    choices: 'Choices',
    choicesHint: 'One choice a line.',
    multiple: 'Several can be chosen',
    required: 'Required',
    remove: 'Remove question',
    removeMessage: 'Requests that answered it keep it.',
  },
  work: {
    add: 'Add work for another queue',
    title: 'Work for another queue',
    queue: 'Queue',
    steps: 'Steps',
    stepsHint: 'One step a line.',
    stepCount_one: '{{count}} step',
    stepCount_other: '{{count}} steps',
    remove: 'Remove this work',
    removeMessage: 'Tickets that it has opened stay.',
  },
});
