import { ApiError, type Campaign } from '@muselet/domain';
import { sql } from 'kysely';
import { upsertRows } from '../db/bulkWrite';
import type { Database } from '../db/database';
import type { Handlers } from '../http/handlerTypes';
import { enqueueJobs } from '../jobs/jobQueue';
import { getShopSender, sendMailNow } from '../mail/shopMail';
import { runWithShopLock } from '../shops/shopQueries';
import { buildCampaignMessage, buildUnsubscribeUrl } from './campaignMessage';
import { selectRecipients } from './recipients';

/** In a transaction, the row stays locked, so a campaign is never edited or deleted while it is being sent. */
async function lockCampaign(db: Database, shopId: string, id: string): Promise<Campaign> {
  const campaign = await db
    .selectFrom('campaigns')
    .selectAll()
    .where('shopId', '=', shopId)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (campaign === undefined) throw new ApiError('not_found', `No campaign has id ${id}`);
  return campaign;
}

async function assertDraft(db: Database, shopId: string, id: string): Promise<void> {
  const { status } = await lockCampaign(db, shopId, id);
  if (status !== 'draft')
    throw new ApiError('campaign_not_draft', `Only a draft can be changed, but the campaign is ${status}`);
}

/** Fixes the recipients of a draft, and returns how many there are. */
async function insertRecipients(db: Database, { id, shopId, segment }: Campaign): Promise<number> {
  const { numAffectedRows } = await sql`
    insert into campaign_recipients (campaign_id, customer_id)
    select ${id}, id from (${selectRecipients(shopId, segment)}) recipient
  `.execute(db);
  if (!numAffectedRows)
    throw new ApiError('no_recipients', 'No consenting customer with an email is in the segment');
  return Number(numAffectedRows);
}

export const campaignHandlers = {
  async listCampaigns({ db, shopId }) {
    return {
      campaigns: await db
        .selectFrom('campaigns')
        .selectAll()
        .where('shopId', '=', shopId)
        .orderBy('updatedAt', 'desc')
        .execute(),
    };
  },

  getCampaign: ({ db, shopId }, { id }) => lockCampaign(db, shopId, id),

  saveCampaign: (context, fields) =>
    runWithShopLock(context, async (transaction, { id: shopId }) => {
      const stored = await transaction
        .selectFrom('campaigns')
        .select('id')
        .where('id', '=', fields.id)
        .executeTakeFirst();
      if (stored !== undefined) await assertDraft(transaction, shopId, fields.id);
      await upsertRows(
        transaction,
        'campaigns',
        ['shopId', 'id'],
        [{ ...fields, shopId, updatedAt: context.clock.now().toISOString() }],
      );
    }),

  deleteCampaign: (context, { id }) =>
    runWithShopLock(context, async (transaction, shop) => {
      await assertDraft(transaction, shop.id, id);
      await transaction.deleteFrom('campaigns').where('id', '=', id).execute();
    }),

  async countRecipients({ db, shopId }, { segment }) {
    const { rows } = await sql<{
      count: number;
    }>`select count(*) from (${selectRecipients(shopId, segment)}) recipient`.execute(db);
    return { recipientCount: rows[0]?.count ?? 0 };
  },

  async sendTestMessage(context, fields) {
    const envelope = {
      to: context.user.email,
      ...(await getShopSender(context.db, context.shopId)),
      unsubscribeUrl: buildUnsubscribeUrl(context, 'test'),
    };
    await sendMailNow(
      context,
      buildCampaignMessage({ ...fields, subject: `[Test] ${fields.subject}` }, envelope),
    );
  },

  // The campaign's own row lock is enough here, so selecting many recipients delays no sale.
  sendCampaign: ({ db, shopId, clock }, { id }) =>
    db.transaction().execute(async (transaction) => {
      const campaign = await lockCampaign(transaction, shopId, id);
      if (campaign.status === 'sending' || campaign.status === 'sent') return campaign;

      const recipients =
        campaign.status === 'draft' ? await insertRecipients(transaction, campaign) : campaign.recipients;
      const remaining = await transaction
        .selectFrom('campaignRecipients')
        .select('id')
        .where('campaignId', '=', id)
        .where('isDone', '=', false)
        .execute();
      await enqueueJobs(
        transaction,
        'sendCampaignMessage',
        remaining.map((recipient) => recipient.id),
      );
      return transaction
        .updateTable('campaigns')
        .set({ status: 'sending', failure: null, recipients, updatedAt: clock.now().toISOString() })
        .where('id', '=', id)
        .returningAll()
        .executeTakeFirstOrThrow();
    }),
} satisfies Partial<Handlers>;
