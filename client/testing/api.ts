import { API_HEADER } from '@schooldesk/contract/api';

export interface Call {
  /** As the contract writes it, such as `GET /tickets/:id`, when the test has an answer for it. */
  endpoint: string;
  params: Record<string, string>;
  query: Record<string, string>;
  body: unknown;
}

/** By endpoint: a body, a `refusal`, or a function of the call that gives one. A function that throws is no answer. */
export type Answers = Record<string, unknown>;

const respond = (status: number, body: unknown) =>
  new Response(JSON.stringify(body), { status, headers: { [API_HEADER]: '1' } });

export const refusal = (status: number, code: string, detail: string, more: object = {}) =>
  respond(status, { status, code, detail, title: code, ...more });

function findEndpoint(endpoints: string[], request: string) {
  if (endpoints.includes(request)) return { endpoint: request, params: {} };
  for (const endpoint of endpoints) {
    const match = new RegExp(`^${endpoint.replaceAll(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(request);
    if (match) return { endpoint, params: { ...match.groups } };
  }
  return { endpoint: request, params: {} };
}

/** Replaces `fetch` with a server that gives `answers`, and 404 for the rest. Returns the calls as they are made. */
export function answerApi(answers: Answers): Call[] {
  const calls: Call[] = [];
  globalThis.fetch = async (url, { method, body } = {}) => {
    const { pathname, searchParams } = new URL(String(url));
    const found = findEndpoint(Object.keys(answers), `${method} ${pathname.replace('/api', '')}`);
    const call = { ...found, query: Object.fromEntries(searchParams), body: body && JSON.parse(String(body)) };
    calls.push(call);
    if (!(call.endpoint in answers)) return refusal(404, 'not_found', `The test does not answer ${call.endpoint}.`);

    const answer = answers[call.endpoint];
    const result = typeof answer === 'function' ? await answer(call) : answer;
    if (result instanceof Response) return result.clone();
    return respond(result === undefined ? 204 : 200, result);
  };
  return calls;
}
