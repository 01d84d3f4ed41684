import type { CellResult } from './cellNumbers';
import type { CellParser } from './cellValues';
import type { Cell, ImportField, Refusal, RefusalCode, SheetRow } from './importTypes';

const BLANK_MARKER = /^([-–—/]|n\/a|null)?$/i;
/** Longer than any valid value. It bounds the work of the parsers' patterns. */
const MAX_CELL_LENGTH = 1000;
const MAX_QUOTED_VALUE_LENGTH = 60;

/** Reads the cells of one row by field, and keeps the first refusal. */
export class RowReader {
  refusal: Refusal | null = null;

  constructor(
    readonly row: SheetRow,
    private readonly headers: readonly string[],
    private readonly columnByField: ReadonlyMap<ImportField, number>,
  ) {}

  hasColumn(field: ImportField): boolean {
    return this.columnByField.has(field);
  }

  getText(field: ImportField): string {
    const text = String(this.getCell(field));
    return BLANK_MARKER.test(text) ? '' : text;
  }

  /** Returns undefined if the field has no column, or its cell is blank or refused. */
  readValue<Value>(field: ImportField, parseCell: CellParser<Value>): Value | undefined {
    const { length } = this.getText(field);
    if (length === 0) return undefined;
    const header = this.headers[this.columnByField.get(field) ?? -1] ?? '';
    const result: CellResult<Value> =
      length > MAX_CELL_LENGTH ? { code: 'too_long' } : parseCell(this.getCell(field), header);
    if ('value' in result) return result.value;
    this.refuseField(field, result.code);
    return undefined;
  }

  refuseField(field: ImportField, code: RefusalCode): Refusal {
    const value = this.getText(field).slice(0, MAX_QUOTED_VALUE_LENGTH);
    this.refusal ??= {
      row: this.row.number,
      columnIndex: this.columnByField.get(field) ?? null,
      field,
      value,
      code,
    };
    return this.refusal;
  }

  private getCell(field: ImportField): Cell {
    return this.row.cells[this.columnByField.get(field) ?? -1] ?? '';
  }
}
