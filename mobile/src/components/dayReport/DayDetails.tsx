import { createEmptyTotals, type DayReport } from '@muselet/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useLocale } from '../../context/LocaleContext';
import { useShopRuntime } from '../../context/ShopContext';
import { useIsCompact } from '../../hooks/useIsCompact';
import { RegisterStatusBadge } from '../registers/RegisterStatusBadge';
import { ListCard, ListRow } from '../ui';
import { RejectedSaleRow } from './RejectedSaleRow';

/** The lists of the Day report: what needs a look, the drawer, who refunded, and each register. */
export function DayDetails({ report, isLocal }: { report: DayReport; isLocal: boolean }): ReactNode {
  const { t, format } = useLocale();
  const isCompact = useIsCompact();
  const memberNames = useStore(useShopRuntime().profile, (profile) => profile.memberNames);
  const registers = report.registers.filter(
    ({ retiredAt, deviceId }) => retiredAt === null || deviceId in report.totalsByRegister,
  );
  const days = Object.entries(report.totalsByBusinessDay).sort(([left], [right]) =>
    left.localeCompare(right),
  );
  return (
    <>
      <ListCard>
        <ListRow
          icon="wallet-outline"
          title={t('cash.title')}
          subtitle={t('cash.expected')}
          value={format.money(report.expectedCashCents)}
          hasChevron
          onPress={() => router.navigate('/cash-drawer')}
        />
        <ListRow
          // In a small window, the rows around this one drop their icon to make room for their amount.
          icon={isCompact ? undefined : 'receipt-outline'}
          title={t('sales.historyTitle')}
          subtitle={t('dayReport.historyHint')}
          hasChevron
          onPress={() => router.navigate('/sales')}
        />
        <ListRow
          icon="pricetag-outline"
          title={t('dayReport.discounts')}
          value={format.money(report.discountsCents)}
        />
      </ListCard>
      <ListCard title={t('dayReport.anomalies')}>
        {report.anomalies.map(({ code, saleId, saleNumber }) => (
          <ListRow
            key={code + saleId}
            icon="warning-outline"
            tone="warning"
            title={t('sales.receiptNumber', { number: saleNumber })}
            subtitle={t(`dayReport.anomalyCodes.${code}`)}
            hasChevron
            onPress={() => router.navigate(`/sales/${saleId}`)}
          />
        ))}
        {report.rejectedSales.map((sale) => (
          <RejectedSaleRow key={sale.digest} sale={sale} />
        ))}
      </ListCard>
      <ListCard title={t('dayReport.refundsBy')}>
        {Object.entries(report.refundsByMember).map(([memberId, { refundCount, refundsCents }]) => (
          <ListRow
            key={memberId}
            icon="arrow-undo-outline"
            tone="danger"
            title={memberNames[memberId] ?? t('common.roles.cashier')}
            subtitle={t('common.refundCount', { count: refundCount })}
            value={format.money(refundsCents)}
          />
        ))}
      </ListCard>
      <ListCard title={t('dayReport.byDay')}>
        {days.length > 1 &&
          days.map(([day, totals]) => (
            <ListRow
              key={day}
              title={format.dateTitle(day, 'weekday')}
              subtitle={t('common.saleCount', { count: totals.salesCount })}
              value={format.money(totals.grossCents)}
            />
          ))}
      </ListCard>
      <ListCard title={t('registers.title')}>
        {registers.map((status) => {
          const { salesCount, grossCents } = report.totalsByRegister[status.deviceId] ?? createEmptyTotals();
          return (
            <ListRow
              key={status.deviceId}
              icon="calculator-outline"
              title={status.name}
              subtitle={t('common.saleCount', { count: salesCount })}
              value={format.money(grossCents)}
              trailing={!isLocal && <RegisterStatusBadge status={status} />}
            />
          );
        })}
      </ListCard>
    </>
  );
}
