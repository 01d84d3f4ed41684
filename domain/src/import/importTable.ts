import { ApiError } from '../api/errors';
import { matchHeaders } from './headers';
import { MAX_IMPORT_ROWS, type ImportKind, type Sheet, type SheetRow } from './importTypes';

/** Title rows may come before the header. */
export const HEADER_SEARCH_ROW_COUNT = 30;

export interface ImportTable {
  /** Empty strings if no header row was recognized. */
  headers: string[];
  rows: SheetRow[];
}

/** Returns the early row with the most recognized headers. `index` is -1 if no row has one. */
function findHeaderRow(kind: ImportKind, rows: readonly SheetRow[]): { index: number; matchCount: number } {
  let best = { index: -1, matchCount: 0 };
  for (const [index, { cells }] of rows.slice(0, HEADER_SEARCH_ROW_COUNT).entries()) {
    const matchCount = matchHeaders(kind, cells).filter((field) => field !== null).length;
    // One recognized word beside a number is data, such as the type "Vin" in a file with no header.
    const isData = matchCount === 1 && cells.some((cell) => /^\d/.test(String(cell)));
    if (matchCount > best.matchCount && !isData) best = { index, matchCount };
  }
  return best;
}

/** Returns the sheet with the most recognized headers, or the first one that has rows. */
export function selectSheet<Candidate extends Pick<Sheet, 'rows'>>(
  kind: ImportKind,
  sheets: readonly Candidate[],
): Candidate | undefined {
  return sheets
    .filter((sheet) => sheet.rows.length > 0)
    .map((sheet) => ({ sheet, matchCount: findHeaderRow(kind, sheet.rows).matchCount }))
    .sort((left, right) => right.matchCount - left.matchCount)[0]?.sheet;
}

export function buildImportTable(kind: ImportKind, sheet: Sheet): ImportTable {
  const { index } = findHeaderRow(kind, sheet.rows);
  if (sheet.rows.length - (index + 1) > MAX_IMPORT_ROWS)
    throw new ApiError('too_many_rows', `The file has more than ${MAX_IMPORT_ROWS} rows`);
  const headerCells = sheet.rows[index]?.cells;
  if (headerCells === undefined) {
    const columnCount = sheet.rows.reduce((count, { cells }) => Math.max(count, cells.length), 0);
    return { headers: Array.from({ length: columnCount }, () => ''), rows: sheet.rows };
  }
  // A printed list repeats its header on each page.
  const rows = sheet.rows
    .slice(index + 1)
    .filter(({ cells }) => cells.some((cell, column) => cell !== headerCells[column]));
  return { headers: headerCells.map(String), rows };
}
