import { describe, expect, it } from 'vitest';
import { formatMoney } from './formatting';
import { parseAmountCents, parsePercent, parseWholeNumber } from './parsing';

describe('parseAmountCents', () => {
  it.each([
    ['12,5', 1250],
    ['12.50', 1250],
    ['1 250,00', 125_000],
    ['1\u202F250,00\u00A0€', 125_000],
    ['12,50€', 1250],
    ['12€50', 1250],
    [' 12 ', 1200],
    ['12,', 1200],
    [',5', 50],
    ['0', 0],
    ['19.99', 1999],
    ['1,250.00', 125_000],
    ['1.250,00', 125_000],
  ])('parses %j as %i', (text, expected) => {
    expect(parseAmountCents(text)).toBe(expected);
  });

  it.each(['', ' ', '€', ',', 'abc', '-5', '1e3', '1,250', '12.345', '1 25', '1,2,3', '9'.repeat(20)])(
    'returns null for %j',
    (text) => {
      expect(parseAmountCents(text)).toBeNull();
    },
  );

  it.each(['en', 'fr'] as const)('parses what formatMoney writes in %s', (language) => {
    const amounts = [0, 5, 99_999, 100_000, 123_456_789];

    expect(amounts.map((cents) => parseAmountCents(formatMoney(cents, language)))).toEqual(amounts);
  });
});

it.each([
  ['12,5 %', 12.5],
  ['20', 20],
  ['0.07', 0.07],
  ['12,345', null],
  ['%', null],
])('parsePercent maps %j to %s', (text, expected) => {
  expect(parsePercent(text)).toBe(expected);
});

it.each([
  ['24', 24],
  [' 1 200 ', 1200],
  ['1,5', null],
  ['-1', null],
  ['', null],
])('parseWholeNumber maps %j to %s', (text, expected) => {
  expect(parseWholeNumber(text)).toBe(expected);
});
