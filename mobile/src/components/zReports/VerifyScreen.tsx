import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { SECTION_ACCENTS } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useRouteQuery } from '../../hooks/useShopQuery';
import { Button, EmptyState, ErrorState, Screen } from '../ui';
import { describeLedgerFailure } from './ledgerFailure';

export function VerifyScreen(): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { data, error, isFetching, refetch } = useRouteQuery(
    'verifyLedger',
    {},
    { gcTime: 0, meta: { isIndependentOfSync: true } },
  );

  function renderOutcome(): ReactNode {
    if (!isFetching && error !== null) return <ErrorState error={error} onRetry={() => refetch()} />;
    if (isFetching || data === undefined) {
      return (
        <EmptyState
          icon="shield-outline"
          title={t('zReports.verifyingAll')}
          message={t('zReports.verifyingAllMessage')}
        >
          <ActivityIndicator aria-label={t('common.loading')} color={SECTION_ACCENTS.reports.main} />
        </EmptyState>
      );
    }
    if (data.failure === null && data.verifiedSaleCount + data.verifiedZCount === 0)
      return (
        <EmptyState
          icon="shield-outline"
          title={t('zReports.nothingToVerifyTitle')}
          message={t('zReports.nothingToVerifyMessage')}
        >
          <Button label={t('common.openRegister')} onPress={() => router.dismissTo('/')} />
        </EmptyState>
      );
    const counts = {
      sales: t('zReports.receiptCount', { count: data.verifiedSaleCount }),
      zReports: t('zReports.count', { count: data.verifiedZCount }),
    };
    const againButton = (
      <Button label={t('zReports.verifyAgain')} variant="tinted" onPress={() => refetch()} />
    );
    return data.failure === null ? (
      <EmptyState
        icon="shield-checkmark"
        tone="success"
        title={t('zReports.intactTitle')}
        message={t('zReports.intactMessage', counts)}
      >
        {againButton}
      </EmptyState>
    ) : (
      <EmptyState
        icon="alert-circle"
        tone="danger"
        title={t('zReports.verificationFailed')}
        message={`${describeLedgerFailure(data.failure, locale)} ${t('zReports.failureAdvice')}`}
      >
        {againButton}
      </EmptyState>
    );
  }

  return (
    <Screen section="reports" title={t('zReports.verifyTitle')}>
      {renderOutcome()}
    </Screen>
  );
}
