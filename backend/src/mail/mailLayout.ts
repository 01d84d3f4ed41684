import { html, type Html, type Language } from '@muselet/domain';

export const BRAND_COLOR = '#8A1C3F';

interface MailLayout {
  language: Language;
  title: string;
  body: Html;
  footer: Html;
}

/** Renders a complete document: a colored band, a white card and a footer. Mail clients need the styles inline. */
export function renderMailLayout({ language, title, body, footer }: MailLayout): string {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <style>
          a {
            color: ${BRAND_COLOR};
          }
        </style>
      </head>
      <body style="margin: 0; padding: 24px 16px; background: #F9FAFB; color: #1F2937">
        <div
          style="max-width: 560px; margin: 0 auto; font: 16px/1.5 Helvetica, Arial, sans-serif; word-break: break-word"
        >
          <h1
            style="margin: 0; padding: 20px 24px; border-radius: 12px 12px 0 0; background: ${BRAND_COLOR}; color: #FFFFFF; font: bold 22px/1.25 Georgia, serif"
          >
            ${title}
          </h1>
          <div
            style="padding: 12px 24px; border: 1px solid #E5E7EB; border-top: 0; border-radius: 0 0 12px 12px; background: #FFFFFF"
          >
            ${body}
          </div>
          <div style="padding: 4px 24px; color: #4B5563; font-size: 13px; text-align: center">${footer}</div>
        </div>
      </body>
    </html>`.markup;
}
