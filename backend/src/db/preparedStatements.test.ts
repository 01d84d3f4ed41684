import { createTemporaryDatabase } from '@muselet/dev/databases';
import { sql } from 'kysely';
import { beforeAll, expect, it } from 'vitest';
import { CUSTOM_PLAN } from './preparedStatements';

let db;
beforeAll(async () => {
  const database = await createTemporaryDatabase();
  db = database.db;
  return () => database.drop();
});

it('prepares a repeated statement once on a connection', () =>
  db.connection().execute(async (connection) => {
    const incrementValue = (value) => sql`select ${value}::integer + 1 as result`.execute(connection);

    expect((await incrementValue(1)).rows).toEqual([{ result: 2 }]);
    expect((await incrementValue(5)).rows).toEqual([{ result: 6 }]);

    const { rows } = await sql`select from pg_prepared_statements where statement like '%as result'`.execute(
      connection,
    );
    expect(rows).toHaveLength(1);
  }));

it('does not prepare a statement that asks for a custom plan', () =>
  db.connection().execute(async (connection) => {
    await sql`select ${1}::integer as unprepared ${CUSTOM_PLAN}`.execute(connection);

    const { rows } =
      await sql`select from pg_prepared_statements where statement like '%unprepared%'`.execute(connection);
    expect(rows).toHaveLength(0);
  }));

it('fails a statement only once after a migration adds a column to its result', () =>
  db.connection().execute(async (connection) => {
    const query = sql`select * from samples where id = ${1}`;
    await sql`create table samples (id integer); insert into samples values (1)`.execute(connection);
    await query.execute(connection);

    await sql`alter table samples add column label text`.execute(connection);

    await expect(query.execute(connection)).rejects.toMatchObject({ code: '0A000' });
    expect((await query.execute(connection)).rows).toEqual([{ id: 1, label: null }]);
  }));
