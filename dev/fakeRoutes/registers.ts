import {
  getOpenDayRegisterStatus,
  getRegisterAssignment,
  reserveNumberBlock,
  retireRegister,
  type Register,
} from '@muselet/domain';
import type { FakeHandlers } from './handlerTypes';
import { requireRow, type ShopState } from './state';
import { buildOpenDay } from './zReports';

function requireRegister({ registers }: ShopState, deviceId: string): Register {
  return requireRow(registers.get(deviceId), `register ${deviceId}`);
}

export const registerHandlers = {
  reserveNumbers({ state: { registers, numberBlocks }, deviceId, now }, { requestId, ...request }) {
    const stored = registers.get(deviceId);
    const replayed = numberBlocks.find((row) => row.deviceId === deviceId && row.requestId === requestId);
    if (stored !== undefined && replayed !== undefined)
      return { ...replayed.block, register: getRegisterAssignment(stored) };

    const lastReservedNumber = numberBlocks.at(-1)?.block.lastNumber ?? 0;
    const { block, register } = reserveNumberBlock(stored, lastReservedNumber, { ...request, deviceId, now });
    registers.set(deviceId, register);
    numberBlocks.push({ requestId, deviceId, block });
    return { ...block, register: getRegisterAssignment(register) };
  },

  listRegisters({ state, now }) {
    const day = buildOpenDay(state);
    return {
      registers: day.registers.map((register) => getOpenDayRegisterStatus(day, register, now)),
      voidedRanges: [...state.closedDays, day]
        .flatMap(({ voidedRanges }) => voidedRanges)
        .sort((left, right) => left.firstNumber - right.firstNumber),
    };
  },

  renameRegister({ state }, { deviceId, name }) {
    state.registers.set(deviceId, { ...requireRegister(state, deviceId), name });
  },

  retireRegister({ state, member, now }, { deviceId }) {
    const stored = requireRegister(state, deviceId);
    if (stored.retiredAt !== null) return;
    const status = getOpenDayRegisterStatus(buildOpenDay(state), stored, now);
    const { register, voidedRanges } = retireRegister(stored, status, { memberId: member.id, now });
    state.registers.set(deviceId, register);
    state.dayRecords.voidedRanges.push(...voidedRanges);
    state.dayRecords.voidedRanges.sort((left, right) => left.firstNumber - right.firstNumber);
  },
} satisfies Partial<FakeHandlers>;
