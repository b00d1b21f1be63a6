const codeOf = (error: unknown) => (error instanceof Error && 'code' in error ? String(error.code) : '');

export function isUniqueViolation(error: unknown): boolean {
  return ['SQLITE_CONSTRAINT_PRIMARYKEY', 'SQLITE_CONSTRAINT_UNIQUE', '23505'].includes(codeOf(error));
}

export function isDiskFull(error: unknown): boolean {
  return ['SQLITE_FULL', 'ENOSPC', '53100'].includes(codeOf(error));
}

export function isDatabaseAway(error: unknown): boolean {
  const lostConnection = error instanceof Error && /^Connection terminated|connection error/.test(error.message);
  return lostConnection || /^(SQLITE_BUSY|SQLITE_IOERR|ECONNREFUSED|ECONNRESET|57P0|080)/.test(codeOf(error));
}
