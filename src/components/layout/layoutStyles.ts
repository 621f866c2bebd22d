import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

/** Arrangements that recur on many screens. */
export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  /** Buttons that share a row in proportion to their labels, so that the longer label does not wrap. */
  sharedButton: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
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
