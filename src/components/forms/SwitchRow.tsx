import React from 'react';
import { View } from 'react-native';

import { createStyles, radius, shadows, sizes, spacing } from '../../theme';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface SwitchRowProps {
  label: string;
  description?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch. */
export function SwitchRow({
  label,
  description,
  isOn,
  onChange,
}: SwitchRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={label}
      accessibilityHint={description}
      onPress={() => onChange(!isOn)}
      style={styles.row}>
      <View style={styles.labels}>
        <Text variant="bodyStrong">{label}</Text>
        {description && (
          <Text variant="secondary" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <View style={[styles.thumb, isOn && styles.activeThumb]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: sizes.control,
    paddingVertical: spacing.sm,
  },
  labels: { flex: 1, gap: 2 },
  track: {
    width: 52,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: radius.pill,
    backgroundColor: isDark ? colors.textSecondary : colors.surface,
    boxShadow: shadows.segment,
  },
  activeThumb: { backgroundColor: colors.onPrimary },
}));
