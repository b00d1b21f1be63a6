import { defineStrings } from '@/i18n';

export const lookupStrings = defineStrings('lookup', {
  title: 'Lookup',
  search: 'Search assets and people',
  searchHint: 'Tag, serial, name or ID',
  assets: 'Assets',
  people: 'People',
  add: 'Add',
  found_one: '{{count}} match',
  found_other: '{{count}} matches',
  more: 'Only the best {{count}} are shown. Type more to narrow them.',
  savedOnly: 'Searching saved assets and the people you have opened.',
  savedInPart: 'Only some assets fit on this device. Reconnect to search them all.',
  noMatch: {
    title: 'Nothing matches “{{query}}”',
    message: 'Try scanning the barcode, or check the tag.',
  },
  start: {
    title: 'Find an asset or a person',
    message: 'Type any part of a tag, serial, name, email or ID, or scan a barcode.',
  },
  showMore: 'Show more',
  notSaved: 'Not saved on this device.',
  newTicket: 'New ticket for this',
  tickets: {
    linked: 'Linked tickets',
    open: 'Open tickets',
    none: 'No tickets.',
  },
});
