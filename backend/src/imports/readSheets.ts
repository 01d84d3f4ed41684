import {
  ApiError,
  assertImportSize,
  HEADER_SEARCH_ROW_COUNT,
  MAX_IMPORT_COLUMNS,
  MAX_IMPORT_ROWS,
  selectSheet,
  type Cell,
  type ImportKind,
  type ImportRequest,
  type Sheet,
  type SheetRow,
} from '@muselet/domain';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { readWorkbook } from './readWorkbook';

const ZIP_SIGNATURE = 'PK\x03\x04';
/** A comma comes last, since it is also the French decimal separator. */
const DELIMITERS = ['\t', ';', '|', ','];
/** One row more than the limit allows, so that the limit is reported. */
const MAX_READ_ROWS = MAX_IMPORT_ROWS + HEADER_SEARCH_ROW_COUNT + 1;

function toCell(value: unknown): Cell {
  if (typeof value === 'number') return value;
  return value instanceof Date
    ? value.toJSON()?.slice(0, 10)
    : String(value ?? '')
        .normalize()
        .replace(/\r\n?/g, '\n')
        .trim();
}

/** Returns no row if every cell is blank. */
function toSheetRows(values: readonly unknown[], number: number): SheetRow[] {
  const cells = values.slice(0, MAX_IMPORT_COLUMNS).map(toCell);
  return cells.some((cell) => cell !== '') ? [{ number, cells }] : [];
}

function parseDelimitedText(
  text: string,
  delimiter: string,
  maxRowCount: number,
): { delimiter: string; rows: SheetRow[] } {
  const rows: SheetRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    fastMode: false,
    step({ data }, parser) {
      rowNumber += 1;
      rows.push(...toSheetRows(data, rowNumber));
      if (rows.length >= maxRowCount) parser.abort();
    },
  });
  return { delimiter, rows };
}

/** The delimiter is the one that reveals the most known headers. A generic guess fails on `Morgon;12,50;7,20`. */
function readTextSheet(kind: ImportKind, bytes: Buffer): Sheet {
  const encoding = chardet.detect(bytes) ?? '';
  const text = iconv.encodingExists(encoding) ? iconv.decode(bytes, encoding) : null;
  if (text === null || text.includes('\0'))
    throw new ApiError('unreadable_file', 'The file is neither CSV text nor an XLSX workbook');

  const samples = DELIMITERS.filter((delimiter) => text.includes(delimiter)).map((delimiter) =>
    parseDelimitedText(text, delimiter, HEADER_SEARCH_ROW_COUNT),
  );
  return {
    name: '',
    isDelimited: true,
    rows: parseDelimitedText(text, selectSheet(kind, samples)?.delimiter ?? ';', MAX_READ_ROWS).rows,
  };
}

/** Reads a CSV or XLSX file. Its content decides which, not its name. */
export async function readSheets({ kind, base64 }: ImportRequest): Promise<Sheet[]> {
  const bytes = Buffer.from(base64, 'base64');
  assertImportSize(bytes.length);
  if (bytes.toString('latin1', 0, ZIP_SIGNATURE.length) !== ZIP_SIGNATURE)
    return [readTextSheet(kind, bytes)];

  const worksheets = await readWorkbook(bytes);
  return worksheets.map(({ sheet, data }) => ({
    name: sheet,
    isDelimited: false,
    rows: data.flatMap((values, index) => toSheetRows(values, index + 1)),
  }));
}
