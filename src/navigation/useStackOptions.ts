import type { StackNavigationOptions } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

/** `pageOptions` for a screen that is browsed; `taskOptions` for one that is completed or closed. */
export function useStackOptions(): Record<
  'pageOptions' | 'taskOptions',
  StackNavigationOptions
> {
  const isMotionReduced = useReducedMotion();
  return {
    pageOptions: {
      headerShown: false,
      // A detached screen has no layout, so a FlashList on it measures its rows as 0 high and renders all of them.
      detachPreviousScreen: false,
      cardStyle: { flex: 1 },
      animation: isMotionReduced ? 'none' : 'default',
    },
    taskOptions: {
      gestureEnabled: false,
      animation: isMotionReduced ? 'none' : 'slide_from_bottom',
    },
  };
}
