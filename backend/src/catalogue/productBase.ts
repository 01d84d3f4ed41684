import {
  indexProduct,
  MAX_NAME_LENGTH,
  productSchema,
  type IndexedProduct,
  type Product,
} from '@muselet/domain';
import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import { z } from 'zod';

const PRODUCTS_FILE = new URL('../../data/product-base/products.csv', import.meta.url);

/** Reads the bundled product base into memory. Throws on an invalid row, so a bad file stops the start. */
export async function loadProductBase(file: URL = PRODUCTS_FILE): Promise<IndexedProduct[]> {
  const { data: rows } = Papa.parse<Record<keyof Product, string>>(await readFile(file, 'utf8'), {
    header: true,
    skipEmptyLines: true,
  });
  return rows.map((row, index) => {
    const result = productSchema.safeParse({
      ...row,
      name: row.name?.slice(0, MAX_NAME_LENGTH),
      producer: row.producer || null,
      vintage: Number(row.vintage) || null,
      volumeMl: Number(row.volumeMl) || null,
    });
    if (!result.success)
      throw new Error(`Row ${index + 2} of ${file.pathname} is invalid: ${z.prettifyError(result.error)}`);
    return indexProduct(result.data);
  });
}
