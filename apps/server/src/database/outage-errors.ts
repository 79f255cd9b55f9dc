import pg from 'pg';

/** SQLSTATE classes: connection exception, rollback (deadlock), insufficient resources, and shutdown or timeout. */
const OUTAGE_SQLSTATE = /^(08|40|53|57)/;
const SOCKET_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];
/** pg gives the errors of its own connection handling no code. */
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying|Query read timeout)/;

/** Whether `error` means that PostgreSQL is down or overloaded, so that the same request can succeed later. */
export function isDatabaseUnavailable(error: NodeJS.ErrnoException): boolean {
  const code = error.code ?? '';
  if (error instanceof pg.DatabaseError) {
    return OUTAGE_SQLSTATE.test(code);
  }
  return SOCKET_ERROR_CODES.includes(code) || CONNECTION_ERROR_MESSAGE.test(error.message);
}
