const PLAIN_AMOUNT = /^(\d*)(?:[.,€](\d{0,2}))?$/;
const SPACE_GROUPED_AMOUNT = /^(\d{1,3}(?:\s\d{3})+)(?:[.,€](\d{0,2}))?$/;
const COMMA_GROUPED_AMOUNT = /^(\d{1,3}(?:,\d{3})+)\.(\d{1,2})$/;
const DOT_GROUPED_AMOUNT = /^(\d{1,3}(?:\.\d{3})+),(\d{1,2})$/;
const AMOUNT_PATTERNS = [PLAIN_AMOUNT, SPACE_GROUPED_AMOUNT, COMMA_GROUPED_AMOUNT, DOT_GROUPED_AMOUNT];

function parseHundredths(text: string): number | null {
  const match = AMOUNT_PATTERNS.map((pattern) => pattern.exec(text)).find((result) => result !== null);
  if (match === undefined || !/\d/.test(text)) return null;
  const [, units = '', decimals = ''] = match;
  const hundredths = Number(units.replace(/\D/g, '') + decimals.padEnd(2, '0'));
  return Number.isSafeInteger(hundredths) ? hundredths : null;
}

/**
 * Parses a typed amount such as `12,5`, `12.50`, `12€50` or `1 250,00 €` to cents.
 * Returns null for other text, including the ambiguous `1,250`.
 */
export function parseAmountCents(text: string): number | null {
  return parseHundredths(text.trim().replace(/^€|€$/, '').trim());
}

/** Parses a typed percentage with at most two decimals, such as `12,5 %`. */
export function parsePercent(text: string): number | null {
  const basisPoints = parseHundredths(text.trim().replace(/%$/, '').trim());
  return basisPoints === null ? null : basisPoints / 100;
}

/** Parses a typed non-negative integer such as `24` or `1 200`. */
export function parseWholeNumber(text: string): number | null {
  return /^(\d{1,15}|\d{1,3}(\s\d{3}){1,4})$/.test(text.trim()) ? Number(text.replace(/\s/g, '')) : null;
}
