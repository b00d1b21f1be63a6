import type { APIRequestContext } from '@playwright/test';

export const demoPassword = 'demo-password';

/** A demo account's name, such as `technician`, a full demo email, or anyone's credentials. */
export type Account = string | Credentials;

interface Credentials {
  address: string;
  email: string;
  password: string;
}

export function credentialsOf(account: Account): Credentials {
  if (typeof account !== 'string') return account;
  const [name, address = 'demo.example'] = account.split('@');
  return { address, email: `${name}@${address}`, password: demoPassword };
}

/** Calls the API and gives its JSON. Anything but success throws, with the server's explanation. */
export async function callApi(request: APIRequestContext, method: string, path: string, data?: unknown) {
  const response = await request.fetch(path.startsWith('/api/') ? path : `/api${path}`, { method, data });
  const text = await response.text();
  if (!response.ok()) throw new Error(`${method} ${path} answered ${response.status()}: ${text}`);
  return text ? JSON.parse(text) : undefined;
}
