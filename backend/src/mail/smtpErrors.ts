/** The fields that nodemailer adds to an error from the SMTP server. */
interface SmtpError {
  responseCode?: number;
  response?: string;
  command?: string;
}

/**
 * - `temporary`: no reply or a 4xx reply. The same message may be accepted later.
 * - `recipient_refused`: this address takes no mail. Other recipients are unaffected.
 * - `message_refused`: a policy, which may apply to this recipient alone or to all of them.
 * - `sender_refused`: the credentials or the sender, before any recipient was named.
 */
export type SmtpFailure = 'temporary' | 'recipient_refused' | 'message_refused' | 'sender_refused';

/** Servers such as Postfix report a denied relay, a missing login or a rejected sender only in reply to RCPT TO. */
const POLICY_REPLY =
  /^530|\b5\.(7\.\d+|1\.[78]|4\.5)\b|\brelay(ing)? (access|denied|not)|\b(sender|authentication)\s/i;

export function classifySmtpFailure(error: unknown): SmtpFailure {
  const { responseCode = 0, response = '', command } = error as SmtpError;
  if (responseCode < 500) return 'temporary';
  if (command === 'RCPT TO') return POLICY_REPLY.test(response) ? 'message_refused' : 'recipient_refused';
  return command === 'DATA' ? 'message_refused' : 'sender_refused';
}
