import { ShopClient } from '@muselet/dev/shopClient';
import { buildCartLine, buildItem, buildSaleDraft } from '@muselet/domain/testing';
import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it, vi } from 'vitest';
import { drainMailJobs, setUpSmtpBackend } from '../../test/scriptedSmtpServer';

const EMAIL = 'client@example.com';
const { backend, smtp } = setUpSmtpBackend();
let owner;
let request;

beforeEach(async () => {
  owner = await ShopClient.createShop(backend, { footer: '<i>Merci</i>' });
  const sale = await owner.recordSale(
    buildSaleDraft({ lines: [buildCartLine(buildItem({ name: '<i>Morgon</i>' }))] }),
  );
  request = { id: randomUUID(), saleId: sale.id, email: EMAIL, language: 'fr', isDuplicate: false };
});

async function sendReceipt() {
  await owner.pushAll([{ type: 'receiptEmail', data: request }]);
  await drainMailJobs(backend);
}

function getStoredRequest() {
  return backend.db
    .selectFrom('receiptEmails')
    .select('email')
    .where('id', '=', request.id)
    .executeTakeFirst();
}

it('sends the receipt with its markup as text', async () => {
  await sendReceipt();

  const [{ subject, text, html, replyTo }] = smtp.messages;
  expect(subject).toBe('La Cave – Ticket n° 1');
  expect(replyTo.text).toBe(owner.member.email);
  expect(text).toContain('<i>Morgon</i> 2022  12,00\u00A0€');
  expect(html).toContain('&lt;i&gt;Morgon');
  expect(html).not.toContain('<i>');
});

it('sends a replayed request once', async () => {
  await sendReceipt();
  await sendReceipt();

  expect(smtp.listRecipients()).toEqual([EMAIL]);
});

it.each(['451 4.7.1 Greylisted', '554 5.7.1 Relay access denied'])('retries after "%s"', async (reply) => {
  const replies = [reply, reply];
  smtp.getReply = (command) => command === 'RCPT' && replies.pop();
  await sendReceipt();

  expect(smtp.listRecipients()).toEqual([EMAIL]);
});

it('tries an unknown address once, then erases it', async () => {
  const refuseRecipient = vi.fn(() => '550 5.1.1 No such user');
  smtp.getReply = (command) => command === 'RCPT' && refuseRecipient();
  await sendReceipt();

  expect(refuseRecipient).toHaveBeenCalledOnce();
  expect(await getStoredRequest()).toEqual({ email: null });
});

it('erases the address after the last failed attempt', async () => {
  smtp.getReply = (command) => command === 'RCPT' && '554 5.7.1 Relay access denied';
  await sendReceipt();

  expect(await getStoredRequest()).toEqual({ email: null });
});
