import { useCallback, useEffect, useEffectEvent, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Vibration } from 'react-native';

import { useDevice } from '../device/DeviceServices';
import type {
  LocalNotification,
  NotificationTarget,
} from '../device/types/notifications';
import { useMainNavigation } from '../navigation/types';
import { describeTimer } from '../utils/cookTimers';
import { deriveNotifications } from '../utils/notificationSchedule';
import { NotificationScheduler } from '../utils/NotificationScheduler';
import { useForegroundListener } from './useConnectivity';
import { useCookTimers, useTimerEndListener } from './useCookTimers';
import { useLexicon } from './useLexicon';
import { useNotificationPermission } from './useNotificationPermission';
import { usePlannedMeals } from './usePlan';
import { useProfile } from './useProfile';
import { useRecords } from './useRecords';
import { useSignOutListener } from './useSessionLifecycle';
import { useTimeZone } from './useTimeZone';
import { useToast } from './useToast';
import { useToday } from './useToday';

const TIMER_VIBRATION_PATTERN_MS = [0, 500, 300, 500, 300, 500];

export function useNotificationWork(): void {
  useNotificationSchedule();
  useOpenedNotifications();
  useTimerAlerts();
}

/** Reconciles whenever an input of the schedule changes, and on return to the foreground. */
function useNotificationSchedule(): void {
  const { notifications } = useDevice();
  const scheduler = useMemo(
    () => new NotificationScheduler(notifications),
    [notifications],
  );
  const expected = useExpectedNotifications();
  const reconcileSchedule = useCallback(() => {
    if (expected) {
      // The next reconciliation schedules whatever this one failed to.
      scheduler.reconcile(expected).catch(console.warn);
    }
  }, [expected, scheduler]);

  useEffect(reconcileSchedule, [reconcileSchedule]);
  useForegroundListener(reconcileSchedule);
  useSignOutListener(useCallback(() => scheduler.close(), [scheduler]));
}

/** Undefined until the permission is read. */
function useExpectedNotifications(): LocalNotification[] | undefined {
  const { t } = useTranslation();
  const { status } = useNotificationPermission();
  const profile = useProfile();
  const plannedMeals = usePlannedMeals();
  const recipes = useRecords('recipes');
  const diaryEntries = useRecords('diary-entries');
  const fridgeItems = useRecords('fridge-items');
  const lexicon = useLexicon();
  const timers = useCookTimers();
  const today = useToday();
  const timeZone = useTimeZone();
  return useMemo(() => {
    if (status !== 'granted') {
      return status && [];
    }
    return deriveNotifications({
      profile,
      plannedMeals,
      recipes,
      diaryEntries,
      fridgeItems,
      lexicon,
      timers,
      today,
      timeZone,
      t,
    });
  }, [
    diaryEntries,
    fridgeItems,
    lexicon,
    plannedMeals,
    profile,
    recipes,
    status,
    t,
    timeZone,
    timers,
    today,
  ]);
}

function useOpenedNotifications(): void {
  const { notifications } = useDevice();
  const navigation = useMainNavigation();
  const openTarget = useEffectEvent((target: NotificationTarget) => {
    const { recipeId } = target;
    if (target.screen === 'CookMode') {
      navigation.navigate('CookMode', { recipeId, servings: target.servings });
    } else {
      navigation.navigate('RecipeDetail', { recipeId });
    }
  });
  useEffect(
    () => notifications.subscribe(target => openTarget(target)),
    [notifications],
  );
}

/** The alert inside the app, which needs no permission. */
function useTimerAlerts(): void {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const showToast = useToast();
  useTimerEndListener(timer => {
    const { recipeId, servings } = timer;
    const isInCookMode =
      navigation.getState().routes.at(-1)?.name === 'CookMode';
    const openAction = {
      label: t('cook.timer.open'),
      onPress: () => navigation.navigate('CookMode', { recipeId, servings }),
    };
    Vibration.vibrate(TIMER_VIBRATION_PATTERN_MS);
    showToast({
      message: `${t('cook.timer.finished')}\n${describeTimer(timer, t)}`,
      action: isInCookMode ? undefined : openAction,
    });
  });
}
