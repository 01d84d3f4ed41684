import { html, type Language, type Member } from '@muselet/domain';
import type { MailMessage } from '../mail/mailer';
import { renderMailLayout } from '../mail/mailLayout';

interface Invitation {
  member: Pick<Member, 'email' | 'role'>;
  inviter: Member;
  shopName: string;
  language: Language;
}

function getTexts({ member, inviter, shopName, language }: Invitation): {
  subject: string;
  paragraphs: string[];
  note: string;
} {
  const isOwner = member.role === 'owner';
  if (language === 'fr') {
    return {
      subject: `Rejoignez ${shopName} sur Muselet`,
      paragraphs: [
        `${inviter.name} (${inviter.email}) vous invite à rejoindre ${shopName} en tant que ${isOwner ? 'gérant' : 'vendeur'}.`,
        `Ouvrez l’application Muselet et connectez-vous avec l’adresse ${member.email}. Vous recevrez un code : aucun mot de passe n’est nécessaire.`,
      ],
      note: 'Si vous ne connaissez pas cette boutique, ignorez ce message.',
    };
  }
  return {
    subject: `Join ${shopName} on Muselet`,
    paragraphs: [
      `${inviter.name} (${inviter.email}) has invited you to join ${shopName} as ${isOwner ? 'an owner' : 'a cashier'}.`,
      `Open the Muselet app and sign in with ${member.email}. You will be sent a code: there is no password.`,
    ],
    note: 'If you do not know this shop, ignore this message.',
  };
}

export function buildInvitationMessage(invitation: Invitation): MailMessage {
  const { subject, paragraphs, note } = getTexts(invitation);
  return {
    to: invitation.member.email,
    replyTo: invitation.inviter.email,
    subject,
    text: [...paragraphs, note].join('\n\n'),
    html: renderMailLayout({
      language: invitation.language,
      title: invitation.shopName,
      body: html`${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}`,
      footer: html`<p>${note}</p>`,
    }),
  };
}
