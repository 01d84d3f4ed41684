import { buildCartLine, buildItem, buildSaleDraft } from '@muselet/domain/testing';
import { expect } from '@playwright/test';
import ExcelJS from 'exceljs';
import { test } from '../support/fixtures';

test('acceptance 10: the shared VAT summary has one row per rate', async ({ app, owner }) => {
  const lines = [
    buildCartLine(buildItem({ basePriceCents: 1200 })),
    buildCartLine(buildItem({ basePriceCents: 1055, vatRate: 5.5 })),
  ];
  await owner.recordSale(buildSaleDraft({ lines }));
  await app.startSelling(owner);

  await app.openMenuEntry('Accounting export');
  await app.tapChip('Week');
  await app.page.getByRole('radio', { name: 'VAT summary' }).click();
  const file = await app.shareFile('Export the spreadsheet');

  const [sheet] = (await new ExcelJS.Workbook().xlsx.readFile(await file.path())).worksheets;
  expect(file.suggestedFilename()).toMatch(/^la-cave-vat-summary-[\d-]{21}\.xlsx$/);
  expect(sheet.getSheetValues().flatMap((values) => [Object.values(values)])).toEqual([
    ['VAT rate', 'Net', 'VAT', 'Gross'],
    [0.2, 10, 2, 12],
    [0.055, 10, 0.55, 10.55],
  ]);
});

test('acceptance 12: scanning a known barcode pre-fills the name and the brand', async ({ app, owner }) => {
  await app.startSelling(owner);
  await app.tapButton('Create item');

  await app.openCamera();
  await app.showBarcode('3185370000335');

  await expect(app.getField('Name')).toHaveValue('Moët & Chandon Imperial Champagne');
  await expect(app.getField('Producer')).toHaveValue('Moët & Chandon');
  await expect(app.getField('Volume')).toHaveValue('750');
});
