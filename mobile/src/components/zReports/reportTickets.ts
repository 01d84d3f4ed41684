import {
  compactParts,
  getPeriod,
  groupBy,
  listIdentityLines,
  sumBy,
  type DayReport,
  type PeriodClosing,
  type ShopProfile,
  type Ticket,
  type TicketRow,
  type TicketSection,
  type ZReport,
} from '@muselet/domain';
import type { Locale } from '../../context/LocaleContext';
import {
  buildDaySection,
  buildDetailSections,
  buildExpectedCashRows,
  buildGrandTotalSection,
  buildTotalsSections,
  describeCounts,
} from './reportSections';

/** Groups the hexadecimal digits by four, to be read aloud or compared by eye. */
export function formatChecksum(checksum: string): string {
  return checksum.toUpperCase().replace(/(.{4})(?=.)/g, '$1 ');
}

function buildSealLines(
  { shop, checksum }: Pick<ZReport, 'shop' | 'checksum'>,
  { t, language }: Locale,
): string[] {
  return [...listIdentityLines(shop, language), t('zReports.checksum'), formatChecksum(checksum)];
}

function buildCountRows(
  { countedCashCents, cashVarianceCents }: ZReport,
  { t, format }: Locale,
): TicketRow[] {
  if (countedCashCents === null || cashVarianceCents === null)
    return [{ label: t('cash.counted'), value: t('cash.notCounted') }];
  return [
    { label: t('cash.counted'), value: format.money(countedCashCents) },
    {
      label: t('cash.difference'),
      value: format.signedMoney(cashVarianceCents),
      emphasis: cashVarianceCents === 0 ? 'strong' : 'warning',
    },
  ];
}

export function buildZTicket(zReport: ZReport, locale: Locale): Ticket {
  const { t, format, language } = locale;
  const { shop } = zReport;
  const title = t('zReports.number', { number: zReport.number });
  return {
    language,
    name: title,
    overline: shop.name,
    title,
    subtitleLines: [
      format.dateTitle(zReport.businessDay, 'full'),
      t('zReports.closedBy', {
        time: format.dateAtTime(zReport.closedAt, shop.timeZone),
        name: zReport.memberNames[zReport.closedByMemberId],
      }),
    ],
    sections: [
      ...buildTotalsSections(zReport, locale),
      { rows: [...buildExpectedCashRows(zReport, locale), ...buildCountRows(zReport, locale)] },
      ...buildDetailSections(zReport, locale),
      {
        heading: t('zReports.unreachableRegisters'),
        rows: zReport.unreachableRegisters.map(({ name, lastSeenAt }) => ({
          label: name,
          detail: t('registers.lastSeen', { time: format.dateAtTime(lastSeenAt, shop.timeZone) }),
        })),
      },
      buildGrandTotalSection(zReport, zReport.cumulativeGrossCents, locale),
    ],
    footerLines: buildSealLines(zReport, locale),
  };
}

interface XReportSource {
  report: DayReport;
  isLocal: boolean;
  profile: ShopProfile;
  printedAt: string;
}

export function buildXTicket({ report, isLocal, profile, printedAt }: XReportSource, locale: Locale): Ticket {
  const { t, format, language } = locale;
  const { shop, memberNames } = profile;
  const registerNames = Object.fromEntries(report.registers.map(({ deviceId, name }) => [deviceId, name]));
  return {
    language,
    name: t('dayReport.xReport'),
    overline: shop.name,
    title: t('dayReport.xReport'),
    subtitleLines: [format.dateTime(printedAt, shop.timeZone)],
    stamp: t('dayReport.notAClosing'),
    sections: [
      ...buildTotalsSections(report, locale),
      { rows: buildExpectedCashRows(report, locale) },
      ...buildDetailSections({ ...report, registerNames, memberNames }, locale),
      { rows: [{ label: describeCounts(report, locale) }] },
    ],
    footerLines: compactParts([
      isLocal && t('dayReport.offlineNotice', { time: format.dateAtTime(report.generatedAt, shop.timeZone) }),
      ...listIdentityLines(shop, language),
    ]),
  };
}

export function describePeriod({ kind, period }: PeriodClosing, { format }: Locale): string {
  return kind === 'year' ? period : format.dateTitle(period, 'month');
}

function buildMonthSection(grossByDay: [string, number][], { t, format }: Locale): TicketSection {
  const months = [...groupBy(grossByDay, ([day]) => getPeriod(day, 'month'))].sort(([left], [right]) =>
    left.localeCompare(right),
  );
  return {
    heading: t('zReports.byMonth'),
    rows: months.map(([month, days]) => ({
      label: format.dateTitle(month, 'month'),
      value: format.money(sumBy(days, ([, cents]) => cents)),
    })),
  };
}

export function buildPeriodTicket(closing: PeriodClosing, locale: Locale): Ticket {
  const { t, format, language } = locale;
  const { shop, totals, lateTotals } = closing;
  const kindName = t(`zReports.closingKinds.${closing.kind}`);
  const hasLateSales = lateTotals.salesCount + lateTotals.refundCount > 0;
  const lateRows = [
    { label: describeCounts(lateTotals, locale) },
    ...buildTotalsSections(lateTotals, locale).flatMap(({ rows }) => rows),
  ];
  return {
    language,
    name: `${kindName} ${closing.period}`,
    overline: shop.name,
    title: describePeriod(closing, locale),
    subtitleLines: [
      kindName,
      t('zReports.writtenBy', {
        number: closing.zNumber,
        time: format.dateAtTime(closing.closedAt, shop.timeZone),
      }),
    ],
    sections: [
      ...buildTotalsSections(totals, locale),
      { heading: t('zReports.lateSales'), rows: hasLateSales ? lateRows : [] },
      (closing.kind === 'month' ? buildDaySection : buildMonthSection)(
        Object.entries(closing.grossByBusinessDay),
        locale,
      ),
      buildGrandTotalSection(totals, closing.cumulativeGrossCents, locale),
    ],
    footerLines: buildSealLines(closing, locale),
  };
}
