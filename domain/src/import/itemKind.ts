import type { ItemType, WineColor } from '../catalogue/item';
import { foldText } from '../common/text';

const TYPE_PATTERNS: [ItemType, RegExp][] = [
  ['beer', /\b(bieres?|beers?|ipa|stout|lager|pils|ale)\b/],
  [
    'spirit',
    /\b(spiritueux|spirits?|alcools?|whiske?y|whiskies|rhums?|rum|gin|vodka|cognac|armagnac|calvados|pastis|liqueurs?|eaux?.de.vie|tequila)\b/,
  ],
  [
    'other',
    /\b(autres?|other|epicerie|deli|food|accessoires?|accessories|softs?|jus|cidres?|cider|services?)\b/,
  ],
  ['wine', /\b(vins?|wines?)\b/],
];

const COLOR_PATTERNS: [WineColor, RegExp][] = [
  [
    'sparkling',
    /\b(sparkling|bulles|effervescents?|champagnes?|cremants?|petillants?|mousseux|prosecco|cava)\b/,
  ],
  ['rose', /\broses?\b/],
  ['white', /\b(blancs?|whites?)\b/],
  ['red', /\b(rouges?|reds?)\b/],
];

function findByPattern<Value>(patterns: [Value, RegExp][], texts: readonly string[]): Value | undefined {
  for (const text of texts) {
    const foldedText = foldText(text);
    const match = patterns.find(([, pattern]) => pattern.test(foldedText));
    if (match !== undefined) return match[0];
  }
  return undefined;
}

/** Returns the type that the earliest of `texts` names, in English or French. */
export function findItemType(texts: readonly string[]): ItemType | undefined {
  return findByPattern(TYPE_PATTERNS, texts);
}

export function findWineColor(texts: readonly string[]): WineColor | undefined {
  return findByPattern(COLOR_PATTERNS, texts);
}
