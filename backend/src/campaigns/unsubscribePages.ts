import { html, type DocumentResponse, type Html, type Language } from '@muselet/domain';
import { BRAND_COLOR, renderMailLayout } from '../mail/mailLayout';

const TEXTS = {
  en: {
    question: 'Stop receiving our emails?',
    explanation: 'You will no longer get news or offers from us. Your loyalty points are not affected.',
    button: 'Unsubscribe',
    doneTitle: 'You are unsubscribed',
    done: 'You will get no more news or offers from us. To sign up again, just ask in the shop.',
    unknown: 'This link is not valid, or comes from a test message. To unsubscribe, reply to the email.',
  },
  fr: {
    question: 'Ne plus recevoir nos actualités\u00A0?',
    explanation: 'Nous ne vous enverrons plus nos offres par e-mail. Vos points de fidélité sont conservés.',
    button: 'Me désinscrire',
    doneTitle: 'Désinscription enregistrée',
    done: 'Vous ne recevrez plus nos actualités ni nos offres. Pour vous réinscrire, demandez-le en boutique.',
    unknown:
      'Ce lien n’est pas valide, ou provient d’un message de test. Pour vous désinscrire, répondez à l’e-mail.',
  },
};

const HEADING_STYLE = 'margin: 16px 0 0; font: bold 20px/1.3 Georgia, serif';
const BUTTON_STYLE = `width: 100%; min-height: 52px; margin: 4px 0 12px; border: 0; border-radius: 12px; background: ${BRAND_COLOR}; color: #FFFFFF; font: inherit; font-weight: bold; cursor: pointer`;

interface PageSubject {
  shopName: string;
  language: Language;
}

function renderPage({ shopName, language }: PageSubject, body: Html): DocumentResponse {
  return {
    contentType: 'text/html; charset=utf-8',
    body: renderMailLayout({ language, title: shopName, body, footer: html`` }),
  };
}

export function renderQuestionPage(subject: PageSubject): DocumentResponse {
  const { question, explanation, button } = TEXTS[subject.language];
  return renderPage(
    subject,
    html`<h2 style="${HEADING_STYLE}">${question}</h2>
      <p>${explanation}</p>
      <form method="post"><button style="${BUTTON_STYLE}">${button}</button></form>`,
  );
}

export function renderDonePage(subject: PageSubject): DocumentResponse {
  const { doneTitle, done } = TEXTS[subject.language];
  return renderPage(
    subject,
    html`<h2 style="${HEADING_STYLE}">${doneTitle}</h2>
      <p>${done}</p>`,
  );
}

export function renderUnknownLinkPage(): DocumentResponse {
  return renderPage(
    { shopName: 'Muselet', language: 'fr' },
    html`<p>${TEXTS.fr.unknown}</p>
      <p lang="en">${TEXTS.en.unknown}</p>`,
  );
}
