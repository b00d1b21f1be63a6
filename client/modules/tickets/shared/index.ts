export type { Named, StatusWish } from './changes';
export { PRIORITY_LOOKS, priorityLabel, STATUS_LOOKS, statusLabel, ticketName, ticketPath } from './looks';
export { PendingMark, PriorityMark, StatusPill } from './marks';
export type { Shown } from './overlay';
export { AssigneePicker, MovePicker, PriorityPicker } from './pickers';
export { useQueueNames, useWorkedQueues } from './queues';
export { SavedReplyPicker } from './SavedReplyPicker';
export { useShownTickets, useUnsentTickets } from './useShownTickets';
export { type Stored, useTicketActions } from './useTicketActions';
