import { createBlankCustomer, createItem, planImport } from '@muselet/domain';
import { TEST_SHOP, TEST_TIMESTAMP } from '@muselet/domain/testing';
import ExcelJS from 'exceljs';
import JSZip from 'jszip';
import { randomUUID } from 'node:crypto';
import { parseSheets } from '../src/imports/parseSheets';
import { computeSha256 } from '../src/sha256';

const FIRST_WORKSHEET_PATH = 'xl/worksheets/sheet1.xml';

export function buildImportRequest(kind, content) {
  return { kind, base64: Buffer.from(content).toString('base64') };
}

export async function buildWorkbook(rowsBySheetName) {
  const workbook = new ExcelJS.Workbook();
  for (const [name, rows] of Object.entries(rowsBySheetName)) workbook.addWorksheet(name).addRows(rows);
  return Buffer.from(await workbook.xlsx.writeBuffer());
}

export async function editWorksheetXml(workbookBytes, editXml) {
  const archive = await JSZip.loadAsync(workbookBytes);
  archive.file(FIRST_WORKSHEET_PATH, editXml(await archive.file(FIRST_WORKSHEET_PATH).async('string')));
  return archive.generateAsync({
    type: 'nodebuffer',
    compression: 'DEFLATE',
    compressionOptions: { level: 1 },
  });
}

function applyEdits(entities, records, type, createEntity) {
  const entitiesById = new Map(entities.map((entity) => [entity.id, entity]));
  for (const { data } of records.filter((record) => record.type === type))
    entitiesById.set(data.id, { ...(entitiesById.get(data.id) ?? createEntity(data)), ...data });
  return [...entitiesById.values()];
}

/** Plans an import in this process, with no database. Returns the preview, and the items and customers that result. */
export async function planFile(
  kind,
  content,
  { items = [], customers = [], priceLists = [], ...choices } = {},
) {
  const { preview, creationRecords, updateRecords } = await planImport(
    { ...buildImportRequest(kind, content), ...choices },
    await parseSheets(kind, Buffer.from(content)),
    {
      shop: TEST_SHOP,
      items,
      customers,
      priceLists,
      memberId: randomUUID(),
      now: TEST_TIMESTAMP,
      createId: randomUUID,
      sha256: computeSha256,
      importedDigests: [],
    },
  );
  const records = [...creationRecords, ...updateRecords];
  return {
    ...preview,
    records,
    deltas: records.flatMap(({ data }) => data.delta ?? []),
    items: applyEdits(items, records, 'item', (edit) => createItem(edit, TEST_SHOP)),
    customers: applyEdits(customers, records, 'customer', (edit) => createBlankCustomer(edit, TEST_SHOP.id)),
  };
}
