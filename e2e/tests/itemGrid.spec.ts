import { expect } from '@playwright/test';
import { test } from '../support/fixtures';
import { recordItemSale } from '../support/shopData';

test('search ignores accents, hyphens, ligatures and word order', async ({ app, owner }) => {
  const nameByQuery = {
    'rhone cotes 21': 'Côtes-du-Rhône',
    coeur: 'Cœur de Cuvée',
    'st emilion': 'Saint-Émilion',
  };
  for (const name of Object.values(nameByQuery)) await owner.addItem({ name, vintage: 2021 });
  await app.startSelling(owner);

  for (const [query, name] of Object.entries(nameByQuery)) {
    await app.typeSearch(query);
    await expect(app.getRow(name)).toBeVisible();
    await expect(app.getText('1 result')).toBeVisible();
  }
});

test('a search with no match says so', async ({ app, owner }) => {
  await owner.addItem();
  await app.startSelling(owner);

  await app.typeSearch('whisky');

  await expect(app.getHeading('Nothing found')).toBeVisible();
});

test('a category shows only its items', async ({ app, owner }) => {
  await owner.addItem();
  await owner.addItem({ name: 'Chablis', category: 'White' });
  await app.startSelling(owner);

  await app.tapChip('White');

  await expect(app.getRow('Morgon')).toBeHidden();
  await expect(app.getRow('Chablis')).toBeVisible();
});

test('Best sellers replaces the category and shows only the items that have sold', async ({ app, owner }) => {
  await recordItemSale(owner, await owner.addItem());
  await owner.addItem({ name: 'Chablis', category: 'White' });
  await app.startSelling(owner);
  await app.tapChip('White');

  await app.tapChip('Best sellers');

  await expect(app.getRow('Chablis')).toBeHidden();
  await expect(app.getRow('Morgon')).toBeVisible();
});

test('rows of tiles do not overlap when a filter moves the tallest tile to another column', async ({
  app,
  owner,
}) => {
  const items = [
    { name: 'Anjou', category: 'Red' },
    { name: 'Beaujolais-Villages Vieilles Vignes', category: 'Red' },
    { name: 'Chablis Premier Cru Montée de Tonnerre', category: 'White' },
    { name: 'Muscadet', category: 'White' },
    { name: 'Vouvray', category: 'White' },
  ];
  for (const item of items) await owner.addItem(item);
  await app.startSelling(owner);
  await app.getRow('Anjou').waitFor();

  await app.tapChip('White');
  await expect(app.getRow('Anjou')).toBeHidden();

  await expect(async () => {
    const upperBox = await app.getRow('Chablis').boundingBox();
    const lowerBox = await app.getRow('Vouvray').boundingBox();
    expect(lowerBox.y).toBeGreaterThan(upperBox.y + upperBox.height);
  }).toPass({ timeout: 5000 });
});
