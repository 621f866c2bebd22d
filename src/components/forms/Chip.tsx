import React, { type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radius, sizes, spacing } from '../../theme';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useRevealInChipRow } from './ChipRow';

interface ChipProps {
  label: string;
  onPress(): void;
  /** Given, the chip is one option of a choice; omitted, it is a button. */
  isSelected?: boolean;
  leading?: ReactNode;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  onPress,
  isSelected,
  leading,
  trailingIcon,
}: ChipProps) {
  const styles = useStyles();
  const trackLayout = useRevealInChipRow(isSelected === true);
  const color = isSelected ? 'surface' : 'textSecondary';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={label}
      onPress={() => onPress()}
      onLayout={trackLayout}
      style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {leading}
        <Text
          variant="label"
          color={color}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: 280,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceVariant,
  },
  selectedChip: { backgroundColor: colors.text },
  label: { flexShrink: 1 },
}));
