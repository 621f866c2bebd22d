import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useDevice } from '../device/DeviceServices';

/** Feeds the device's network and foreground state to React Query, which the other hooks here read. */
export function useConnectivityTracking(): void {
  const { network } = useDevice();
  useEffect(() => {
    onlineManager.setEventListener(setOnline => network.subscribe(setOnline));
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, [network]);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () =>
    onlineManager.isOnline(),
  );
}

/** Calls `listener` each time the app returns to the foreground. */
export function useForegroundListener(listener: () => void): void {
  const onForeground = useEffectEvent(listener);
  useEffect(
    () => focusManager.subscribe(isFocused => isFocused && onForeground()),
    [],
  );
}
