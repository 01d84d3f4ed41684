import { expect, it } from 'vitest';
import expectedPeriodClosing from '../../test/golden/periodClosing.json';
import saleContent from '../../test/golden/sale.json';
import expectedZReport from '../../test/golden/zReport.json';
import { buildOpenDay, buildRegister, closeOpenDay, hashText } from '../../test/ledgerBuilders';
import type { LedgerSale } from '../sale/sale';
import { TEST_SHOP } from '../testing';
import { buildPeriodClosings } from '../zReport/periodClosing';
import { computeZChecksum, type ZReport } from '../zReport/zReport';
import { computeSaleHash, INITIAL_HASH } from './hashing';

// These values are the worked example of docs/z-report.md. If one changes, stored ledgers no longer verify.
const SALE_HASH = '6b3b09de1c516465a66c35f3b7215c42176f9d15c8c880f87965263c4495f70f';
const Z_CHECKSUM = '7af6976ce87828f4a884739293e8db4f675861686711e31d77a4149c931ff369';
const PERIOD_CHECKSUM = 'fd32e395b292c94248acdb36873dbf3b4248b14b0b4f89019d8a5211b36c9e7e';

const sale = saleContent as LedgerSale;

function closeExampleDay(sales: LedgerSale[], previousZ: ZReport | null, id: string, closedAt: string) {
  const day = {
    ...buildOpenDay(sales, previousZ),
    shop: { ...TEST_SHOP, id: sale.shopId, zCounter: previousZ?.number ?? 0 },
    registers: [buildRegister({ deviceId: sale.deviceId, lastSeenAt: closedAt })],
    lastSaleHash: SALE_HASH,
  };
  return closeOpenDay(day, { id, closedAt, closedByMemberId: sale.memberId });
}

const januaryZ = closeExampleDay(
  [sale],
  null,
  '00000000-0000-4000-8000-000000000008',
  '2027-01-08T19:00:00.000Z',
);
const februaryZ = closeExampleDay(
  [],
  januaryZ,
  '00000000-0000-4000-8000-000000000009',
  '2027-02-01T19:00:00.000Z',
);

it('pins the hash of a sale', () => {
  expect(computeSaleHash(INITIAL_HASH, sale, hashText)).toBe(SALE_HASH);
});

it('pins the content and checksum of a Z', () => {
  expect(januaryZ).toEqual(expectedZReport);
  expect(januaryZ.checksum).toBe(Z_CHECKSUM);
});

it('pins the content and checksum of a period closing', () => {
  const [closing] = buildPeriodClosings('month', [januaryZ], februaryZ, hashText);

  expect(closing).toEqual(expectedPeriodClosing);
  expect(closing.checksum).toBe(PERIOD_CHECKSUM);
});

it("hashes no member's name", () => {
  const namedSale = { ...sale, receiptContext: { ...sale.receiptContext, sellerName: 'Owner' } };

  expect(computeSaleHash(INITIAL_HASH, namedSale, hashText)).toBe(SALE_HASH);
  expect(computeZChecksum({ ...januaryZ, memberNames: { [sale.memberId]: 'Owner' } }, hashText)).toBe(
    Z_CHECKSUM,
  );
});
