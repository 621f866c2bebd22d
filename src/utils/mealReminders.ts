import { parseISO, subHours } from 'date-fns';

import type { Meal, Profile } from '../services/types';
import type { SlotPosition } from './mealPlan';

export type MealTimes = Pick<Profile, `${Meal}Time`>;

/** Has no daylight-saving change within days of it, so every time of day exists. */
const TIME_OF_DAY_REFERENCE_DATE = '2001-01-15';

/** A meal time is a wall-clock time in the device's time zone. */
function getMealTime({ date, meal }: SlotPosition, mealTimes: MealTimes): Date {
  return parseISO(`${date}T${mealTimes[`${meal}Time`]}`);
}

/** Only the hours and minutes of the result are meaningful. */
export function getMealTimeOfDay(meal: Meal, mealTimes: MealTimes): Date {
  return getMealTime({ date: TIME_OF_DAY_REFERENCE_DATE, meal }, mealTimes);
}

export function getReminderTime(
  position: SlotPosition,
  mealTimes: MealTimes,
): Date {
  return subHours(getMealTime(position, mealTimes), 1);
}
