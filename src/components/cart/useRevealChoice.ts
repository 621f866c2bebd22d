import { useRef, type ComponentRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

import { spacing } from '../../theme';

/**
 * Scrolls a list just far enough to show its selected option, once for each layout of that option: the keyboard also
 * resizes the list, and must not scroll it. Spread `scrollViewProps` on the ScrollView.
 */
export function useRevealChoice() {
  const ref = useRef<ComponentRef<typeof ScrollView>>(null);
  const viewportHeight = useRef<number>(null);
  const pendingBottom = useRef<number>(null);

  // The two layout events arrive in either order.
  function revealPendingChoice(): void {
    if (viewportHeight.current !== null && pendingBottom.current !== null) {
      const y = pendingBottom.current + spacing.sm - viewportHeight.current;
      ref.current?.scrollTo({ y: Math.max(0, y), animated: false });
      pendingBottom.current = null;
    }
  }

  return {
    scrollViewProps: {
      ref,
      onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
        viewportHeight.current = layout.height;
        revealPendingChoice();
      },
    },
    onChoiceLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
      pendingBottom.current = layout.y + layout.height;
      revealPendingChoice();
    },
  };
}
