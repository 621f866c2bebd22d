import React, {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  type ComponentRef,
  type PropsWithChildren,
} from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  type LayoutChangeEvent,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { spacing } from '../../theme';

const CenterChipContext = createContext<((chipCenterX: number) => void) | null>(
  null,
);

/** A horizontally scrolling row that spans the screen, with the gutter inside it. It keeps its selected chip in view. */
export function ChipRow({ children }: PropsWithChildren) {
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const centerChip = useCallback(
    (chipCenterX: number) =>
      scrollView.current?.scrollTo({
        x: Math.max(0, chipCenterX - width / 2),
        animated: !isMotionReduced,
      }),
    [isMotionReduced, width],
  );
  return (
    <ScrollView
      ref={scrollView}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}>
      <CenterChipContext value={centerChip}>{children}</CenterChipContext>
    </ScrollView>
  );
}

/** Scrolls the enclosing ChipRow, if there is one, to a chip when it is selected. Returns the chip's `onLayout`. */
export function useRevealInChipRow(isSelected: boolean) {
  const centerChip = useContext(CenterChipContext);
  // A ref, so that measuring a chip does not render it again.
  const centerX = useRef<number>(undefined);
  const revealIfSelected = useCallback(() => {
    if (isSelected && centerX.current !== undefined) {
      centerChip?.(centerX.current);
    }
  }, [centerChip, isSelected]);
  useEffect(revealIfSelected, [revealIfSelected]);
  return ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    centerX.current = layout.x + layout.width / 2;
    revealIfSelected();
  };
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
