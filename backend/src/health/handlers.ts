import { sql } from 'kysely';
import type { Handlers } from '../http/handlerTypes';

export const healthHandlers = {
  async getHealth({ db }) {
    await sql`select 1`.execute(db);
    return { status: 'ok' };
  },
} satisfies Partial<Handlers>;
