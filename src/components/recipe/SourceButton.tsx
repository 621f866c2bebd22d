import React from 'react';
import { StyleSheet } from 'react-native';

import type { Recipe } from '../../services/types';
import { sizes, spacing } from '../../theme';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { SourceIcon } from './SourceIcon';

interface SourceButtonProps {
  role: 'link' | 'button';
  platform: Recipe['platform'];
  label: string;
  /** Shows only the icons, for a header without room for the label. */
  isLabelHidden?: boolean;
  trailingIcon: IconName;
  onPress(): void;
}

/** The small control that opens what a recipe was read from. */
export function SourceButton({
  role,
  platform,
  label,
  isLabelHidden = false,
  trailingIcon,
  onPress,
}: SourceButtonProps) {
  return (
    <Touchable
      role={role}
      aria-label={label}
      hitSlop={spacing.sm}
      onPress={() => onPress()}
      style={styles.button}>
      <SourceIcon platform={platform} />
      {!isLabelHidden && <Text variant="secondary">{label}</Text>}
      <Icon name={trailingIcon} size={14} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget - 2 * spacing.sm,
  },
});
