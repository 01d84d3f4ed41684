import { expect, it } from 'vitest';
import { summarizeLineGroups } from './statistics';

it('ranks an item once even if it was sold under two categories', () => {
  const { topItems, categories } = summarizeLineGroups([
    { itemId: 'a', category: 'Red', qty: 1, grossCents: 1200, netCents: 1000, marginCents: 400 },
    { itemId: 'a', category: 'Rouges', qty: 2, grossCents: 2400, netCents: 2000, marginCents: 800 },
    { itemId: 'b', category: 'Red', qty: 10, grossCents: 3000, netCents: 2500, marginCents: -100 },
  ]);

  expect(topItems.grossCents).toMatchObject([{ itemId: 'a', grossCents: 3600 }, { itemId: 'b' }]);
  expect(topItems.qty).toMatchObject([{ itemId: 'b' }, { itemId: 'a', qty: 3 }]);
  expect(topItems.marginCents).toMatchObject([{ itemId: 'a', marginCents: 1200 }]);
  expect(categories.map((row) => row.marginCents)).toEqual([800, 300]);
});
