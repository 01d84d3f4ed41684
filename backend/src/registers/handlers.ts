import { getOpenDayRegisterStatus, retireRegister } from '@muselet/domain';
import { insertRows } from '../db/bulkWrite';
import { readSnapshot } from '../db/database';
import type { Handlers } from '../http/handlerTypes';
import { getShopRow, runWithShopLock } from '../shops/shopQueries';
import { loadOpenDay } from '../zReports/openDay';
import { listRegisters, listVoidedRanges, requireRegister, saveRegisters } from './registerQueries';
import { reserveNumbers } from './reserveNumbers';

export const registerHandlers = {
  reserveNumbers,

  listRegisters: ({ db, shopId, clock }) =>
    readSnapshot(db, async (snapshot) => {
      const day = await loadOpenDay(snapshot, await getShopRow(snapshot, shopId));
      const now = clock.now().toISOString();
      return {
        registers: day.registers.map((register) => getOpenDayRegisterStatus(day, register, now)),
        voidedRanges: await listVoidedRanges(snapshot, shopId, null),
      };
    }),

  renameRegister: (context, { deviceId, name }) =>
    runWithShopLock(context, async (transaction, shop) => {
      const register = requireRegister(await listRegisters(transaction, shop.id), deviceId);
      await saveRegisters(transaction, shop.id, [{ ...register, name }]);
    }),

  retireRegister: (context, { deviceId }) =>
    runWithShopLock(context, async (transaction, shop) => {
      const day = await loadOpenDay(transaction, shop);
      const stored = requireRegister(day.registers, deviceId);
      if (stored.retiredAt !== null) return;

      const now = context.clock.now().toISOString();
      const status = getOpenDayRegisterStatus(day, stored, now);
      const { register, voidedRanges } = retireRegister(stored, status, { memberId: context.member.id, now });
      const rows = voidedRanges.map((range) => ({ ...range, shopId: shop.id, zNumber: shop.zCounter + 1 }));
      await saveRegisters(transaction, shop.id, [register]);
      await insertRows(transaction, 'voidedRanges', rows);
    }),
} satisfies Partial<Handlers>;
