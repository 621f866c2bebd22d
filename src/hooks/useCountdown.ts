import { useEffect, useState } from 'react';

/** Counts down from `durationSeconds` by the clock, so that time spent in the background counts. */
export function useCountdown(durationSeconds: number) {
  const [startTime, setStartTime] = useState(Date.now);
  const [currentTime, setCurrentTime] = useState(startTime);
  const remainingSeconds = Math.max(
    0,
    durationSeconds - Math.floor((currentTime - startTime) / 1000),
  );
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const timer = setInterval(() => setCurrentTime(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  function restartCountdown(): void {
    const now = Date.now();
    setStartTime(now);
    setCurrentTime(now);
  }
  return { remainingSeconds, restartCountdown };
}
