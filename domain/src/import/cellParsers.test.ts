import { describe, expect, it } from 'vitest';
import {
  parseIntegerCell,
  parsePriceCell,
  parseVatCell,
  parseVolumeCell,
  PRICE_UNITS_PER_CENT,
} from './cellNumbers';
import { parseBarcodeCell, parseLegalIdCell, parsePhoneCell, parseVintageCell } from './cellValues';

describe('parsePriceCell', () => {
  it.each([
    ['12,50', 1250],
    ['12,50 €', 1250],
    ['€12.5', 1250],
    ['12€50', 1250],
    ['12,50 € TTC', 1250],
    ['12,50 EUR', 1250],
    [12.5, 1250],
    [0.1 + 0.2, 30],
    ['0', 0],
    ['1 250,00', 125_000],
    ['1\u202F250,00\u00A0€', 125_000],
    ['1,250.00', 125_000],
    ['1.250,00', 125_000],
    ["1'250.00", 125_000],
  ])('reads %j as %i cents', (cell, expectedCents) => {
    expect(parsePriceCell(cell, 'TTC')).toEqual({ value: expectedCents * PRICE_UNITS_PER_CENT });
  });

  it.each(['12 50', '12,50 HT', '-3', '100000,01', '$12', 'offert', '2027-05-12', 'NaN'])(
    'refuses %j',
    (cell) => {
      expect(parsePriceCell(cell, 'TTC')).toEqual({ code: 'invalid_price' });
    },
  );

  it.each(['1,250', '1.250'])('does not guess the separator of %j', (cell) => {
    expect(parsePriceCell(cell, 'TTC')).toEqual({ code: 'ambiguous_number' });
  });
});

it.each([
  ['2.000', { value: 2 }],
  ['-3.000', { value: -3 }],
  ['1 200', { value: 1200 }],
  ['12,0', { value: 12 }],
  ['1,200', { code: 'ambiguous_number' }],
  ['6 12', { code: 'invalid_count' }],
  [2.5, { code: 'invalid_count' }],
  [1_000_001, { code: 'invalid_count' }],
])('parseIntegerCell(%j) is %j', (cell, expected) => {
  expect(parseIntegerCell(cell)).toEqual(expected);
});

it.each([
  ['20', { value: 20 }],
  ['20 %', { value: 20 }],
  ['0.2', { value: 20 }],
  [0.055, { value: 5.5 }],
  ['TVA 2,1%', { value: 2.1 }],
  ['19,6', { code: 'invalid_vat' }],
  ['0,2 %', { code: 'invalid_vat' }],
  [0, { code: 'invalid_vat' }],
])('parseVatCell(%j) is %j', (cell, expected) => {
  expect(parseVatCell(cell)).toEqual(expected);
});

it.each([
  ['75 cl', '', { value: 750 }],
  ['0,75 L', '', { value: 750 }],
  ['1 500 ml', '', { value: 1500 }],
  ['Magnum', '', { value: 1500 }],
  [37.5, '', { value: 375 }],
  [30, 'Volume (L)', { value: 30_000 }],
  ['180 g', '', { value: null }],
  [0, '', { value: null }],
  [5, '', { code: 'ambiguous_number' }],
  ['6x75cl', '', { code: 'invalid_volume' }],
])('parseVolumeCell(%j, %j) is %j', (cell, header, expected) => {
  expect(parseVolumeCell(cell, header)).toEqual(expected);
});

it.each([
  [2021, { value: 2021 }],
  ['2021.0', { value: 2021 }],
  ['NV', { value: null }],
  ['Non millésimé', { value: null }],
  ['21', { code: 'invalid_vintage' }],
  ['2019/2020', { code: 'invalid_vintage' }],
])('parseVintageCell(%j) is %j', (cell, expected) => {
  expect(parseVintageCell(cell)).toEqual(expected);
});

it.each([
  [3760123456784, { value: '3760123456784' }],
  ['3 760123 456784', { value: '3760123456784' }],
  ['="0012345678905"', { value: '0012345678905' }],
  ['3,76E+12', { code: 'rounded_barcode' }],
  [3760120000000, { code: 'rounded_barcode' }],
  ['1234', { code: 'invalid_barcode' }],
])('parseBarcodeCell(%j) is %j', (cell, expected) => {
  expect(parseBarcodeCell(cell)).toEqual(expected);
});

it.each([
  [612345678, { value: '0612345678' }],
  ['612345678.0', { value: '0612345678' }],
  [33612345678, { value: '+33612345678' }],
  ['06.12.34.56.00', { value: '06.12.34.56.00' }],
  ['3,36E+10', { code: 'invalid_phone' }],
])('parsePhoneCell(%j) is %j', (cell, expected) => {
  expect(parsePhoneCell(cell)).toEqual(expected);
});

it('refuses a SIRET that a spreadsheet has rounded', () => {
  expect(parseLegalIdCell('1,23457E+13', '')).toEqual({ code: 'rounded_number' });
});
