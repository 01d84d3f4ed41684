import type { ImportField, Refusal, SheetRow } from './importTypes';
import type { RowReader } from './rowReader';

const FORMULA_ERROR = /^#(N\/A|(DIV\/0|REF|VALUE|VALEUR|NUM|NOMBRE|NULL?|SPILL|CALC|ERROR)!|(NAME|NOM)\?)$/;
/** What a decoder writes in place of invalid bytes. */
const REPLACEMENT_CHARACTER = '\uFFFD';
const TOTAL_LABEL = /^(sous[- ]?|sub[- ]?|grand )?tota(l|ls|ux)( (g[ée]n[ée]ral|ht|ttc|stock))?\s*:?$/i;

function isTotalRow({ cells }: SheetRow): boolean {
  const labels = cells.map(String).filter((text) => /[a-z]/i.test(text));
  return labels.length > 0 && labels.every((label) => TOTAL_LABEL.test(label));
}

/** Refuses a row whose cells cannot be trusted, whatever its `fields` mean. Returns null for any other row. */
export function findRowDefect(
  reader: RowReader,
  fields: readonly ImportField[],
  maxCellCount: number,
): Refusal | null {
  const { row } = reader;
  if (row.hasInvalidQuotes) return reader.refuseField('name', 'invalid_quotes');
  if (row.cells.slice(maxCellCount).some((cell) => cell !== ''))
    return reader.refuseField('name', 'extra_cells');
  if (isTotalRow(row)) return reader.refuseField('name', 'total_row');
  for (const field of fields) {
    const text = reader.getText(field);
    if (FORMULA_ERROR.test(text)) return reader.refuseField(field, 'formula_error');
    if (text.includes(REPLACEMENT_CHARACTER)) return reader.refuseField(field, 'invalid_text');
  }
  return null;
}
