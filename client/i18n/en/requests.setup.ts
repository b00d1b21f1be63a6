import { defineStrings } from '@/i18n';

/** The workflow editor's sections on the form and on other queues. */
export const setupStrings = defineStrings('requestSetup', {
  done: 'Done',
  kinds: 'Only for',
  everyKind: 'Every kind',
  moveUp: 'Move up: {{name}}',
  removeTitle: 'Remove “{{name}}”?',
  removeMessage: 'Requests under way keep it.',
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
    types: { text: 'Text', number: 'Number', date: 'Date', choice: 'One choice', yes_no: 'Yes or no' },
    choices: 'Choices',
    choicesHint: 'One choice a line.',
    required: 'Required',
    remove: 'Remove question',
  },
});
