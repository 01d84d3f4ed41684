import { expect, it } from 'vitest';
import { IMPORT_FIELD_LABELS } from './fieldLabels';
import { matchHeaders } from './headers';
import { CUSTOMER_IMPORT_FIELDS, ITEM_IMPORT_FIELDS } from './importTypes';

it.each(['en', 'fr'])('recognizes the %s label of every field', (language) => {
  const getLabel = (field) => IMPORT_FIELD_LABELS[language][field];

  expect(matchHeaders('items', ITEM_IMPORT_FIELDS.map(getLabel))).toEqual(ITEM_IMPORT_FIELDS);
  expect(matchHeaders('customers', CUSTOMER_IMPORT_FIELDS.map(getLabel))).toEqual(CUSTOMER_IMPORT_FIELDS);
});

it.each([
  ['DÉSIGNATION', 'name'],
  ['Price [La Cave]', 'price'],
  ['In stock [La Cave]', 'stockQty'],
  ['P.V. H.T. (€)', 'priceExcludingVat'],
  ['Prix [HT]', 'priceExcludingVat'],
  ['Prix de vente hors taxes', 'priceExcludingVat'],
  ['Quantity of included item', null],
])('matches %j to %s', (header, expectedField) => {
  expect(matchHeaders('items', [header])).toEqual([expectedField]);
});

it('gives a field to the more specific of two columns', () => {
  expect(matchHeaders('items', ['Appellation', 'Désignation'])).toEqual([null, 'name']);
});
