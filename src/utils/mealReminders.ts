import { parseISO, subMilliseconds } from 'date-fns';

import type { Meal, Profile } from '../services/types';
import type { SlotPosition } from './mealPlan';
import { toZonedTimestamp } from './timeZones';

type MealTimes = Pick<Profile, `${Meal}Time`>;

const REMINDER_LEAD_TIME_MS = 60 * 60 * 1000;
/** Has no daylight-saving change near it, so every time of day exists. */
const TIME_OF_DAY_REFERENCE_DATE = '2001-01-15';

/** For display: only the hours and minutes of the result are meaningful. */
export function getMealTimeOfDay(meal: Meal, mealTimes: MealTimes): Date {
  return parseISO(`${TIME_OF_DAY_REFERENCE_DATE}T${mealTimes[`${meal}Time`]}`);
}

export function getReminderTimeOfDay(meal: Meal, mealTimes: MealTimes): Date {
  return subMilliseconds(
    getMealTimeOfDay(meal, mealTimes),
    REMINDER_LEAD_TIME_MS,
  );
}

export function getReminderTimestamp(
  { date, meal }: SlotPosition,
  mealTimes: MealTimes,
  timeZone: string,
): number {
  return (
    toZonedTimestamp(date, mealTimes[`${meal}Time`], timeZone) -
    REMINDER_LEAD_TIME_MS
  );
}
