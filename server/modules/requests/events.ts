import type { RequestRow } from './schema';

type Request = Pick<RequestRow, 'id' | 'type' | 'status' | 'requesterId' | 'approverId' | 'linkedTicketId'>;

// `request` is as it was before the event. `deciderIds` are those for whom it was last waiting.
declare module '../../platform/change' {
  interface Events {
    /** On submission, and when a change of access or of the workflow alters for whom the request waits. */
    'request.decidersChanged': { request: Request; added: string[]; removed: string[]; remaining: number };
    'request.decided': { request: Request; decision: 'approved' | 'rejected'; deciderIds: string[] };
    'request.cancelled': { request: Request; deciderIds: string[] };
    'request.commented': { request: Request; commentId: string; deciderIds: string[] };
    'request.started': { request: Request };
    'request.finished': { request: Request; carriedOut: boolean; leaverStillActive: boolean };
    'request.reopened': { request: Request };
  }
}
