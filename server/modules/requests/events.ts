import type { RequestRow } from './schema';

type Request = Pick<RequestRow, 'id' | 'type' | 'status' | 'requesterId' | 'approverId' | 'linkedTicketId'>;

// `request` is as it was before the event. `deciderIds` are those for whom it was last waiting.
declare module '../../platform/change' {
  interface Events {
    /** At the start of each stage, and when a change of access or an absence alters for whom the request waits. */
    'request.decidersChanged': {
      request: Request;
      added: string[];
      removed: string[];
      remaining: number;
      isNewTurn: boolean;
    };
    /** By a stage that is not the last. */
    'request.stageApproved': { request: Request; deciderIds: string[] };
    'request.amended': { request: Request; deciderIds: string[] };
    /** It is time to remind those of its deciders who are at work. */
    'request.stillWaiting': { request: Request; deciderIds: string[] };
    /** `earlierIds` approved its earlier stages. */
    'request.decided': {
      request: Request;
      decision: 'approved' | 'rejected';
      deciderIds: string[];
      earlierIds: string[];
    };
    'request.cancelled': { request: Request; deciderIds: string[] };
    'request.commented': { request: Request; commentId: string; deciderIds: string[] };
    'request.started': { request: Request };
    'request.finished': { request: Request; carriedOut: boolean };
    /** A departure's first ticket is done, and the account can still sign in. */
    'request.leaverStillActive': { request: Request };
    'request.reopened': { request: Request };
  }
}
