import {
  HEALTH_NOTICE,
  html,
  renderCampaignBody,
  renderCampaignText,
  ROUTES,
  type CampaignFields,
} from '@muselet/domain';
import type { ServerContext } from '../context';
import type { MailMessage } from '../mail/mailer';
import { renderMailLayout } from '../mail/mailLayout';

const TEXTS = {
  en: {
    reason: 'You are receiving this message because you agreed to hear from',
    unsubscribe: 'Unsubscribe',
  },
  fr: {
    reason: 'Vous recevez ce message car vous avez accepté les actualités de la boutique',
    unsubscribe: 'Se désinscrire',
  },
};

interface Envelope {
  to: string;
  fromName: string;
  replyTo: string;
  unsubscribeUrl: string;
}

export function buildUnsubscribeUrl({ publicUrl }: ServerContext, token: string): string {
  return publicUrl.replace(/\/$/, '') + ROUTES.unsubscribe.path.replace(':token', token);
}

export function buildCampaignMessage(
  { subject, body, language }: Omit<CampaignFields, 'segment'>,
  { unsubscribeUrl, ...envelope }: Envelope,
): MailMessage {
  const { unsubscribe } = TEXTS[language];
  const reason = `${TEXTS[language].reason} ${envelope.fromName}.`;
  return {
    ...envelope,
    subject,
    text: `${renderCampaignText(body)}\n\n-- \n${HEALTH_NOTICE}.\n${reason}\n${unsubscribe}\n${unsubscribeUrl}\n`,
    html: renderMailLayout({
      language,
      title: envelope.fromName,
      body: renderCampaignBody(body),
      footer: html`<p>${HEALTH_NOTICE}.</p>
        <p>${reason}</p>
        <p><a href="${unsubscribeUrl}" style="color: inherit">${unsubscribe}</a></p>`,
    }),
    // RFC 8058 one-click unsubscription.
    headers: {
      'List-Unsubscribe': `<${unsubscribeUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  };
}
