import type { TicketDetail } from '@schooldesk/contract/tickets/schemas';
import { isEqual, sumBy } from 'es-toolkit';
import { expect } from 'vitest';

/** What a user meant, recorded apart from the outbox. */
export interface Intent {
  id: string;
  sender: string;
  userId: string;
  ticketId: string;
  kind: 'create' | 'message' | 'time' | 'field';
  field?: string;
  minutes?: number;
  /** The version at which the user last saw the server's value of the field. */
  saw: number;
  keys: string[];
  discarded?: boolean;
}

interface Arrival {
  sender: string;
  key: string;
  body: { seenVersion?: number };
  status: number;
  code?: string;
  before?: TicketDetail;
  after?: TicketDetail;
}

/** Watches what reaches the server and holds it against the promises of the outbox. */
export class Referee {
  readonly intents: Intent[] = [];
  readonly tally = { applied: 0, repeats: 0, conflicts: 0, refusals: 0 };

  private readonly verdicts = new Map<string, 'applied' | 'refused'>();
  private readonly applied = new Set<Intent>();
  /** Changes of a field that hold nothing up, since their ticket had moved away. */
  private readonly outOfReach = new Set<Intent>();
  private readonly replyIds = new Set<string>();
  private readonly edits: { ticketId: string; field: string; version: number; sender: string }[] = [];

  intentOf(key: string): Intent {
    const intent = this.intents.find(({ keys }) => keys.includes(key));
    expect(intent, 'every request is something that a user wrote').toBeDefined();
    return intent!;
  }

  witnessReply(id: string, { id: ticketId, version }: TicketDetail): void {
    this.replyIds.add(id);
    this.edits.push({ ticketId, field: 'reply', version, sender: 'requester' });
  }

  /** The newest version at which someone else did what a change must have seen. */
  private latestForeign({ ticketId, field, sender }: Intent, before?: TicketDetail): number {
    const causes = [field, field === 'status' && 'reply', field === 'queue' && before?.assigneeId && 'assignee'];
    const versions = causes.map((cause) => {
      const latest = this.edits.findLast((edit) => edit.ticketId === ticketId && edit.field === cause);
      return latest && latest.sender !== sender ? latest.version : -1;
    });
    return Math.max(...versions);
  }

  witness({ sender, key, body, status, code, before, after }: Arrival): void {
    const intent = this.intentOf(key);
    expect(sender, 'an item goes out under its author only').toBe(intent.sender);
    if (status === 401) return;
    expect(status, 'the server copes').toBeLessThan(500);

    const verdict = status < 300 ? 'applied' : 'refused';
    const earlier = this.verdicts.get(key);
    this.verdicts.set(key, verdict);
    expect(verdict, 'no key is both refused and applied').toBe(earlier ?? verdict);
    if (earlier || verdict === 'refused') {
      expect(isEqual(before, after), 'a repeat or a refusal changes nothing').toBe(true);
    }
    if (earlier) return void this.tally.repeats++;

    const foreign = this.latestForeign(intent, before);
    if (verdict === 'refused') {
      this.tally[code === 'conflict' ? 'conflicts' : 'refusals']++;
      if (intent.kind === 'field' && [403, 404].includes(status)) this.outOfReach.add(intent);
      if (code === 'conflict') expect(foreign, 'no conflict lacks a foreign cause').toBeGreaterThan(body.seenVersion!);
      return;
    }

    expect(this.applied.has(intent), 'an item is applied once').toBe(false);
    const ahead = this.intents.slice(0, this.intents.indexOf(intent)).filter((other) => !this.outOfReach.has(other));
    const overtaken = ahead.filter(
      (other) =>
        other.sender === sender && other.ticketId === intent.ticketId && !other.discarded && !this.applied.has(other),
    );
    expect(overtaken, 'order holds per record').toEqual([]);
    this.applied.add(intent);
    this.tally.applied++;

    for (const change of after!.statusChanges.slice(before?.statusChanges.length ?? Infinity)) {
      if (change.automatic) continue;
      expect(change.byId, 'a change is in its author’s name').toBe(intent.userId);
      expect(foreign, 'no unseen edit is overwritten').toBeLessThanOrEqual(intent.saw);
      this.edits.push({ ticketId: intent.ticketId, field: change.field, version: change.version, sender });
    }
  }

  /** After healing. `listed` holds the ids that their authors' outboxes show. */
  conclude(tickets: TicketDetail[], listed: Set<string>): void {
    for (const intent of this.intents) {
      const fates = [this.applied.has(intent), listed.has(intent.id), Boolean(intent.discarded)];
      expect(fates.filter(Boolean), 'an item is applied, visibly waiting or discarded').toHaveLength(1);
    }
    for (const ticket of tickets) {
      const applied = [...this.applied].filter(({ ticketId }) => ticketId === ticket.id);
      const fromOutboxes = ticket.messages.filter(({ id }) => !this.replyIds.has(id));
      expect(fromOutboxes.map(({ id, authorId }) => [id, authorId])).toEqual(
        applied.filter(({ kind }) => kind === 'message').map(({ id, userId }) => [id, userId]),
      );
      expect(ticket.totalMinutes, 'minutes add up').toBe(sumBy(applied, ({ minutes }) => minutes ?? 0));
    }
  }
}
