import { finishCustomerEdit, idSchema, mergeEdit, type Customer, type Language } from '@muselet/domain';
import type { Selectable } from 'kysely';
import type { ServerContext } from '../context';
import { upsertRows } from '../db/bulkWrite';
import type { Database } from '../db/database';
import type { Tables } from '../db/tables';
import type { Handlers } from '../http/handlerTypes';
import { computeSha256 } from '../sha256';
import { allocateShopRevision, runWithShopLock } from '../shops/shopQueries';
import { renderDonePage, renderQuestionPage, renderUnknownLinkPage } from './unsubscribePages';

interface Subscription {
  shopId: string;
  shopName: string;
  language: Language;
  customerId: string;
  email: string | null;
}

async function findSubscription(db: Database, token: string): Promise<Subscription | undefined> {
  if (!idSchema.safeParse(token).success) return undefined;
  return db
    .selectFrom('campaignRecipients')
    .innerJoin('campaigns', 'campaigns.id', 'campaignId')
    .innerJoin('customers', 'customers.id', 'customerId')
    .innerJoin('shops', 'shops.id', 'campaigns.shopId')
    .select(['shops.id as shopId', 'shops.name as shopName', 'language', 'customerId', 'email'])
    .where('unsubscribeToken', '=', token)
    .executeTakeFirst();
}

/** Returns the recipient and every other customer of the shop with that address, if they still consent. */
function listSubscribers(
  db: Database,
  { shopId, customerId, email }: Subscription,
): Promise<Selectable<Tables['customers']>[]> {
  return db
    .selectFrom('customers')
    .selectAll()
    .where('shopId', '=', shopId)
    .where((where) => where('id', '=', customerId).or('email', '=', email))
    .where('marketingConsent', '=', true)
    .execute();
}

function withdrawConsent({ db, clock }: ServerContext, subscription: Subscription): Promise<void> {
  return runWithShopLock({ db, shopId: subscription.shopId }, async (transaction, shop) => {
    const now = clock.now().toISOString();
    for (const { editHistory, ...customer } of await listSubscribers(transaction, subscription)) {
      const edit = { id: customer.id, updatedAt: now, marketingConsent: false };
      const { entity, history } = mergeEdit<Customer>({ entity: customer, history: editHistory }, edit, {
        now,
        sha256: computeSha256,
      });
      const row = {
        // A withdrawal applies even if another instance's clock dated the consent later than `now`.
        ...finishCustomerEdit(customer, { ...entity, marketingConsent: false }),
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
    const subscribers = await listSubscribers(db, subscription);
    return subscribers.length > 0 ? renderQuestionPage(subscription) : renderDonePage(subscription);
  },

  async unsubscribe(context, { token }) {
    const subscription = await findSubscription(context.db, token);
    if (subscription === undefined) return renderUnknownLinkPage();
    await withdrawConsent(context, subscription);
    return renderDonePage(subscription);
  },
} satisfies Partial<Handlers>;
