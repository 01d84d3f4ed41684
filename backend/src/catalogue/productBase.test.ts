import { searchProducts } from '@muselet/domain';
import { expect, it } from 'vitest';
import { loadProductBase } from './productBase';

const productBase = await loadProductBase();

it.each([
  ['COTES DU RHONE', /^C[oô]tes du Rh[oô]ne$/i],
  ['st emilion', /^Saint-Émilion$/],
  ['moet et chandon', /^Mo[eë]t (& )?Chandon/],
  ['gin', /^gin$/i],
  ['laroche chablis', /^Chablis$/],
  ['chim', /^Chimay/],
])('ranks the best match for %j first', (query, expectedName) => {
  expect(searchProducts(productBase, query)[0].name).toMatch(expectedName);
});

it('prefers the volume that the query names', () => {
  expect(searchProducts(productBase, 'ricard 35 cl')[0]).toMatchObject({ name: 'Ricard', volumeMl: 350 });
});

it('prefers a complete record to a bare name', () => {
  expect(searchProducts(productBase, 'mouton cadet')[0]).toMatchObject({
    producer: 'Baron Philippe de Rothschild',
    volumeMl: 750,
  });
});

it('finds a product by its zero-padded barcode', () => {
  const { product } = productBase.find((entry) => entry.product.barcode.length === 13);

  expect(searchProducts(productBase, `0${product.barcode}`)).toEqual([product]);
});

it.each(['', '&', 'zzzzqq', '99999999'])('finds nothing for %j', (query) => {
  expect(searchProducts(productBase, query)).toEqual([]);
});

it('returns at most 20 products', () => {
  expect(searchProducts(productBase, 'chateau')).toHaveLength(20);
});
