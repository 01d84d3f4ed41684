import {
  ApiError,
  HEADER_SEARCH_ROW_COUNT,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_COLUMNS,
  MAX_IMPORT_ROWS,
  selectSheet,
  type Cell,
  type ImportKind,
  type Sheet,
  type SheetRow,
} from '@muselet/domain';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { readWorkbook } from './readWorkbook';

const ZIP_SIGNATURE = 'PK\x03\x04';
/** What spreadsheets write in France. Among all encodings, a short file is often taken for another. */
const ENCODINGS = ['utf-8', 'windows-1252', 'utf-16', 'utf-16le', 'utf-16be'];
/** A comma comes last, since it is also the French decimal separator. */
const DELIMITERS = ['\t', ';', '|', ','];
const DELIMITER_SAMPLE_LENGTH = 65_536;
/** One row more than the limit allows, so that the limit is reported. */
const MAX_READ_ROWS = MAX_IMPORT_ROWS + HEADER_SEARCH_ROW_COUNT + 1;

function toCell(value: unknown): Cell {
  if (typeof value === 'number') return value;
  if (value instanceof Date) return String(value.toJSON()).slice(0, 10);
  return String(value ?? '')
    .normalize()
    .replace(/\r\n?/g, '\n')
    .trim();
}

/** Returns no row if every cell is blank. */
function toSheetRows(values: readonly unknown[], number: number, hasInvalidQuotes = false): SheetRow[] {
  const cells = values.slice(0, MAX_IMPORT_COLUMNS).map(toCell);
  return cells.some((cell) => cell !== '') ? [{ number, cells, hasInvalidQuotes }] : [];
}

function parseDelimitedText(text: string, delimiter: string): SheetRow[] {
  const rows: SheetRow[] = [];
  let rowNumber = 0;
  // Papa Parse expects one kind of line ending, and a file that was edited on two systems has several.
  Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), {
    delimiter,
    fastMode: false,
    step({ data, errors }, parser) {
      rowNumber += 1;
      rows.push(...toSheetRows(data, rowNumber, errors.length > 0));
      if (rows.length >= MAX_READ_ROWS) parser.abort();
    },
  });
  return rows;
}

function decodeText(bytes: Buffer): string {
  const { encoding } = chardet.detect(bytes, { includeEncodings: ENCODINGS, maxBytes: MAX_IMPORT_BYTES });
  if (encoding === null) throw new Error(`its encoding is not one of ${ENCODINGS.join(', ')}`);
  return iconv.decode(bytes, encoding);
}

/** The delimiter is the one that reveals the most known headers. A generic guess fails on `Morgon;12,50;7,20`. */
function parseTextSheet(kind: ImportKind, text: string): Sheet {
  if (text.includes('\0')) throw new Error('it contains a NUL character');
  const sampleText = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const samples = DELIMITERS.filter((delimiter) => sampleText.includes(delimiter)).map((delimiter) => ({
    delimiter,
    rows: parseDelimitedText(sampleText, delimiter),
  }));
  return {
    name: '',
    isDelimited: true,
    rows: parseDelimitedText(text, selectSheet(kind, samples)?.delimiter ?? ';'),
  };
}

async function parseWorksheets(bytes: Buffer): Promise<Sheet[]> {
  return (await readWorkbook(bytes)).map(({ sheet, data }) => ({
    name: sheet,
    isDelimited: false,
    rows: data.flatMap((values, index) => toSheetRows(values, index + 1)).slice(0, MAX_READ_ROWS),
  }));
}

export function isWorkbook(bytes: Buffer): boolean {
  return bytes.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE;
}

/** Parses a CSV or XLSX file. Its content decides which, not its name. Rejects only with an `ApiError`. */
export async function parseSheets(kind: ImportKind, bytes: Buffer): Promise<Sheet[]> {
  try {
    return isWorkbook(bytes) ? await parseWorksheets(bytes) : [parseTextSheet(kind, decodeText(bytes))];
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError(
      'unreadable_file',
      `The file is neither CSV text nor a readable XLSX workbook: ${(error as Error).message}`,
    );
  }
}
