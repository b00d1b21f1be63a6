import type { BrowserContext, ConsoleMessage, Request } from '@playwright/test';

type Pattern = string | RegExp;
export type Guard = ReturnType<typeof createGuard>;

const loopbackHosts = ['127.0.0.1', 'localhost'];
const matches = (text: string, pattern: Pattern) =>
  typeof pattern === 'string' ? text.includes(pattern) : pattern.test(text);

/** A sign-in provider is known by the OAuth request that the page is sent to it with. */
function startsLocalSignOn(request: Request, url: URL) {
  return request.isNavigationRequest() && loopbackHosts.includes(url.hostname) && url.searchParams.has('client_id');
}

/** Collects console errors, uncaught errors and requests to anywhere but the server and its local sign-in provider. */
export function createGuard(serverUrl: string) {
  const origins = new Set([new URL(serverUrl).origin]);
  const expectedFailures: Pattern[] = [];
  const failedUrls: { url: string; text: string }[] = [];
  const faults: string[] = [];

  function checkRequest(request: Request) {
    const url = new URL(request.url());
    if (!url.protocol.startsWith('http')) return;
    if (startsLocalSignOn(request, url)) origins.add(url.origin);
    if (!origins.has(url.origin)) faults.push(`A request left the server: ${url.href}`);
  }

  function checkMessage(message: ConsoleMessage) {
    if (message.type() !== 'error') return;
    const text = message.text();
    if (text.startsWith('Failed to load resource')) failedUrls.push({ url: message.location().url, text });
    else faults.push(`Console error: ${text}`);
  }

  return {
    watch(context: BrowserContext) {
      context.on('request', checkRequest);
      context.on('console', checkMessage);
      context.on('weberror', (failure) => faults.push(`Uncaught error: ${failure.error().stack ?? failure.error()}`));
    },
    /** Chromium logs each refused or offline request as a console error. This expects those whose URL matches. */
    allowFailedRequests(...patterns: Pattern[]) {
      expectedFailures.push(...patterns);
    },
    problems(): string[] {
      const unexpected = failedUrls.filter(({ url }) => !expectedFailures.some((pattern) => matches(url, pattern)));
      return [...faults, ...unexpected.map(({ url, text }) => `${text}: ${url}`)];
    },
  };
}
