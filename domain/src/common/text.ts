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
