const codeOf = (error: unknown) => (error instanceof Error && 'code' in error ? String(error.code) : '');

export function isUniqueViolation(error: unknown): boolean {
  return ['SQLITE_CONSTRAINT_PRIMARYKEY', 'SQLITE_CONSTRAINT_UNIQUE', '23505'].includes(codeOf(error));
}

export function isDiskFull(error: unknown): boolean {
  return ['SQLITE_FULL', 'ENOSPC', '53100'].includes(codeOf(error));
}

/** A prepared `select *` fails so for good, once a migration has widened its table. */
export function isOutdatedPlan(error: unknown): boolean {
  return codeOf(error) === '0A000';
}

export function isLockTimeout(error: unknown): boolean {
  return /^(SQLITE_BUSY(_RECOVERY)?|55P03)$/.test(codeOf(error));
}

/** Every connection is taken: in our pool, in PostgreSQL or in PgBouncer. The first and last have no code of their own. */
export function isDatabaseBusy(error: unknown): boolean {
  const noConnection = /^(timeout exceeded when trying to connect|no more connections allowed|query_wait_timeout)/;
  return (
    isLockTimeout(error) || codeOf(error) === '53300' || (error instanceof Error && noConnection.test(error.message))
  );
}

export function isDatabaseAway(error: unknown): boolean {
  const lostConnection =
    error instanceof Error && /^Connection terminated|connection error|server conn crashed/.test(error.message);
  return lostConnection || /^(SQLITE_BUSY|SQLITE_IOERR|ECONNREFUSED|ECONNRESET|EPIPE|57P0|080)/.test(codeOf(error));
}
