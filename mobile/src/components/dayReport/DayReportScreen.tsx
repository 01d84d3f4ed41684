import {
  countUnsyncedRecords,
  getBusinessDay,
  joinParts,
  listVatRows,
  sumBy,
  type DayReport,
} from '@muselet/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { COLORS } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useIsOwner, useShop, useShopRuntime } from '../../context/ShopContext';
import { useDayReport } from '../../hooks/useDayReport';
import { useToday } from '../../hooks/useNow';
import { countPendingLedgerEntries } from '../../services/sync/outboxQueries';
import {
  Badge,
  Button,
  FigureCard,
  Footer,
  IconButton,
  Notice,
  QueryContent,
  Row,
  Screen,
  ScrollBody,
  TwoColumns,
} from '../ui';
import { buildXTicket } from '../zReports/reportTickets';
import { DayDetails } from './DayDetails';
import { StoredReportNotice } from './StoredReportNotice';
import { TakingsCard } from './TakingsCard';
import { VatTable } from './VatTable';

function SyncBadge({ report, isLocal }: { report: DayReport; isLocal: boolean }): ReactNode {
  const { t } = useLocale();
  const { outbox, deviceId } = useShopRuntime();
  const ownCount = useStore(outbox.store, ({ entries }) => countPendingLedgerEntries(entries));
  const others = report.registers.filter(
    (status) => status.retiredAt === null && status.deviceId !== deviceId,
  );
  const count = ownCount + sumBy(others, countUnsyncedRecords);
  const silentCount = others.filter((status) => status.isSilent).length;

  if (count > 0) return <Badge tone="warning" label={t('sync.waitingCount', { count })} />;
  if (isLocal) return null;
  if (report.rejectedSales.length > 0)
    return <Badge tone="danger" label={t('sync.rejectedCount', { count: report.rejectedSales.length })} />;
  if (silentCount > 0)
    return <Badge tone="warning" label={t('dayReport.offlineRegisterCount', { count: silentCount })} />;
  return <Badge tone="success" label={t('dayReport.allSynced')} />;
}

function DayFigures({ report, isLocal }: { report: DayReport; isLocal: boolean }): ReactNode {
  const { t, format } = useLocale();
  return (
    <>
      <TakingsCard totals={report} badge={<SyncBadge report={report} isLocal={isLocal} />} />
      {report.openedAt === null ? (
        <Notice icon="sunny-outline" title={t('dayReport.emptyTitle')} message={t('dayReport.emptyMessage')}>
          <Button
            label={t('common.openRegister')}
            variant="white"
            isCompact
            onPress={() => router.navigate('/')}
          />
        </Notice>
      ) : (
        <Row isWrapping>
          <FigureCard label={t('common.net')} value={format.money(report.netCents)} />
          <FigureCard
            label={t('common.margin')}
            value={format.money(report.marginCents)}
            color={report.marginCents < 0 ? COLORS.danger : COLORS.success}
          />
          <FigureCard
            label={t('dayReport.refundsShort')}
            value={format.money(report.refundsCents)}
            color={report.refundsCents < 0 ? COLORS.danger : undefined}
          />
        </Row>
      )}
      <VatTable rows={listVatRows(report)} />
    </>
  );
}

export function DayReportScreen(): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const { printer } = useServices();
  const { profile, clock } = useShopRuntime();
  const { timeZone } = useShop();
  const isOwner = useIsOwner();
  const today = useToday();
  const query = useDayReport();
  const { data } = query;

  function describeOpening({ businessDay, openedAt }: DayReport): string {
    if (openedAt === null) return format.dateTitle(today, 'weekday');
    if (getBusinessDay(openedAt, timeZone) < businessDay)
      return t('dayReport.openSinceDate', { time: format.dateAtTime(openedAt, timeZone) });
    return joinParts([
      format.dateTitle(businessDay, 'weekday'),
      t('dayReport.openSince', { time: format.time(openedAt, timeZone) }),
    ]);
  }

  return (
    <Screen
      section="reports"
      title={t('dayReport.title')}
      subtitle={data ? describeOpening(data.report) : format.dateTitle(today, 'weekday')}
      isTab
      actions={
        <IconButton
          icon="time-outline"
          variant="header"
          label={t('zReports.listTitle')}
          onPress={() => router.navigate('/z-reports')}
        />
      }
    >
      <QueryContent query={query} skeleton="columns">
        {({ report, isLocal }) => (
          <>
            <ScrollBody width="wide">
              {isLocal && <StoredReportNotice report={report} onRetry={() => query.refetch()} />}
              <TwoColumns
                first={<DayFigures report={report} isLocal={isLocal} />}
                second={<DayDetails report={report} isLocal={isLocal} />}
              />
            </ScrollBody>
            <Footer width="wide">
              <Row>
                <Button
                  label={t('dayReport.xReport')}
                  icon="print-outline"
                  variant="tinted"
                  isFlexible={!isOwner}
                  onPress={() =>
                    printer.print(
                      buildXTicket(
                        { report, isLocal, profile: profile.getState(), printedAt: clock.getTimestamp() },
                        locale,
                      ),
                    )
                  }
                />
                {isOwner && (
                  <Button
                    label={t('closeDay.title')}
                    icon="lock-closed"
                    isFlexible
                    onPress={() => router.navigate('/close-day')}
                  />
                )}
              </Row>
            </Footer>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
