import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { addDays, clampTimestamp, getBusinessDay } from './businessDay';
import { formatDate, formatDateTime } from './dateFormatting';
import { isTimeZone } from './localTime';

// Santiago skips midnight on 2027-09-05.
describe.each([
  ['UTC', 0],
  ['Europe/Paris', -60],
  ['America/Santiago', 180],
  ['Pacific/Kiritimati', -840],
  ['Pacific/Pago_Pago', 660],
])('with process TZ %s', (processTimeZone, offsetMinutes) => {
  beforeAll(() => {
    vi.stubEnv('TZ', processTimeZone);
    expect(new Date('2027-01-08T12:00:00Z').getTimezoneOffset()).toBe(offsetMinutes);
  });
  afterAll(() => vi.unstubAllEnvs());

  it.each([
    ['Europe/Paris', '2027-01-10T04:00:00Z', '2027-01-09', '2027-01-10'],
    ['Europe/Paris', '2027-03-28T03:00:00Z', '2027-03-27', '2027-03-28'],
    ['Europe/Paris', '2027-10-31T04:00:00Z', '2027-10-30', '2027-10-31'],
    ['Europe/Paris', '2027-09-06T03:00:00Z', '2027-09-05', '2027-09-06'],
    ['Europe/Paris', '2028-01-01T04:00:00Z', '2027-12-31', '2028-01-01'],
    ['Europe/Paris', '2028-03-01T04:00:00Z', '2028-02-29', '2028-03-01'],
    ['America/Miquelon', '2027-03-14T07:00:00Z', '2027-03-13', '2027-03-14'],
    ['America/Miquelon', '2027-11-07T08:00:00Z', '2027-11-06', '2027-11-07'],
    ['Indian/Reunion', '2027-01-10T01:00:00Z', '2027-01-09', '2027-01-10'],
    ['Pacific/Tahiti', '2027-01-10T15:00:00Z', '2027-01-09', '2027-01-10'],
    ['Pacific/Noumea', '2027-01-09T18:00:00Z', '2027-01-09', '2027-01-10'],
    ['Asia/Kathmandu', '2027-01-09T23:15:00Z', '2027-01-09', '2027-01-10'],
  ])('changes the business day of %s at %s', (timeZone, startAt, dayBefore, dayAfter) => {
    expect(getBusinessDay(new Date(Date.parse(startAt) - 1).toISOString(), timeZone)).toBe(dayBefore);
    expect(getBusinessDay(startAt, timeZone)).toBe(dayAfter);
  });

  it.each([
    ['midnight', '2027-10-30T22:00:00Z'],
    ['the first 02:30', '2027-10-31T00:30:00Z'],
    ['the second 02:30', '2027-10-31T01:30:00Z'],
  ])('keeps %s of the autumn clock change in the evening before', (_title, timestamp) => {
    expect(getBusinessDay(timestamp, 'Europe/Paris')).toBe('2027-10-30');
  });

  it('adds days across a clock change', () => {
    expect(addDays('2027-09-04', 1)).toBe('2027-09-05');
    expect(addDays('2027-10-30', 2)).toBe('2027-11-01');
  });

  it('formats a time in the zone of the shop', () => {
    expect(formatDateTime('2027-01-09T23:05:00Z', 'Europe/Paris', 'fr')).toBe('10/01/2027 00:05');
  });

  it('formats a date in each language', () => {
    expect(formatDate('2027-02-01', 'full', 'fr')).toBe('lundi 1er février 2027');
    expect(formatDate('2027-02-21', 'full', 'fr')).toBe('dimanche 21 février 2027');
    expect(formatDate('2027-02', 'month', 'en')).toBe('February 2027');
  });
});

it('clamps a timestamp to its bounds', () => {
  const [early, middle, late] = ['01', '02', '03'].map((day) => `2027-01-${day}T12:00:00.000Z`);

  expect(clampTimestamp(early, middle, late)).toBe(middle);
  expect(clampTimestamp(late, early, middle)).toBe(middle);
  expect(clampTimestamp(early, null, late)).toBe(early);
});

it('recognizes only real time zones', () => {
  expect(['Europe/Paris', 'Europe/Beaune', ''].map(isTimeZone)).toEqual([true, false, false]);
});
