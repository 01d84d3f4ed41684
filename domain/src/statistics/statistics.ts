import { z } from 'zod';
import { groupBy, sumBy } from '../common/collections';
import { dateSchema, idSchema } from '../common/fields';
import { totalsSchema } from '../zReport/totals';

const TOP_ITEM_COUNT = 10;

export const ITEM_METRICS = ['grossCents', 'qty', 'marginCents'] as const;
export type ItemMetric = (typeof ITEM_METRICS)[number];

const amountsSchema = totalsSchema.pick({ grossCents: true, netCents: true, marginCents: true });

export const dayFiguresSchema = amountsSchema.extend({
  businessDay: dateSchema,
  salesCount: z.int(),
  refundsCents: z.int(),
});
export type DayFigures = z.infer<typeof dayFiguresSchema>;
export type PeriodFigures = Omit<DayFigures, 'businessDay'>;

const itemFiguresSchema = amountsSchema.extend({
  itemId: idSchema,
  name: z.string(),
  vintage: z.int().nullable(),
  qty: z.int(),
});
export type ItemFigures = z.infer<typeof itemFiguresSchema>;

export const statisticsSchema = z.object({
  /** Only the days that have a sale or a refund, in order. */
  days: z.array(dayFiguresSchema),
  topItems: z.record(z.enum(ITEM_METRICS), z.array(itemFiguresSchema)),
  /** By the category that each line had when it was sold, highest margin first. */
  categories: z.array(amountsSchema.extend({ category: z.string() })),
  paymentsByMethod: totalsSchema.shape.paymentsByMethod,
});
export type Statistics = z.infer<typeof statisticsSchema>;

/** The sums of the sale lines that share an item and a category. */
export type LineGroup = ItemFigures & { category: string };

function sumAmounts(rows: readonly z.infer<typeof amountsSchema>[]): z.infer<typeof amountsSchema> {
  return {
    grossCents: sumBy(rows, (row) => row.grossCents),
    netCents: sumBy(rows, (row) => row.netCents),
    marginCents: sumBy(rows, (row) => row.marginCents),
  };
}

export function sumDayFigures(days: readonly DayFigures[]): PeriodFigures {
  return {
    ...sumAmounts(days),
    salesCount: sumBy(days, (day) => day.salesCount),
    refundsCents: sumBy(days, (day) => day.refundsCents),
  };
}

export function summarizeLineGroups(
  groups: readonly LineGroup[],
): Pick<Statistics, 'topItems' | 'categories'> {
  const items = [...groupBy(groups, (group) => group.itemId)].map(([itemId, rows]) => ({
    itemId,
    name: rows[0]?.name ?? '',
    vintage: rows[0]?.vintage ?? null,
    qty: sumBy(rows, (row) => row.qty),
    ...sumAmounts(rows),
  }));
  const rankItems = (metric: ItemMetric): ItemFigures[] =>
    items
      .filter((item) => item[metric] > 0)
      .sort((left, right) => right[metric] - left[metric] || (left.itemId < right.itemId ? -1 : 1))
      .slice(0, TOP_ITEM_COUNT);
  return {
    topItems: {
      grossCents: rankItems('grossCents'),
      qty: rankItems('qty'),
      marginCents: rankItems('marginCents'),
    },
    categories: [...groupBy(groups, (group) => group.category)]
      .map(([category, rows]) => ({ category, ...sumAmounts(rows) }))
      .sort((left, right) => right.marginCents - left.marginCents),
  };
}
