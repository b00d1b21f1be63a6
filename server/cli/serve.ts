import { Command, Option } from 'commander';
import { issueSetupToken } from '../modules/auth';
import { OperatorError } from '../platform/operatorError';
import type { Platform } from '../platform/platform';
import { listen, serveUntilSignalled } from './listen';
import { type ListenOptions, storageOf, type StorageOptions, withListenOptions, withStorageOptions } from './options';
import { inspect, requireOneDesk, usingPlatform } from './openDesk';

const startServer = (platform: Platform, options: ListenOptions) =>
  listen({ platform }, options, {
    async started(origin) {
      const token = await issueSetupToken(platform.db);
      return token ? [`Finish setting up: ${origin}/setup#${token}`] : [];
    },
  });

export const serveCommand = withStorageOptions(withListenOptions(new Command('serve')))
  .description('serve the API and the web app')
  // It has no variable, which would stay set and switch the check off for good.
  .addOption(new Option('--accept-new-key', 'start although the secret.key of this database is lost'))
  .action(async (options: ListenOptions & StorageOptions & { acceptNewKey?: boolean }) => {
    const storage = storageOf(options);
    const found = await inspect(storage);
    if (found.holds === 'demo') {
      throw new OperatorError('This data belongs to a demo, whose passwords are public. Choose another place.');
    }
    requireOneDesk(storage, found, options);
    await usingPlatform(storage, (platform) => serveUntilSignalled(startServer(platform, options)));
  });
