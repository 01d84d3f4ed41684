import { z } from 'zod';
import { parseVolumeCell } from '../import/cellNumbers';
import { isBarcode, stripBarcodeSeparators } from './barcode';
import { itemFieldsSchema } from './item';
import { buildSearchKey, filterByBarcode, filterByQuery, toSearchWords, type Searchable } from './search';

const MAX_PRODUCT_RESULTS = 20;
/** Labels and the product base spell these in many ways, or leave them out: "Moët et Chandon", "Moët & Chandon". */
const LINKING_WORDS = new Set(['et', 'and', 'de', 'du', 'des', 'd', 'le', 'la', 'les', 'l', 'the', 's']);
const VOLUME = /\b(\d+(?:[.,]\d+)?) ?(ml|cl|l)(?![\w'’À-ÿ])/i;

export const productSchema = itemFieldsSchema.pick({
  name: true,
  producer: true,
  vintage: true,
  volumeMl: true,
  barcode: true,
  type: true,
});
export type Product = z.infer<typeof productSchema>;

export interface IndexedProduct extends Searchable {
  product: Product;
  /** The words of the name, joined by spaces. */
  nameText: string;
  producerText: string;
}

interface ProductQuery {
  words: string[];
  volumeMl: number | null;
}

function listSignificantWords(text: string): string[] {
  return toSearchWords(text)
    .filter((word) => !LINKING_WORDS.has(word))
    .map((word) => (word === 'st' ? 'saint' : word));
}

export function indexProduct(product: Product): IndexedProduct {
  return {
    product,
    searchKey: buildSearchKey(product),
    nameText: listSignificantWords(product.name).join(' '),
    producerText: listSignificantWords(product.producer ?? '').join(' '),
  };
}

/** A volume such as `75cl` only affects the ranking, since many products have none. */
function parseProductQuery(query: string): ProductQuery {
  const volume = parseVolumeCell(VOLUME.exec(query)?.[0] ?? '', '');
  return {
    words: listSignificantWords(query.replace(VOLUME, '')),
    volumeMl: 'value' in volume ? volume.value : null,
  };
}

/** In order of weight: whole words, the volume, the whole name or brand, a complete record, the same phrase, brevity. */
function scoreProduct(
  { product, searchKey, nameText, producerText }: IndexedProduct,
  { words, volumeMl }: ProductQuery,
): number {
  const phrase = words.join(' ');
  const paddedWords = `${searchKey.words} `;
  const wholeWordCount = words.filter((word) => paddedWords.includes(` ${word} `)).length;
  return (
    1000 * wholeWordCount +
    400 * Number(volumeMl !== null && product.volumeMl === volumeMl) +
    100 * Number(nameText === phrase) +
    100 * Number(producerText === phrase) +
    50 * Number(nameText.includes(phrase)) +
    80 * Number(product.producer !== null) +
    50 * Number(product.volumeMl !== null) -
    searchKey.words.length
  );
}

/** Returns the best matches first. A `query` that is a barcode matches exactly. */
export function searchProducts(products: readonly IndexedProduct[], query: string): Product[] {
  const barcode = stripBarcodeSeparators(query);
  if (isBarcode(barcode)) return filterByBarcode(products, barcode).map(({ product }) => product);

  const productQuery = parseProductQuery(query);
  if (productQuery.words.length === 0) return [];
  return filterByQuery(products, productQuery.words.join(' '))
    .map((entry) => ({ product: entry.product, score: scoreProduct(entry, productQuery) }))
    .sort((left, right) => right.score - left.score)
    .slice(0, MAX_PRODUCT_RESULTS)
    .map(({ product }) => product);
}
