export interface LocalTime {
  /** YYYY-MM-DD */
  date: string;
  /** HH:mm */
  time: string;
}

const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  // Zone names are case-insensitive, so the lower-case key bounds the cache.
  const cacheKey = timeZone.toLowerCase();
  const formatter =
    formattersByTimeZone.get(cacheKey) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  formattersByTimeZone.set(cacheKey, formatter);
  return formatter;
}

export function isTimeZone(timeZone: string): boolean {
  try {
    getFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}

/** Returns the wall-clock date and time of `timestamp` in `timeZone`, whatever the host's own zone. */
export function toLocalTime(timestamp: string, timeZone: string): LocalTime {
  const [month, day, year, hour, minute] = getFormatter(timeZone).format(new Date(timestamp)).split(/\D+/);
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}
