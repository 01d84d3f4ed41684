import { createTransport } from 'nodemailer';
import parseAddresses from 'nodemailer/lib/addressparser';
import type { Mailer } from './mailer';

const SMTP_TIMEOUT_MS = 20_000;

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  const [sender] = parseAddresses(from, { flatten: true });
  if (sender === undefined) throw new RangeError('from must contain an address');

  return {
    async send({ fromName = sender.name, ...message }) {
      await transport.sendMail({ ...message, from: { name: fromName, address: sender.address } });
    },
  };
}
