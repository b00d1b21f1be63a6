import { Command } from 'commander';
import { issueSetupToken } from '../modules/workspaces/setup';
import { readMeta } from '../platform/meta';
import { OperatorError } from '../platform/operatorError';
import { listen } from './listen';
import {
  type ListenOptions,
  type StorageOptions,
  usingPlatform,
  withListenOptions,
  withStorageOptions,
} from './options';

export const serveCommand = withStorageOptions(withListenOptions(new Command('serve')))
  .description('serve the API and the web app')
  .action((options: ListenOptions & StorageOptions) =>
    usingPlatform(options, async (platform) => {
      if (await readMeta(platform.db, 'demo')) {
        throw new OperatorError('This data belongs to a demo, whose passwords are public. Choose another place.');
      }
      await listen({ platform }, options, {
        async started(origin) {
          const token = await issueSetupToken(platform.db);
          return token ? [`Finish setting up: ${origin}/setup#${token}`] : [];
        },
      });
    }),
  );
