import type { DayReport } from '@muselet/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { fetchDayReport } from '../stores/dayReport';
import { useShopQuery } from './useShopQuery';

const REFRESH_INTERVAL_MS = 10_000;

/** Also refreshes on a timer, since a register's status changes with no new revision. */
export function useDayReport(): UseQueryResult<{ report: DayReport; isLocal: boolean }> {
  return useShopQuery(['dayReport'], fetchDayReport, { refetchInterval: REFRESH_INTERVAL_MS });
}
