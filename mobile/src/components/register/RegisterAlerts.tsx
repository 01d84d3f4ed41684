import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useLocale } from '../../context/LocaleContext';
import { useIsOffline, useIsOwner, useShopRuntime } from '../../context/ShopContext';
import { useToday } from '../../hooks/useNow';
import { Banner } from '../ui';

/** Tells the counter about what needs attention elsewhere: a rejected record, or an earlier day left open. */
export function RegisterAlerts(): ReactNode {
  const { t, format } = useLocale();
  const { profile, outbox } = useShopRuntime();
  const isOwner = useIsOwner();
  const isOffline = useIsOffline();
  const today = useToday();
  const openDay = useStore(profile, (state) => state.earliestOpenDay);
  const rejectedCount = useStore(
    outbox.store,
    ({ entries }) => entries.filter((entry) => entry.syncState === 'error' && !entry.isAcknowledged).length,
  );
  return (
    <>
      {rejectedCount > 0 && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          message={t('sync.rejectedCount', { count: rejectedCount })}
          onPress={() => router.navigate('/sync')}
        />
      )}
      {isOwner && !isOffline && openDay !== null && openDay < today && (
        <Banner
          tone="warning"
          icon="time-outline"
          message={t('register.dayStillOpen', { day: format.date(openDay, 'weekday') })}
          onPress={() => router.navigate('/close-day')}
        />
      )}
    </>
  );
}
