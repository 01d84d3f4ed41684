import { z } from 'zod';
import { barcodeSchema, hasValidCheckDigit, stripBarcodeSeparators } from '../catalogue/barcode';
import { itemFieldsSchema } from '../catalogue/item';
import { foldText } from '../common/text';
import { customerFieldsSchema } from '../customer/customer';
import { phoneSchema } from '../customer/phone';
import { checkCellValue, type CellResult } from './cellNumbers';
import type { Cell, RefusalCode } from './importTypes';

const NON_VINTAGE_WORDS = new Set([
  'nv',
  'nm',
  'sa',
  'bsa',
  'na',
  'nonmillesime',
  'nonvintage',
  'sansannee',
  'sansmillesime',
  'sans',
  '0',
]);
/** A spreadsheet shows a long number as `3,76E+12`. Saved that way, its digits are lost. */
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?e\+?\d+$/i;
const YES_WORDS = new Set(['oui', 'o', 'yes', 'y', 'true', 'vrai', '1', 'x', 'ok']);
const NO_WORDS = new Set(['non', 'n', 'no', 'false', 'faux', '0']);

export type CellParser<Value> = (cell: Cell, header: string) => CellResult<Value>;

/** The message of each of the domain's text schemas is also a refusal code. */
export function createTextParser<Value>(schema: z.ZodType<Value>): CellParser<Value> {
  return (cell) => {
    const result = schema.safeParse(String(cell));
    return result.success ? { value: result.data } : { code: result.error.issues[0]?.message as RefusalCode };
  };
}

/** Some exports write a year, a postal code or a phone number as a decimal: `69002.0`. */
export function dropZeroFraction(cell: Cell): string {
  return String(cell).replace(/^(\d+)[.,]0+$/, '$1');
}

export function parseYesNoCell(cell: Cell): CellResult<boolean> {
  const word = foldText(String(cell));
  return YES_WORDS.has(word) || NO_WORDS.has(word)
    ? { value: YES_WORDS.has(word) }
    : { code: 'invalid_yes_no' };
}

export function parseVintageCell(cell: Cell): CellResult<number | null> {
  const word = foldText(dropZeroFraction(cell)).replace(/[\s.,/-]/g, '');
  if (NON_VINTAGE_WORDS.has(word)) return { value: null };
  return checkCellValue(itemFieldsSchema.shape.vintage, Number(word), 'invalid_vintage');
}

/** A rounded barcode is refused, whether it was saved as `3,76E+12` or as `3760000000000`. */
export function parseBarcodeCell(cell: Cell): CellResult<string> {
  const text = stripBarcodeSeparators(dropZeroFraction(cell)).replace(/^(="|')|"$/g, '');
  const isRounded =
    SCIENTIFIC_NOTATION.test(text) ||
    (/^\d{4,}0{7}$/.test(text) && !hasValidCheckDigit(text)) ||
    /^\d{3}0{9,}$/.test(text);
  return isRounded ? { code: 'rounded_barcode' } : checkCellValue(barcodeSchema, text, 'invalid_barcode');
}

export function parseLegalIdCell(cell: Cell, header: string): CellResult<string | null> {
  if (SCIENTIFIC_NOTATION.test(String(cell))) return { code: 'rounded_number' };
  return createTextParser(customerFieldsSchema.shape.legalId)(dropZeroFraction(cell), header);
}

/** Restores the leading 0 or + that a spreadsheet drops when it takes a French number for a quantity. */
export function parsePhoneCell(cell: Cell): CellResult<string> {
  const text = dropZeroFraction(cell)
    .replace(/^'/, '')
    .replace(/^[1-9]\d{8}$/, '0$&')
    .replace(/^33\d{9}$/, '+$&');
  return checkCellValue(phoneSchema, text, 'invalid_phone');
}
