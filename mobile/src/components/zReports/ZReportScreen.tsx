import type { ZReport } from '@muselet/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useRouteQuery } from '../../hooks/useShopQuery';
import { Button, Notice, QueryContent, Screen, TicketBody } from '../ui';
import { describeLedgerFailure } from './ledgerFailure';
import { buildZTicket, formatChecksum } from './reportTickets';
import { TicketActions } from './TicketActions';

const SHORT_CHECKSUM_LENGTH = 20;

/** Says "verified" only once the server has rechecked this Z against its stored sales. */
function Seal({ zReport }: { zReport: ZReport }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { data, error, refetch } = useRouteQuery(
    'verifyZReport',
    { number: zReport.number },
    { gcTime: 0, meta: { isIndependentOfSync: true } },
  );
  const checksum = formatChecksum(zReport.checksum.slice(0, SHORT_CHECKSUM_LENGTH));

  if (data?.failure === null)
    return (
      <Notice tone="success" icon="shield-checkmark" title={t('zReports.verified')} message={checksum} />
    );
  if (data !== undefined)
    return (
      <Notice
        tone="danger"
        title={t('zReports.verificationFailed')}
        message={describeLedgerFailure(data.failure, locale)}
      />
    );
  return (
    <Notice
      tone="neutral"
      icon="shield-outline"
      title={error === null ? t('zReports.verifying') : t('zReports.notVerified')}
      message={checksum}
    >
      {error !== null && (
        <Button label={t('common.retry')} variant="white" isCompact onPress={() => refetch()} />
      )}
    </Notice>
  );
}

export function ZReportScreen(): ReactNode {
  const locale = useLocale();
  const number = Number(useLocalSearchParams<{ number: string }>().number);
  const query = useRouteQuery('getZReport', { number }, { meta: { isIndependentOfSync: true } });
  return (
    <Screen
      section="reports"
      title={locale.t('zReports.title')}
      actions={query.data && <TicketActions ticket={buildZTicket(query.data, locale)} />}
    >
      <QueryContent query={query} skeleton="report">
        {(zReport) => (
          <TicketBody ticket={buildZTicket(zReport, locale)} footer={<Seal zReport={zReport} />} />
        )}
      </QueryContent>
    </Screen>
  );
}
