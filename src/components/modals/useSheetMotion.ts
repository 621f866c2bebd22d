import { useEffect, useRef, useState } from 'react';
import { Animated, Easing, PanResponder } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const ENTRY_OFFSET = 240;
const ENTRY_DURATION_MS = 200;
const DISMISS_DRAG_DISTANCE = 80;

/** Slides a sheet in when it mounts, and calls `onDismiss` after a downward drag. */
export function useSheetMotion(onDismiss: () => void) {
  const isMotionReduced = useReducedMotion();
  const [translateY] = useState(
    () => new Animated.Value(isMotionReduced ? 0 : ENTRY_OFFSET),
  );
  const latestOnDismiss = useRef(onDismiss);
  useEffect(() => {
    latestOnDismiss.current = onDismiss;
  });

  const [{ slideIntoPlace, dragHandlers }] = useState(() => {
    const slide = () =>
      Animated.timing(translateY, {
        toValue: 0,
        duration: ENTRY_DURATION_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: true,
      }).start();
    const responder = PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (_event, { dy }) =>
        translateY.setValue(Math.max(0, dy)),
      onPanResponderRelease(_event, { dy }) {
        slide();
        if (dy > DISMISS_DRAG_DISTANCE) {
          latestOnDismiss.current();
        }
      },
    });
    return { slideIntoPlace: slide, dragHandlers: responder.panHandlers };
  });
  useEffect(slideIntoPlace, [slideIntoPlace]);

  return { translateY, dragHandlers };
}
