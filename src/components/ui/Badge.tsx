import React from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export type Tone = 'neutral' | 'primary' | 'success' | 'warning';

export const toneColors: Record<
  Tone,
  { background: ColorName; foreground: ColorName }
> = {
  neutral: { background: 'surfaceVariant', foreground: 'textSecondary' },
  primary: { background: 'primaryContainer', foreground: 'primaryText' },
  success: { background: 'successContainer', foreground: 'successText' },
  warning: { background: 'warningContainer', foreground: 'warningText' },
};

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { colors } = useTheme();
  const { background, foreground } = toneColors[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text
        variant="badge"
        color={foreground}
        numberOfLines={1}
        style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.badge,
  },
  label: { flexShrink: 1 },
});
