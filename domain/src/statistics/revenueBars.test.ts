import { expect, it } from 'vitest';
import { buildRevenueBars } from './revenueBars';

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
