import { API_HEADER } from '@schooldesk/contract/api';
import { expect, test } from 'vitest';
import { ApiError, OfflineError } from './errors';
import { exchange, urlOf } from './http';

const headers = { [API_HEADER]: '1' };
const ask = (response) => exchange('', { endpoint: 'GET /me' }, async () => response);
const never = (_url, { signal }) =>
  new Promise((_, reject) => signal.addEventListener('abort', () => reject(new Error())));

test('what a user typed stays inside its path segment or query value', () => {
  const input = { params: { id: '../a b' }, query: { q: 'a&b=c#', overdue: false, cursor: undefined } };
  expect(urlOf('https://desk.example', 'GET /tickets/:id', input)).toBe(
    'https://desk.example/api/tickets/..%2Fa%20b?q=a%26b%3Dc%23&overdue=false',
  );
});

test.each([
  ['a captive portal', new Response('<h1>Guest Wi-Fi</h1>')],
  ['a portal that answers in JSON', new Response('{"ok":true}')],
  ['a proxy’s 401', new Response('{"code":"x","detail":"Sign in"}', { status: 401 })],
  ['a proxy’s 204', new Response(null, { status: 204 })],
  ['an answer that was cut short', new Response('{"user":', { headers })],
])('%s counts as no answer', async (_, response) => {
  await expect(ask(response)).rejects.toBeInstanceOf(OfflineError);
});

test('a problem document becomes an ApiError with the server’s version', async () => {
  const problem = { code: 'conflict', detail: 'Too late.', current: { version: 3 } };
  const error = await ask(Response.json(problem, { status: 409, headers })).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(ApiError);
  expect(error).toMatchObject({ status: 409, ...problem });
});

test('a timeout counts as offline, and a cancelled request does not', async () => {
  await expect(exchange('', { endpoint: 'GET /me', timeoutMs: 1 }, never)).rejects.toBeInstanceOf(OfflineError);
  const controller = new AbortController();
  const cancelled = exchange('', { endpoint: 'GET /me', signal: controller.signal }, never);
  controller.abort();
  await expect(cancelled).rejects.not.toBeInstanceOf(OfflineError);
});
