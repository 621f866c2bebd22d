import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import type { TabParamList } from './types';

/** Renders the tab `name` when the JavaScript thread is next idle, so that its first visit only has to show it. */
export function useTabPreload(name: keyof TabParamList): void {
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList>>();
  useEffect(() => {
    const callbackId = requestIdleCallback(() => navigation.preload(name));
    return () => cancelIdleCallback(callbackId);
  }, [name, navigation]);
}
