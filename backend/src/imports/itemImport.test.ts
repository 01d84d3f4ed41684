import { buildItem } from '@muselet/domain/testing';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { planFile } from '../../test/importFiles';

const BARCODE = '3760123456784';
const OTHER_BARCODE = '5400000002649';

it('reads every column of a French price list', async () => {
  const plan = await planFile(
    'items',
    `Désignation;Producteur;Millésime;Contenance;Code-barres;Prix de vente TTC;Prix d'achat HT;TVA;Stock;Famille
Jus de Gamay;Domaine du Py;2022;75 cl;${BARCODE};12,50 €;7,20;20 %;24;Rouges`,
  );

  expect(plan.items).toMatchObject([
    {
      name: 'Jus de Gamay',
      producer: 'Domaine du Py',
      vintage: 2022,
      volumeMl: 750,
      barcode: BARCODE,
      basePriceCents: 1250,
      costCents: 720,
      vatRate: 20,
      category: 'Rouges',
      type: 'wine',
      wineColor: 'red',
    },
  ]);
  expect(plan.deltas).toEqual([24]);
});

it("converts a net selling price and a gross cost with the row's VAT rate", async () => {
  const { items } = await planFile('items', 'Nom;Prix de vente HT;PA TTC;TVA\nMorgon;10;6;\nJus;10;2,11;5,5');

  expect(items).toMatchObject([
    { basePriceCents: 1200, costCents: 500 },
    { basePriceCents: 1055, costCents: 200 },
  ]);
});

it('reads a Loyverse export with variants, a composite item and an open price', async () => {
  const plan = await planFile(
    'items',
    `Handle,SKU,Name,Category,Option 1 name,Option 1 value,Cost,SKU of included item,Quantity of included item,Price [La Cave],In stock [La Cave],Low stock [La Cave],"Tax - ""TVA"" (20%)","Tax - ""Réduite"" (5.5%)"
morgon,1,Morgon,Rouges,Format,75 cl,7.20,,,12.50,2.000,6.000,Y,N
morgon,2,,,,Magnum,15.00,,,27.00,-3.000,,,
panier,3,Panier,Épicerie,,,9.00,1,1.000,19.00,,,N,Y
panier,,,,,,,2,2.000,,,,,
livraison,4,Livraison,,,,0.00,,,variable,,,Y,N`,
  );

  expect(plan.refusals).toEqual([]);
  expect(plan.items).toMatchObject([
    { name: 'Morgon 75 cl', basePriceCents: 1250, costCents: 720, reorderLevel: 6 },
    { name: 'Morgon Magnum', basePriceCents: 2700, category: 'Rouges', vatRate: 20 },
    { name: 'Panier', vatRate: 5.5 },
    { name: 'Livraison', hasOpenPrice: true },
  ]);
  expect(plan.deltas).toEqual([2, -3]);
});

it('counts each outcome, and names the row, column and cause of a refusal', async () => {
  const items = [buildItem({ name: 'Morgon' }), buildItem({ name: 'Fleurie' })];
  const plan = await planFile(
    'items',
    'Nom;Prix\nMorgon;12\nFleurie;14\n\nChénas;11\nBrouilly;cher\nJuliénas;\nCHENAS;9',
    { items },
  );

  expect(plan).toMatchObject({ newCount: 1, updatedCount: 1, unchangedCount: 1 });
  expect(plan.refusals).toEqual([
    { row: 6, columnIndex: 1, field: 'price', value: 'cher', code: 'invalid_price' },
    { row: 7, columnIndex: 1, field: 'price', value: '', code: 'required' },
    { row: 8, columnIndex: 0, field: 'name', value: 'CHENAS', code: 'duplicate_row' },
  ]);
});

it('updates by zero-padded barcode and leaves the fields of blank cells as they are', async () => {
  const item = buildItem({ barcode: BARCODE, costCents: 600 });
  const { items } = await planFile('items', `EAN;Prix;PA\n0${BARCODE};15;`, { items: [item] });

  expect(items).toMatchObject([{ id: item.id, name: 'Morgon', basePriceCents: 1500, costCents: 600 }]);
});

it.each([
  ['unedited', '6;6', []],
  ['edited', '10;6', [6]],
  ['without its exported copy', '6;', [2]],
])(
  'with 4 in stock, plans for a quantity that is %s (%s) the moves %j',
  async (_state, cells, expectedDeltas) => {
    const { deltas } = await planFile('items', `Name;Stock;Stock at export (do not edit)\nMorgon;${cells}`, {
      items: [buildItem({ stockQty: 4 })],
    });

    expect(deltas).toEqual(expectedDeltas);
  },
);

it("opens the stock of a new item with another shop's exported quantity", async () => {
  const { deltas } = await planFile('items', 'Name;Price;Stock;Stock at export (do not edit)\nMorgon;12;6;6');

  expect(deltas).toEqual([6]);
});

it('counts the existing items whose stock is replaced', async () => {
  const items = [buildItem({ name: 'Morgon', stockQty: 4 }), buildItem({ name: 'Fleurie', stockQty: 6 })];

  const plan = await planFile('items', 'Nom;Prix;Stock\nMorgon;12;6\nFleurie;14;6\nChénas;11;6', { items });

  expect(plan.stockChangeCount).toBe(1);
});

it('keeps apart two vintages that share a barcode', async () => {
  const plan = await planFile(
    'items',
    `Nom;Millésime;EAN;Prix\nMorgon;2021;${BARCODE};12\nMorgon;2022;${BARCODE};13`,
  );

  expect(plan.newCount).toBe(2);
});

it('refuses a row that could be either of two vintages', async () => {
  const items = [buildItem({ vintage: 2021 }), buildItem({ vintage: 2022, barcode: BARCODE })];

  expect((await planFile('items', 'Nom;Prix\nMorgon;15', { items })).refusals).toMatchObject([
    { code: 'several_matches' },
  ]);
});

it('creates a second item when the first row gave the existing one another barcode', async () => {
  const plan = await planFile('items', `Nom;EAN;Prix\nMorgon;${BARCODE};12\nMorgon;${OTHER_BARCODE};27`, {
    items: [buildItem()],
  });

  expect(plan).toMatchObject({ updatedCount: 1, newCount: 1, refusals: [] });
});

it('uses one spelling for each category', async () => {
  const { items } = await planFile(
    'items',
    'Nom;Prix;Catégorie\nTavel;12;ROSES\nKriek;4;Bières\nGueuze;5;bieres',
    { items: [buildItem({ category: 'Rosés' })] },
  );

  expect(items.map((item) => item.category)).toEqual(['Rosés', 'Rosés', 'Bières', 'Bières']);
});

it('plans nothing for a file that was just imported into an empty shop', async () => {
  const row = fc.tuple(
    fc.constantFrom('Morgon', 'MORGON', 'Morgon 2021', 'Morgon 2022', 'Rhum'),
    fc.constantFrom('', BARCODE, OTHER_BARCODE),
    fc.constantFrom('', '2021'),
    fc.constantFrom('', 'Spiritueux'),
    fc.constantFrom('', 'Blanc'),
    fc.constantFrom('9', '12'),
  );
  const property = fc.asyncProperty(fc.array(row, { maxLength: 8 }), async (rows) => {
    const content = ['Nom;EAN;Millésime;Type;Couleur;Prix', ...rows.map((cells) => cells.join(';'))].join(
      '\n',
    );
    const { items } = await planFile('items', content);

    expect((await planFile('items', content, { items })).records).toEqual([]);
  });
  await fc.assert(property, { seed: 2, numRuns: 300 });
});
