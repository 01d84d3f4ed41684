import { buildSearchWords, filterByQuery, type Searchable, type SearchKey } from '../catalogue/search';
import { joinParts } from '../common/text';
import type { CustomerFields } from './customer';
import { normalizePhone } from './phone';

const PHONE_QUERY = /^[\d\s().+-]{2,}$/;

export function buildCustomerSearchKey({ name, company, email, phone }: CustomerFields): SearchKey {
  return {
    words: buildSearchWords(joinParts([name, company, email], ' ')),
    digits: normalizePhone(phone ?? ''),
  };
}

/** A query made of digits and phone punctuation searches phone numbers. Any other searches names and emails. */
export function filterCustomers<Entry extends Searchable>(
  entries: readonly Entry[],
  query: string,
): readonly Entry[] {
  if (!PHONE_QUERY.test(query)) return filterByQuery(entries, query);
  const digits = normalizePhone(query);
  return entries.filter((entry) => entry.searchKey.digits.includes(digits));
}
