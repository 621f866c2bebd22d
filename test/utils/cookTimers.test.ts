import {
  extendClock,
  formatRemainingTime,
  getRemainingMs,
  isTimerExpired,
  startClock,
  toggleClock,
} from '../../src/utils/cookTimers';

test.each([
  [0, '0:00'],
  [1, '0:01'],
  [768_000, '12:48'],
  [3_599_001, '1:00:00'],
  [5_405_000, '1:30:05'],
])('formats %i ms as %s', (remainingMs, expected) => {
  expect(formatRemainingTime(remainingMs)).toBe(expected);
});

test('a resumed clock does not count its pause', () => {
  const paused = toggleClock(startClock(10_000, 0), 4000);

  expect(getRemainingMs(toggleClock(paused, 50_000), 51_000)).toBe(5000);
});

test('extending a finished clock counts from now', () => {
  const extended = extendClock(startClock(1000, 0), 60_000, 30_000);

  expect(getRemainingMs(extended, 30_000)).toBe(60_000);
});

test('a timer expires an hour after it ends', () => {
  const timer = { clock: startClock(1000, 0) };

  expect(isTimerExpired(timer, 3_601_000)).toBe(false);
  expect(isTimerExpired(timer, 3_601_001)).toBe(true);
});
