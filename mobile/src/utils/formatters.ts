import {
  capitalize,
  DECIMAL_SEPARATORS,
  formatDate,
  formatDateTime,
  formatDecimalAmount,
  formatInteger,
  formatMeasure,
  formatMoney,
  formatPercent,
  formatShortMoney,
  toLocalTime,
  type DateStyle,
  type Language,
  type NumberRange,
} from '@muselet/domain';
import { getTranslator } from '../constants/translations/i18n';

/** The domain's formatters, bound to a language. Each member is named after what it formats: `format.money(1200)`. */
export interface Formatters {
  money: (cents: number) => string;
  shortMoney: (cents: number) => string;
  signedMoney: (cents: number) => string;
  /** The text of an amount field. */
  amountInput: (cents: number) => string;
  /** The text of a percentage or rate field. */
  decimalInput: (value: number) => string;
  integer: (value: number) => string;
  signedInteger: (value: number) => string;
  percent: (percent: number) => string;
  signedPercent: (percent: number) => string;
  volume: (volumeMl: number) => string;
  date: (date: string, style: DateStyle) => string;
  /** A date that starts a line. */
  dateTitle: (date: string, style: DateStyle) => string;
  time: (timestamp: string, timeZone: string) => string;
  dateTime: (timestamp: string, timeZone: string) => string;
  /** A date and a time inside a sentence. */
  dateAtTime: (timestamp: string, timeZone: string) => string;
  ranges: (ranges: readonly NumberRange[]) => string;
}

function formatRange({ firstNumber, lastNumber }: NumberRange): string {
  return firstNumber === lastNumber ? String(firstNumber) : `${firstNumber}\u00A0–\u00A0${lastNumber}`;
}

export function createFormatters(language: Language): Formatters {
  return {
    money: (cents) => formatMoney(cents, language),
    shortMoney: (cents) => formatShortMoney(cents, language),
    signedMoney: (cents) => `${cents > 0 ? '+' : ''}${formatMoney(cents, language)}`,
    amountInput: (cents) => formatDecimalAmount(cents, language),
    decimalInput: (value) => String(value).replace('.', DECIMAL_SEPARATORS[language]),
    integer: (value) => formatInteger(value, language),
    signedInteger: (value) => `${value > 0 ? '+' : ''}${formatInteger(value, language)}`,
    percent: (percent) => formatPercent(percent, language),
    signedPercent: (percent) => `${percent > 0 ? '+' : ''}${formatPercent(percent, language)}`,
    volume: (volumeMl) =>
      volumeMl >= 1000
        ? formatMeasure(volumeMl / 1000, 'L', language)
        : formatMeasure(volumeMl / 10, 'cl', language),
    date: (date, style) => formatDate(date, style, language),
    dateTitle: (date, style) => capitalize(formatDate(date, style, language)),
    time: (timestamp, timeZone) => toLocalTime(timestamp, timeZone).time,
    dateTime: (timestamp, timeZone) => formatDateTime(timestamp, timeZone, language),
    dateAtTime(timestamp, timeZone) {
      const { date, time } = toLocalTime(timestamp, timeZone);
      return getTranslator(language)('common.dateAtTime', {
        date: formatDate(date, 'numeric', language),
        time,
      });
    },
    ranges: (ranges) => ranges.map(formatRange).join(', '),
  };
}
