import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { test } from '../support/fixtures';

test.describe('an item import', () => {
  test.beforeEach(async ({ app, owner }) => {
    const csv = [
      'Désignation;Prix de vente TTC;Au sous-sol;Code-barres',
      'Morgon;12,50 €;24;',
      'Fleurie;cher;6;',
      'Chablis;20;6;3,76E+12',
    ].join('\n');
    await app.startBackOffice(owner);
    await app.tapButton('Import a spreadsheet');
    await app.pickFile('Choose a file', 'cave.csv', csv);
  });

  test('previews its refusals without writing', async ({ app, owner }) => {
    await expect(app.getFigure('Row 3 · Prix de vente TTC')).toContainText('Not a price');
    await expect(app.getFigure('Row 4 · Code-barres')).toContainText('The spreadsheet rounded this barcode');
    expect((await owner.pullAll()).items).toEqual([]);
  });

  test('writes its valid rows with a corrected column', async ({ app }) => {
    await app.tapRow('Au sous-sol');
    await app.tapChip('Stock');
    await expect(app.getRow('Au sous-sol')).toContainText('Stock');

    await app.tapButton('Import 1 row');

    await expect(app.getText('New: 1 · Updated: 0 · Refused: 2')).toBeVisible();
    await app.tapButton('Done');
    await expect(app.getRow('Morgon')).toContainText(/12\.50\s€\s*24/);
  });

  test('still lists its refused rows afterwards', async ({ app }) => {
    await app.tapButton('Import 1 row');
    await app.getText('Import complete').waitFor();

    await expect(app.getFigure('Row 3 · Prix de vente TTC')).toContainText('Not a price');
  });
});

test('a file that would replace the stock can be imported without its quantities', async ({ app, owner }) => {
  const item = await owner.addItem({ stockQty: 6 });
  await app.startBackOffice(owner);
  await app.openMenuEntry('Import or export items');
  await app.pickFile('Choose a file', 'cave.csv', 'Nom;Prix;Stock\nMorgon;13;24');

  await app.tapButton('Ignore the quantities');
  await app.getText('Ignored').waitFor();
  await app.tapButton('Import 1 row');
  await app.getText('Import complete').waitFor();

  expect(await owner.findItem(item.id)).toMatchObject({ basePriceCents: 1300, stockQty: 6 });
});

test('an empty file is refused, and another can be chosen', async ({ app, owner }) => {
  await app.startBackOffice(owner);
  await app.tapButton('Import a spreadsheet');

  await app.pickFile('Choose a file', 'empty.csv', '');
  await expect(app.getText('This file has no rows.')).toBeVisible();

  await app.pickFile('Choose another file', 'cave.csv', 'Nom;Prix\nMorgon;12');
  await expect(app.getButton('Import 1 row')).toBeEnabled();
});

test('the exported catalogue imports back unchanged', async ({ app, owner }) => {
  await owner.addItem({ barcode: '03760000000017', stockQty: 6 });
  await app.startBackOffice(owner);
  await app.openMenuEntry('Import or export items');
  const file = await app.shareFile('Export the catalogue');

  await app.pickFile('Choose a file', file.suggestedFilename(), await readFile(await file.path()));

  await expect(app.getText(/1 row is already up to date/)).toBeVisible();
  await expect(app.getButton('Nothing to import')).toBeDisabled();
});

test('imported customers have their opening points and no consent', async ({ app, owner }) => {
  await app.startBackOffice(owner);
  await app.openTab('Customers');
  await app.tapButton('Import a spreadsheet');

  await app.pickFile(
    'Choose a file',
    'clients.csv',
    'Nom;E-mail;Points\nAuberge du Pont;pont@example.com;120',
  );
  await app.tapButton('Import 1 row');
  await app.tapButton('Done');
  await app.tapRow('Auberge du Pont');

  await expect(app.getFigure('Points')).toHaveText('120');
  await expect(app.getText('Has not agreed to marketing emails')).toBeVisible();
});
