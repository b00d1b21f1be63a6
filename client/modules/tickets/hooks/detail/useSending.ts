import type { Outcome } from '@schooldesk/contract/tickets/inputs';
import {
  statusAfterMessage,
  statusMovesFrom,
  TICKET_LIMITS,
  type TicketStatus,
} from '@schooldesk/contract/tickets/rules';

import { useRef, useState } from 'react';
import { errorMessage } from '@/common/errors';
import { useAccount } from '@/common/session/access';
import { useTranslation } from '@/i18n';
import { ticketDetailStrings } from '@/i18n/en/tickets.detail';
import { type Attach, uploadsOf } from '@/modules/attachments';
import { useAfterDeviceQuestion } from '@/modules/loaners/hooks/useLoan';
import { offerToStopTimer } from '@/modules/time/services/prompts';
import { type Draft, useDraft, useOutbox } from '@/sync';
import { fieldItems, messageItem, statusEdits } from '../../services/changes';
import { ticketPath } from '../../looks';
import type { ShownDetail } from '../../services/overlay';
import { addressed, type Audience, audienceOf } from '../../services/detail/audience';
import { arrivedSince, readUpTo } from '../../services/detail/entries';

/** `readUpTo` is how far the thread had got when the user began to write. */
const BLANK: { body: string; internal: boolean; readUpTo: string; audience?: Audience } = {
  body: '',
  internal: false,
  readUpTo: '',
  audience: undefined,
};
export type MessageDraft = Draft<typeof BLANK>;

export const useMessageDraft = (ticketId: string): MessageDraft => useDraft(`reply:${ticketId}`, BLANK);

/** A press this soon after a send is a double press, so the empty field shows no error. */
const REPEAT_MS = 1500;

/**
 * A question that the user must answer before the message is sent. `then` is the status to set after the message, and
 * `seen` the ticket before a question that hides its thread.
 */
type SendQuestion = { about: 'arrived' | 'outcome'; then?: TicketStatus; seen?: ShownDetail };

export function useSending(ticket: ShownDetail, draft: MessageDraft, attach: Attach) {
  const { t } = useTranslation(ticketDetailStrings);
  const { user } = useAccount();
  const outbox = useOutbox();
  const afterDeviceQuestion = useAfterDeviceQuestion(ticket);
  const [problem, setProblem] = useState<string>();
  const [question, setQuestion] = useState<SendQuestion | null>(null);
  const last = useRef({ id: '', at: 0 });
  const { body, internal } = draft.value;
  const audience = audienceOf(ticket, draft.value);
  const typed = useRef(body);
  const status = statusAfterMessage(ticket, { internal, authorId: user.id });
  const moves: readonly TicketStatus[] = !ticket.canWork
    ? []
    : status === 'new'
      ? ['resolved']
      : statusMovesFrom(status);
  const arrived = arrivedSince(ticket.messages, draft.value.readUpTo, user.id);
  const excess = body.trim().length - TICKET_LIMITS.body;

  /** Throws when the device is full, with the draft intact. */
  async function store(then?: TicketStatus, outcome?: Outcome) {
    if (last.current.id === draft.id) return;
    last.current = { id: draft.id, at: Date.now() };
    typed.current = body;
    const text = body.trim();
    const postAs = text ? undefined : internal ? 'note' : 'reply';
    // Whoever resolves a new ticket takes it, also when their reply is what opens it. Files alone open it too late.
    const from = then === 'resolved' || !text ? ticket.status : status;
    const edits = then && moves.includes(then) ? statusEdits(from, { to: then, outcome }, user) : [];
    try {
      await outbox.enqueue(
        ...(text ? [messageItem(ticket, { id: draft.id, internal, ...addressed(ticket, draft.value) })] : []),
        ...fieldItems(question?.seen ?? ticket, edits, draft.id),
        ...uploadsOf(draft, { parentType: 'ticket', parentId: ticket.id, postAs, link: ticketPath(ticket.id) }),
      );
    } catch (error) {
      last.current = { id: '', at: 0 };
      throw error;
    }
    // Sends and resets the draft in one step, so that note mode carries over without a flicker and keys typed meanwhile
    // are kept.
    const cleared = draft.clear();
    const afterthought = typed.current.startsWith(body) ? typed.current.slice(body.length) : typed.current;
    draft.set({ internal, audience, body: afterthought, readUpTo: afterthought && readUpTo(ticket) });
    await cleared;
    if (then === 'resolved') offerToStopTimer(ticket.id);
  }

  async function proceed(then?: TicketStatus) {
    setQuestion(null);
    await (then === 'resolved' && moves.includes(then) ? afterDeviceQuestion(() => finish(then)) : finish(then));
  }

  async function finish(then?: TicketStatus) {
    const needsOutcome = then === 'resolved' && moves.includes(then) && ticket.requestId;
    setQuestion(needsOutcome ? { about: 'outcome', then, seen: ticket } : null);
    if (!needsOutcome) await store(then).catch((error) => setProblem(errorMessage(error)));
  }

  async function send(then?: TicketStatus) {
    setProblem(undefined);
    if (excess > 0) return;
    if (attach.busy) return setProblem(t('composer.preparing'));
    if (!body.trim() && draft.files.length === 0) {
      return Date.now() - last.current.at > REPEAT_MS ? setProblem(t('composer.empty')) : undefined;
    }
    if (arrived.length === 0) return proceed(then);
    setQuestion({ about: 'arrived', then });
  }

  /**
   * Only the sheet's buttons mark the new messages as read, because a double click on Send can dismiss the sheet
   * unseen.
   */
  async function answerArrived(sendNow: boolean) {
    draft.set({ readUpTo: readUpTo(ticket) });
    if (sendNow) await proceed(question?.then);
    else setQuestion(null);
  }

  function write(text: string) {
    setProblem(undefined);
    typed.current = text;
    draft.set({
      body: text,
      audience: audience ?? draft.value.audience,
      readUpTo: text ? draft.value.readUpTo || readUpTo(ticket) : '',
    });
  }

  const limit =
    excess > 0 ? t('composer.tooLong', { count: excess, limit: TICKET_LIMITS.body.toLocaleString() }) : undefined;
  const error = limit ?? problem ?? (draft.unsaved ? t('composer.unsaved') : undefined);
  return {
    moves,
    audience,
    arrived,
    question,
    error,
    write,
    send,
    answerArrived,
    store,
    dismissQuestion: () => setQuestion(null),
  };
}
