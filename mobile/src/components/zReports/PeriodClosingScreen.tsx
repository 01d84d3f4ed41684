import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useRouteQuery } from '../../hooks/useShopQuery';
import { QueryContent, Screen, TicketBody } from '../ui';
import { buildPeriodTicket } from './reportTickets';
import { TicketActions } from './TicketActions';

export function PeriodClosingScreen(): ReactNode {
  const locale = useLocale();
  const { period } = useLocalSearchParams<{ period: string }>();
  const query = useRouteQuery('getPeriodClosing', { period }, { meta: { isIndependentOfSync: true } });
  return (
    <Screen
      section="reports"
      title={locale.t('zReports.closing')}
      actions={query.data && <TicketActions ticket={buildPeriodTicket(query.data, locale)} />}
    >
      <QueryContent query={query} skeleton="report">
        {(closing) => <TicketBody ticket={buildPeriodTicket(closing, locale)} />}
      </QueryContent>
    </Screen>
  );
}
