import { constants } from 'node:os';
import { Command } from 'commander';
import { sum } from 'es-toolkit/math';
import { modules } from '../app';
import type { Manifest } from '../backup/manifest';
import { storageOf, type StorageOptions, withStorageOptions } from './options';
import { requireDesk } from './openDesk';

const contents = ({ rowCounts, fileCount }: Manifest) =>
  `${sum(Object.values(rowCounts))} records and ${fileCount} files`;

const AFTER_RESTORE = `Everyone is signed out, earlier invitation and reset links are void, and ticket numbers skip ahead.
Email, if it is set up, is paused until an admin resumes it in Administration → Email.
Before people return, redo what changed after that moment:
  - accounts that were deactivated, and roles, teams and queues that were taken away
  - passwords and authenticators that were reset, since the old ones work again
  - monitoring keys that were revoked, and sign-in settings
  - messages and files that were removed or made internal`;

/** Left alone, these signals end the process without its exit handlers, which remove the half-made copy. */
function exitOnSignal(): void {
  for (const signal of ['SIGHUP', 'SIGINT', 'SIGTERM'] as const) {
    process.once(signal, () => process.exit(128 + constants.signals[signal]));
  }
}

const copyingCommand = (name: string) => withStorageOptions(new Command(name)).hook('preAction', exitOnSignal);

export const backupCommands = [
  copyingCommand('backup')
    .description('write the database, files and key to one archive; safe while the server runs')
    .argument('<file>', 'the archive to write')
    .action(async (file: string, options: StorageOptions) => {
      await requireDesk(storageOf(options));
      const { writeBackup } = await import('../backup/backup');
      const manifest = await writeBackup(storageOf(options), file);
      console.log(`Saved ${contents(manifest)} to ${file}. It is not encrypted: keep it as safe as the server.`);
    }),

  copyingCommand('restore')
    .description('fill an empty folder and database from a backup')
    .argument('<file>', 'the archive to read')
    .action(async (file: string, options: StorageOptions) => {
      const { restoreBackup } = await import('../backup/restore');
      const manifest = await restoreBackup(storageOf(options), file, modules);
      console.log(`Restored ${contents(manifest)} as of ${manifest.createdAt}.\n${AFTER_RESTORE}`);
    }),
];
