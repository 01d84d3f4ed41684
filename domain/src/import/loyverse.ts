import { groupBy } from '../common/collections';
import { compactParts, joinParts } from '../common/text';
import { matchHeaders, normalizeHeader } from './headers';
import type { ImportTable } from './importTable';

const OPTION_VALUE_HEADER = /^(option \d value|valeur option \d|option \d valeur)$/;
const TAX_HEADER = /^taxe? - .*\(([\d.,]+) ?%\)$/i;

/**
 * Rewrites a Loyverse item export as one plain row per item, and returns any other table unchanged. Loyverse writes
 * the name, category and taxes of an item with variants on its first row only, and has one Y/N column for each tax.
 */
export function flattenLoyverseTable(table: ImportTable): ImportTable {
  const names = table.headers.map(normalizeHeader);
  const mapping = matchHeaders('items', table.headers);
  const handleColumn = names.indexOf('handle');
  const nameColumn = mapping.indexOf('name');
  if (handleColumn === -1 || nameColumn === -1) return table;

  const taxes = table.headers.flatMap((header, column) => {
    const rate = TAX_HEADER.exec(header)?.[1];
    return rate === undefined ? [] : { column, rate };
  });
  const sharedColumns = [nameColumn, mapping.indexOf('category'), ...taxes.map(({ column }) => column)];
  const rowsByHandle = groupBy(table.rows, ({ cells }) => cells[handleColumn]);
  rowsByHandle.delete('');

  const rows = table.rows.map((row) => {
    const optionValues = compactParts(
      row.cells.filter((_cell, column) => OPTION_VALUE_HEADER.test(names[column] ?? '')),
    );
    // Only a variant inherits. A further row with no option lists a component of a composite item.
    const firstCells =
      optionValues.length === 0 ? [] : (rowsByHandle.get(row.cells[handleColumn])?.[0]?.cells ?? []);
    const cells = names.map((_name, column) => {
      const cell = row.cells[column] ?? '';
      return cell === '' && sharedColumns.includes(column) ? (firstCells[column] ?? '') : cell;
    });
    cells[nameColumn] = joinParts([cells[nameColumn], ...optionValues], ' ');
    const rates = taxes
      .filter(({ column }) => /^[yo]$/i.test(String(cells[column])))
      .map(({ rate }) => `${rate}%`);
    const vatCells = taxes.length === 0 ? [] : [rates.join(' + ')];
    return { ...row, cells: [...cells, ...vatCells, ...row.cells.slice(names.length)] };
  });
  return { headers: taxes.length === 0 ? table.headers : [...table.headers, 'TVA'], rows };
}
