/**
 * Hermes keeps the time zone that it started in for every `Date` until the app restarts. Times that must follow a
 * change of zone are therefore computed from the zone's name.
 */
import type { CalendarDate } from './dates';

const formatterByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatterByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
    });
  formatterByTimeZone.set(timeZone, formatter);
  return formatter;
}

function getUtcOffsetMs(timestamp: number, timeZone: string): number {
  const fields = getFormatter(timeZone).format(timestamp).match(/\d+/g) ?? [];
  const [month = 1, day, year = 0, hour = 0, minute, second] =
    fields.map(Number);
  // Some engines format midnight as hour 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute, second) - timestamp;
}

/** Returns when clocks in the IANA `timeZone` show `time` (`HH:mm:ss`) on `date`, in milliseconds since the epoch. */
export function toZonedTimestamp(
  date: CalendarDate,
  time: string,
  timeZone: string,
): number {
  const utcTimestamp = Date.parse(`${date}T${time}Z`);
  // The offset at the estimate is the right one even if daylight saving starts or ends between the two instants.
  const estimate = utcTimestamp - getUtcOffsetMs(utcTimestamp, timeZone);
  return utcTimestamp - getUtcOffsetMs(estimate, timeZone);
}
