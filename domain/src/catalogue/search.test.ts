import { expect, it } from 'vitest';
import { buildItem } from '../testing';
import { buildSearchKey, filterByBarcode, filterByQuery } from './search';

const entries = [
  { name: 'Côtes-du-Rhône', vintage: 2021, barcode: '5400000002649' },
  { name: 'Côtes-du-Rhône Réserve', vintage: 2019, barcode: '05400000002649' },
  { name: 'Cœur de Cuvée', producer: 'Vilmart & Cie' },
  { name: 'Saint-Émilion', producer: 'Château Figeac' },
  { name: 'St. Joseph' },
  { name: 'Chablis 1er Cru' },
  { name: 'Rully Premier Cru' },
  { name: 'Coteaux-d’Aix-en-Provence' },
  { name: 'Weißbier', barcode: '40123455' },
  { name: 'Imperial Stout', producer: 'Nøgne Ø' },
].map((fields) => ({
  name: fields.name,
  searchKey: buildSearchKey(buildItem({ vintage: null, ...fields })),
}));

const listNames = (matches: readonly { name: string }[]) => matches.map(({ name }) => name);

it.each([
  ['cotes rhone 21', 'Côtes-du-Rhône'],
  ['2021 RHÔNE côtes', 'Côtes-du-Rhône'],
  ['cotesdurhone 19', 'Côtes-du-Rhône Réserve'],
  ['coeur', 'Cœur de Cuvée'],
  ['vilm', 'Cœur de Cuvée'],
  ['st emilion', 'Saint-Émilion'],
  ['st-e\u0301milion ch. figeac', 'Saint-Émilion'],
  ['saint joseph', 'St. Joseph'],
  ['chablis premier cru', 'Chablis 1er Cru'],
  ['rully 1er', 'Rully Premier Cru'],
  ["coteaux d'aix", 'Coteaux-d’Aix-en-Provence'],
  ['coteaux daix', 'Coteaux-d’Aix-en-Provence'],
  ['weissbier', 'Weißbier'],
  ['23455', 'Weißbier'],
  ['nogne', 'Imperial Stout'],
])('finds by %j only %s', (query, expectedName) => {
  expect(listNames(filterByQuery(entries, query))).toEqual([expectedName]);
});

it.each(['rhone 2020', 'milion', '264', '.*x'])('finds nothing by %j', (query) => {
  expect(filterByQuery(entries, query)).toEqual([]);
});

it.each(['', '  ', '-'])('keeps every entry for the blank query %j', (query) => {
  expect(filterByQuery(entries, query)).toEqual(entries);
});

it.each(['05400000002649', '5400000002649'])('finds every vintage that shares barcode %s', (barcode) => {
  expect(listNames(filterByBarcode(entries, barcode))).toEqual(['Côtes-du-Rhône', 'Côtes-du-Rhône Réserve']);
});

it('does not match a scanned barcode by its suffix', () => {
  expect(filterByBarcode(entries, '00002649')).toEqual([]);
});
