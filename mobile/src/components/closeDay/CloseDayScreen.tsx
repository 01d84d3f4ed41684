import { findCloseBlockers, hasErrorCode, joinParts, type DayReport, type ZReport } from '@muselet/domain';
import { Redirect, router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useIsOffline, useShopRuntime } from '../../context/ShopContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useShopQuery } from '../../hooks/useShopQuery';
import type { ShopRuntime } from '../../stores/shopRuntime';
import { TakingsCard } from '../dayReport/TakingsCard';
import {
  Button,
  Caption,
  Column,
  EmptyState,
  Footer,
  Notice,
  QueryContent,
  requestConfirmation,
  Screen,
  ScrollBody,
  TwoColumns,
} from '../ui';
import { CashCountCard, type CountedCash } from './CashCountCard';
import { CloseBlockers, type Acknowledgements } from './CloseBlockers';

const REVIEW_REFRESH_INTERVAL_MS = 5000;

/** Syncs first, so that the blockers reflect this device's own sales and parked orders. */
async function fetchReview(runtime: ShopRuntime): Promise<DayReport> {
  await runtime.sync.syncNow();
  return runtime.snapshots.fetchDayReport();
}

function CloseDayForm({
  report,
  onRefresh,
}: {
  report: DayReport;
  onRefresh: () => Promise<unknown>;
}): ReactNode {
  const { t, format } = useLocale();
  const { haptics } = useServices();
  const { api, sync, createId } = useShopRuntime();
  // One id for every attempt: a retry after a lost response returns the Z instead of closing a second day.
  const [requestId] = useState(createId);
  const [countedCashCents, setCountedCashCents] = useState<CountedCash>(null);
  const [acknowledgements, setAcknowledgements] = useState<Acknowledgements>({
    acknowledgedDeviceIds: [],
    acknowledgedRejectionDigests: [],
  });
  const [attemptedZNumber, setAttemptedZNumber] = useState(Infinity);
  const [haveTotalsChanged, setHaveTotalsChanged] = useState(false);

  const { lastLedgerSequence, lastZNumber, expectedCashCents } = report;
  const review = { lastLedgerSequence, lastZNumber, expectedCashCents, ...acknowledgements };
  const blockers = findCloseBlockers(report, review);
  const isClosed = lastZNumber >= attemptedZNumber;
  const liftGuard = useDiscardGuard(countedCashCents !== null && !isClosed);

  async function showRefusal(error: unknown): Promise<void> {
    if (!hasErrorCode(error, 'close_blocked')) throw error;
    setHaveTotalsChanged(error.blockers?.some(({ code }) => code === 'totals_changed') === true);
    await onRefresh();
    throw error;
  }

  function showZReport({ number }: ZReport): void {
    haptics.play('success');
    void sync.syncNow();
    liftGuard();
    router.replace(`/z-reports/${number}`);
  }

  function describeCount(countedCents: number | null): string | false {
    if (countedCents === null) return t('closeDay.notCounted');
    return (
      countedCents !== expectedCashCents &&
      t('closeDay.confirmDifference', { amount: format.signedMoney(countedCents - expectedCashCents) })
    );
  }

  async function confirmClose(): Promise<void> {
    if (countedCashCents === 'invalid') return;
    const isConfirmed = await requestConfirmation({
      title: t('closeDay.confirmTitle'),
      message: joinParts(
        [
          t('closeDay.confirmMessage', { number: lastZNumber + 1, amount: format.money(report.grossCents) }),
          describeCount(countedCashCents),
        ],
        ' ',
      ),
      confirmLabel: t('closeDay.title'),
      section: 'reports',
    });
    if (!isConfirmed) return;
    setAttemptedZNumber(lastZNumber + 1);
    await api.request('closeDay', { ...review, requestId, countedCashCents }).then(showZReport, showRefusal);
  }

  // The close went through, and only its response was lost.
  if (isClosed) return <Redirect href={`/z-reports/${attemptedZNumber}`} />;
  return (
    <>
      <ScrollBody width="wide">
        {haveTotalsChanged && (
          <Notice
            tone="warning"
            title={t('closeDay.totalsChangedTitle')}
            message={t('closeDay.totalsChangedMessage')}
          />
        )}
        <CloseBlockers
          report={report}
          blockers={blockers}
          acknowledgements={acknowledgements}
          onAcknowledge={setAcknowledgements}
          onRefresh={onRefresh}
        />
        <TwoColumns
          first={<TakingsCard totals={report} />}
          second={
            <CashCountCard report={report} countedCents={countedCashCents} onChange={setCountedCashCents} />
          }
        />
      </ScrollBody>
      <Footer width="wide">
        {blockers.length > 0 && (
          <Caption align="center">{t('closeDay.blockedHint', { count: blockers.length })}</Caption>
        )}
        <Button
          label={t('closeDay.submit', { number: lastZNumber + 1 })}
          icon="lock-closed"
          isDisabled={blockers.length > 0 || countedCashCents === 'invalid'}
          onPress={confirmClose}
        />
      </Footer>
    </>
  );
}

export function CloseDayScreen(): ReactNode {
  const { t, format } = useLocale();
  const isOffline = useIsOffline();
  const query = useShopQuery(['closeReview'], fetchReview, {
    refetchInterval: REVIEW_REFRESH_INTERVAL_MS,
    gcTime: 0,
  });
  return (
    <Screen
      section="reports"
      title={t('closeDay.title')}
      subtitle={query.data && format.dateTitle(query.data.businessDay, 'full')}
    >
      {isOffline && (
        <EmptyState
          icon="cloud-offline-outline"
          tone="warning"
          title={t('closeDay.offlineTitle')}
          message={t('closeDay.offlineMessage')}
        >
          <Button label={t('common.retry')} icon="refresh" onPress={() => query.refetch()} />
        </EmptyState>
      )}
      {/* The form stays mounted while offline, so a dropped connection loses no cash count. */}
      <Column isFlexible style={isOffline && styles.hidden}>
        <QueryContent query={query} skeleton="columns">
          {(report) => <CloseDayForm report={report} onRefresh={() => query.refetch()} />}
        </QueryContent>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
