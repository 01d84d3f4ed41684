import {
  ApiError,
  isLowInStock,
  joinParts,
  type Item,
  type ItemType,
  type PriceList,
  type UnitMargin,
} from '@muselet/domain';
import type { TFunction } from 'i18next';
import type { Locale } from '../context/LocaleContext';
import { AppError } from '../services/appError';
import type { Formatters } from './formatters';

const USUAL_VOLUMES_ML: Record<ItemType, number | null> = { wine: 750, beer: 330, spirit: 700, other: null };
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

export function describeError(error: unknown, t: TFunction): string {
  return error instanceof ApiError || error instanceof AppError
    ? t(`errors.${error.code}`)
    : t('errors.unexpected');
}

/** Returns null for the usual volume of the item's type. */
export function describeUnusualVolume(
  { type, volumeMl }: Pick<Item, 'type' | 'volumeMl'>,
  format: Formatters,
): string | null {
  return volumeMl === null || volumeMl === USUAL_VOLUMES_ML[type] ? null : format.volume(volumeMl);
}

/** Returns an item's second line. The vintage and an unusual volume come first, so truncation never hides them. */
export function describeItem(item: Item, format: Formatters, detail = item.producer): string {
  return joinParts([item.vintage, describeUnusualVolume(item, format), detail]);
}

export function describeAge(timestamp: string, now: string, t: TFunction): string {
  // Rounded, so that a register that has been silent for 30 seconds was not seen "just now".
  const minutes = Math.round((Date.parse(now) - Date.parse(timestamp)) / 60_000);
  if (minutes < 1) return t('common.justNow');
  if (minutes < MINUTES_PER_HOUR) return t('common.minutesAgo', { count: minutes });
  if (minutes < MINUTES_PER_DAY)
    return t('common.hoursAgo', { count: Math.floor(minutes / MINUTES_PER_HOUR) });
  return t('common.daysAgo', { count: Math.floor(minutes / MINUTES_PER_DAY) });
}

export function describeMargin({ cents, percent }: UnitMargin, { t, format }: Locale): string {
  return joinParts([
    `${t('common.margin')} ${format.money(cents)}`,
    percent !== null && format.percent(percent),
  ]);
}

export function describeStockCounts(items: readonly Item[], t: TFunction): string | undefined {
  if (items.length === 0) return undefined;
  const activeItems = items.filter((item) => !item.archived);
  const lowCount = activeItems.filter(isLowInStock).length;
  return joinParts([
    t('common.itemCount', { count: activeItems.length }),
    lowCount > 0 && t('items.lowCount', { count: lowCount }),
  ]);
}

export function describePriceList({ name, defaultPercent }: PriceList, { format }: Locale): string {
  return joinParts([name, defaultPercent !== 0 && format.signedPercent(defaultPercent)], ' ');
}
