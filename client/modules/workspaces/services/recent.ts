import type { Workspace } from '@schooldesk/contract/workspaces/schemas';
import { attemptAsync } from 'es-toolkit/util';
import { deviceStore } from '@/common/storage/deviceStore';
import { readJson } from '@/common/storage/json';

export type RecentWorkspace = Pick<Workspace, 'address' | 'displayName'>;

const KEY = 'schooldesk/recentWorkspaces';
const MOST_KEPT = 5;

export async function readRecentWorkspaces(): Promise<RecentWorkspace[]> {
  return (await readJson<RecentWorkspace[]>(deviceStore, KEY)) ?? [];
}

/** The list is optional, so a failure to store it is ignored. */
async function replace(address: string, newest: RecentWorkspace[]): Promise<void> {
  await attemptAsync(async () => {
    const others = (await readRecentWorkspaces()).filter((recent) => recent.address !== address);
    await deviceStore.set(KEY, JSON.stringify([...newest, ...others].slice(0, MOST_KEPT)));
  });
}

export const rememberWorkspace = ({ address, displayName }: RecentWorkspace) =>
  replace(address, [{ address, displayName }]);

export const forgetWorkspace = (address: string) => replace(address, []);
