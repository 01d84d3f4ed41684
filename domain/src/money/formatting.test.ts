import { expect, it } from 'vitest';
import { formatInteger, formatMoney, formatPercent, formatShortMoney } from './formatting';

it.each([
  [0, 'en', '0.00\u00A0€'],
  [-0, 'fr', '0,00\u00A0€'],
  [-5, 'en', '−0.05\u00A0€'],
  [99_999, 'fr', '999,99\u00A0€'],
  [125_000, 'fr', '1\u00A0250,00\u00A0€'],
  [-123_456_789, 'en', '−1,234,567.89\u00A0€'],
] as const)('formats %i cents in %s as %s', (cents, language, expected) => {
  expect(formatMoney(cents, language)).toBe(expected);
});

it('omits the decimals of a short amount only if it is whole', () => {
  expect(formatShortMoney(5000, 'fr')).toBe('50\u00A0€');
  expect(formatShortMoney(5050, 'fr')).toBe('50,50\u00A0€');
});

it('formats a percentage with the decimal separator of the language', () => {
  expect(formatPercent(5.5, 'fr')).toBe('5,5\u00A0%');
  expect(formatPercent(-12.5, 'en')).toBe('−12.5\u00A0%');
});

it('groups the digits of a negative integer', () => {
  expect(formatInteger(-120_000, 'en')).toBe('−120,000');
});
