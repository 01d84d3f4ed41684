import dayjs from 'dayjs';
import frenchLocale from 'dayjs/locale/fr.js';
import type { Language } from '../common/language';
import { toLocalTime } from './localTime';

const DATE_PATTERNS = {
  full: 'dddd D MMMM YYYY',
  weekday: 'dddd D MMMM',
  medium: 'D MMM YYYY',
  numeric: 'DD/MM/YYYY',
  short: 'D MMM',
  shortMonth: 'MMM YY',
  month: 'MMMM YYYY',
};

export type DateStyle = keyof typeof DATE_PATTERNS;

/** Formats a YYYY-MM-DD or YYYY-MM `date`. French names are lower case, as inside a sentence. */
export function formatDate(date: string, style: DateStyle, language: Language): string {
  if (language === 'en') return dayjs(date).format(DATE_PATTERNS[style]);
  return dayjs(date).locale(frenchLocale).format(DATE_PATTERNS[style]).replace(/\b1 /, '1er ');
}

export function formatDateTime(timestamp: string, timeZone: string, language: Language): string {
  const { date, time } = toLocalTime(timestamp, timeZone);
  return `${formatDate(date, 'numeric', language)} ${time}`;
}
