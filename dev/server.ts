import type { DatabaseConnection } from '@muselet/backend/db/database';
import { sql } from 'kysely';
import { DEV_API_PORT, TEST_LOGIN_CODE, TEST_LOGINS } from './constants';
import { dropDatabase, openDatabase } from './databases';
import { buildDevServer } from './devServer';
import { createFakeMailer } from './fakeMailer';
import { seedDemoShop } from './seed/seedDemoShop';

const DATABASE_NAME = 'muselet_dev';

/** The comment on the database marks a finished seed. An interrupted one starts again on an empty database. */
async function openSeededDatabase(): Promise<DatabaseConnection> {
  const existing = await openDatabase(DATABASE_NAME);
  const { rows } = await sql`
    select 1 from pg_database where datname = current_database() and shobj_description(oid, 'pg_database') = 'seeded'
  `.execute(existing.db);
  if (rows.length > 0) return existing;

  await existing.db.destroy();
  await dropDatabase(DATABASE_NAME);
  const connection = await openDatabase(DATABASE_NAME);
  console.log('Writing the demo shop…');
  await seedDemoShop(connection);
  await sql`comment on database ${sql.id(DATABASE_NAME)} is 'seeded'`.execute(connection.db);
  return connection;
}

export async function startDevServer(): Promise<void> {
  const mailer = createFakeMailer(({ to, subject, text }) =>
    console.log(`\nMail to ${to}: ${subject}\n${text}`),
  );
  const server = await buildDevServer(await openSeededDatabase(), { mailer });
  // Every interface, so that a phone on the same network can connect.
  await server.listen({ port: DEV_API_PORT, host: '0.0.0.0' });

  console.log(`\nBackend: http://localhost:${DEV_API_PORT}`);
  for (const [role, email] of Object.entries(TEST_LOGINS))
    console.log(`Test login (${role}): ${email}, code ${TEST_LOGIN_CODE}`);
  console.log('Any other address starts a new shop. Its code is printed here.\n');
}
