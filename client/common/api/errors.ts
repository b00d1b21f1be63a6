import type { ProblemDocument } from '@schooldesk/contract/api';

/** The server answered, and said no. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;
  readonly code: string;
  readonly detail: string;
  /** On a 400: a message for each field, by its dotted path. */
  readonly errors?: Record<string, string>;
  /** On a 409: the server's version of the record. */
  readonly current?: unknown;

  constructor(problem: Omit<ProblemDocument, 'title'>) {
    super(problem.detail);
    this.status = problem.status;
    this.code = problem.code;
    this.detail = problem.detail;
    this.errors = problem.errors;
    this.current = problem.current;
  }
}

/** No answer of our server came: a timeout, network loss, a captive portal or a proxy's page. A write may have applied. */
export class OfflineError extends Error {
  override readonly name = 'OfflineError';
  /** The status of a page that came in place of our server's answer. */
  readonly foreignStatus?: number;

  constructor(options?: ErrorOptions & { foreignStatus?: number }) {
    super('The server could not be reached.', options);
    this.foreignStatus = options?.foreignStatus;
  }
}

/** A write went out and no answer came, even when it was repeated. */
export class UnconfirmedError extends OfflineError {}

export function hasStatus(error: unknown, ...statuses: number[]): error is ApiError {
  return error instanceof ApiError && statuses.includes(error.status);
}

/** Whether the server refused the request, so that sending it again cannot help. */
export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status < 500 && !hasStatus(error, 401, 408, 429);
}

export function sessionEnded(): ApiError {
  return new ApiError({ status: 401, code: 'session_ended', detail: 'Sign in again.' });
}
