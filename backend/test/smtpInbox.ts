import { simpleParser, type ParsedMail } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';
import { onTestFinished, vi } from 'vitest';
import { PROCESS_WAIT_OPTIONS } from './backendProcess';

/** Runs an SMTP server on loopback for one test. It refuses `refusedAddress`, and quotes it in its reply. */
export async function startSmtpInbox(refusedAddress?: string) {
  const messages: ParsedMail[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) =>
      done(address === refusedAddress ? new Error(`<${address}> has no mailbox`) : undefined),
    async onData(stream, _session, done) {
      messages.push(await simpleParser(stream));
      done();
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  // A backend that is killed resets its connection.
  server.on('error', () => undefined);
  onTestFinished(() => new Promise<void>((resolve) => server.close(resolve)));
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    takeMessage: () => vi.waitUntil(() => messages.shift(), PROCESS_WAIT_OPTIONS),
  };
}
