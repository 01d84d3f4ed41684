import { ApiError } from '@muselet/domain';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import type { MailMessage } from './mailer';

/** Returns the sender fields of a message to a customer. Without a reply address, replies go to an owner. */
export async function getShopSender(
  db: Database,
  shopId: string,
): Promise<Required<Pick<MailMessage, 'fromName' | 'replyTo'>>> {
  return db
    .selectFrom('shops')
    .innerJoin('members', 'members.shopId', 'shops.id')
    .select(({ fn }) => ['shops.name as fromName', fn.coalesce('replyEmail', 'members.email').as('replyTo')])
    .where('shops.id', '=', shopId)
    .where('role', '=', 'owner')
    .where('removedAt', 'is', null)
    .orderBy('members.email')
    .executeTakeFirstOrThrow();
}

/** Sends `message` while the user waits. A failure becomes `mail_failed`. */
export async function sendMailNow({ mailer, log }: ServerContext, message: MailMessage): Promise<void> {
  try {
    await mailer.send(message);
  } catch (error) {
    log.warn({ err: error }, 'The SMTP server did not accept a message');
    throw new ApiError('mail_failed', 'The SMTP server did not accept the message; see the server log');
  }
}
