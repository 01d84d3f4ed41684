import { z } from 'zod';
import { isBarcode, stripBarcodeSeparators } from './barcode';
import { itemFieldsSchema } from './item';
import { buildSearchKey, filterByBarcode, filterByQuery, toSearchWords, type Searchable } from './search';

const MAX_PRODUCT_RESULTS = 20;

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

export function indexProduct(product: Product): IndexedProduct {
  return {
    product,
    searchKey: buildSearchKey(product),
    nameText: toSearchWords(product.name).join(' '),
    producerText: toSearchWords(product.producer ?? '').join(' '),
  };
}

/** In order of weight: whole words, the whole name or brand, the same phrase, few other words, a complete record. */
function scoreProduct(
  { product, searchKey, nameText, producerText }: IndexedProduct,
  words: readonly string[],
  phrase: string,
): number {
  const paddedWords = `${searchKey.words} `;
  const wholeWordCount = words.filter((word) => paddedWords.includes(` ${word} `)).length;
  return (
    1000 * wholeWordCount +
    200 * Number(nameText === phrase) +
    100 * Number(producerText === phrase) +
    50 * Number(nameText.includes(phrase)) +
    5 * Number(product.producer !== null) +
    5 * Number(product.volumeMl !== null) -
    searchKey.words.length
  );
}

/** Returns the best matches first. A `query` that is a barcode matches exactly. */
export function searchProducts(products: readonly IndexedProduct[], query: string): Product[] {
  const barcode = stripBarcodeSeparators(query);
  if (isBarcode(barcode)) return filterByBarcode(products, barcode).map(({ product }) => product);

  const words = toSearchWords(query);
  if (words.length === 0) return [];
  const phrase = words.join(' ');
  return filterByQuery(products, query)
    .map((entry) => ({ product: entry.product, score: scoreProduct(entry, words, phrase) }))
    .sort((left, right) => right.score - left.score)
    .slice(0, MAX_PRODUCT_RESULTS)
    .map(({ product }) => product);
}
