import { setImmediate as nextTurn } from 'node:timers/promises';
import type { AssetIndex } from '@schooldesk/contract/assets/schemas';
import type { Reading } from '../../platform/change';

const ROWS_A_TURN = 500;

/** Read in slices, so that other requests are answered meanwhile. */
export async function readAssetIndex({ db, actor }: Reading, bytes: number): Promise<AssetIndex> {
  const rows: AssetIndex['rows'] = [];
  let room = bytes;
  for (;;) {
    const slice = await db
      .selectFrom('assets')
      .select(['id', 'tag', 'serial', 'name', 'location'])
      .where('workspaceId', '=', actor.workspaceId)
      .where('tag', '>', rows.at(-1)?.[1] ?? '')
      .where('status', '!=', 'retired')
      .orderBy('tag')
      .limit(ROWS_A_TURN)
      .execute();
    for (const { id, tag, serial, name, location } of slice) {
      const row: AssetIndex['rows'][number] = [id, tag, serial, name, location];
      room -= JSON.stringify(row).length + 1;
      if (room < 0) return { rows, complete: false };
      rows.push(row);
    }
    if (slice.length < ROWS_A_TURN) return { rows, complete: true };
    await nextTurn();
  }
}
