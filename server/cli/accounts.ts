import { emailInput } from '@schooldesk/contract/fields';
import { type RoleName, ROLES } from '@schooldesk/contract/permissions';
import { userNameInput } from '@schooldesk/contract/users/inputs';
import { type Founding, foundingInput } from '@schooldesk/contract/workspaces/inputs';
import { addressInput, timeZoneInput } from '@schooldesk/contract/workspaces/schemas';
import { Command, InvalidArgumentError } from 'commander';
import type { z } from 'zod';
import { createWorkspaceWithAdmin, issueLink, linkUrl, recoverAdmin, removeAuthenticator } from '../modules/auth';
import { findUserByEmail, inviteUser } from '../modules/users';
import { type Change, transact } from '../platform/change';
import { newId } from '../platform/ids';
import { OperatorError } from '../platform/operatorError';
import { newToken } from '../platform/secrets';
import { DeskCommand } from './command';
import { option, publicUrlOption, storageOf, type StorageOptions, withStorageOptions } from './options';
import { inspect, requireOneDesk, usingPlatform, usingWorkspace } from './openDesk';

type LinkOptions = StorageOptions & { publicUrl: string };
type UserOptions = LinkOptions & { workspace: string };

const parsedBy = (schema: z.ZodType<string>) => (typed: string) => {
  const { data, error } = schema.safeParse(typed);
  if (error) throw new InvalidArgumentError(error.issues.map(({ message }) => message).join(' '));
  return data;
};

const needed = (flags: string, description: string, schema: z.ZodType<string>) =>
  option(flags, description).argParser(parsedBy(schema)).makeOptionMandatory();

const linkCommand = (name: string) =>
  withStorageOptions(new DeskCommand(name)).addOption(publicUrlOption().default('http://127.0.0.1:8080'));

const userCommand = (name: string) =>
  linkCommand(name)
    .argument('<email>', "the user's email address", parsedBy(emailInput))
    .addOption(
      option('--workspace <address>', "the workspace's address")
        .argParser(parsedBy(addressInput))
        .makeOptionMandatory(),
    );

async function linkLines(change: Change, userId: string, { publicUrl }: LinkOptions): Promise<string[]> {
  const token = newToken();
  const { expiresAt, mailed } = await issueLink(change, userId, token);
  return [
    ...(mailed ? ['The running server will also email them a link.'] : []),
    `This link sets a password. It works once, until ${new Date(expiresAt).toUTCString()}:`,
    linkUrl(publicUrl, token),
  ];
}

/** Prints the lines that `work` returns, once its changes are stored. */
async function inWorkspace(options: UserOptions, work: (change: Change, localSignIn: boolean) => Promise<string[]>) {
  const lines = await usingWorkspace(storageOf(options), options.workspace, (platform, { id, localSignIn }) =>
    transact(platform, id, (change) => work(change, localSignIn)),
  );
  console.log(lines.join('\n'));
}

const create = linkCommand('create')
  .description('add a workspace, and print an invitation link for its first admin')
  .addOption(needed('--address <address>', 'what users type to reach it', addressInput))
  .addOption(needed('--name <name>', 'the name of the school or district', foundingInput.shape.displayName))
  .addOption(
    needed('--time-zone <zone>', 'such as America/Chicago', timeZoneInput).default(
      Intl.DateTimeFormat().resolvedOptions().timeZone,
    ),
  )
  .addOption(needed('--admin-name <name>', "the first admin's name", userNameInput))
  .addOption(needed('--admin-email <email>', "the first admin's email address", emailInput))
  .action(
    async (options: LinkOptions & Record<'address' | 'name' | 'timeZone' | 'adminName' | 'adminEmail', string>) => {
      const { address, name: displayName, timeZone, adminName: name, adminEmail: email } = options;
      const founding: Founding = { address, displayName, timeZone, name, email };
      const storage = storageOf(options);
      requireOneDesk(storage, await inspect(storage));
      const lines = await usingPlatform(storage, (platform) =>
        transact(platform, newId(), async (change) =>
          linkLines(change, await createWorkspaceWithAdmin(change, founding), options),
        ),
      );
      console.log([`Created ${displayName} at ${address}, and invited ${email} as its admin.`, ...lines].join('\n'));
    },
  );

const invite = userCommand('invite')
  .description('add a user, and print their invitation link')
  .addOption(needed('--name <name>', "the user's name", userNameInput))
  .addOption(option('--role <roles...>', 'one or more roles').choices(ROLES).default(['requester']))
  .action((email: string, options: UserOptions & { name: string; role: RoleName[] }) =>
    inWorkspace(options, async (change, localSignIn) => {
      const userId = await inviteUser(change, {
        name: options.name,
        email,
        roles: options.role,
        sendInvitation: !localSignIn,
      });
      const next = localSignIn ? await linkLines(change, userId, options) : ['They can now use single sign-on.'];
      return [`Invited ${email} as ${options.role.join(', ')}.`, ...next];
    }),
  );

const resetLink = userCommand('reset-link')
  .description('print a link with which a user chooses a new password')
  // These two have no variable: one left in the environment would weaken every later reset.
  .option('--reset-second-factor', 'also remove their authenticator app')
  .option('--recover-admin', 'also remove that, make them an active admin and turn sign-in with a password on')
  .action((email: string, options: UserOptions & { resetSecondFactor?: boolean; recoverAdmin?: boolean }) =>
    inWorkspace(options, async (change, localSignIn) => {
      const user = await findUserByEmail(change, email);
      if (!user) throw new OperatorError(`${options.workspace} has no user with the email ${email}.`);
      if (options.recoverAdmin) await recoverAdmin(change, user);
      else if (!localSignIn)
        throw new OperatorError('Sign-in with a password is off. For an admin, add --recover-admin.');
      else if (options.resetSecondFactor) await removeAuthenticator(change, user);
      return linkLines(change, user.id, options);
    }),
  );

export const accountCommands: Command[] = [
  new Command('workspace').description('manage workspaces').addCommand(create),
  new Command('user').description('invite users and recover accounts').addCommand(invite).addCommand(resetLink),
];
