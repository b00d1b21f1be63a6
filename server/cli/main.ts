import { Command } from 'commander';
import { OperatorError } from '../platform/operatorError';
import { Problem } from '../platform/problem';
import { accountCommands } from './accounts';
import { backupCommands } from './backup';
import { demoCommand } from './demo';
import { importCommands } from './import';
import { serveCommand } from './serve';

// What the server writes holds children's records, so other accounts on the machine get no access to it.
process.umask(0o077);

const program = new Command('schooldesk').description('A service desk for school IT and facilities teams');
for (const command of [serveCommand, demoCommand, ...importCommands, ...backupCommands, ...accountCommands]) {
  program.addCommand(command);
}

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError || error instanceof Problem)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
