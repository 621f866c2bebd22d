import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useDevice } from '../device/DeviceServices';

/** Keeps the display on while the calling screen is focused. */
export function useKeepAwake(): void {
  const { keepAwake } = useDevice();
  useFocusEffect(
    useCallback(() => {
      keepAwake.activate();
      return () => keepAwake.deactivate();
    }, [keepAwake]),
  );
}
