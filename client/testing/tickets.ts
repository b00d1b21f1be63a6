import type { TicketDetail } from '@schooldesk/contract/tickets/schemas';

const OPENED = '2027-01-04T14:00:00.000Z';

/** An open ticket with an empty thread, as someone who works it reads it. */
export function ticketWith(fields: Partial<TicketDetail> = {}): TicketDetail {
  return {
    id: 'ticket',
    number: 1286,
    queueId: 'it',
    queueName: 'IT Support',
    subject: 'Projector dead Rm 12',
    description: 'No picture since first period.',
    priority: 'normal',
    status: 'open',
    assigneeId: null,
    assigneeName: null,
    requesterId: 'marisol',
    requesterName: 'Marisol Ortiz',
    requesterPersonId: null,
    openedByName: null,
    assetId: null,
    asset: null,
    personId: null,
    person: null,
    location: null,
    requestId: null,
    createdAt: OPENED,
    updatedAt: OPENED,
    dueAt: null,
    totalMinutes: 0,
    version: 3,
    canWork: true,
    isDuplicate: false,
    links: [],
    messages: [],
    attachments: [],
    timeEntries: [],
    statusChanges: [],
    ...fields,
  };
}
