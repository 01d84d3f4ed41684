import { ApiError } from '@muselet/domain';
import { sql } from 'kysely';
import type { Handlers } from '../http/handlerTypes';

export const healthHandlers = {
  async getHealth({ db }) {
    try {
      await sql`select 1`.execute(db);
    } catch {
      throw new ApiError('database_unavailable', 'The database does not answer');
    }
    return { status: 'ok' };
  },
} satisfies Partial<Handlers>;
