const COMBINING_MARKS = /[\u0300-\u036f]/g;
/** The letters that Unicode normalization does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = { œ: 'oe', æ: 'ae', ß: 'ss', ø: 'o', ł: 'l' };
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

type OptionalText = string | number | false | null | undefined;

/** Drops the parts that are missing, false or empty. */
export function compactParts(parts: readonly OptionalText[]): string[] {
  return parts.filter((part) => typeof part === 'number' || Boolean(part)).map(String);
}

export function joinParts(parts: readonly OptionalText[], separator = ' · '): string {
  return compactParts(parts).join(separator);
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins `parts` into a name that every file system and HTTP header accepts. */
export function buildFileName(parts: readonly string[], extension: string): string {
  const words = foldText(parts.join(' ')).match(/[a-z0-9]+/g) ?? [];
  return `${words.join('-')}.${extension}`;
}

/** Lower-cases `text`, removes its accents and expands ligatures. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}
