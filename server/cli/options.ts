import path from 'node:path';
import { type Command, InvalidArgumentError, Option } from 'commander';
import { z } from 'zod';
import type { Storage } from '../platform/platform';

export interface StorageOptions {
  data?: string;
  databaseUrl?: string;
}

export interface ListenOptions {
  port: number;
  host: string;
  publicUrl?: string;
  trustProxy?: string;
  logLevel: string;
}

/** An option that `SCHOOLDESK_<NAME>` can also set. */
export function option(flags: string, description: string): Option {
  const made = new Option(flags, description);
  return made.env(`SCHOOLDESK_${made.name().toUpperCase().replaceAll('-', '_')}`);
}

function parsePort(value: string): number {
  if (!/^\d+$/.test(value) || Number(value) > 65_535) throw new InvalidArgumentError('Use a number up to 65535.');
  return Number(value);
}

function parseOrigin(value: string): string {
  const url = URL.parse(value);
  if (!url || !/^https?:$/.test(url.protocol) || url.pathname !== '/') {
    throw new InvalidArgumentError('Use an address without a path, such as https://desk.myschool.org.');
  }
  return url.origin;
}

const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]).refine((range) => !range.endsWith('/0'));

function parseProxies(value: string): string {
  if (value.split(',').every((address) => proxyAddress.safeParse(address.trim()).success)) return value;
  throw new InvalidArgumentError("Use your proxy's IP addresses or ranges, such as 127.0.0.1,10.0.0.0/24.");
}

export const publicUrlOption = () => option('--public-url <url>', 'the address that users open').argParser(parseOrigin);

export const withStorageOptions = (command: Command) =>
  command
    .addOption(option('--data <dir>', 'the folder for files, the key and the SQLite database').default('./data'))
    .addOption(option('--database-url <url>', 'a PostgreSQL database to use instead of SQLite'));

export const withListenOptions = (command: Command) =>
  command
    .addOption(option('--port <port>', 'the port to listen on').argParser(parsePort).default(8080))
    .addOption(option('--host <host>', 'the address to listen on').default('127.0.0.1'))
    .addOption(publicUrlOption())
    .addOption(
      option('--trust-proxy <addresses>', 'proxies whose forwarding headers are believed, comma-separated').argParser(
        parseProxies,
      ),
    )
    .addOption(
      option('--log-level <level>', 'how much to log').choices(['debug', 'info', 'warn', 'error']).default('info'),
    );

export const storageOf = ({ data = './data', databaseUrl }: StorageOptions): Storage => ({
  dataDir: path.resolve(data),
  databaseUrl,
});
