import { useEffect, useState } from 'react';

import { useDevice } from '../device/DeviceServices';
import { useForegroundListener } from './useConnectivity';

/** The device reports no event for a change of zone. */
const POLL_INTERVAL_MS = 60_000;

/** The IANA name of the device's time zone. */
export function useTimeZone(): string {
  const { locale } = useDevice();
  const [timeZone, setTimeZone] = useState(() => locale.getTimeZone());
  useForegroundListener(() => setTimeZone(locale.getTimeZone()));
  useEffect(() => {
    const interval = setInterval(
      () => setTimeZone(locale.getTimeZone()),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [locale]);
  return timeZone;
}
