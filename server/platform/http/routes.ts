import { type Endpoint, type ParamsOf, WRITTEN_HEADER } from '@schooldesk/contract/api';
import type { Fields } from '@schooldesk/contract/edits';
import { type EndpointKey, endpoints, type Received, type Sent } from '@schooldesk/contract/endpoints';
import type { Access } from '@schooldesk/contract/permissions';
import { pick } from 'es-toolkit';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { type Actor, requireAccess } from '../actor';
import type { Reading, UserChange } from '../change';
import type { Db, Dialect } from '../database/tables';
import type { Platform } from '../platform';
import { Problem } from '../problem';
import { applyOnce, type Receipt } from '../receipts';
import { keyedHash } from '../secrets';
import { rebaseEdit } from './edits';

export interface Call<Key extends EndpointKey> {
  platform: Platform;
  db: Db;
  dialect: Dialect;
  params: ParamsOf<Key>;
  query: Received<Key, 'query'>;
  body: Received<Key, 'body'>;
  /** Where users reach this server, without a closing slash. */
  origin: string;
  request: FastifyRequest;
  reply: FastifyReply;
  /** Checks the session again, and gives its user as they are by now. */
  actorNow(db: Db): Promise<Actor>;
}

export type UserCall<Key extends EndpointKey> = Call<Key> & Reading;

/** A route without a response schema answers 204. Any route may return `reply` after sending bytes itself. */
type Answer<Key extends EndpointKey> =
  FastifyReply | (Sent<Key, 'response'> extends undefined ? void : Sent<Key, 'response'>);

export interface Route {
  key: EndpointKey;
  /** 'anyone' is the only way to be reached without a session. */
  access: Access | 'anyone';
  /** The route checks the session itself. */
  checksSession?: true;
  handle(call: Call<EndpointKey> & { actor: Actor | null }): Promise<unknown>;
}

/** For a route that every signed-in user may call. */
export const SIGNED_IN: Access = {};

export function accessTokenOf({ headers }: FastifyRequest): string {
  const token = /^Bearer (\S{1,200})$/i.exec(headers.authorization ?? '')?.[1];
  if (!token) throw Problem.unauthenticated();
  return token;
}

const route = <Context>(
  key: EndpointKey,
  access: Route['access'],
  handle: (call: Context) => Promise<unknown>,
): Route => ({
  key,
  access,
  // The endpoint's schemas have parsed the call by now.
  handle: (call) => handle(call as Context),
});

/** A route that needs no session, or checks a credential of its own. */
export function open<Key extends EndpointKey>(key: Key, answer: (call: Call<Key>) => Promise<Answer<Key>>): Route {
  return route(key, 'anyone', answer);
}

export function read<Key extends EndpointKey>(
  key: Key,
  access: Access,
  answer: (call: UserCall<Key>) => Promise<Answer<Key>>,
): Route {
  return route(key, access, (call: UserCall<Key>) => {
    requireAccess(call.actor, access);
    return answer(call);
  });
}

/** For the poll, which every open app makes all day, and which therefore checks the session in its own cheaper way. */
export function polled<Key extends EndpointKey>(
  key: Key,
  answer: (call: Call<Key> & { accessToken: string }) => Promise<Answer<Key>>,
): Route {
  const handle = (call: Call<Key>) => answer({ ...call, accessToken: accessTokenOf(call.request) });
  return { ...route(key, SIGNED_IN, handle), checksSession: true };
}

interface WriteSteps<Key extends EndpointKey, Prepared, Outcome> {
  /** For a body with `seenFields`: the record in the body's shape, and which of its lists are in no order. */
  edits?: { stored(call: UserCall<Key>): Promise<object>; sets?: (keyof Received<Key, 'body'> & string)[] };
  /** Slow work that must stay out of the transaction, such as hashing a password or storing an upload. */
  prepare?(call: UserCall<Key>): Promise<Prepared>;
  /** What identifies the payload when it is not a JSON body. */
  payload?(prepared: Prepared): unknown;
  /** Runs in the transaction, at most once per idempotency key. Returns what `answer` needs, usually an id. */
  apply(change: UserChange, input: Pick<Call<Key>, 'params' | 'body'> & { prepared: Prepared }): Promise<Outcome>;
  /** Reads the answer afresh, so that a repeat shows only what the user may see today. */
  answer?(call: UserCall<Key> & { prepared: Prepared; repeated: boolean }, outcome: Outcome): Promise<Answer<Key>>;
  /** The server's version of the record, sent with a 409. It is stripped like an answer of the endpoint `as`. */
  current?: { as: EndpointKey; read(call: UserCall<Key>): Promise<unknown> };
}

