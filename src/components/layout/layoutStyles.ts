import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

/** Arrangements that recur on many screens. */
export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  stack: { gap: spacing.sm },
  gutter: { paddingHorizontal: spacing.gutter },
  /** Lets a ChipRow inside the gutter span the screen. */
  fullBleed: { marginHorizontal: -spacing.gutter },
});
