import { defineStrings } from '@/i18n';

export const ticketPeopleStrings = defineStrings('tickets.people', {
  followers: {
    title: 'Followers',
    one: '{{name}} follows',
    you: 'You follow',
    several: '{{count}} followers',
    about:
      'Followers read this ticket, answer and hear of it, as its requester does. Following gives no right to notes.',
    ofRequest: 'It comes from a request, so only colleagues who can see that request may follow it.',
    full: 'A ticket takes up to {{count}} followers.',
    add: 'Add a colleague',
    search: 'Type a colleague’s name.',
    noMatch: 'Nobody else with an account has that name.',
    follow: 'Follow this ticket',
    stop: 'Stop following',
    stopTitle: 'Stop following {{ticket}}?',
    stopMessage: 'You will no longer see it, unless someone adds you again.',
    remove: 'Remove {{name}}',
    deactivated: 'Deactivated',
    waiting: 'Not sent yet',
    added: '{{name}} now follows {{ticket}}',
    removed: '{{name}} no longer follows {{ticket}}',
    addedSelf: 'You now follow {{ticket}}',
    removedSelf: 'You no longer follow {{ticket}}',
    unsentAdd: 'Adding {{name}} as a follower of {{ticket}}',
    unsentRemove: 'Removing {{name}} as a follower of {{ticket}}',
  },
  mentions: {
    suggest: 'Name {{name}}',
    named: 'Notifies {{names}}',
    nobody: 'You can name only colleagues who work this queue.',
  },
  correct: {
    loses: '{{name}} will no longer see this ticket, unless they work its queue.',
    nobody: 'Nobody in particular',
    search: 'Type a name or an ID.',
    noMatch: 'Nobody matches.',
  },
});
