import {
  buildPaymentCorrection,
  buildRefund,
  indexById,
  isRefund,
  type RefundRequest,
  type Sale,
} from '@muselet/domain';
import { AppError } from '../services/appError';
import { fetchSale, type SaleView } from './saleHistory';
import type { ShopRuntime } from './shopRuntime';

/** Runs `refund` unless this or another register has refunded `sale` since it was displayed. */
function runIfUnchanged<Result>(
  runtime: ShopRuntime,
  sale: SaleView,
  refund: () => Promise<Result>,
): Promise<Result> {
  return runtime.queueRefund(async () => {
    const { refunds } = await fetchSale(runtime, sale.id);
    const displayedRefunds = indexById(sale.refunds);
    if (refunds.some(({ id }) => !displayedRefunds.has(id))) throw new AppError('sale_changed');
    return refund();
  });
}

export function refundSale(runtime: ShopRuntime, sale: SaleView, request: RefundRequest): Promise<Sale> {
  return runIfUnchanged(runtime, sale, () =>
    runtime.recordSale(buildRefund({ original: sale, refunds: sale.refunds }, request, runtime.createId)),
  );
}

export function canRefund(sale: SaleView): boolean {
  return !isRefund(sale) && sale.status === 'paid' && sale.syncState !== 'error';
}

export function canCorrectPayment(sale: SaleView): boolean {
  return canRefund(sale) && !sale.isClosed && sale.refunds.length === 0 && sale.payments.length > 0;
}

/** Refunds all of `sale` and makes its lines the current cart. A cart in progress is parked. */
export function correctPayment(runtime: ShopRuntime, sale: SaleView): Promise<void> {
  const { register, catalogue, orders, recordSale, createId } = runtime;
  return runIfUnchanged(runtime, sale, () => {
    // One number for the refund and one for the new sale.
    register.getNextNumber(2);
    const { byId } = catalogue.store.getState();
    const { refund, cart } = buildPaymentCorrection(sale, (id) => byId.get(id)?.basePriceCents, createId);
    return orders.openCartAfterRefund(cart, refund.id, () => recordSale(refund));
  });
}
