import {
  addDays,
  differenceInCalendarDays,
  eachDayOfInterval,
  endOfMonth,
  format,
  getISODay,
  isThisYear,
  parseISO,
  startOfMonth,
} from 'date-fns';

/** A day with no time zone, as `yyyy-MM-dd`. String order is date order. */
export type CalendarDate = string;

export function toCalendarDate(date: Date): CalendarDate {
  return format(date, 'yyyy-MM-dd');
}

/** Returns the start of that day in the device's time zone. */
export function parseCalendarDate(date: CalendarDate): Date {
  return parseISO(date);
}

/** The key of the translated pattern that shows `date`, with its year only if that is not the current one. */
export function selectDatePattern(date: CalendarDate): 'monthDay' | 'fullDate' {
  return isThisYear(parseCalendarDate(date)) ? 'monthDay' : 'fullDate';
}

export function addCalendarDays(
  date: CalendarDate,
  dayCount: number,
): CalendarDate {
  return toCalendarDate(addDays(parseCalendarDate(date), dayCount));
}

export function countDaysBetween(
  startDate: CalendarDate,
  endDate: CalendarDate,
): number {
  return differenceInCalendarDays(
    parseCalendarDate(endDate),
    parseCalendarDate(startDate),
  );
}

/** Returns Monday to Sunday of the week that contains `date`. */
export function getWeekDates(date: CalendarDate): CalendarDate[] {
  const mondayOffset = 1 - getISODay(parseCalendarDate(date));
  return Array.from({ length: 7 }, (_, index) =>
    addCalendarDays(date, mondayOffset + index),
  );
}

/** Returns the weeks that overlap the month of `date`, with null for the days of other months. */
export function getMonthWeeks(date: CalendarDate): (CalendarDate | null)[][] {
  const day = parseCalendarDate(date);
  const monthDates = eachDayOfInterval({
    start: startOfMonth(day),
    end: endOfMonth(day),
  }).map(toCalendarDate);
  return monthDates
    .filter(
      (monthDate, index) =>
        index === 0 || getISODay(parseCalendarDate(monthDate)) === 1,
    )
    .map(firstDate =>
      getWeekDates(firstDate).map(weekDate =>
        monthDates.includes(weekDate) ? weekDate : null,
      ),
    );
}
