import { ShopClient } from '@muselet/dev/shopClient';
import { MAX_IMPORT_BYTES, MAX_IMPORT_UNZIPPED_BYTES } from '@muselet/domain';
import { buildCartLine, buildItem, buildSaleDraft } from '@muselet/domain/testing';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { downloadDocument } from '../../test/documentDownloads';
import { buildImportRequest, buildWorkbook, editWorksheetXml } from '../../test/importFiles';
import { lockTable } from '../../test/tableLock';
import { setUpTestBackend } from '../../test/testBackend';

const backend = setUpTestBackend(() => ({ logger: { level: 'silent' } }));
let owner;

beforeEach(async () => {
  owner = await ShopClient.createShop(backend);
});

function runImport(kind, content) {
  return owner.request('runImport', buildImportRequest(kind, content));
}

it('writes nothing for a preview', async () => {
  const preview = await owner.request('previewImport', buildImportRequest('items', 'Nom;Prix\nMorgon;12'));

  expect(preview.newCount).toBe(1);
  expect((await owner.pullAll()).items).toEqual([]);
});

it('does not undo a sale when the same file is imported again', async () => {
  const content = 'Nom;Prix;Stock\nMorgon;12;6';
  await runImport('items', content);
  const [item] = (await owner.pullAll()).items;
  await owner.recordSale(buildSaleDraft({ lines: [buildCartLine(item)] }));

  expect(await runImport('items', content)).toMatchObject({ wasImportedBefore: true, unchangedCount: 1 });
  expect((await owner.pullAll()).items).toMatchObject([{ stockQty: 5 }]);
});

it('creates a customer and its points once when two imports run together', async () => {
  await Promise.all([1, 2].map(() => runImport('customers', 'Nom;Points\nBistrot;120')));

  expect((await owner.pullAll()).customers).toMatchObject([{ points: 120 }]);
});

describe('an import of several batches', () => {
  const rows = Array.from({ length: 1248 }, (_, index) => `Cuvée ${index};12;`);
  const content = ['Nom;Prix;Stock', ...rows, 'Morgon;12;777'].join('\n');

  it('stores nothing if the last batch fails', async () => {
    await sql`alter table stock_moves add constraint injected_failure check (delta <> 777) not valid`.execute(
      backend.db,
    );
    const error = await runImport('items', content).catch((reason) => reason);
    await sql`alter table stock_moves drop constraint injected_failure`.execute(backend.db);

    expect(error.code).toBe('internal_error');
    expect((await owner.pullAll()).items).toEqual([]);
  });

  it('finds every row again in the next preview', async () => {
    await runImport('items', content);

    expect(await owner.request('previewImport', buildImportRequest('items', content))).toMatchObject({
      newCount: 0,
      unchangedCount: 1249,
    });
  });

  it('reports progress before it commits', async () => {
    const { digest } = await owner.request('previewImport', buildImportRequest('items', content));
    const getProgress = () => owner.request('getImportProgress', { digest });
    const { releaseLock } = await lockTable(backend.db, 'stock_moves');

    const pendingImport = runImport('items', content);
    await expect.poll(getProgress, { timeout: 30_000 }).toEqual({ fraction: 0.8 });
    await releaseLock();
    await pendingImport;

    expect(await getProgress()).toEqual({ fraction: 1 });
  });
});

describe.each(['en', 'fr'])('an export in %s imports back unchanged', (language) => {
  async function importExport(kind) {
    return runImport(kind, (await downloadDocument(owner, 'exportList', { kind, language })).bytes);
  }

  it('for items', async () => {
    await owner.addItems([
      buildItem({ producer: 'Domaine "du Py"', barcode: '0012345678905', stockQty: -2, reorderLevel: 6 }),
      buildItem({
        name: '=1+1',
        wineColor: 'sparkling',
        vintage: null,
        basePriceCents: 125_099,
        archived: true,
      }),
      buildItem({ name: 'Jus', type: 'other', wineColor: null, vatRate: 5.5, volumeMl: 50, category: '' }),
      buildItem({ name: 'Livraison', type: 'other', wineColor: null, hasOpenPrice: true, vatRate: 2.1 }),
      buildItem({ name: 'Rosé', wineColor: 'rose', category: 'Rosé' }),
      buildItem({ name: 'Rosé', wineColor: 'rose', category: 'rose' }),
    ]);

    expect(await importExport('items')).toMatchObject({ unchangedCount: 6, refusals: [] });
  });

  it('for customers', async () => {
    const priceListId = randomUUID();
    await owner.request('savePriceList', { id: priceListId, name: 'Cafés', defaultPercent: -10 });
    await owner.addCustomer({
      email: 'quai@example.com',
      phone: '+33 6 12 34 56 78',
      marketingConsent: true,
      priceListId,
    });
    await owner.addCustomer({
      notes: '<b>Rosé</b>\n& bulles',
      billingAddress: '3 quai\n01000 Bourg',
      legalId: '01234567800012',
    });
    await owner.addCustomer({ phone: '612345678' });

    expect(await importExport('customers')).toMatchObject({ unchangedCount: 3, refusals: [] });
  });
});

it.each(['en', 'fr'])('does not undo a sale when an earlier export in %s is imported', async (language) => {
  const item = await owner.addItem({ stockQty: 6 });
  const { bytes } = await downloadDocument(owner, 'exportList', { kind: 'items', language });
  await owner.recordSale(buildSaleDraft({ lines: [buildCartLine(item)] }));

  await runImport('items', bytes);

  expect(await owner.findItem(item.id)).toMatchObject({ stockQty: 5 });
});

describe('limits', () => {
  async function importEditedWorkbook(editXml) {
    const workbook = await buildWorkbook({
      Cave: [
        ['Nom', 'Prix'],
        ['Morgon', 12],
      ],
    });
    return runImport('items', await editWorksheetXml(workbook, editXml));
  }

  it('rejects a file above 10 MB', async () => {
    await expect(runImport('items', Buffer.alloc(MAX_IMPORT_BYTES + 1, 'a'))).rejects.toMatchObject({
      code: 'file_too_large',
    });
  });

  it('rejects a workbook above 100 MB unzipped', async () => {
    await expect(
      importEditedWorkbook(() => Buffer.alloc(MAX_IMPORT_UNZIPPED_BYTES, ' ')),
    ).rejects.toMatchObject({ code: 'file_too_large' });
  });

  it('reads a tiny workbook that declares the largest grid', async () => {
    const preview = await importEditedWorkbook((xml) => xml.replace('ref="A1:B2"', 'ref="A1:XFD1048576"'));

    expect(preview.newCount).toBe(1);
  });

  it('rejects a tiny workbook with a value in the last cell of the grid', async () => {
    const lastRow = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>';

    await expect(
      importEditedWorkbook((xml) => xml.replace('</sheetData>', `${lastRow}$&`)),
    ).rejects.toMatchObject({ code: 'file_too_large' });
  });
});
