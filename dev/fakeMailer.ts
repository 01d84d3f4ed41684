import type { Mailer, MailMessage } from '@muselet/backend/mail/mailer';

export interface FakeMailer extends Mailer {
  messages: MailMessage[];
  /** Returns the code in the latest message to `email`. */
  getSignInCode(email: string): string;
}

export function createFakeMailer(onMessage?: (message: MailMessage) => void): FakeMailer {
  const messages: MailMessage[] = [];
  return {
    messages,
    send(message) {
      messages.push(message);
      onMessage?.(message);
      return Promise.resolve();
    },
    getSignInCode(email) {
      const code = messages.findLast(({ to }) => to === email)?.text.match(/^\d{6}$/m)?.[0];
      if (code === undefined) throw new Error(`The latest message to ${email} has no sign-in code`);
      return code;
    },
  };
}
