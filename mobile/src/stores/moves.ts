import {
  stockMoveSchema,
  type CashMove,
  type CashMoveFields,
  type PointsAdjustment,
  type StockMove,
} from '@muselet/domain';
import type { ShopRuntime } from './shopRuntime';

function createMoveHeader({
  createId,
  clock,
  profile,
}: ShopRuntime): Pick<CashMove, 'id' | 'at' | 'memberId'> {
  return { id: createId(), at: clock.getTimestamp(), memberId: profile.getState().member.id };
}

export function recordCashMove(runtime: ShopRuntime, fields: CashMoveFields): Promise<void> {
  return runtime.outbox.append({ type: 'cashMove', data: { ...createMoveHeader(runtime), ...fields } });
}

export type StockMoveFields = Pick<StockMove, 'itemId' | 'delta' | 'reason'> & Partial<StockMove>;

export function buildStockMove(runtime: ShopRuntime, fields: StockMoveFields): StockMove {
  return stockMoveSchema.parse({ ...createMoveHeader(runtime), ...fields });
}

export function recordStockMove(runtime: ShopRuntime, fields: StockMoveFields): Promise<void> {
  return runtime.outbox.append({ type: 'stockMove', data: buildStockMove(runtime, fields) });
}

export function recordPointsAdjustment(
  runtime: ShopRuntime,
  fields: Pick<PointsAdjustment, 'customerId' | 'delta' | 'reason'>,
): Promise<void> {
  return runtime.outbox.append({
    type: 'pointsAdjustment',
    data: { ...createMoveHeader(runtime), ...fields },
  });
}
