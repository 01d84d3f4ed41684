import { sql } from 'kysely';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { CAMPAIGN_FIELDS, createCampaignShop } from '../../test/campaignShop';
import { drainMailJobs, setUpSmtpBackend, WAIT_OPTIONS } from '../../test/scriptedSmtpServer';
import { startTestInstance } from '../../test/testBackend';
import { unlockAbandonedJobs } from '../jobs/maintenance';

const { backend, smtp } = setUpSmtpBackend();

async function sendCampaign({ owner, id }) {
  await owner.request('sendCampaign', { id });
  await drainMailJobs(backend);
  return owner.request('getCampaign', { id });
}

/** Holds every message at DATA. Resolves once `heldCount` are held, with the function that accepts them all. */
async function holdMessages(heldCount) {
  const heldAddresses = [];
  let releaseMessages;
  const released = new Promise((resolve) => (releaseMessages = () => resolve()));
  onTestFinished(releaseMessages);
  smtp.getReply = (command, address) => {
    if (command !== 'DATA') return undefined;
    heldAddresses.push(address);
    return released;
  };
  await vi.waitFor(() => expect(heldAddresses).toHaveLength(heldCount), WAIT_OPTIONS);
  return { heldAddresses, releaseMessages };
}

function startSecondInstance() {
  return startTestInstance(backend.databaseUrl, smtp.createServerOptions());
}

describe('message', () => {
  it('has both parts, the sender, the health notice and one-click headers', async () => {
    await sendCampaign(
      await createCampaignShop(backend, 1, { shopFields: { replyEmail: 'cave@example.com' } }),
    );

    const [message] = smtp.messages;
    const unsubscribeUrl = message.headers.get('list').unsubscribe.url;
    expect(unsubscribeUrl).toMatch(/^https:\/\/muselet\.example\.com\/unsubscribe\/[\da-f-]{36}$/);
    expect(message.headerLines.map(({ line }) => line)).toContain(
      'List-Unsubscribe-Post: List-Unsubscribe=One-Click',
    );
    expect(message.subject).toBe('Dégustation');
    expect(message.from.value).toEqual([{ name: 'La Cave', address: 'mail@example.com' }]);
    expect(message.replyTo.text).toBe('cave@example.com');
    expect(message.text).toContain('Les crus sont là');
    expect(message.html).toContain('Les <strong>crus</strong> sont là');
    for (const part of [message.text, message.html]) {
      expect(part).toContain('alcool est dangereux pour la santé, à consommer avec modération');
      expect(part).toContain(unsubscribeUrl);
    }
  });

  it('keeps markup and line breaks in the shop name, subject and body as text', async () => {
    const text = '<i>"Cave"</i>\r\nBcc: other@example.com';
    const shop = await createCampaignShop(backend, 1, {
      shopFields: { name: text },
      campaignFields: { subject: text, body: text },
    });
    await sendCampaign(shop);

    const [message] = smtp.messages;
    expect(message.recipients).toEqual(shop.emails);
    expect(message.headers.has('bcc')).toBe(false);
    expect(message.subject).toBe('<i>"Cave"</i> Bcc: other@example.com');
    expect(message.from.value).toMatchObject([{ address: 'mail@example.com' }]);
    expect(message.html).not.toContain('<i>');
  });

  it('goes to the owner alone as a test', async () => {
    const { owner } = await createCampaignShop(backend, 1);
    await owner.request('sendTestMessage', CAMPAIGN_FIELDS);

    expect(smtp.messages).toMatchObject([
      { recipients: [owner.member.email], subject: '[Test] Dégustation' },
    ]);
  });
});

describe('SMTP failures', () => {
  it('skips an unknown address and sends to the others', async () => {
    const shop = await createCampaignShop(backend, 3);
    smtp.getReply = (_command, address) => address === shop.emails[0] && '550 5.1.1 No such user';

    expect(await sendCampaign(shop)).toMatchObject({ status: 'sent', sentCount: 2, skippedCount: 1 });
    expect(smtp.listRecipients()).toEqual(shop.emails.slice(1));
  });

  it('retries a temporary failure', async () => {
    const shop = await createCampaignShop(backend, 2);
    smtp.getReply = vi.fn().mockReturnValueOnce('451 Try later').mockReturnValueOnce('421 Closing');

    expect(await sendCampaign(shop)).toMatchObject({ status: 'sent', sentCount: 2 });
    expect(smtp.listRecipients()).toEqual(shop.emails);
  });

  it.each([
    ['MAIL', '451 4.3.0 Try later', 'server_unreachable'],
    ['MAIL', '553 Sender not allowed', 'message_refused'],
    ['RCPT', '554 5.7.1 Relay access denied', 'message_refused'],
    ['RCPT', '550 relay not permitted', 'message_refused'],
    ['DATA', '550 Daily quota exceeded', 'message_refused'],
  ])('fails on %s "%s", then resumes', async (refusedCommand, reply, failure) => {
    const shop = await createCampaignShop(backend, 2);
    smtp.getReply = (command) => command === refusedCommand && reply;
    expect(await sendCampaign(shop)).toMatchObject({
      status: 'failed',
      failure,
      sentCount: 0,
      skippedCount: 0,
    });

    smtp.getReply = () => undefined;
    expect(await sendCampaign(shop)).toMatchObject({ status: 'sent', failure: null, sentCount: 2 });
  });

  it('sends to everyone else before one refused message fails the campaign, and resumes with that one', async () => {
    const shop = await createCampaignShop(backend, 12);
    smtp.getReply = (command, address) => command === 'DATA' && address === shop.emails[0] && '554 Blocked';
    expect(await sendCampaign(shop)).toMatchObject({ status: 'failed', sentCount: 11 });

    smtp.getReply = () => undefined;
    await sendCampaign(shop);
    expect(smtp.listRecipients()).toEqual(shop.emails);
  });
});

