/** The fields that nodemailer adds to an error from the SMTP server. */
interface SmtpError {
  responseCode?: number;
  command?: string;
}

/** A 5xx reply: sending the same message again would fail again. */
export function isPermanentSmtpFailure(error: unknown): boolean {
  return ((error as SmtpError).responseCode ?? 0) >= 500;
}

/** The server refused this recipient for good. Other recipients are unaffected. */
export function isRecipientRefusal(error: unknown): boolean {
  return isPermanentSmtpFailure(error) && (error as SmtpError).command === 'RCPT TO';
}
