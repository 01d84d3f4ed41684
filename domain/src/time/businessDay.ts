import dayjs from 'dayjs';
import { toLocalTime } from './localTime';

const BUSINESS_DAY_START_TIME = '05:00';

export function addDays(date: string, dayCount: number): string {
  return dayjs(date).add(dayCount, 'day').format('YYYY-MM-DD');
}

export function addMilliseconds(timestamp: string, durationMs: number): string {
  return new Date(Date.parse(timestamp) + durationMs).toISOString();
}

/** Returns the date of `timestamp` in `timeZone`, where the date changes at 05:00 local time. */
export function getBusinessDay(timestamp: string, timeZone: string): string {
  const { date, time } = toLocalTime(timestamp, timeZone);
  return time < BUSINESS_DAY_START_TIME ? addDays(date, -1) : date;
}

/** The arguments are normalized UTC timestamps, which sort as text. A null `earliest` sets no lower bound. */
export function clampTimestamp(timestamp: string, earliest: string | null, latest: string): string {
  if (timestamp > latest) return latest;
  return earliest !== null && timestamp < earliest ? earliest : timestamp;
}
