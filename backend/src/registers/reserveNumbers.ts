import {
  getRegisterAssignment,
  reserveNumberBlock,
  type ParsedRouteInput,
  type RouteOutput,
} from '@muselet/domain';
import type { ShopContext } from '../http/handlerTypes';
import { runWithShopLock } from '../shops/shopQueries';
import { listRegisters, saveRegisters } from './registerQueries';

/** Reserves the shop's next block for the device. A repeated `requestId` returns the block that it first reserved. */
export function reserveNumbers(
  context: ShopContext,
  request: ParsedRouteInput<'reserveNumbers'>,
): Promise<RouteOutput<'reserveNumbers'>> {
  const { shopId, deviceId, clock } = context;
  const { requestId } = request;
  return runWithShopLock(context, async (transaction, shop) => {
    const stored = (await listRegisters(transaction, shopId)).find(
      (register) => register.deviceId === deviceId,
    );
    const replayedBlock = await transaction
      .selectFrom('numberBlocks')
      .select(['firstNumber', 'lastNumber'])
      .where((where) => where.and({ shopId, deviceId, requestId }))
      .executeTakeFirst();
    if (stored !== undefined && replayedBlock !== undefined)
      return { ...replayedBlock, register: getRegisterAssignment(stored) };

    const now = clock.now().toISOString();
    const { block, register } = reserveNumberBlock(stored, shop.lastReservedNumber, {
      ...request,
      deviceId,
      now,
    });
    await saveRegisters(transaction, shopId, [register]);
    await transaction
      .insertInto('numberBlocks')
      .values({ shopId, deviceId, requestId, ...block, reservedAt: now })
      .execute();
    await transaction
      .updateTable('shops')
      .set({ lastReservedNumber: block.lastNumber })
      .where('id', '=', shopId)
      .execute();
    return { ...block, register: getRegisterAssignment(register) };
  });
}
