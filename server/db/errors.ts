import { DatabaseError } from "pg";

// SQLSTATE classes: connection exception, transaction rollback, insufficient resources and
// operator intervention (shutdown, startup, statement timeout).
const TRANSIENT_SQLSTATE = /^(08|40|53|57)/;
const SOCKET_ERROR_CODE = /^E(CONN|PIPE|TIMEDOUT|HOST|NET|NOTFOUND|NOENT|AI_AGAIN)/;
// node-postgres gives these errors no code.
const DRIVER_ERROR_MESSAGE = /Connection terminated|timeout exceeded|read timeout|not queryable/;

/** Drizzle wraps the driver's error in one whose message lists the query's parameters. */
function getRootCause(error: unknown): NodeJS.ErrnoException {
  if (!(error instanceof Error)) return new Error(String(error));
  return error.cause instanceof Error ? getRootCause(error.cause) : error;
}

export function isTransientDatabaseError(error: unknown): boolean {
  const cause = getRootCause(error);
  if (cause instanceof DatabaseError) return TRANSIENT_SQLSTATE.test(cause.code ?? "");
  return SOCKET_ERROR_CODE.test(cause.code ?? "") || DRIVER_ERROR_MESSAGE.test(cause.message);
}

/** Returns log text without query parameters, and without the address in a socket error. */
export function describeError(error: unknown): string {
  const cause = getRootCause(error);
  if (isTransientDatabaseError(cause)) return cause.code ?? cause.message;
  return cause.stack ?? cause.message;
}