function receiptFor(
  key: EndpointKey,
  { request, platform }: Pick<Call<EndpointKey>, 'request' | 'platform'>,
  payload: unknown,
) {
  const header = request.headers['idempotency-key'];
  if (header !== undefined && (typeof header !== 'string' || !/^[\x20-\x7e]{1,200}$/.test(header))) {
    throw Problem.invalid('Idempotency-Key', 'Use 1 to 200 ASCII characters.');
  }
  const madeId = typeof payload === 'object' && payload && 'id' in payload ? payload.id : undefined;
  if (!header && typeof madeId !== 'string') return undefined;
  return {
    key: header ? `key:${header}` : `id:${key}:${String(madeId)}`,
    payloadHash: keyedHash(platform.secret, 'receipt', JSON.stringify([key, request.params, payload])),
    keepsRefusals: Boolean(header),
  } satisfies Receipt;
}

/** A greater age, or one below zero, comes from a clock that was set meanwhile. */
const OLDEST_BELIEVED_SECONDS = 90 * 24 * 3600;

function writtenAtOf({ headers }: FastifyRequest, now: string): string | undefined {
  const header = headers[WRITTEN_HEADER];
  if (header === undefined) return undefined;
  if (!/^-?\d+$/.test(String(header))) throw Problem.invalid('Written-Seconds-Ago', 'Use a whole number.');
  const seconds = Number(header);
  if (seconds < 0 || seconds > OLDEST_BELIEVED_SECONDS) return now;
  return new Date(Date.parse(now) - seconds * 1000).toISOString();
}

/** A write can succeed and yet put the record out of its author's sight. */
function unlessHidden(error: unknown): undefined {
  if (error instanceof Problem && [403, 404].includes(error.status)) return undefined;
  throw error;
}

/** An edit that says what it has `seen` is laid over what is stored. Any other body stands as it is. */
function editIn<Key extends EndpointKey>(
  key: Key,
  call: UserCall<Key>,
  { edits }: Pick<WriteSteps<Key, never, never>, 'edits'>,
) {
  const { body: schema }: Endpoint = endpoints[key];
  const sent = call.body as Fields | undefined;
  if (!edits || !schema || !sent?.seen) return { body: () => Promise.resolve(call.body), current: () => undefined };
  return {
    body: async ({ db, actor }: Pick<Reading, 'db' | 'actor'>) =>
      rebaseEdit(schema, sent, await edits.stored({ ...call, db, actor }), edits.sets) as typeof call.body,
    current: async () => pick((await edits.stored(call)) as Fields, Object.keys(sent)),
  };
}

function readCurrent<Key extends EndpointKey>(
  call: UserCall<Key>,
  { current }: Pick<WriteSteps<Key, never, never>, 'current'>,
) {
  if (!current) return undefined;
  const { response }: Endpoint = endpoints[current.as];
  return current.read(call).then((record) => response?.parse(record));
}

export function write<Key extends EndpointKey, Prepared = undefined, Outcome = void>(
  key: Key,
  access: Access,
  steps: WriteSteps<Key, Prepared, Outcome>,
): Route {
  return route(key, access, async (call: UserCall<Key>) => {
    const { actor, params } = call;
    const edit = editIn(key, call, steps);
    const visible = async <Value>(load: () => Promise<Value> | undefined) => {
      requireAccess(actor, access);
      return load();
    };
    try {
      if (steps.prepare) requireAccess(actor, access);
      const prepared = (await steps.prepare?.({ ...call, body: await edit.body(call) })) as Prepared;
      const receipt = receiptFor(key, call, steps.payload ? steps.payload(prepared) : call.body);
      const { outcome, repeated } = await applyOnce(call.platform, actor, receipt, async (change) => {
        // Rights are checked again here, because a slow request body can arrive after a sign-out or the loss of a role.
        const present = await call.actorNow(change.db);
        requireAccess(present, access);
        const body = await edit.body({ db: change.db, actor: present });
        const writtenAt = writtenAtOf(call.request, change.now);
        return steps.apply({ ...change, actor: present, writtenAt }, { params, body, prepared });
      });
      return await visible(() => steps.answer?.({ ...call, prepared, repeated }, outcome)).catch(unlessHidden);
    } catch (error) {
      if (error instanceof Problem && error.status === 409) {
        error.current = await visible(() => readCurrent(call, steps) ?? edit.current()).catch(unlessHidden);
      }
      throw error;
    }
  });
}
