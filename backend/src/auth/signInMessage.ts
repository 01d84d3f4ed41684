import { html, type Language } from '@muselet/domain';
import { renderMailLayout } from '../mail/mailLayout';
import type { MailMessage } from '../mail/mailer';

const TEXTS = {
  en: {
    subject: 'Your Muselet sign-in code',
    instruction: 'Enter this code in Muselet. It is valid for ten minutes.',
    warning: 'If you did not ask for it, ignore this message. Never share this code.',
  },
  fr: {
    subject: 'Votre code de connexion Muselet',
    instruction: 'Saisissez ce code dans Muselet. Il est valable dix minutes.',
    warning: 'Si vous ne l’avez pas demandé, ignorez ce message. Ne communiquez jamais ce code.',
  },
};

export function buildSignInMessage(email: string, code: string, language: Language): MailMessage {
  const { subject, instruction, warning } = TEXTS[language];
  return {
    to: email,
    subject,
    text: `${instruction}\n\n${code}\n\n${warning}\n`,
    html: renderMailLayout({
      language,
      title: 'Muselet',
      body: html`<p>${instruction}</p>
        <p style="font-size: 32px; font-weight: bold; letter-spacing: 6px">${code}</p>`,
      footer: html`<p>${warning}</p>`,
    }),
  };
}
