export interface MailMessage {
  to: string;
  /** Replaces the display name of the configured sender. */
  fromName?: string;
  replyTo?: string;
  subject: string;
  text: string;
  html: string;
  headers?: Record<string, string>;
  attachments?: { filename: string; content: Buffer }[];
}

export interface Mailer {
  send(message: MailMessage): Promise<void>;
}
