import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { getShopSender } from '../mail/shopMail';
import { classifySmtpFailure } from '../mail/smtpErrors';
import { buildCampaignMessage, buildUnsubscribeUrl } from './campaignMessage';

const MAX_ATTEMPTS_BY_FAILURE = {
  // With the queue's backoff, the last attempt comes about ten minutes after the first.
  temporary: 7,
  // A retry goes to the back of the queue, so one refused message never holds up the other recipients.
  message_refused: 2,
  sender_refused: 1,
};
/** Longer than any SMTP exchange. An older claim belongs to a process that died. */
export const CLAIM_TIMEOUT_MS = 3 * 60_000;

/** Counts the recipient once, and marks the campaign as sent when it is the last. */
async function finishRecipient(
  { db, clock }: ServerContext,
  id: string,
  outcome: 'sent' | 'skipped',
): Promise<void> {
  const isLast = sql`sent_count + skipped_count + 1 = recipients`;
  await sql`
    with recipient as (update campaign_recipients set is_done = true where id = ${id} and not is_done returning campaign_id)
    update campaigns set
      sent_count = sent_count + ${Number(outcome === 'sent')},
      skipped_count = skipped_count + ${Number(outcome === 'skipped')},
      status = case when ${isLast} then 'sent' else status end,
      sent_at = case when ${isLast} then ${clock.now().toISOString()}::timestamptz end
    where id = (select campaign_id from recipient)
  `.execute(db);
}

/** Returns false if another job holds the recipient. */
async function claimRecipient({ db, clock }: ServerContext, id: string): Promise<boolean> {
  const result = await db
    .updateTable('campaignRecipients')
    .set({ claimedAt: clock.now().toISOString() })
    .where('id', '=', id)
    .where('claimedAt', 'is', null)
    .executeTakeFirst();
  return result.numUpdatedRows > 0n;
}

/** Skips a refused address. Otherwise releases the recipient, then rethrows `error` for a retry or stops the campaign. */
async function handleSendFailure(
  context: ServerContext,
  recipient: { id: string; campaignId: string },
  attempt: number,
  error: unknown,
): Promise<void> {
  const { db, log } = context;
  const smtpFailure = classifySmtpFailure(error);
  if (smtpFailure === 'recipient_refused') return finishRecipient(context, recipient.id, 'skipped');

  await db
    .updateTable('campaignRecipients')
    .set({ claimedAt: null })
    .where('id', '=', recipient.id)
    .execute();
  if (attempt < MAX_ATTEMPTS_BY_FAILURE[smtpFailure]) throw error;
  log.warn({ err: error, campaignId: recipient.campaignId }, 'A campaign failed');
  const failure = smtpFailure === 'temporary' ? 'server_unreachable' : 'message_refused';
  await db
    .updateTable('campaigns')
    .set({ status: 'failed', failure })
    .where('id', '=', recipient.campaignId)
    .where('status', '=', 'sending')
    .execute();
}

/** The job of one recipient. The recipient is claimed before sending, so a message goes out at most once. */
export async function sendCampaignMessage(
  context: ServerContext,
  id: string,
  attempt: number,
): Promise<void> {
  const { db, mailer, clock } = context;
  const recipient = await db
    .selectFrom('campaignRecipients')
    .innerJoin('campaigns', 'campaigns.id', 'campaignId')
    .innerJoin('customers', 'customers.id', 'customerId')
    .selectAll('campaignRecipients')
    .select(['campaigns.shopId', 'subject', 'body', 'language', 'status', 'email', 'marketingConsent'])
    .where('campaignRecipients.id', '=', id)
    .executeTakeFirstOrThrow();
  const { email, claimedAt } = recipient;
  if (recipient.isDone || recipient.status !== 'sending') return;
  // The process died during the exchange. The message may have gone out, so it is not sent again.
  if (claimedAt !== null && clock.now().getTime() - Date.parse(claimedAt) > CLAIM_TIMEOUT_MS)
    return finishRecipient(context, id, 'sent');
  if (email === null || !recipient.marketingConsent) return finishRecipient(context, id, 'skipped');

  const envelope = {
    to: email,
    ...(await getShopSender(db, recipient.shopId)),
    unsubscribeUrl: buildUnsubscribeUrl(context, recipient.unsubscribeToken),
  };
  if (!(await claimRecipient(context, id))) throw new Error(`Recipient ${id} is claimed by another job`);
  try {
    await mailer.send(buildCampaignMessage(recipient, envelope));
  } catch (error) {
    return handleSendFailure(context, recipient, attempt, error);
  }
  await finishRecipient(context, id, 'sent');
}
