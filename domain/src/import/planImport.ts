import { ApiError } from '../api/errors';
import { compactParts } from '../common/text';
import { MAX_CUSTOMERS, MAX_ITEMS } from '../limits';
import type { SyncRecord } from '../sync/records';
import { forEachInTurns } from './forEachInTurns';
import { matchHeaders } from './headers';
import { buildImportTable, HEADER_SEARCH_ROW_COUNT, selectSheet, type ImportTable } from './importTable';
import type {
  ImportContext,
  ImportField,
  ImportKind,
  ImportPreview,
  ImportRequest,
  RowPlan,
  Sheet,
} from './importTypes';
import { flattenLoyverseTable } from './loyverse';
import { createCustomerRowPlanner } from './planCustomerRows';
import { createItemRowPlanner } from './planItemRows';
import { findRowDefect } from './rowDefects';
import { RowReader } from './rowReader';

const MAX_EXAMPLE_LENGTH = 60;

/** The records go through the same ingestion as a device's. */
export interface ImportPlan {
  preview: ImportPreview;
  /** The new items or customers, with their opening stock or points. */
  creationRecords: SyncRecord[];
  /** The edits and stock counts of the existing ones. */
  updateRecords: SyncRecord[];
}

export function assertShopCapacity(kind: ImportKind, count: number): void {
  const maxCount = kind === 'items' ? MAX_ITEMS : MAX_CUSTOMERS;
  if (count > maxCount) throw new ApiError('limit_exceeded', `A shop holds at most ${maxCount} ${kind}`);
}

function describeColumns(
  { headers, rows }: ImportTable,
  mapping: readonly (ImportField | null)[],
): ImportPreview['columns'] {
  const sampleRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  return headers.map((header, column) => ({
    header: header.slice(0, MAX_EXAMPLE_LENGTH),
    example: (compactParts(sampleRows.map(({ cells }) => cells[column]))[0] ?? '').slice(
      0,
      MAX_EXAMPLE_LENGTH,
    ),
    field: mapping[column] ?? null,
  }));
}

function readTable(
  { kind, sheetName }: ImportRequest,
  sheets: readonly Sheet[],
): { sheet: Sheet; table: ImportTable } {
  const sheet = sheets.find(({ name }) => name === sheetName) ?? selectSheet(kind, sheets);
  if (sheet === undefined) throw new ApiError('empty_file', 'The file has no rows');
  const table = buildImportTable(kind, sheet);
  return { sheet, table: kind === 'items' ? flattenLoyverseTable(table) : table };
}

/** Decides what importing `sheets` would do, and writes nothing. */
export async function planImport(
  request: ImportRequest,
  sheets: readonly Sheet[],
  context: ImportContext,
): Promise<ImportPlan> {
  const { kind } = request;
  const { sheet, table } = readTable(request, sheets);
  const mapping = request.mapping ?? matchHeaders(kind, table.headers);
  const columnByField = new Map(
    mapping.flatMap((field, column) => (field === null ? [] : [[field, column] as const])),
  );
  const digest = context.sha256(JSON.stringify([kind, sheet.name, mapping, request.base64]));
  const wasImportedBefore = context.importedDigests.includes(digest);
  const planRow =
    kind === 'items'
      ? await createItemRowPlanner(context, { headers: table.headers, mapping, wasImportedBefore })
      : await createCustomerRowPlanner(context);

  const fields = [...columnByField.keys()];
  // In a CSV row with more cells than headers, the values may have shifted into the wrong columns.
  const maxCellCount = sheet.isDelimited ? table.headers.length : Infinity;
  const rowPlans: RowPlan[] = [];
  await forEachInTurns(context, table.rows, (row) => {
    const reader = new RowReader(row, table.headers, columnByField);
    if (!row.hasInvalidQuotes && fields.every((field) => reader.getText(field) === '')) return;
    rowPlans.push(findRowDefect(reader, fields, maxCellCount) ?? planRow(reader));
  });
  const accepted = rowPlans.filter((plan) => 'records' in plan);
  const updateRecords = accepted.flatMap((plan) => (plan.isNew ? [] : plan.records));
  const newCount = accepted.filter((plan) => plan.isNew).length;
  const unchangedCount = accepted.filter((plan) => plan.records.length === 0).length;

  assertShopCapacity(kind, context[kind].length + newCount);
  return {
    creationRecords: accepted.flatMap((plan) => (plan.isNew ? plan.records : [])),
    updateRecords,
    preview: {
      digest,
      wasImportedBefore,
      sheetNames: sheets.filter(({ rows }) => rows.length > 0).map(({ name }) => name),
      sheetName: sheet.name,
      columns: describeColumns(table, mapping),
      newCount,
      updatedCount: accepted.length - newCount - unchangedCount,
      unchangedCount,
      stockChangeCount: updateRecords.filter(({ type }) => type === 'stockMove').length,
      refusals: rowPlans.filter((plan) => 'code' in plan),
    },
  };
}
