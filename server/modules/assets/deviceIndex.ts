import { hash } from 'node:crypto';
import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { ASSET_LIMITS } from '@schooldesk/contract/assets/rules';
import type { AssetIndex } from '@schooldesk/contract/assets/schemas';
import { sumBy } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import type { Db } from '../../platform/database/tables';
import type { UserCall } from '../../platform/http/routes';
import { slots } from '../../platform/slots';

const ROWS_A_TURN = 500;
const KEPT_BYTES = 4 * ASSET_LIMITS.indexBytes;

/** Everyone who may read assets shares it, so it is built from the workspace alone and never from a user. */
interface BuiltIndex {
  /** The rows as JSON, each with a comma before it. */
  json: Buffer;
  /** Where each row ends in `json`. */
  ends: number[];
  complete: boolean;
  digest: string;
  counter: number | undefined;
  startedAt: number;
}

const builtByDb = new WeakMap<Db, LRUCache<string, BuiltIndex>>();
const oneAtATime = slots(1);

async function readCounter(db: Db, workspaceId: string) {
  const row = await db
    .selectFrom('changeCounters')
    .select('counter')
    .where((eb) => eb.and({ workspaceId, topic: 'assets' }))
    .executeTakeFirst();
  return row?.counter;
}

/** Reads in slices, so that other requests are answered meanwhile. */
async function build(db: Db, workspaceId: string): Promise<BuiltIndex> {
  const startedAt = performance.now();
  const counter = await readCounter(db, workspaceId);
  const pieces: Buffer[] = [];
  const ends: number[] = [];
  let [after, length, complete] = ['', 0, false];
  while (!complete && length <= ASSET_LIMITS.indexBytes) {
    const slice = await db
      .selectFrom('assets')
      .select(['id', 'tag', 'serial', 'name', 'location'])
      .where('workspaceId', '=', workspaceId)
      .where('tag', '>', after)
      .where('status', '!=', 'retired')
      .orderBy('tag')
      .limit(ROWS_A_TURN)
      .execute();
    const rows: AssetIndex['rows'] = slice.map(({ id, tag, serial, name, location }) => [
      id,
      tag,
      serial,
      name,
      location,
    ]);
    const texts = rows.map((row) => `,${JSON.stringify(row)}`);
    for (const text of texts) ends.push((length += Buffer.byteLength(text)));
    pieces.push(Buffer.from(texts.join('')));
    after = slice.at(-1)?.tag ?? after;
    complete = slice.length < ROWS_A_TURN;
    await nextTurn();
  }
  const json = Buffer.concat(pieces);
  return { json, ends, complete, digest: hash('sha256', json, 'base64url'), counter, startedAt };
}

async function currentIndex(db: Db, workspaceId: string): Promise<BuiltIndex> {
  const built = builtByDb.get(db) ?? new LRUCache<string, BuiltIndex>({ maxSize: KEPT_BYTES });
  builtByDb.set(db, built);
  const askedAt = performance.now();
  const counter = await readCounter(db, workspaceId);
  // One that was begun after this call is new enough, however often the assets have changed since.
  const kept = () => {
    const index = built.get(workspaceId);
    return index && (index.counter === counter || index.startedAt > askedAt) ? index : undefined;
  };
  async function renew() {
    const index = kept() ?? (await build(db, workspaceId));
    built.set(workspaceId, index, { size: index.json.length + 1 });
    return index;
  }
  return kept() ?? oneAtATime(renew);
}

/** Sends as many rows as the device has room for, straight from the shared bytes. */
export async function sendAssetIndex({ db, actor, query, request, reply }: UserCall<'GET /asset-index'>) {
  const { json, ends, digest, complete } = await currentIndex(db, actor.workspaceId);
  const count = ends.findLastIndex((end) => end <= query.bytes) + 1;
  const etag = `"${digest}.${count}"`;
  void reply.header('etag', etag);
  // The header may list several tags, and a proxy that compresses marks them as weak.
  if (request.headers['if-none-match']?.includes(etag)) return reply.code(304).send();

  const rest: Omit<AssetIndex, 'rows'> = { complete: complete && count === ends.length, etag };
  const parts = [
    Buffer.from('{"rows":['),
    json.subarray(1, ends[count - 1] ?? 0),
    Buffer.from(`],${JSON.stringify(rest).slice(1)}`),
  ];
  const length = sumBy(parts, (part) => part.length);
  return reply.type('application/json; charset=utf-8').header('content-length', length).send(Readable.from(parts));
}
