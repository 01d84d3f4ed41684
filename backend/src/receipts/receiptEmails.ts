import { buildReceiptTicket, renderTicketHtml, renderTicketText, type ReceiptEmail } from '@muselet/domain';
import type { ServerContext } from '../context';
import { insertRows } from '../db/bulkWrite';
import type { Database } from '../db/database';
import { enqueueJobs } from '../jobs/jobQueue';
import { getSaleDetail } from '../ledger/saleDetails';
import { getShopSender } from '../mail/shopMail';
import { classifySmtpFailure } from '../mail/smtpErrors';

/** The queue's own limit. With its backoff, the last attempt comes about four days after the first. */
const MAX_ATTEMPTS = 25;

export async function queueReceiptEmails(
  db: Database,
  shopId: string,
  requests: readonly ReceiptEmail[],
): Promise<void> {
  await insertRows(
    db,
    'receiptEmails',
    requests.map((request) => ({ ...request, shopId })),
  );
  await enqueueJobs(
    db,
    'sendReceiptEmail',
    requests.map(({ id }) => id),
  );
}

export async function sendReceiptEmail(
  { db, mailer, log }: ServerContext,
  id: string,
  attempt: number,
): Promise<void> {
  const request = await db
    .selectFrom('receiptEmails')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (request.email === null) return;

  const sale = await getSaleDetail(db, request.shopId, request.saleId);
  const ticket = buildReceiptTicket(sale, request);
  const sender = await getShopSender(db, request.shopId);
  try {
    await mailer.send({
      to: request.email,
      ...sender,
      subject: `${sender.fromName} – ${ticket.name}`,
      text: renderTicketText(ticket),
      html: renderTicketHtml(ticket),
    });
  } catch (error) {
    if (classifySmtpFailure(error) !== 'recipient_refused' && attempt < MAX_ATTEMPTS) throw error;
    log.warn({ err: error, receiptEmailId: id }, 'A receipt could not be sent');
  }
  await db.updateTable('receiptEmails').set({ email: null }).where('id', '=', id).execute();
}
