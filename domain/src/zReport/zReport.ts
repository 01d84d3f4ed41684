import { z } from 'zod';
import { computeCashVariance } from '../cash/cashDrawer';
import { hashSchema, idSchema, serialNumberSchema, timestampSchema } from '../common/fields';
import { INITIAL_HASH, LEDGER_FORMAT_VERSION, toCanonicalJson, type Sha256 } from '../ledger/hashing';
import type { Member } from '../shop/member';
import { getShopIdentity, shopIdentitySchema } from '../shop/shop';
import { buildDayReport, reportFiguresSchema, type OpenDay } from './dayReport';

export const zReportSchema = reportFiguresSchema.extend({
  formatVersion: z.int(),
  id: idSchema,
  shopId: idSchema,
  number: serialNumberSchema,
  shop: shopIdentitySchema,
  closedAt: timestampSchema,
  closedByMemberId: idSchema,
  /** One more than `lastLedgerSequence` in a Z with no sales. */
  firstLedgerSequence: serialNumberSchema,
  /** By device id, the names of the registers in `totalsByRegister`. */
  registerNames: z.record(idSchema, z.string()),
  /** The silent registers that the owner acknowledged. */
  unreachableRegisters: z.array(
    z.object({ deviceId: idSchema, name: z.string(), lastSeenAt: timestampSchema }),
  ),
  countedCashCents: z.int().nullable(),
  cashVarianceCents: z.int().nullable(),
  lastSaleHash: hashSchema,
  previousChecksum: hashSchema,
  checksum: hashSchema,
  /** By member id, the names at closing. They are personal data, so the checksum excludes them. */
  memberNames: z.record(idSchema, z.string()),
});
export type ZReport = z.infer<typeof zReportSchema>;

export const zReportSummarySchema = zReportSchema.pick({
  id: true,
  number: true,
  businessDay: true,
  closedAt: true,
  salesCount: true,
  grossCents: true,
});
export type ZReportSummary = z.infer<typeof zReportSummarySchema>;

export interface ZClosing {
  id: string;
  closedAt: string;
  closedByMemberId: string;
  countedCashCents: number | null;
}

export function computeZChecksum(zReport: Omit<ZReport, 'checksum'>, sha256: Sha256): string {
  const content = { ...zReport, previousChecksum: undefined, checksum: undefined, memberNames: undefined };
  return sha256(zReport.previousChecksum + toCanonicalJson(content));
}

export function buildZReport(
  day: OpenDay,
  closing: ZClosing,
  members: readonly Member[],
  sha256: Sha256,
): ZReport {
  const {
    generatedAt: _generatedAt,
    revision: _revision,
    cashMoves: _cashMoves,
    lastZNumber,
    registers,
    ...figures
  } = buildDayReport(day, closing.closedAt);
  const sellingRegisters = registers.filter(({ deviceId }) => deviceId in figures.totalsByRegister);
  const namedMembers = members.filter(
    ({ id }) => id === closing.closedByMemberId || id in figures.refundsByMember,
  );
  const content = {
    ...figures,
    ...closing,
    formatVersion: LEDGER_FORMAT_VERSION,
    shopId: day.shop.id,
    number: lastZNumber + 1,
    shop: getShopIdentity(day.shop),
    firstLedgerSequence: (day.previousZ?.lastLedgerSequence ?? 0) + 1,
    registerNames: Object.fromEntries(sellingRegisters.map(({ deviceId, name }) => [deviceId, name])),
    unreachableRegisters: registers
      .filter(({ isSilent, retiredAt }) => isSilent && retiredAt === null)
      .map(({ deviceId, name, lastSeenAt }) => ({ deviceId, name, lastSeenAt })),
    cashVarianceCents: computeCashVariance(closing.countedCashCents, figures.expectedCashCents),
    lastSaleHash: day.lastSaleHash,
    previousChecksum: day.previousZ?.checksum ?? INITIAL_HASH,
    memberNames: Object.fromEntries(namedMembers.map(({ id, name }) => [id, name])),
  };
  return { ...content, checksum: computeZChecksum(content, sha256) };
}
