import {
  joinParts,
  listPaymentRows,
  listVatRows,
  type ReportFigures,
  type TicketRow,
  type TicketSection,
  type Totals,
  type ZReport,
} from '@muselet/domain';
import type { Locale } from '../../context/LocaleContext';
import { describeRejectedSale } from '../dayReport/RejectedSaleRow';

export function buildTotalsSections(totals: Totals, { t, format }: Locale): TicketSection[] {
  const vatRows = listVatRows(totals).map(({ vatRate, vatCents, netCents }, index, rows) => ({
    label: t('zReports.vatOn', { rate: format.percent(vatRate), amount: format.money(netCents) }),
    value: format.money(vatCents),
    detail: index === rows.length - 1 ? t('zReports.vatRounding') : undefined,
  }));
  const optionalRows = [
    { label: t('dayReport.discounts'), cents: totals.discountsCents },
    { label: t('dayReport.refunds'), cents: totals.refundsCents },
  ].filter(({ cents }) => cents !== 0);
  return [
    {
      rows: [
        { label: t('dayReport.takings'), value: format.money(totals.grossCents), emphasis: 'strong' },
        { label: t('common.net'), value: format.money(totals.netCents) },
        ...vatRows,
        { label: t('common.margin'), value: format.money(totals.marginCents) },
        ...optionalRows.map(({ label, cents }) => ({ label, value: format.money(cents) })),
      ],
    },
    {
      rows: listPaymentRows(totals).map(({ method, amountCents }) => ({
        label: t(`common.methods.${method}`),
        value: format.money(amountCents),
      })),
    },
  ];
}

export function describeCounts({ salesCount, refundCount }: Totals, { t }: Locale): string {
  return joinParts(
    [
      t('common.saleCount', { count: salesCount }),
      refundCount > 0 && t('common.refundCount', { count: refundCount }),
    ],
    ', ',
  );
}

export function buildExpectedCashRows(report: ReportFigures, { t, format }: Locale): TicketRow[] {
  const moveRows = [
    { label: t('cash.kinds.in'), cents: report.cashInCents },
    { label: t('cash.kinds.out'), cents: -report.cashOutCents },
  ].filter(({ cents }) => cents !== 0);
  return [
    { label: t('cash.kinds.float'), value: format.money(report.openingFloatCents) },
    { label: t('cash.sales'), value: format.money(report.paymentsByMethod.cash ?? 0) },
    ...moveRows.map(({ label, cents }) => ({ label, value: format.money(cents) })),
    { label: t('cash.expected'), value: format.money(report.expectedCashCents), emphasis: 'strong' },
  ];
}

export function buildDaySection(
  grossByDay: readonly (readonly [string, number])[],
  { t, format }: Locale,
): TicketSection {
  const sortedDays = [...grossByDay].sort(([left], [right]) => left.localeCompare(right));
  return {
    heading: t('dayReport.byDay'),
    rows: sortedDays.map(([day, cents]) => ({
      label: format.dateTitle(day, 'weekday'),
      value: format.money(cents),
    })),
  };
}

/** The sections after the cash count, which the X and the Z share. */
export function buildDetailSections(
  report: ReportFigures & Pick<ZReport, 'registerNames' | 'memberNames'>,
  locale: Locale,
): TicketSection[] {
  const { t, format } = locale;
  const grossByDay = Object.entries(report.totalsByBusinessDay).map(
    ([day, totals]) => [day, totals.grossCents] as const,
  );
  const spansOtherDays = grossByDay.some(([day]) => day !== report.businessDay);
  return [
    {
      heading: t('registers.title'),
      rows: Object.entries(report.totalsByRegister).map(([deviceId, totals]) => ({
        label: report.registerNames[deviceId] ?? t('registers.thisDevice'),
        value: format.money(totals.grossCents),
        detail: t('zReports.numbers', { ranges: format.ranges(totals.numberRanges) }),
      })),
    },
    buildDaySection(spansOtherDays ? grossByDay : [], locale),
    {
      heading: t('dayReport.refundsBy'),
      rows: Object.entries(report.refundsByMember).map(([memberId, { refundCount, refundsCents }]) => ({
        label: `${report.memberNames[memberId] ?? ''} (${refundCount})`,
        value: format.money(refundsCents),
      })),
    },
    {
      heading: t('dayReport.anomalies'),
      rows: report.anomalies.map(({ code, saleNumber }) => ({
        label: t('sales.receiptNumber', { number: saleNumber }),
        detail: t(`dayReport.anomalyCodes.${code}`),
      })),
    },
    {
      heading: t('registers.voidedNumbers'),
      rows: report.voidedRanges.map((range) => ({
        label: range.registerName,
        value: format.ranges([range]),
        detail: range.mayHideSales ? t('zReports.mayHideSales') : undefined,
      })),
    },
    {
      heading: t('zReports.rejectedSales'),
      rows: report.rejectedSales.map((sale) => describeRejectedSale(sale, locale)),
    },
  ];
}

export function buildGrandTotalSection(
  totals: Totals,
  cumulativeGrossCents: number,
  locale: Locale,
): TicketSection {
  return {
    rows: [
      { label: describeCounts(totals, locale) },
      { label: locale.t('zReports.grandTotal'), value: locale.format.money(cumulativeGrossCents) },
    ],
  };
}
