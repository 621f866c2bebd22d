import React from 'react';
import { StyleSheet } from 'react-native';

import { radius, shadows, sizes, spacing } from '../../theme';
import { Button } from './Button';

/** The bottom padding that keeps the end of a list clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = sizes.control + 2 * spacing.lg;

export function FloatingButton({
  label,
  onPress,
}: {
  label: string;
  onPress(): void;
}) {
  return (
    <Button icon="plus" label={label} onPress={onPress} style={styles.button} />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.lg,
    paddingRight: spacing.gutter,
    borderRadius: radius.pill,
    boxShadow: shadows.floating,
  },
});
