/** A refusal that the caller is told about. Thrown inside a write, it undoes everything that the write did. */
export class Problem extends Error {
  /** The server's version of the record, for a 409. */
  current?: unknown;

  constructor(
    readonly status: number,
    readonly code: string,
    readonly detail: string,
    readonly errors?: Record<string, string>,
  ) {
    super(detail);
  }

  static invalid(field: string, message: string): Problem {
    return new Problem(400, 'invalid', message, { [field]: message });
  }

  static unauthenticated(): Problem {
    return new Problem(401, 'unauthenticated', 'Sign in to continue.');
  }

  static forbidden(): Problem {
    return new Problem(403, 'forbidden', "You don't have permission");
  }

  /** Also for a record that exists but is not the caller's to see. */
  static notFound(what: string): Problem {
    return new Problem(404, 'not_found', `${what} not found`);
  }

  static busy(): Problem {
    return new Problem(503, 'unavailable', 'The server is too busy. Try again soon.');
  }

  static conflict(code: string, detail: string): Problem {
    return new Problem(409, code, detail);
  }
}

export function found<Value>(value: Value | undefined, what: string): Value {
  if (value === undefined) throw Problem.notFound(what);
  return value;
}
