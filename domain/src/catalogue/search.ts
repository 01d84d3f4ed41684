import { foldText } from '../common/text';
import { normalizeBarcode } from './barcode';
import type { Item } from './item';

/** A shorter number in a query is a vintage, an age or a volume. */
const BARCODE_FRAGMENT = /^\d{5,}$/;
const APOSTROPHES = /['‘’`´]/g;
const WORD_JOINERS = new RegExp(`${APOSTROPHES.source}|[‐‑–—-]`, 'g');
const WORD_SEPARATORS = /[\s.,;:!?()[\]"«»“”/&+·°@_]+/;
const SYNONYMS = new Map([
  ['saint', 'st'],
  ['st', 'saint'],
  ['sainte', 'ste'],
  ['ste', 'sainte'],
  ['premier', '1er'],
  ['1er', 'premier'],
  ['dom', 'domaine'],
  ['ch', 'chateau'],
]);

/** The precomputed text that a query is matched against. */
export interface SearchKey {
  /** Every searchable word, each preceded by a space. */
  words: string;
  /** The normalized barcode or phone number, or an empty string. */
  digits: string;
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

/** Splits `text` into words without accents, case or punctuation. */
export function toSearchWords(text: string): string[] {
  return splitWords(foldText(text), ' ');
}

/** Returns the `words` of a search key: those of `text`, their elided and hyphenated forms joined, and their synonyms. */
export function buildSearchWords(text: string): string {
  const foldedText = foldText(text);
  const separateWords = splitWords(foldedText, ' ');
  const joinedWords =
    foldedText.search(WORD_JOINERS) === -1
      ? []
      : [...splitWords(foldedText, ''), ...splitWords(foldedText.replace(APOSTROPHES, ''), ' ')];
  const synonyms = separateWords.flatMap((word) => SYNONYMS.get(word) ?? []);
  return ` ${[...new Set([...separateWords, ...joinedWords, ...synonyms])].join(' ')}`;
}

export function buildSearchKey(item: Pick<Item, 'name' | 'producer' | 'vintage' | 'barcode'>): SearchKey {
  const vintage = item.vintage === null ? '' : String(item.vintage);
  return {
    words: buildSearchWords(`${item.name} ${item.producer ?? ''} ${vintage} ${vintage.slice(2)}`),
    digits: item.barcode === null ? '' : normalizeBarcode(item.barcode),
  };
}

/** Keeps the entries in which every word of `query` starts a word or is part of the barcode. */
export function filterByQuery<Entry extends Searchable>(
  entries: readonly Entry[],
  query: string,
): readonly Entry[] {
  let matches = entries;
  for (const word of toSearchWords(query)) {
    const prefix = ` ${word}`;
    const isBarcodeFragment = BARCODE_FRAGMENT.test(word);
    matches = matches.filter(
      (entry) =>
        entry.searchKey.words.includes(prefix) ||
        (isBarcodeFragment && entry.searchKey.digits.includes(word)),
    );
  }
  return matches;
}

export function filterByBarcode<Entry extends Searchable>(
  entries: readonly Entry[],
  barcode: string,
): Entry[] {
  const normalizedBarcode = normalizeBarcode(barcode);
  return entries.filter((entry) => entry.searchKey.digits === normalizedBarcode);
}