describe('sending', () => {
  it('reuses SMTP connections', async () => {
    await sendCampaign(await createCampaignShop(backend, 12));

    expect(new Set(smtp.messages.map(({ connectionId }) => connectionId)).size).toBeLessThan(12);
  });

  it('ignores a second Send', async () => {
    const shop = await createCampaignShop(backend, 2);
    await sendCampaign(shop);
    await sendCampaign(shop);

    expect(smtp.listRecipients()).toEqual(shop.emails);
  });

  it.each(['saveCampaign', 'deleteCampaign'])('refuses %s afterwards', async (routeName) => {
    const shop = await createCampaignShop(backend, 1);
    await sendCampaign(shop);

    await expect(shop.owner.request(routeName, { ...CAMPAIGN_FIELDS, id: shop.id })).rejects.toMatchObject({
      code: 'campaign_not_draft',
    });
  });

  it('checks consent again just before each message', async () => {
    const shop = await createCampaignShop(backend, 5);
    const [held, sent] = [holdMessages(4), sendCampaign(shop)];
    const { heldAddresses, releaseMessages } = await held;
    const id = shop.customerIds[shop.emails.findIndex((email) => !heldAddresses.includes(email))];
    await shop.owner.pushAll([
      { type: 'customer', data: { id, updatedAt: shop.owner.getTimestamp(), marketingConsent: false } },
    ]);
    releaseMessages();

    expect(await sent).toMatchObject({ status: 'sent', sentCount: 4, skippedCount: 1 });
    expect(smtp.messages).toHaveLength(4);
  });

  it('sends each message once when two instances receive Send and run jobs', async () => {
    const second = await startSecondInstance();
    const { owner, id, emails } = await createCampaignShop(backend, 12);
    const held = holdMessages(8);
    await Promise.all(
      [backend, second].map(({ api }) => api.request('sendCampaign', { id }, owner.getCredentials())),
    );
    (await held).releaseMessages();
    await drainMailJobs(backend);

    expect(smtp.listRecipients()).toEqual(emails);
  });

  it('does not repeat the message that a killed process was sending', async () => {
    const { owner, id } = await createCampaignShop(backend, 1);
    const held = holdMessages(1);
    await owner.request('sendCampaign', { id });
    const { heldAddresses, releaseMessages } = await held;
    // The held job stands for one of a killed process: its lock and its claim are both ten minutes old.
    await sql`update graphile_worker._private_jobs set locked_at = locked_at - interval '10 minutes'`.execute(
      backend.db,
    );
    backend.clock.advanceTime(10 * 60_000);
    await unlockAbandonedJobs(backend);
    await drainMailJobs(backend);

    expect(await owner.request('getCampaign', { id })).toMatchObject({ status: 'sent', sentCount: 1 });
    expect(heldAddresses).toHaveLength(1);
    releaseMessages();
    await vi.waitFor(() => expect(smtp.messages).toHaveLength(1), WAIT_OPTIONS);
  });

  // This test stops the file's backend, so it comes last.
  it('continues after a restart without repeating a message', async () => {
    const { owner, id, emails } = await createCampaignShop(backend, 20);
    const held = holdMessages(4);
    await owner.request('sendCampaign', { id });
    const { releaseMessages } = await held;
    await Promise.all([backend.server.close(), releaseMessages()]);
    expect(smtp.messages.length).toBeLessThan(20);

    const { api } = await startSecondInstance();
    await drainMailJobs(backend);

    expect(smtp.listRecipients()).toEqual(emails);
    expect(await api.request('getCampaign', { id }, owner.getCredentials())).toMatchObject({
      status: 'sent',
      sentCount: 20,
    });
  });
});
