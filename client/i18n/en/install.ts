import { defineStrings } from '@/i18n';

export const installStrings = defineStrings('install', {
  title: 'Install the app',
  reason: 'Open Schooldesk from its own icon, like any other app.',
  install: 'Install',
  decline: 'No thanks',
  steps: {
    apple: 'On an iPhone or iPad, tap the browser’s Share button, then Add to Home Screen.',
    other: 'Open the browser’s menu, then tap Install app or Add to Home screen.',
    signInAgain: 'You sign in once more there. Drafts and unsent changes stay in this browser.',
  },
  poster: {
    title: 'Poster',
    description: 'A QR code that opens the desk on a phone',
    print: 'Print',
    heading: 'Something broken?',
    lead: 'Scan this with your phone’s camera to tell {{name}}.',
    picture: 'QR code for {{url}}',
    workspace: 'Workspace address: {{address}}',
    keep: 'Sign in, then choose Install to keep it on your home screen.',
    local: 'Phones cannot reach {{url}}. Open the desk at the address that staff use, and print from there.',
  },
});
