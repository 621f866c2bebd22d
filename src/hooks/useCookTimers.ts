import { useAtomValue, useSetAtom } from 'jotai';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { cookTimersAtom } from '../store/cookTimers';
import {
  extendClock,
  getRemainingMs,
  isTimerExpired,
  startClock,
  toggleClock,
  type CookTimer,
  type TimerClock,
  type TimerPreset,
} from '../utils/cookTimers';
import { useRecords } from './useRecords';
import { useToast } from './useToast';

const EXTENSION_MS = 60_000;
const TICK_INTERVAL_MS = 250;
/** A timer that ended longer ago did so in the background, where its notification was the alert. */
const MAX_ALERT_DELAY_MS = 5_000;

/** The started timers, without those of deleted recipes. */
export function useCookTimers(): readonly CookTimer[] {
  const timers = useAtomValue(cookTimersAtom);
  const recipes = useRecords('recipes');
  return useMemo(
    () =>
      timers.filter(timer => recipes.some(({ id }) => id === timer.recipeId)),
    [recipes, timers],
  );
}

export function useCookTimerActions() {
  const { t } = useTranslation();
  const showToast = useToast();
  const setTimers = useSetAtom(cookTimersAtom);

  function updateTimers(update: (timers: CookTimer[]) => CookTimer[]): void {
    setTimers(timers =>
      update(timers).filter(timer => !isTimerExpired(timer, Date.now())),
    ).catch(() => showToast({ message: t('errors.storage') }));
  }
  function updateClock(id: string, update: (clock: TimerClock) => TimerClock) {
    updateTimers(timers =>
      timers.map(timer =>
        timer.id === id ? { ...timer, clock: update(timer.clock) } : timer,
      ),
    );
  }

  return {
    startTimer: (preset: TimerPreset) =>
      updateTimers(timers => [
        ...timers.filter(({ id }) => id !== preset.id),
        { ...preset, clock: startClock(preset.durationMs, Date.now()) },
      ]),
    toggleTimer: (id: string) =>
      updateClock(id, clock => toggleClock(clock, Date.now())),
    extendTimer: (id: string) =>
      updateClock(id, clock => extendClock(clock, EXTENSION_MS, Date.now())),
    removeTimer: (id: string) =>
      updateTimers(timers => timers.filter(timer => timer.id !== id)),
  };
}

/** Renders again while `clock` counts down. */
export function useRemainingMs(clock: TimerClock): number {
  const [, setTickTime] = useState(0);
  const remainingMs = getRemainingMs(clock, Date.now());
  const isCounting = clock.state === 'running' && remainingMs > 0;
  useEffect(() => {
    if (!isCounting) {
      return;
    }
    const interval = setInterval(
      () => setTickTime(Date.now()),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [isCounting]);
  return remainingMs;
}

/** Calls `listener` when a timer ends while the app is running. */
export function useTimerEndListener(
  listener: (timer: CookTimer) => void,
): void {
  const timers = useCookTimers();
  const onTimeout = useEffectEvent((timer: CookTimer, endsAt: number) => {
    if (Date.now() - endsAt < MAX_ALERT_DELAY_MS) {
      listener(timer);
    }
  });
  useEffect(() => {
    const timeouts = timers.flatMap(timer => {
      const { clock } = timer;
      const remainingMs = getRemainingMs(clock, Date.now());
      return clock.state === 'running' && remainingMs > 0
        ? [setTimeout(() => onTimeout(timer, clock.endsAt), remainingMs)]
        : [];
    });
    return () => timeouts.forEach(clearTimeout);
  }, [timers]);
}
