import { finishCustomerEdit, idSchema, mergeEdit, type Customer, type Language } from '@muselet/domain';
import type { ServerContext } from '../context';
import { upsertRows } from '../db/bulkWrite';
import type { Database } from '../db/database';
import type { Handlers } from '../http/handlerTypes';
import { computeSha256 } from '../sha256';
import { allocateShopRevision, runWithShopLock } from '../shops/shopQueries';
import { renderDonePage, renderQuestionPage, renderUnknownLinkPage } from './unsubscribePages';

interface Subscription {
  shopId: string;
  shopName: string;
  language: Language;
  email: string | null;
  marketingConsent: boolean;
}

async function findSubscription(db: Database, token: string): Promise<Subscription | undefined> {
  if (!idSchema.safeParse(token).success) return undefined;
  return db
    .selectFrom('campaignRecipients')
    .innerJoin('campaigns', 'campaigns.id', 'campaignId')
    .innerJoin('customers', 'customers.id', 'customerId')
    .innerJoin('shops', 'shops.id', 'campaigns.shopId')
    .select(['shops.id as shopId', 'shops.name as shopName', 'language', 'email', 'marketingConsent'])
    .where('unsubscribeToken', '=', token)
    .executeTakeFirst();
}

/** Applies to every customer of the shop with that address, since the person asked for no more mail there. */
function withdrawConsent({ db, clock }: ServerContext, { shopId, email }: Subscription): Promise<void> {
  return runWithShopLock({ db, shopId }, async (transaction, shop) => {
    const now = clock.now().toISOString();
    const rows = await transaction
      .selectFrom('customers')
      .selectAll()
      .where('shopId', '=', shopId)
      .where('email', '=', email)
      .where('marketingConsent', '=', true)
      .execute();
    for (const { editHistory, ...customer } of rows) {
      const edit = { id: customer.id, updatedAt: now, marketingConsent: false };
      const { entity, history } = mergeEdit<Customer>({ entity: customer, history: editHistory }, edit, {
        now,
        sha256: computeSha256,
      });
      const row = {
        ...finishCustomerEdit(customer, entity),
        editHistory: history,
        revision: await allocateShopRevision(transaction, shop),
      };
      await upsertRows(transaction, 'customers', ['shopId', 'id'], [row]);
    }
  });
}

export const unsubscribeHandlers = {
  async getUnsubscribePage({ db }, { token }) {
    const subscription = await findSubscription(db, token);
    if (subscription === undefined) return renderUnknownLinkPage();
    return subscription.marketingConsent ? renderQuestionPage(subscription) : renderDonePage(subscription);
  },

  async unsubscribe(context, { token }) {
    const subscription = await findSubscription(context.db, token);
    if (subscription === undefined) return renderUnknownLinkPage();
    await withdrawConsent(context, subscription);
    return renderDonePage(subscription);
  },
} satisfies Partial<Handlers>;
