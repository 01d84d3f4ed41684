import pg from 'pg';

/** The SQLSTATEs with which PostgreSQL ends a session: a shutdown, a crash, a dropped database or an idle timeout. */
const SESSION_ENDED_CODE = /^(57P0\d|25P03)$/;

/** No connection could be opened, or one was lost during a statement. */
export class DatabaseUnavailableError extends Error {
  constructor(cause: unknown) {
    // A host name with several addresses fails with an `AggregateError`, which has a code and no message.
    const { message, code } = cause as NodeJS.ErrnoException;
    super(message || code, { cause });
    this.name = 'DatabaseUnavailableError';
  }
}

/** Classifies the rejection of a query. pg raises a `DatabaseError` only for an answer of the server. */
export function isConnectionLoss(queryError: unknown): boolean {
  return !(queryError instanceof pg.DatabaseError) || SESSION_ENDED_CODE.test(queryError.code ?? '');
}
