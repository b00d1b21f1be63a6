import { randomUUID } from 'node:crypto';
import { PRIORITIES, statusMovesFrom } from '@schooldesk/contract/tickets/rules';
import type { TicketDetail } from '@schooldesk/contract/tickets/schemas';
import { attemptAsync, noop } from 'es-toolkit';
import { expect } from 'vitest';
import { sendable } from '@/sync/outbox/lanes';
import type { NewItem } from '@/sync/outbox/types';
import type { TestServer } from '../../../server/testing';
import { Device, type UserName } from './device';
import { quiet } from './fakes';
import { Network, type Packet } from './network';
import { Referee, type Intent } from './referee';
import type { Step } from './steps';

const USERS: UserName[] = ['technician', 'technician2'];
const QUEUES = ['IT Support', 'Summer Projects'] as const;
const UNSENT_TICKET = { version: 0, status: 'new' } as const;

/** Two users and two devices round one real server, with a network between them that the story controls. */
export class World {
  readonly referee = new Referee();

  private readonly network = new Network((packet) => this.arrive(packet));
  private readonly devices = USERS.map(
    (user, index) => new Device(`device ${index}`, user, this.network, (name) => this.desk.signIn(name)),
  );
  private readonly truth = new Map<string, TicketDetail>();
  /** What each account on each device last loaded. */
  private readonly views = new Map<string, Map<string, TicketDetail>>();
  private readonly tokens = { seen: new Set<string>(), expired: new Set<string>() };
  private observer = {};
  private sharedId = '';

  constructor(private readonly desk: TestServer) {}

  async begin(): Promise<void> {
    this.observer = { authorization: `Bearer ${(await this.desk.signIn('dispatcher')).accessToken}` };
    const { visitor, queueIds, userIds } = this.desk;
    const ticket = { subject: 'Projector dead', queueId: queueIds['IT Support'] };
    this.sharedId = (await visitor.post('/tickets', ticket, this.observer)).body.id;
    const taken = { field: 'assignee', to: userIds.technician };
    await visitor.post(`/tickets/${this.sharedId}/status-changes`, taken, this.observer);
    await this.observe(this.sharedId);
    for (const device of this.devices) await this.open(device, device.user);
  }

  async play(step: Step): Promise<void> {
    const device = this.devices['device' in step ? step.device : 0]!;
    if (step.do === 'write') await this.write(device, step);
    if (step.do === 'carry') await this.network.carry(step.choice, step.fate);
    if (step.do === 'straggle') await this.network.deliverStraggler(step.choice);
    if (step.do === 'look') this.look(device);
    if (step.do === 'decide') await this.decide(device, step.reapply);
    if (step.do === 'heal') await this.heal(device);
    if (step.do === 'close') await this.closeResolved();
    if (step.do === 'requesterReplies') await this.replyAsRequester();
    if (step.do === 'crash') for (const tab of device.tabs) tab.life = step.after;
    if (step.do === 'expire') this.tokens.expired = new Set(this.tokens.seen);
    if (step.do === 'switch')
      await this.open(
        device,
        USERS.find((user) => user !== device.user)!,
      );
    if (step.do === 'wait') {
      device.clock.time += step.clockJump;
      device.clock.fire();
    }
    await this.recover();
  }

  /** The network mends and everyone signs in everywhere. Then the late copies arrive. */
  async end(): Promise<void> {
    const listed = new Set<string>();
    for (const device of this.devices) {
      for (const user of USERS) {
        await device.open(user);
        await this.heal(device);
        const { items } = device.tabs[0]!.outbox.state.getState();
        expect(sendable(items, []), 'whatever can go has gone').toEqual([]);
        for (const { id } of items) {
          expect(this.referee.intentOf(id).sender, 'an outbox shows its own items only').toBe(device.sender);
          listed.add(id);
        }
      }
      device.close();
    }
    while (this.network.flights.length > 0) await this.network.carry(0, 'delayed').then(quiet);
    while (this.network.stragglers.length > 0) await this.network.deliverStraggler(0);
    this.referee.conclude([...this.truth.values()], listed);
  }

  private async open(device: Device, user: UserName): Promise<void> {
    await device.open(user);
    if (!this.views.has(device.sender)) this.look(device);
  }

  private look(device: Device): void {
    this.views.set(device.sender, new Map(this.truth));
  }

  private async recover(): Promise<void> {
    await quiet();
    for (const device of this.devices) {
      if (device.sessionEnded) await device.renewSession();
      else if (device.tabs.some(({ life }) => life < 0)) await device.open();
      device.sessionEnded = false;
    }
    await quiet();
  }

  /** Gives one device a good connection until it has nothing more to send. */
  private async heal(device: Device): Promise<void> {
    for (let round = 0; round < 1000; round++) {
      await this.recover();
      device.clock.fire();
      await Promise.all(device.tabs.map(({ outbox }) => outbox.reread().catch(noop)));
      await quiet();
      const own = this.network.flights.findIndex(({ sender }) => sender === device.sender);
      if (own < 0) return;
      await this.network.carry(own, 'answered');
    }
    expect.unreachable('The outbox never comes to rest.');
  }

