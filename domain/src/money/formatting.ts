import type { Language } from '../common/language';

// Intl.NumberFormat is not used: its separators differ between Node, iOS and Android, and a receipt must not.
const NO_BREAK_SPACE = '\u00A0';
const MINUS_SIGN = '\u2212';
const GROUP_SEPARATORS: Record<Language, string> = { en: ',', fr: NO_BREAK_SPACE };
export const DECIMAL_SEPARATORS: Record<Language, string> = { en: '.', fr: ',' };

export function formatInteger(value: number, language: Language): string {
  const digits = String(Math.abs(value)).replace(/\B(?=(\d{3})+$)/g, GROUP_SEPARATORS[language]);
  return value < 0 ? MINUS_SIGN + digits : digits;
}

/** Formats `cents` without the currency sign: `1,250.00` or `1 250,00`. */
export function formatDecimalAmount(cents: number, language: Language): string {
  const magnitude = Math.abs(cents);
  const units = formatInteger(Math.trunc(magnitude / 100), language);
  const decimals = String(magnitude % 100).padStart(2, '0');
  return `${cents < 0 ? MINUS_SIGN : ''}${units}${DECIMAL_SEPARATORS[language]}${decimals}`;
}

export function formatMoney(cents: number, language: Language): string {
  return `${formatDecimalAmount(cents, language)}${NO_BREAK_SPACE}€`;
}

/** Like `formatMoney`, but a whole amount has no decimals: `50 €`. */
export function formatShortMoney(cents: number, language: Language): string {
  if (cents % 100 !== 0) return formatMoney(cents, language);
  return `${formatInteger(cents / 100, language)}${NO_BREAK_SPACE}€`;
}

/** Formats a small decimal `value` with its `unit`: `5,5 %` or `1.5 L`. */
export function formatMeasure(value: number, unit: string, language: Language): string {
  const digits = String(value).replace('.', DECIMAL_SEPARATORS[language]).replace('-', MINUS_SIGN);
  return `${digits}${NO_BREAK_SPACE}${unit}`;
}

export function formatPercent(percent: number, language: Language): string {
  return formatMeasure(percent, '%', language);
}
