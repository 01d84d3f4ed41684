import { expect, it } from 'vitest';
import { findTrailingBarcode, hasValidCheckDigit, isBarcode, stripBarcodeSeparators } from './barcode';

it.each([
  ['1234567', false],
  ['12345678', true],
  ['12345678901234', true],
  ['123456789012345', false],
  ['1234567A', false],
  ['12345678\n', false],
])('isBarcode(%j) is %s', (text, expected) => {
  expect(isBarcode(text)).toBe(expected);
});

it.each([
  ['4006381333931', true],
  ['036000291452', true],
  ['96385074', true],
  ['4006381333932', false],
])('hasValidCheckDigit(%j) is %s', (barcode, expected) => {
  expect(hasValidCheckDigit(barcode)).toBe(expected);
});

it.each([
  ['5400000002649\n', '5400000002649'],
  ['morg5400000002649', '5400000002649'],
  ['morgon 2022', null],
])('findTrailingBarcode(%j) is %s', (text, expected) => {
  expect(findTrailingBarcode(text)).toBe(expected);
});

it('strips the separators printed on a label', () => {
  expect(stripBarcodeSeparators('5 400000-002649')).toBe('5400000002649');
});
