import {
  addSaleToBalance,
  buildCustomerSearchKey,
  compactParts,
  createBlankCustomer,
  emailSchema,
  finishCustomerEdit,
  normalizePhone,
  type Customer,
  type Searchable,
} from '@muselet/domain';
import type { JsonStorage } from '../services/storage/jsonStorage';
import type { Outbox, OutboxEntry, OutboxRecord } from '../services/sync/outbox';
import { createEntityCollection, type EntityCollection } from './entityCollection';

const LISTED_FIELDS = ['id', 'name', 'company', 'email', 'phone', 'priceListId', 'marketingConsent'] as const;

export type DeviceCustomer = Customer & Searchable;
export type CustomerListing = Pick<DeviceCustomer, (typeof LISTED_FIELDS)[number] | 'searchKey'>;
export type Customers = EntityCollection<DeviceCustomer, CustomerListing>;

function addSearchKey(customer: Customer): DeviceCustomer {
  return { ...customer, searchKey: buildCustomerSearchKey(customer) };
}

function getAffectedIds(record: OutboxRecord): string[] {
  if (record.type === 'customer') return [record.data.id];
  return record.type === 'sale' || record.type === 'pointsAdjustment'
    ? compactParts([record.data.customerId])
    : [];
}

function applyRecord(
  customer: DeviceCustomer | undefined,
  record: OutboxRecord,
  shopId: string,
): DeviceCustomer | undefined {
  if (record.type === 'customer') {
    const previous = customer ?? createBlankCustomer(record.data, shopId);
    return previous === null
      ? undefined
      : addSearchKey(finishCustomerEdit(previous, { ...previous, ...record.data }));
  }
  if (customer === undefined) return undefined;
  if (record.type === 'sale') return { ...customer, ...addSaleToBalance(customer, record.data) };
  return record.type === 'pointsAdjustment'
    ? { ...customer, points: customer.points + record.data.delta }
    : customer;
}

export function createCustomers(storage: JsonStorage, outbox: Outbox, shopId: string): Customers {
  const collection = createEntityCollection<DeviceCustomer, (typeof LISTED_FIELDS)[number]>(storage, outbox, {
    listedFields: LISTED_FIELDS,
    getSortKey: (customer) => customer.searchKey.words,
    readPull: (response) => response.customers.map(addSearchKey),
    getAffectedIds,
    applyRecord: (customer, record) => applyRecord(customer, record, shopId),
  });
  return {
    ...collection,
    /** Also drops the outbox's edits of a deleted customer and rejected emails to them. They hold personal data. */
    async applyPull(response) {
      const deletedIds = new Set(response.customers.filter(({ deleted }) => deleted).map(({ id }) => id));
      const deletedEmails = new Set([...deletedIds].map((id) => collection.findCached(id)?.email));
      const isObsolete = ({ record, syncState }: OutboxEntry): boolean =>
        record.type === 'receiptEmail'
          ? syncState === 'error' && deletedEmails.has(record.data.email)
          : record.type !== 'sale' && getAffectedIds(record).some((id) => deletedIds.has(id));
      // The outbox goes first, since the addresses are unknown once the cache is updated.
      await outbox.remove(outbox.store.getState().entries.filter(isObsolete));
      await collection.applyPull(response);
    },
  };
}

/** Returns another customer with the email or the phone of `fields`. */
export function findDuplicateCustomer(
  listings: readonly CustomerListing[],
  id: string,
  fields: { email: string; phone: string },
): CustomerListing | undefined {
  const email = emailSchema.safeParse(fields.email).data;
  const digits = normalizePhone(fields.phone) || undefined;
  return listings.find(
    (other) => other.id !== id && (other.email === email || other.searchKey.digits === digits),
  );
}
