import type { TFunction } from 'i18next';

import type { LocalNotification } from '../device/types/notifications';
import type { Profile } from '../services/types';
import { describeTimer, type CookTimer } from './cookTimers';
import { addCalendarDays, type CalendarDate } from './dates';
import type { PlannedMeal } from './mealPlan';
import { getReminderTimestamp } from './mealReminders';
import {
  suggestRecipes,
  type Suggestion,
  type SuggestionSources,
} from './recipeSuggestions';
import { toZonedTimestamp } from './timeZones';

/** Fixed, so that no change of settings can cause a second suggestion on one day. */
const SUGGESTION_TIME = '16:00:00';
const SUGGESTION_DAYS_AHEAD = 7;

interface ScheduleSources extends SuggestionSources {
  profile: Profile;
  timers: readonly CookTimer[];
  today: CalendarDate;
  timeZone: string;
  t: TFunction;
}

/** Returns every notification that the user's data calls for, including those that became due recently. */
export function deriveNotifications(
  sources: ScheduleSources,
): LocalNotification[] {
  const { profile, plannedMeals, timers, today, t } = sources;
  // After a westward change of zone, `today` can be a day ahead of the date in `timeZone`.
  const firstDate = addCalendarDays(today, -1);
  const remindedMeals = profile.notifyMeals
    ? plannedMeals.filter(({ remind, date }) => remind && date >= firstDate)
    : [];
  const suggestionDates = Array.from(
    { length: SUGGESTION_DAYS_AHEAD + 1 },
    (_, dayCount) => addCalendarDays(today, dayCount),
  );
  const suggestions = profile.notifyRecs
    ? suggestRecipes(suggestionDates, sources)
    : [];
  return [
    ...remindedMeals.map(planned => createReminder(planned, sources)),
    ...suggestions.map(suggestion => createSuggestion(suggestion, sources)),
    ...timers.flatMap(timer => createTimerAlerts(timer, t)),
  ];
}

function createChannel(id: LocalNotification['channel']['id'], t: TFunction) {
  return { id, name: t(`plan.notifications.channels.${id}`) };
}

function createReminder(
  planned: PlannedMeal,
  { profile, timeZone, t }: ScheduleSources,
): LocalNotification {
  return {
    fireAt: getReminderTimestamp(planned, profile, timeZone),
    channel: createChannel('meals', t),
    title: t('plan.notifications.reminderTitle', {
      meal: t(`common.meals.${planned.meal}`),
    }),
    body: t('plan.notifications.reminderBody', { title: planned.recipe.title }),
    target: { screen: 'RecipeDetail', recipeId: planned.recipe.id },
  };
}

function createSuggestion(
  { date, recipe, expiringItem }: Suggestion,
  { timeZone, t }: ScheduleSources,
): LocalNotification {
  return {
    fireAt: toZonedTimestamp(date, SUGGESTION_TIME, timeZone),
    channel: createChannel('suggestions', t),
    title: t('plan.notifications.suggestionTitle', { title: recipe.title }),
    body: expiringItem
      ? t('plan.notifications.expiringBody', { name: expiringItem.name })
      : t('plan.notifications.uncookedBody'),
    target: { screen: 'RecipeDetail', recipeId: recipe.id },
  };
}

/** A paused timer has no alert. */
function createTimerAlerts(
  timer: CookTimer,
  t: TFunction,
): LocalNotification[] {
  const { clock, recipeId, servings } = timer;
  if (clock.state === 'paused') {
    return [];
  }
  return [
    {
      fireAt: clock.endsAt,
      channel: createChannel('timers', t),
      title: t('cook.timer.finished'),
      body: describeTimer(timer, t),
      target: { screen: 'CookMode', recipeId, servings },
    },
  ];
}
