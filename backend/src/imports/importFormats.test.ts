import { ApiError, syncRecordSchema } from '@muselet/domain';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import { buildWorkbook, editWorksheetXml, planFile } from '../../test/importFiles';

const HEADERS = ['Désignation', 'Prix de vente TTC', 'Prix d’achat HT'];
const CSV = `${HEADERS.join(';')}\r\nCuvée Cœur;12,50 €;7,20\r\nMâcon;9;5\r\n`;
const ROWS = [HEADERS, ['Cuvée Cœur', 12.5, 7.2], ['Mâcon', 9, 5]];
const EXPECTED_PLAN = {
  items: [
    { name: 'Cuvée Cœur', basePriceCents: 1250, costCents: 720 },
    { name: 'Mâcon', basePriceCents: 900, costCents: 500 },
  ],
  refusals: [],
};

describe('CSV', () => {
  it.each([
    ['UTF-8', CSV],
    ['UTF-8 with a byte order mark', `\uFEFF${CSV}`],
    ['decomposed accents', CSV.normalize('NFD')],
    ['Windows-1252', iconv.encode(CSV, 'windows-1252')],
    ['UTF-16LE', iconv.encode(CSV, 'utf-16le', { addBOM: true })],
    ['UTF-16BE', iconv.encode(CSV, 'utf-16be', { addBOM: true })],
    ['tabs', CSV.replaceAll(';', '\t')],
    ['commas', CSV.replace(/[^;\r\n]+/g, '"$&"').replaceAll(';', ',')],
    ['title rows', `sep=;\r\nTarif, hiver 2027\r\nStock;;\r\n\r\n${CSV}`],
    ['empty rows', CSV.replaceAll('\r\n', '\r\n;;\r\n\r\n')],
    ['mixed line endings', CSV.replace('7,20\r\n', '7,20\n')],
    ['a repeated header', CSV.replace('Mâcon', `${HEADERS.join(';')}\r\nMâcon`)],
  ])('reads a file with %s', async (_form, content) => {
    expect(await planFile('items', content)).toMatchObject(EXPECTED_PLAN);
  });

  it.each(['utf-8', 'windows-1252'])('keeps the accents of any one-row %s file', async (encoding) => {
    const word = fc.constantFrom(
      'Bière',
      'de',
      'Corbières',
      'Rosé',
      'Crème',
      'Cœur',
      'Porto',
      'Kriek',
      'Añejo',
      'Pastis',
    );
    const property = fc.asyncProperty(fc.array(word, { minLength: 1, maxLength: 4 }), async (words) => {
      const name = words.join(' ');
      const { items } = await planFile('items', iconv.encode(`Nom;Prix\r\n${name};12,50`, encoding));

      expect(items).toMatchObject([{ name }]);
    });
    await fc.assert(property, { seed: 1, numRuns: 200 });
  });

  it('reads a file with no header through a manual mapping', async () => {
    const { items } = await planFile('items', 'Morgon;12,50;7,20', { mapping: ['name', 'price', 'cost'] });

    expect(items).toMatchObject([{ name: 'Morgon', basePriceCents: 1250, costCents: 720 }]);
  });

  it.each([
    ['Nom,Prix\nMorgon,12,50', 'extra_cells'],
    ['Handle,Name,Price\nmorgon,Morgon,12,50', 'extra_cells'],
    ['Prix;Nom\n12;"Les Charmes" Morgon\n9;Mâcon', 'invalid_quotes'],
    ['Nom;Prix\nTotal général;21,50', 'total_row'],
    ['Nom;Prix\n#N/A;12', 'formula_error'],
    ['Nom;Prix\nM\uFFFDcon;12', 'invalid_text'],
  ])('refuses row 2 of %j with %s', async (content, code) => {
    expect(await planFile('items', content)).toMatchObject({ items: [], refusals: [{ row: 2, code }] });
  });

  it.each([
    ['an empty file', '', 'empty_file'],
    ['blank rows', ';;\n\n', 'empty_file'],
    ['an XLS file', Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex'), 'unreadable_file'],
    ['50,001 rows', `Nom;Prix\n${'a;1\n'.repeat(50_001)}`, 'too_many_rows'],
    ['60,000 rows under repeated headers', `Nom;Prix\n${'a;1\n'.repeat(50)}`.repeat(1200), 'too_many_rows'],
  ])('rejects %s', async (_form, content, code) => {
    await expect(planFile('items', content)).rejects.toMatchObject({ code });
  });
});

describe('XLSX', () => {
  it('reads formula results and rich text from the sheet with the known headers', async () => {
    const workbook = await buildWorkbook({
      Notes: [['À lire']],
      Cave: [
        ['Tarif 2027'],
        [],
        HEADERS,
        [{ richText: [{ text: 'Cuvée ' }, { text: 'Cœur' }] }, { formula: 'C4+5.3', result: 12.5 }, 7.2],
        ROWS[2],
      ],
    });

    expect(await planFile('items', workbook)).toMatchObject({
      ...EXPECTED_PLAN,
      sheetName: 'Cave',
      sheetNames: ['Notes', 'Cave'],
    });
  });

  it('reads the sheet that the user chose', async () => {
    const workbook = await buildWorkbook({ Vins: ROWS, Bières: [HEADERS, ['Kriek', 4]] });

    expect((await planFile('items', workbook, { sheetName: 'Bières' })).items).toMatchObject([
      { name: 'Kriek' },
    ]);
  });

  it.each([
    ['a failed formula', { formula: '1/0', result: { error: '#DIV/0!' } }, 'formula_error'],
    ['a formula with no stored result', { formula: 'B2/2' }, 'formula_error'],
    ['a date', new Date('2027-05-12'), 'invalid_price'],
  ])('refuses a cost that is %s', async (_form, cell, code) => {
    const plan = await planFile('items', await buildWorkbook({ Cave: [HEADERS, ['Morgon', 12, cell]] }));

    expect(plan.refusals).toMatchObject([{ row: 2, columnIndex: 2, code }]);
  });

  it('numbers rows as the spreadsheet does when the first ones are empty', async () => {
    const plan = await planFile(
      'items',
      await buildWorkbook({ Cave: [[], [], HEADERS, [], ['Morgon', 'cher']] }),
    );

    expect(plan.refusals).toMatchObject([{ row: 5 }]);
  });
});

describe('a damaged file gives valid records or a 4xx error', () => {
  const damage = fc.record({
    index: fc.nat(),
    removedLength: fc.nat(12),
    inserted: fc.uint8Array({ maxLength: 3 }),
  });

  function applyDamage(bytes, { index, removedLength, inserted }) {
    const offset = index % (bytes.length + 1);
    return Buffer.concat([bytes.subarray(0, offset), inserted, bytes.subarray(offset + removedLength)]);
  }

  it.each([
    ['CSV text', (damageBytes) => damageBytes(Buffer.from(CSV))],
    ['a ZIP archive', (damageBytes, workbook) => damageBytes(workbook)],
    [
      'worksheet XML',
      (damageBytes, workbook) => editWorksheetXml(workbook, (xml) => damageBytes(Buffer.from(xml))),
    ],
  ])('in %s', async (_form, buildContent) => {
    const workbook = await buildWorkbook({ Cave: ROWS });
    const property = fc.asyncProperty(fc.array(damage, { minLength: 1, maxLength: 3 }), async (damages) => {
      const content = await buildContent((bytes) => damages.reduce(applyDamage, bytes), workbook);
      const result = await planFile('items', content).catch((error) => error);

      if (result instanceof ApiError) expect([400, 413]).toContain(result.status);
      else expect(result.records.map((record) => syncRecordSchema.parse(record))).toEqual(result.records);
    });
    await fc.assert(property, { seed: 5, numRuns: 100 });
  });
});
