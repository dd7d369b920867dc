import pg from 'pg';

const TRANSIENT_SQLSTATE_PREFIXES = [
  '08', // Connection failures
  '23503', // A referenced row, such as the account, that a concurrent request has deleted
  '25006', // A write to a server that a failover has made read-only
  '25P03', // A transaction that stayed idle too long
  '40', // Deadlocks
  '53', // No disk space, memory or connection left
  '57', // Shutdowns and statement timeouts
];

/** node-postgres gives its own errors no code. */
const DRIVER_MESSAGE_PATTERN =
  /^Connection terminated|^timeout exceeded when trying to connect$|^Query read timeout$|is not queryable$/;

const NETWORK_SYSCALLS = ['getaddrinfo', 'connect', 'read', 'write'];

/** Whether a query failed because of the state of the server or the network, so that a later attempt can succeed. */
export function isTransientDatabaseError(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    return TRANSIENT_SQLSTATE_PREFIXES.some((prefix) => error.code?.startsWith(prefix));
  }
  // Node tries every address of a host name, and reports their failures together.
  if (error instanceof AggregateError) return error.errors.some(isTransientDatabaseError);
  if (!(error instanceof Error)) return false;
  const { message, syscall = '' } = error as NodeJS.ErrnoException;
  return DRIVER_MESSAGE_PATTERN.test(message) || NETWORK_SYSCALLS.includes(syscall);
}
