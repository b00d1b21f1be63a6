import { statfs } from 'node:fs/promises';
import type { Alert } from '@schooldesk/contract/operations/schemas';
import { compact } from 'es-toolkit';
import { type Change, transact } from '../../platform/change';
import { surelyAgo } from '../../platform/clock';
import type { Job } from '../../platform/jobs';
import { readLastBackup } from '../../platform/lastBackup';
import type { Platform } from '../../platform/platform';
import { raiseAlert } from './alerts';

type Trouble = Pick<Alert, 'severity' | 'title'> & { fingerprint: string };

const GIGABYTE = 1e9;
const DAY_MS = 86_400_000;
/** Worst first. A disk is that full when what is free is below both figures. */
const DISK_LEVELS = [
  { severity: 'critical', share: 0.02, gigabytes: 4 },
  { severity: 'warning', share: 0.1, gigabytes: 20 },
] as const;
const BACKUP_LEVELS = [
  { severity: 'critical', days: 14 },
  { severity: 'warning', days: 2 },
] as const;

export function diskTrouble(freeBytes: number, usedBytes: number): Trouble | undefined {
  const free = { share: freeBytes / (freeBytes + usedBytes), gigabytes: freeBytes / GIGABYTE };
  const level = DISK_LEVELS.find(({ share, gigabytes }) => free.share < share && free.gigabytes < gigabytes);
  const title = `The desk's disk is nearly full: ${free.gigabytes.toFixed(1)} GB left`;
  return level && { severity: level.severity, title, fingerprint: 'schooldesk:disk' };
}

/** A desk that has never made a backup may be copied some other way, so it is left alone. */
async function backupTrouble({ db, storage }: Platform): Promise<Trouble | undefined> {
  const last = await readLastBackup(storage.dataDir);
  if (!last) return undefined;
  const days = Math.floor((Date.parse(await surelyAgo(db)) - Date.parse(last)) / DAY_MS);
  const level = BACKUP_LEVELS.find((least) => days >= least.days);
  const title = `The desk has had no backup for ${days} days`;
  return level && { severity: level.severity, title, fingerprint: `schooldesk:backup:${last}` };
}

/** Runs often enough for a trouble that lasts to stay one alert, also after it was acknowledged. */
export const watchOwnHealth: Job = {
  name: 'watch-own-health',
  everyMs: 30 * 60_000,
  perWorkspace: true,
  async run(platform, { workspaceId }) {
    if (platform.storage.inMemory) return;
    const { bavail, bfree, blocks, bsize } = await statfs(platform.storage.dataDir);
    const troubles = compact([diskTrouble(bavail * bsize, (blocks - bfree) * bsize), await backupTrouble(platform)]);
    for (const trouble of troubles) await transact(platform, workspaceId, (change) => raiseAlert(change, trouble));
  },
};

export async function askToRecheck(change: Change, { backupAt }: { backupAt: string }): Promise<void> {
  const title = `The desk was restored to ${backupAt.slice(0, 16).replace('T', ' ')} UTC. Admins: redo later deactivations, role changes, password resets and revoked keys.`;
  await raiseAlert(change, { severity: 'warning', title });
}
