import {
  buildPaymentCorrection,
  buildRefund,
  isRefund,
  type RefundRequest,
  type Sale,
} from '@muselet/domain';
import { AppError } from '../services/appError';
import { fetchSale, type SaleView } from './saleHistory';
import type { ShopRuntime } from './shopRuntime';

/** Asks again what is refundable, since another register may have refunded `sale` after it was displayed. */
async function assertUnchanged(runtime: ShopRuntime, sale: SaleView): Promise<void> {
  const current = await fetchSale(runtime, sale.id);
  if (current.refunds.length > sale.refunds.length) throw new AppError('sale_changed');
}

export async function refundSale(
  runtime: ShopRuntime,
  sale: SaleView,
  request: RefundRequest,
): Promise<Sale> {
  await assertUnchanged(runtime, sale);
  return runtime.recordSale(
    buildRefund({ original: sale, refunds: sale.refunds }, request, runtime.createId),
  );
}

export function canRefund(sale: SaleView): boolean {
  return !isRefund(sale) && sale.status === 'paid' && sale.syncState !== 'error';
}

export function canCorrectPayment(sale: SaleView): boolean {
  return canRefund(sale) && !sale.isClosed && sale.refunds.length === 0 && sale.payments.length > 0;
}

/** Refunds all of `sale` and makes its lines the current cart. A cart in progress is parked. */
export async function correctPayment(runtime: ShopRuntime, sale: SaleView): Promise<void> {
  await assertUnchanged(runtime, sale);
  // One number for the refund and one for the new sale.
  runtime.register.getNextNumber(2);
  const { byId } = runtime.catalogue.store.getState();
  const { refund, cart } = buildPaymentCorrection(
    sale,
    (itemId) => byId.get(itemId)?.basePriceCents,
    runtime.createId,
  );
  await runtime.recordSale(refund);
  await runtime.orders.openCart(cart);
}
