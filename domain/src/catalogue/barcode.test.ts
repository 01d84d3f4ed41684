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
  ['rhone 215400000002649', '5400000002649'],
  ['morgon 20225400000002649', '5400000002649'],
  ['zinfandel 2022036000291452', '036000291452'],
  ['morgon 202215400000002646', '15400000002646'],
  ['morgon 20225400000002640', null],
  ['morgon 2022', null],
])('findTrailingBarcode(%j) is %s', (text, expected) => {
  expect(findTrailingBarcode(text)).toBe(expected);
});

it('strips the separators printed on a label', () => {
  expect(stripBarcodeSeparators('5 400000-002649')).toBe('5400000002649');
});
