import type { TFunction } from 'i18next';

import { sortByKey } from './sortByKey';

/** A finished timer that nobody dismissed is dropped after this long. */
const FINISHED_RETENTION_MS = 60 * 60 * 1000;

/** A running clock stores its end, so it stays correct while the app is suspended or closed. */
export type TimerClock =
  | { state: 'running'; endsAt: number }
  | { state: 'paused'; remainingMs: number };

/** A duration in a step, which the user can start as a timer. */
export interface TimerPreset {
  id: string;
  recipeId: string;
  recipeTitle: string;
  servings: number;
  stepIndex: number;
  /** As the step writes it, for example "3~4분". */
  durationText: string;
  durationMs: number;
}

export interface CookTimer extends TimerPreset {
  clock: TimerClock;
}

export function getRemainingMs(clock: TimerClock, now: number): number {
  return clock.state === 'running'
    ? Math.max(0, clock.endsAt - now)
    : clock.remainingMs;
}

export function startClock(durationMs: number, now: number): TimerClock {
  return { state: 'running', endsAt: now + durationMs };
}

export function toggleClock(clock: TimerClock, now: number): TimerClock {
  const remainingMs = getRemainingMs(clock, now);
  return clock.state === 'running'
    ? { state: 'paused', remainingMs }
    : startClock(remainingMs, now);
}

/** A finished clock runs again, for `extraMs` from `now`. */
export function extendClock(
  clock: TimerClock,
  extraMs: number,
  now: number,
): TimerClock {
  const remainingMs = getRemainingMs(clock, now) + extraMs;
  return clock.state === 'running'
    ? startClock(remainingMs, now)
    : { state: 'paused', remainingMs };
}

export function isTimerExpired({ clock }: CookTimer, now: number): boolean {
  return (
    clock.state === 'running' && now > clock.endsAt + FINISHED_RETENTION_MS
  );
}

export function findMostUrgentTimer(
  timers: readonly CookTimer[],
  now: number,
): CookTimer | undefined {
  return sortByKey(timers, ({ clock }) => getRemainingMs(clock, now))[0];
}

/** For example "0:45", "12:48" or "1:30:00". Rounds up, so that "0:00" means finished. */
export function formatRemainingTime(remainingMs: number): string {
  const totalSeconds = Math.ceil(remainingMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const padField = (value: number) => String(value).padStart(2, '0');
  const leadingFields = hours > 0 ? `${hours}:${padField(minutes)}` : minutes;
  return `${leadingFields}:${padField(totalSeconds % 60)}`;
}

export function formatTimerName(preset: TimerPreset, t: TFunction): string {
  return t('cook.timer.name', {
    position: preset.stepIndex + 1,
    duration: preset.durationText,
  });
}

export function describeTimer(timer: CookTimer, t: TFunction): string {
  return `${timer.recipeTitle} · ${formatTimerName(timer, t)}`;
}
