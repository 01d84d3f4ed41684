import { createTransport } from 'nodemailer';
import parseAddresses from 'nodemailer/lib/addressparser';
import type { Mailer } from './mailer';

const CONNECTION_TIMEOUT_MS = 20_000;
/** A server can be slow to confirm a message that it has accepted. Giving up early would send it twice. */
const REPLY_TIMEOUT_MS = 2 * 60_000;
/** A campaign reuses its connections. An idle one closes by itself, so it never delays shutdown for long. */
const IDLE_TIMEOUT_MS = 1000;

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    pool: true,
    idleTimeout: IDLE_TIMEOUT_MS,
    // Retrying is left to the job queue, which checks consent again first.
    maxRequeues: 0,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: REPLY_TIMEOUT_MS,
  });
  const [sender] = parseAddresses(from, { flatten: true });
  if (sender === undefined) throw new RangeError('from must contain an address');

  return {
    async send({ fromName = sender.name, ...message }) {
      await transport.sendMail({ ...message, from: { name: fromName, address: sender.address } });
    },
  };
}
