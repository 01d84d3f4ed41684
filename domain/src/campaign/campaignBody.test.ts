import { expect, it } from 'vitest';
import { parseCampaignBody, renderCampaignBody, renderCampaignText } from './campaignBody';

const BODY = '**Samedi** *18 h*\n[Réserver](https://example.com/r)\n\n- Morgon\n- https://example.com';

it('renders bold, italic, line breaks, links and lists as HTML', () => {
  expect(renderCampaignBody(BODY).markup.replaceAll('\n', '')).toBe(
    '<p><strong>Samedi</strong> <em>18 h</em><br><a href="https://example.com/r">Réserver</a></p>' +
      '<ul><li>Morgon</li><li><a href="https://example.com">https://example.com</a></li></ul>',
  );
});

it('renders the text part without formatting marks', () => {
  expect(renderCampaignText(BODY)).toBe(
    'Samedi 18 h\nRéserver (https://example.com/r)\n• Morgon\n• https://example.com',
  );
});

it.each(['<b>Morgon</b>', '[Morgon](javascript:void(0))', '# Morgon'])('keeps %j as text', (body) => {
  expect(renderCampaignBody(body).markup).toMatch(/^<p>[^<]+<\/p>\n$/);
  expect(renderCampaignText(body)).toBe(body);
});

it('numbers the items of the preview as the message does', () => {
  expect(parseCampaignBody('3. Morgon\n3. Fleurie\n\nMerci').map(({ marker }) => marker)).toEqual([
    '3.',
    '4.',
    null,
  ]);
});
