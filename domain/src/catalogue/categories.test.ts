import { expect, it } from 'vitest';
import { buildItem } from '../testing';
import { listCategories, resolveCategoryName } from './categories';

it('lists categories in wine-list order, then by name, without the empty one', () => {
  const items = [
    buildItem({ category: 'Verres', type: 'other' }),
    buildItem({ category: 'Épicerie', type: 'other' }),
    buildItem({ category: 'Bières', type: 'beer' }),
    buildItem({ category: 'Blancs', wineColor: 'white' }),
    buildItem({ category: 'Rouges' }),
    buildItem({ category: '' }),
  ];

  expect(listCategories(items)).toEqual(['Rouges', 'Blancs', 'Bières', 'Épicerie', 'Verres']);
});

it('reuses the existing spelling of a typed category', () => {
  expect(resolveCategoryName('rose', ['Rosé'])).toBe('Rosé');
  expect(resolveCategoryName('Cidre', ['Rosé'])).toBe('Cidre');
});
