import { buildSearchWords, filterByQuery, type Searchable, type SearchKey } from '../catalogue/search';
import { joinParts } from '../common/text';
import type { CustomerFields } from './customer';
import { cleanPastedPhone, normalizePhone } from './phone';

const PHONE_QUERY = /^[\s().+/-]*(\d[\s()./-]*)+$/;

export function buildCustomerSearchKey({ name, company, email, phone }: CustomerFields): SearchKey {
  return {
    words: buildSearchWords(joinParts([name, company, email], ' ')),
    digits: normalizePhone(phone ?? ''),
  };
}

/** Searches names, companies and emails. A query made of digits and phone punctuation also searches phone numbers. */
export function filterCustomers<Entry extends Searchable>(
  entries: readonly Entry[],
  query: string,
): readonly Entry[] {
  const wordMatches = filterByQuery(entries, query);
  if (!PHONE_QUERY.test(cleanPastedPhone(query))) return wordMatches;
  const matchedEntries = new Set(wordMatches);
  const digits = normalizePhone(query);
  return entries.filter((entry) => entry.searchKey.digits.includes(digits) || matchedEntries.has(entry));
}