  private async write(device: Device, step: Extract<Step, { do: 'write' }>): Promise<void> {
    const { outbox } = device.tabs[step.tab]!;
    const { sender } = device;
    const id = randomUUID();
    const newest = this.referee.intents.findLast((made) => made.kind === 'create' && made.sender === sender);
    const ticketId = step.what === 'create' ? id : step.onNewest && newest ? newest.id : this.sharedId;
    const ticket = this.views.get(sender)!.get(ticketId) ?? UNSENT_TICKET;

    await outbox.reread().catch(noop);
    await quiet();
    const overlay = outbox.state
      .getState()
      .items.findLast(({ lane, body, state }) => lane === ticketId && body?.field === step.what && state !== 'parked');
    const pick = <Value>(values: readonly Value[]) => values[step.choice % values.length];
    const status = ((step.what === 'status' && overlay?.body?.to) || ticket.status) as TicketDetail['status'];
    const change = (to: unknown) =>
      ['field', '/:id/status-changes', { field: step.what, to, seenVersion: ticket.version }] as const;
    const [kind, path, body] = {
      create: ['create', '', { id, subject: 'Made offline', queueId: this.desk.queueIds['IT Support'] }] as const,
      reply: ['message', '/:id/messages', { id, body: 'On my way', internal: false }] as const,
      note: ['message', '/:id/messages', { id, body: 'The lamp is worn', internal: true }] as const,
      time: ['time', '/:id/time-entries', { id, minutes: step.choice + 1 }] as const,
      priority: change(pick(PRIORITIES)),
      status: change(pick(statusMovesFrom(status)) ?? 'resolved'),
      queue: change(pick(QUEUES.map((name) => this.desk.queueIds[name]))),
      assignee: change(pick([...USERS.map((user) => this.desk.userIds[user]), null])),
    }[step.what];

    const endpoint = `POST /tickets${path}`;
    const item = { key: id, lane: ticketId, label: kind, endpoint, params: { id: ticketId }, body };
    const taps = await Promise.allSettled(
      (step.doubleTap ? [item, item] : [item]).map((each) => outbox.enqueue(each as NewItem)),
    );
    // An item that could not be stored is still in its composer.
    if (taps.every((tap) => tap.status === 'rejected')) return;
    const intent: Intent = {
      id,
      keys: [id],
      kind,
      sender,
      ticketId,
      userId: this.desk.userIds[device.user],
      field: 'field' in body ? body.field : undefined,
      minutes: 'minutes' in body ? body.minutes : undefined,
      saw: overlay ? this.referee.intentOf(overlay.id).saw : ticket.version,
    };
    this.referee.intents.push(intent);
  }

  private async decide(device: Device, reapply: boolean): Promise<void> {
    const { outbox } = device.tabs[0]!;
    await outbox.reread().catch(noop);
    const parked = outbox.state.getState().items.find(({ state }) => state === 'parked');
    if (!parked) return;
    const intent = this.referee.intentOf(parked.id);
    const [crash] = await attemptAsync(() => (reapply ? outbox.retry(parked.id) : outbox.discard(parked.id)));
    if (crash) return;
    intent.discarded = !reapply;
    if (!reapply) return;
    intent.keys.push(outbox.state.getState().items.find(({ id }) => id === parked.id)!.key);
    if (parked.refusal?.code === 'conflict') intent.saw = parked.refusal.serverSide!.version;
  }

  /** The observer opened the shared ticket, and so is its requester. */
  private async replyAsRequester(): Promise<void> {
    const path = `/tickets/${this.sharedId}/messages`;
    const { status, body } = await this.desk.visitor.post(path, { body: 'Still down' }, this.observer);
    if (status === 201) this.referee.witnessReply(body.id, (await this.observe(this.sharedId))!);
  }

  /** As the closing job does once a resolved ticket is old enough. */
  private async closeResolved(): Promise<void> {
    for (const { id, status } of this.truth.values()) {
      if (status !== 'resolved') continue;
      await this.desk.platform.db.updateTable('tickets').set({ status: 'closed' }).where('id', '=', id).execute();
      await this.observe(id);
    }
  }

  private async observe(ticketId: string): Promise<TicketDetail | undefined> {
    const { status, body } = await this.desk.visitor.get(`/tickets/${ticketId}`, this.observer);
    if (status === 200) this.truth.set(ticketId, body);
    return this.truth.get(ticketId);
  }

  private async arrive({ sender, url, headers, body }: Packet) {
    const { authorization = '', 'idempotency-key': key } = headers;
    this.tokens.seen.add(authorization);
    const sent =
      key && this.tokens.expired.has(authorization) ? { ...headers, authorization: 'Bearer expired' } : headers;
    const answer = await this.desk.app.inject({ method: 'POST', url, headers: sent, payload: body });
    const status = answer.statusCode;
    if (key) {
      const { ticketId } = this.referee.intentOf(key);
      const before = this.truth.get(ticketId);
      const after = await this.observe(ticketId);
      const code = status >= 400 ? answer.json().code : undefined;
      this.referee.witness({ sender, key, body: JSON.parse(body), status, code, before, after });
    }
    return { status, text: answer.body };
  }
}
