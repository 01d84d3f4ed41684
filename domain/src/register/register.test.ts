import { describe, expect, it } from 'vitest';
import { buildRegister } from '../../test/ledgerBuilders';
import { TEST_TIMESTAMP } from '../testing';
import { addMilliseconds } from '../time/businessDay';
import { toSingleRange } from './numberRanges';
import { getRegisterStatus } from './register';

it.each([
  [29_999, false],
  [30_000, true],
])('reports a register last seen %i ms ago with isSilent %s', (elapsedMs, expected) => {
  const now = addMilliseconds(TEST_TIMESTAMP, elapsedMs);

  expect(getRegisterStatus(buildRegister(), [], now).isSilent).toBe(expected);
});

describe('missingSaleCount', () => {
  const numberRanges = [
    { firstNumber: 1, lastNumber: 500 },
    { firstNumber: 1001, lastNumber: 1500 },
  ];

  it.each([
    ['is zero with no gap', { highestUsedNumber: 2 }, [1, 2], 0],
    ['counts a gap below the highest number received', { highestUsedNumber: 4 }, [1, 4], 2],
    ['counts up to the reported last number', { highestUsedNumber: 1, lastSaleNumber: 4 }, [1], 3],
    ["skips another register's block", { settledThroughNumber: 499, highestUsedNumber: 1001 }, [1001], 1],
    ['ignores a reported number outside the blocks', { highestUsedNumber: 1, lastSaleNumber: 501 }, [1], 0],
  ])('%s', (_title, fields, usedNumbers, expected) => {
    const register = buildRegister({ numberRanges, ...fields });

    const status = getRegisterStatus(register, usedNumbers.map(toSingleRange), TEST_TIMESTAMP);

    expect(status.missingSaleCount).toBe(expected);
  });
});
