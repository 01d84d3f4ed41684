import {
  addSaleToBalance,
  buildReceiptContext,
  validateSale,
  type Sale,
  type SaleDraft,
  type ShopProfile,
} from '@muselet/domain';
import pLimit from 'p-limit';
import type { StoreApi } from 'zustand/vanilla';
import type { Outbox } from '../services/sync/outbox';
import type { ServerClock } from '../services/sync/serverClock';
import type { Customers } from './customers';
import type { DeviceRegister } from './deviceRegister';

/** Numbers a sale or a refund and stores it in the outbox with one write. */
export type RecordSale = (draft: SaleDraft, paidCartId?: string) => Promise<Sale>;

interface RecorderDependencies {
  outbox: Outbox;
  register: DeviceRegister;
  profile: StoreApi<ShopProfile>;
  customers: Customers;
  clock: ServerClock;
  deviceId: string;
}

export function createSaleRecorder({
  outbox,
  register,
  profile,
  customers,
  clock,
  deviceId,
}: RecorderDependencies): RecordSale {
  // The next number derives from the latest stored sale, so sales are recorded one at a time.
  const runSerially = pLimit(1);
  return (draft, paidCartId) =>
    runSerially(async () => {
      const errorCode = validateSale(draft);
      if (errorCode !== null) throw new Error(`Sale ${draft.id} is invalid: ${errorCode}`);
      const { shop, member } = profile.getState();
      const customer = customers.store.getState().byId.get(draft.customerId ?? '');
      const sale: Sale = {
        ...draft,
        number: register.getNextNumber(),
        createdAt: clock.getTimestamp(),
        deviceId,
        memberId: member.id,
        receiptContext: {
          ...buildReceiptContext(shop, register.store.getState().assignment?.name ?? '', member.name),
          ...(customer && { pointsBalance: addSaleToBalance(customer, draft).points }),
        },
      };
      await outbox.append({ type: 'sale', data: sale }, paidCartId);
      return sale;
    });
}
