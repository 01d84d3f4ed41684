import { expect, it } from 'vitest';
import { EMPTY_CUSTOMER_FIELDS } from './customer';
import { buildCustomerSearchKey, filterCustomers } from './customerSearch';

const ENTRIES = [
  { name: 'Café de l’Église', phone: '+33 6 12 34 56 78', email: 'contact@cafe.example.com' },
  { name: 'Bistrot', phone: '04.78.00.11.22', company: 'Le 1900' },
].map((fields) => ({
  ...fields,
  searchKey: buildCustomerSearchKey({ ...EMPTY_CUSTOMER_FIELDS, ...fields }),
}));

it.each([
  ['06 12', 0],
  ['+33 6 12', 0],
  ['56 78', 0],
  ['\u202D06 12 34 56 78\u202C', 0],
  ['eglise CAFE', 0],
  ['contact@caf', 0],
  ['+33 4 78', 1],
  ['1900', 1],
])('finds %j in customer %i only', (query, expectedIndex) => {
  expect(filterCustomers(ENTRIES, query)).toEqual([ENTRIES[expectedIndex]]);
});

it.each(['', '0', '+33'])('keeps every French number while %j is typed', (query) => {
  expect(filterCustomers(ENTRIES, query)).toEqual(ENTRIES);
});
