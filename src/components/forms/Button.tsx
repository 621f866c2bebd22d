import React from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { radius, sizes, spacing, useTheme, type ColorName } from '../../theme';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const COLORS_BY_VARIANT = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surfaceVariant', foreground: 'text' },
  tonal: { background: 'primaryContainer', foreground: 'primaryText' },
  /** For use on a tinted card. */
  surface: { background: 'surface', foreground: 'text' },
  text: { background: null, foreground: 'primaryText' },
} satisfies Record<
  string,
  { background: ColorName | null; foreground: ColorName }
>;

/** Replaces the dimming, because the label may say why the action is unavailable. */
const DISABLED_PRIMARY_COLORS = {
  background: 'surfaceVariant',
  foreground: 'textSecondary',
} as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof COLORS_BY_VARIANT;
  size?: 'regular' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const isDisabledPrimary = isDisabled && variant === 'primary';
  const { background, foreground } = isDisabledPrimary
    ? DISABLED_PRIMARY_COLORS
    : COLORS_BY_VARIANT[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={isLoading ? undefined : () => onPress()}
      style={[
        styles.button,
        styles[size],
        background && { backgroundColor: colors[background] },
        isDisabledPrimary && styles.opaque,
        style,
      ]}>
      {isLoading ? (
        <ActivityIndicator size={18} color={colors[foreground]} />
      ) : (
        icon && (
          <Icon
            name={icon}
            size={size === 'small' ? 18 : 20}
            color={foreground}
          />
        )
      )}
      <Text
        variant={size === 'small' ? 'label' : 'bodyStrong'}
        color={foreground}
        align="center"
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: spacing.xs,
  },
  regular: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
  },
  small: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.tile,
  },
  opaque: { opacity: 1 },
  label: { flexShrink: 1 },
});
