import { addDays, startOfDay } from 'date-fns';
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
      () => setToday(toCalendarDate(midnight)),
      midnight.getTime() - Date.now(),
    );
    return () => clearTimeout(timer);
  }, [today]);
  return today;
}
