import { CONTENT_TYPES, toBasisPoints, type DocumentResponse } from '@muselet/domain';
import ExcelJS from 'exceljs';
import { PassThrough } from 'node:stream';
import { setTimeout as sleep, setImmediate as yieldToEventLoop } from 'node:timers/promises';

/** Excel opens at most 1,048,576 rows in a sheet. Further rows continue in another sheet. */
const MAX_SHEET_ROWS = 1_000_000;
/** Writing this many rows takes about a millisecond. A push waits that long before each of its round trips. */
const ROWS_PER_TURN = 25;
const DRAIN_POLL_INTERVAL_MS = 20;

/** How each kind of value is stored and shown. Text is never a formula, whatever it starts with. */
const COLUMN_KINDS = {
  text: { numFmt: '@', width: 16, toCell: String },
  longText: { numFmt: '@', width: 38, toCell: String },
  integer: { numFmt: '0', width: 10, toCell: Number },
  cents: {
    numFmt: '#,##0.00\\ "€"',
    width: 15,
    toCell: (cents: CellValue) => (typeof cents === 'number' ? cents / 100 : cents),
  },
  percent: {
    numFmt: '0.0#%',
    width: 10,
    toCell: (percent: CellValue) => toBasisPoints(Number(percent)) / 10_000,
  },
  // A spreadsheet has no time zones, so a local date or time is written as if it were UTC.
  date: { numFmt: 'dd/mm/yyyy', width: 13, toCell: (date: CellValue) => new Date(`${date}T00:00Z`) },
  localTime: {
    numFmt: 'dd/mm/yyyy hh:mm',
    width: 18,
    toCell: (dateTime: CellValue) => new Date(`${dateTime}Z`),
  },
};

const HEADER_STYLE: Partial<ExcelJS.Style> = {
  font: { bold: true, color: { argb: 'FFFFFFFF' } },
  fill: { type: 'pattern', pattern: 'solid', fgColor: { argb: 'FF1E3A8A' } },
};

type CellValue = string | number;

export interface ExportColumn<Row> {
  header: string;
  kind: keyof typeof COLUMN_KINDS;
  getValue: (row: Row) => CellValue | null | undefined;
}

export interface ExportTable<Row> {
  columns: ExportColumn<Row>[];
  pages: AsyncIterable<readonly Row[]> | Iterable<readonly Row[]>;
}

function addSheet<Row>(
  workbook: ExcelJS.Workbook,
  name: string,
  columns: ExportColumn<Row>[],
): ExcelJS.Worksheet {
  const sheet = workbook.addWorksheet(name, { views: [{ state: 'frozen', ySplit: 1 }] });
  sheet.columns = columns.map(({ header, kind }) => ({
    width: Math.max(COLUMN_KINDS[kind].width, header.length + 4),
  }));
  sheet.autoFilter = { from: { row: 1, column: 1 }, to: { row: 1, column: columns.length } };
  const headerRow = sheet.addRow(columns.map(({ header }) => header));
  headerRow.eachCell((cell) => (cell.style = HEADER_STYLE));
  headerRow.commit();
  return sheet;
}

async function writeWorkbook<Row>(
  output: PassThrough,
  title: string,
  { columns, pages }: ExportTable<Row>,
): Promise<void> {
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({
    stream: output,
    useStyles: true,
    useSharedStrings: true,
  });
  // exceljs caches a style by object identity, so each column shares one object.
  const styles = columns.map(({ kind }) => ({ numFmt: COLUMN_KINDS[kind].numFmt }));
  let sheet = addSheet(workbook, title, columns);
  let rowCount = 0;

  for await (const page of pages) {
    for (const source of page) {
      if (rowCount > 0 && rowCount % MAX_SHEET_ROWS === 0) {
        sheet.commit();
        sheet = addSheet(workbook, `${title} ${rowCount / MAX_SHEET_ROWS + 1}`, columns);
      }
      const row = sheet.addRow(
        columns.map(({ kind, getValue }) => {
          const value = getValue(source) ?? '';
          return value === '' ? null : COLUMN_KINDS[kind].toCell(value);
        }),
      );
      row.eachCell((cell, columnNumber) => (cell.style = styles[columnNumber - 1] ?? {}));
      row.commit();
      rowCount += 1;
      if (rowCount % ROWS_PER_TURN === 0) await yieldToEventLoop();
    }
    // exceljs ignores backpressure, so a slow download is waited for here, and an abandoned one ends the export.
    while (output.writableNeedDrain) await sleep(DRAIN_POLL_INTERVAL_MS);
    if (output.destroyed) return;
  }
  await workbook.commit();
}

/** Starts writing `table` as an XLSX workbook, and returns the response that streams it. */
export function streamWorkbook<Row>(
  { title, fileName }: { title: string; fileName: string },
  table: ExportTable<Row>,
): DocumentResponse {
  const output = new PassThrough();
  // Destroying the stream aborts the response, so a failed export never looks like a complete file.
  writeWorkbook(output, title, table).catch((error: Error) => output.destroy(error));
  return { contentType: CONTENT_TYPES.xlsx, fileName, body: output };
}
