import { describe, expect, it } from 'vitest';
import { assertValidRange, getPreviousRange, getUnitStart } from './dateRange';
import { buildRevenueBars, summarizeLineGroups } from './statistics';

it.each([
  ['2027-01-03', 'week', '2026-12-28'],
  ['2027-01-04', 'week', '2027-01-04'],
  ['2028-02-29', 'month', '2028-02-01'],
  ['2027-12-31', 'year', '2027-01-01'],
])('puts %s in the %s that starts on %s', (date, unit, expectedDate) => {
  expect(getUnitStart(date, unit)).toBe(expectedDate);
});

it.each([
  ['2027-01-01', '2027-01-01', 'day', '2026-12-31', '2026-12-31'],
  ['2027-01-04', '2027-01-08', 'week', '2026-12-28', '2027-01-01'],
  ['2027-01-01', '2027-01-08', 'month', '2026-12-01', '2026-12-08'],
  ['2027-02-01', '2027-02-28', 'month', '2027-01-01', '2027-01-31'],
  ['2027-03-01', '2027-03-30', 'month', '2027-02-01', '2027-02-28'],
  ['2028-01-01', '2028-02-29', 'year', '2027-01-01', '2027-02-28'],
  ['2027-03-27', '2027-03-29', null, '2027-03-24', '2027-03-26'],
])('compares %s to %s (%s) with %s to %s', (from, to, unit, expectedFrom, expectedTo) => {
  expect(getPreviousRange({ from, to }, unit)).toEqual({ from: expectedFrom, to: expectedTo });
});

it.each(['2026-12-31', '2038-01-01'])('rejects the range from 2027-01-01 to %s', (to) => {
  expect(() => assertValidRange({ from: '2027-01-01', to })).toThrow('1 to 3660 days');
});

describe('buildRevenueBars', () => {
  const days = [
    { businessDay: '2027-01-03', grossCents: 1000 },
    { businessDay: '2027-01-05', grossCents: -300 },
  ];

  it('keeps empty and negative days', () => {
    expect(
      buildRevenueBars({ from: '2027-01-03', to: '2027-01-05' }, days).map((bar) => bar.grossCents),
    ).toEqual([1000, 0, -300]);
  });

  it('has one bar for a one-day range', () => {
    const range = { from: '2027-01-03', to: '2027-01-03' };

    expect(buildRevenueBars(range, days)).toEqual([{ ...range, grossCents: 1000 }]);
  });

  it('groups 36 days by week, cut at both ends of the range', () => {
    const bars = buildRevenueBars({ from: '2027-01-01', to: '2027-02-05' }, days);

    expect(bars[0]).toEqual({ from: '2027-01-01', to: '2027-01-03', grossCents: 1000 });
    expect(bars[1]).toEqual({ from: '2027-01-04', to: '2027-01-10', grossCents: -300 });
    expect(bars.at(-1)).toEqual({ from: '2027-02-01', to: '2027-02-05', grossCents: 0 });
  });

  it('groups a year by month', () => {
    const bars = buildRevenueBars({ from: '2027-01-01', to: '2027-12-31' }, days);

    expect(bars).toHaveLength(12);
    expect(bars[0]).toEqual({ from: '2027-01-01', to: '2027-01-31', grossCents: 700 });
  });
});

it('ranks an item once even if it was sold under two categories', () => {
  const { topItems, categories } = summarizeLineGroups([
    { itemId: 'a', category: 'Red', qty: 1, grossCents: 1200, netCents: 1000, marginCents: 400 },
    { itemId: 'a', category: 'Rouges', qty: 2, grossCents: 2400, netCents: 2000, marginCents: 800 },
    { itemId: 'b', category: 'Red', qty: 10, grossCents: 3000, netCents: 2500, marginCents: -100 },
  ]);

  expect(topItems.grossCents).toMatchObject([{ itemId: 'a', grossCents: 3600 }, { itemId: 'b' }]);
  expect(topItems.qty).toMatchObject([{ itemId: 'b' }, { itemId: 'a', qty: 3 }]);
  expect(topItems.marginCents).toMatchObject([{ itemId: 'a', marginCents: 1200 }]);
  expect(categories.map((row) => row.marginCents)).toEqual([800, 300]);
});
