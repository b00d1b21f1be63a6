import { defineStrings } from '@/i18n';

export const licenseStrings = defineStrings('licenses', {
  title: 'Licenses',
  add: 'Add a license',
  edit: 'Edit license',
  empty: 'No licenses yet',
  emptyHint: 'Track seats and renewal dates, so that nothing lapses in the middle of a term.',
  seats: '{{used}} of {{total}} seats used',
  expires: 'Expires {{date}}',
  expired: 'Expired {{date}}',
  badge: { expired: 'Expired', expiringSoon: 'Expiring soon', overAllocation: 'Over allocation' },
  product: 'Product',
  seatsTotal: 'Seats bought',
  seatsUsed: 'Seats used',
  expiresOn: 'Expiry date',
  remove: 'Remove license',
  removeTitle: 'Remove {{product}}?',
  removeMessage: 'Its seats and expiry date will no longer be tracked.',
});
