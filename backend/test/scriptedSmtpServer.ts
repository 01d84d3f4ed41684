import { sql } from 'kysely';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { beforeAll, beforeEach, expect, vi } from 'vitest';
import { createSmtpMailer } from '../src/mail/smtpMailer';
import { setUpTestBackend } from './testBackend';

export const WAIT_OPTIONS = { timeout: 30_000, interval: 25 };

/** Converts a reply line such as `550 5.1.1 No such user` to the error that smtp-server sends. */
function toSmtpError(reply) {
  return reply ? Object.assign(new Error(reply.slice(4)), { responseCode: Number(reply.slice(0, 3)) }) : null;
}

/**
 * Runs a backend whose mail to customers goes to a real SMTP server on loopback. A test may replace
 * `smtp.getReply(command, address)`, which returns a refusal line, or nothing to accept the command.
 */
export function setUpSmtpBackend() {
  const smtp = {};
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onMailFrom: async ({ address }, _session, done) =>
      done(toSmtpError(await smtp.getReply('MAIL', address))),
    onRcptTo: async ({ address }, _session, done) => done(toSmtpError(await smtp.getReply('RCPT', address))),
    async onData(stream, session, done) {
      const message = await simpleParser(stream);
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      const error = toSmtpError(await smtp.getReply('DATA', recipients[0]));
      if (error === null) smtp.messages.push({ ...message, recipients, connectionId: session.id });
      done(error);
    },
  });
  smtp.listRecipients = () => smtp.messages.flatMap(({ recipients }) => recipients).sort();
  smtp.createServerOptions = () => {
    const mailer = createSmtpMailer(
      `smtp://127.0.0.1:${server.server.address().port}`,
      'Muselet <mail@example.com>',
    );
    return {
      // Sign-in codes have no `fromName`. They stay with the fake mailer, where `ShopClient` reads them.
      mailer: { send: (message) => (message.fromName === undefined ? backend.mailer : mailer).send(message) },
      publicUrl: 'https://muselet.example.com',
      logger: { level: 'silent' },
    };
  };

  beforeAll(async () => {
    await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
    return () => new Promise((resolve) => server.close(resolve));
  });
  const backend = setUpTestBackend(smtp.createServerOptions);
  beforeEach(() => {
    Object.assign(smtp, { messages: [], getReply: () => undefined });
  });
  return { backend, smtp };
}

/** Runs the mail jobs without their backoff, until none is left. */
export function drainMailJobs({ db }) {
  return vi.waitFor(async () => {
    const mailJobIds = sql`select id from graphile_worker.jobs where task_identifier like 'send%'`;
    await sql`
      select count(*), pg_notify('jobs:insert', '{"count": 4}')
      from graphile_worker.reschedule_jobs(array(${mailJobIds} and run_at > now()), run_at := now())
    `.execute(db);
    expect((await mailJobIds.execute(db)).rows).toEqual([]);
  }, WAIT_OPTIONS);
}
