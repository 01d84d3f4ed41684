import { expect, it } from 'vitest';
import { assertValidRange, getPreviousRange, getUnitStart } from './dateRange';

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
