import { Option } from 'commander';
import { expect, test } from 'vitest';
import { DeskCommand } from './command';

const invite = () =>
  new DeskCommand('invite')
    .exitOverride()
    .configureOutput({ writeErr: () => {} })
    .argument('<email>')
    .requiredOption('--name <name>')
    .requiredOption('--zone <zone>', '', 'UTC')
    .addOption(new Option('--role <roles...>').choices(['requester', 'technician', 'admin']).default(['requester']));

const parse = (line: string) => invite().parse(line.split(' '), { from: 'user' });

test.each([
  ['--name Sam --role technician sam@maple.org', ['technician']],
  ['--role technician admin sam@maple.org --name Sam', ['technician', 'admin']],
  ['sam@maple.org --name Sam --role technician admin', ['technician', 'admin']],
  ['--role technician --role admin --name Sam -- sam@maple.org', ['technician', 'admin']],
  ['--name Sam sam@maple.org', ['requester']],
])('a list ends at its last choice: %s', (line, role) => {
  const command = parse(line);
  expect([command.args, command.opts().role]).toEqual([['sam@maple.org'], role]);
});

test('a misspelt choice is refused', () => {
  expect(() => parse('--name Sam --role technican sam@maple.org')).toThrow('Allowed choices');
  expect(() => parse('sam@maple.org --name Sam --role admin technican')).toThrow('too many arguments');
});

test('the usage line names the options that must be given', () => {
  expect(invite().helpInformation()).toContain('Usage: invite --name <name> [options] <email>');
});
