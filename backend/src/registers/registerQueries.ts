import { ApiError, type Register, type VoidedRange } from '@muselet/domain';
import { upsertRows } from '../db/bulkWrite';
import type { Database } from '../db/database';

export async function listRegisters(db: Database, shopId: string): Promise<Register[]> {
  const rows = await db
    .selectFrom('registers')
    .selectAll()
    .where('shopId', '=', shopId)
    .orderBy('name')
    .orderBy('deviceId')
    .execute();
  return rows.map(({ shopId: _shopId, ...register }) => register);
}

export function requireRegister(registers: readonly Register[], deviceId: string): Register {
  const register = registers.find((candidate) => candidate.deviceId === deviceId);
  if (register === undefined) throw new ApiError('not_found', `No register has deviceId ${deviceId}`);
  return register;
}

export function saveRegisters(db: Database, shopId: string, registers: readonly Register[]): Promise<void> {
  return upsertRows(
    db,
    'registers',
    ['shopId', 'deviceId'],
    registers.map((register) => ({ ...register, shopId })),
  );
}

/** Returns the ranges listed by Z `zNumber`, or all of the shop's if it is null. */
export async function listVoidedRanges(
  db: Database,
  shopId: string,
  zNumber: number | null,
): Promise<VoidedRange[]> {
  const rows = await db
    .selectFrom('voidedRanges')
    .selectAll()
    .where('shopId', '=', shopId)
    .$if(zNumber !== null, (query) => query.where('zNumber', '=', zNumber))
    .orderBy('firstNumber')
    .execute();
  return rows.map(({ shopId: _shopId, zNumber: _zNumber, ...range }) => range);
}
