import { employeeChange, studentChange } from './changes';
import type { RequestDefinition } from './definition';

const equipment: RequestDefinition = {
  label: 'Equipment',
  description: 'Devices and accessories for you or your room',
  icon: 'laptop-outline',
  queueKind: 'it',
  fields: [
    {
      path: 'item',
      label: 'Item',
      icon: 'laptop-outline',
      control: 'line',
      suggests: 'models',
      whenMissing: 'Say what you need.',
    },
    {
      path: 'quantity',
      label: 'Quantity',
      icon: 'layers-outline',
      control: 'quantity',
      whenMissing: 'Enter a whole number, 1 or more.',
    },
    { path: 'cost', label: 'Total cost', icon: 'cash-outline', control: 'money' },
    {
      path: 'reason',
      label: 'Reason',
      icon: 'document-text-outline',
      control: 'paragraph',
      whenMissing: 'Say what it is for.',
    },
  ],
  alikeBy: ['item'],
  headline: ({ item, quantity }) => (quantity === 1 ? String(item) : `${quantity} × ${String(item)}`),
  steps: ['Take from spares, or order', 'Set up and tag', 'Deliver'],
  handsOutAssets: true,
};

const facilities: RequestDefinition = {
  label: 'Facilities',
  description: 'Event set-ups, moves and projects, but not repairs',
  icon: 'construct-outline',
  queueKind: 'facilities',
  fields: [
    {
      path: 'location',
      label: 'Location',
      icon: 'location-outline',
      control: 'line',
      suggests: 'locations',
      whenMissing: 'Say where it is.',
    },
    {
      path: 'issue',
      label: 'Work needed',
      icon: 'construct-outline',
      control: 'paragraph',
      whenMissing: 'Say what you want set up or changed.',
    },
  ],
  alikeBy: ['location'],
  headline: ({ location }) => String(location),
  steps: ['Inspect', 'Do the work', 'Check with the requester'],
  asksForPhotos: true,
  mistakenForRepairs: true,
};

/** A new entry here is a new request type: its form, validation, summary, ticket and settings all follow. */
export const REQUEST_DEFINITIONS = {
  equipment,
  facilities,
  employee_change: employeeChange,
  student_change: studentChange,
};

export type RequestType = keyof typeof REQUEST_DEFINITIONS;
export const REQUEST_TYPES = Object.keys(REQUEST_DEFINITIONS) as [RequestType, ...RequestType[]];
