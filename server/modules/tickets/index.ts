export { assignTicket, delegateTicket, dropUnfitAssignee } from './assignment';
export { namedInNote, ticketSeenBy, workersOf } from './audience';
export { closeDueTickets } from './closing';
export { revokeDelegationsExcept, tieTicketToPerson } from './confidentiality';
export { readablePeople } from './correcting';
export { countTickets } from './counts/counts';
export { createTicket, insertTicket } from './create';
export { requestBehind } from './origin';
export { nextTicketNumber } from './numbering';
export { currentTicket, listMessages, readTicket, ticketInPath } from './detail';
export { setAlarms } from './due/alarms';
export { endOfSchoolDay, readCalendar, schoolDaysAfter } from './dueDates';
export { changeField } from './fieldChanges';
export { ticketFileRule } from './files';
export { dropFollower } from './followers/following';
export {
  compareImport,
  digestOf,
  type FormerMessage,
  type FormerPerson,
  type FormerTicket,
  minuteOf,
  storedImports,
  traceOf,
} from './imported/comparing';
export { findFormerNames, hasImportedTickets, hideFormerStudent } from './imported/formerNames';
export { saveFormerTickets } from './imported/saving';
export { listTickets } from './list';
export { postMessage } from './messages';
export { ticketToTime } from './movedAway';
export {
  findVisibleTicket,
  followersOf,
  refuseIfClosed,
  ticketRightsOf,
  ticketToWork,
  visibleTickets,
  whoSeesTicket,
  workedTickets,
} from './policy';
export { requireRecord } from './references';
export { createSavedReply } from './savedReplies';
export type { TicketRow } from './schema';
export { schoolHoursBetween } from './schoolTime';
export { rebuildTicketSearch } from './search/rebuild';
export { followRenames } from './search/renames';
export { tickStep } from './steps/changes';
export { listSteps } from './steps/list';
export { listTimeEntries, updateTotalMinutes } from './timeEntries';
export { followStandIns, passTicketsOn } from './standIns';
export { readTicketRow } from './store';
export { touchTicket } from './updates';
