import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useRouteQuery } from '../../hooks/useShopQuery';
import { Button, EmptyState, QueryContent, Screen, ScrollBody } from '../ui';
import { RegisterCard } from './RegisterCard';

const REFRESH_INTERVAL_MS = 10_000;

export function RegistersScreen(): ReactNode {
  const { t } = useLocale();
  const query = useRouteQuery('listRegisters', {}, { refetchInterval: REFRESH_INTERVAL_MS });
  return (
    <Screen section="register" title={t('registers.title')}>
      <QueryContent query={query}>
        {({ registers, voidedRanges }) =>
          registers.length === 0 ? (
            <EmptyState
              icon="calculator-outline"
              title={t('registers.emptyTitle')}
              message={t('registers.emptyMessage')}
            >
              <Button label={t('registers.sellHere')} onPress={() => router.dismissTo('/?sheet=setup')} />
            </EmptyState>
          ) : (
            <ScrollBody>
              {[...registers]
                .sort((left, right) => Number(left.retiredAt !== null) - Number(right.retiredAt !== null))
                .map((status) => (
                  <RegisterCard
                    key={status.deviceId}
                    status={status}
                    voidedRanges={voidedRanges.filter(({ deviceId }) => deviceId === status.deviceId)}
                  />
                ))}
            </ScrollBody>
          )
        }
      </QueryContent>
    </Screen>
  );
}
