import { addDays, max, startOfDay } from 'date-fns';
import { useEffect, useState } from 'react';

import { toCalendarDate, type CalendarDate } from '../utils/dates';
import { useForegroundListener } from './useConnectivity';

/** The device's current date, updated at midnight and on return to the foreground. */
export function useToday(): CalendarDate {
  const [today, setToday] = useState(() => toCalendarDate(new Date()));
  useForegroundListener(() => setToday(toCalendarDate(new Date())));
  useEffect(() => {
    const midnight = startOfDay(addDays(new Date(), 1));
    const timer = setTimeout(
      // The timer can fire slightly early, or days late if the app was suspended.
      () => setToday(toCalendarDate(max([midnight, new Date()]))),
      midnight.getTime() - Date.now(),
    );
    return () => clearTimeout(timer);
  }, [today]);
  return today;
}
