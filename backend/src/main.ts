import { readConfig, serverConfigSchema } from './config';
import { connectDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import { createSmtpMailer } from './mail/smtpMailer';
import { runCommand } from './runCommand';
import { buildServer } from './server';

/** The listeners stay: when a whole process group is signalled, npm forwards a second copy of the signal. */
function waitForStopSignal(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => resolve());
  });
}

runCommand(async () => {
  const config = readConfig(serverConfigSchema, process.env);
  const { db, pool } = await connectDatabase(config.DATABASE_URL);
  await migrateDatabase({ db, pool });

  const server = await buildServer({
    db,
    pool,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    publicUrl: config.PUBLIC_URL,
    authSecret: config.AUTH_SECRET,
    signupAllowlist: config.SIGNUP_ALLOWLIST,
    passkeyClients: {
      iosAppIds: config.IOS_APP_IDS,
      androidPackage: config.ANDROID_PACKAGE,
      androidFingerprints: config.ANDROID_CERT_FINGERPRINTS,
      webOrigins: [],
    },
    trustedProxies: config.TRUSTED_PROXIES,
    logger: { level: config.LOG_LEVEL },
  });

  await Promise.all([server.listen({ port: config.PORT, host: config.HOST }), waitForStopSignal()]);
  // `close` stops accepting connections and waits for the requests, messages and jobs in flight.
  await server.close();
  await db.destroy();
});
