import { countDaysBetween, type CalendarDate } from './dates';

const EXPIRING_WITHIN_DAYS = 2;

type ExpiryStatus = 'fresh' | 'expiring' | 'expired';

/** An item is still usable on the day of `expiresOn`. */
export function getExpiryStatus(
  expiresOn: CalendarDate | null,
  today: CalendarDate,
): ExpiryStatus {
  if (expiresOn === null) {
    return 'fresh';
  }
  if (expiresOn < today) {
    return 'expired';
  }
  return countDaysBetween(today, expiresOn) <= EXPIRING_WITHIN_DAYS
    ? 'expiring'
    : 'fresh';
}
