import { foldText } from '../common/text';
import { normalizeBarcode } from './barcode';
import type { Item } from './item';

/** A shorter number in a query is a vintage, an age or a volume. */
const BARCODE_FRAGMENT = /^\d{5,}$/;
const WORD_JOINERS = /['‘’`´‐‑–—-]/g;
const WORD_SEPARATORS = /[\s.,;:!?()[\]"«»“”/&+·°]+/;
const SYNONYMS = new Map([
  ['saint', 'st'],
  ['st', 'saint'],
  ['sainte', 'ste'],
  ['ste', 'sainte'],
  ['dom', 'domaine'],
  ['ch', 'chateau'],
]);

/** The precomputed text that a query is matched against. */
export interface SearchKey {
  /** Every searchable word, each preceded by a space. */
  words: string;
  /** The normalized barcode, or an empty string. */
  barcode: string;
}

export interface Searchable {
  searchKey: SearchKey;
}

function splitWords(foldedText: string, joinerReplacement: string): string[] {
  return foldedText
    .replace(WORD_JOINERS, joinerReplacement)
    .split(WORD_SEPARATORS)
    .filter((word) => word !== '');
}

export function buildSearchKey(item: Pick<Item, 'name' | 'producer' | 'vintage' | 'barcode'>): SearchKey {
  const vintage = item.vintage === null ? '' : String(item.vintage);
  const text = foldText(`${item.name} ${item.producer ?? ''} ${vintage} ${vintage.slice(2)}`);
  const separateWords = splitWords(text, ' ');
  const synonyms = separateWords.flatMap((word) => SYNONYMS.get(word) ?? []);
  const words = new Set([...separateWords, ...splitWords(text, ''), ...synonyms]);
  return {
    words: ` ${[...words].join(' ')}`,
    barcode: item.barcode === null ? '' : normalizeBarcode(item.barcode),
  };
}

/** Keeps the entries in which every word of `query` starts a word or is part of the barcode. */
export function filterByQuery<Entry extends Searchable>(
  entries: readonly Entry[],
  query: string,
): readonly Entry[] {
  let matches = entries;
  for (const word of splitWords(foldText(query), ' ')) {
    const prefix = ` ${word}`;
    const isBarcodeFragment = BARCODE_FRAGMENT.test(word);
    matches = matches.filter(
      (entry) =>
        entry.searchKey.words.includes(prefix) ||
        (isBarcodeFragment && entry.searchKey.barcode.includes(word)),
    );
  }
  return matches;
}

export function filterByBarcode<Entry extends Searchable>(
  entries: readonly Entry[],
  barcode: string,
): Entry[] {
  const normalizedBarcode = normalizeBarcode(barcode);
  return entries.filter((entry) => entry.searchKey.barcode === normalizedBarcode);
}
