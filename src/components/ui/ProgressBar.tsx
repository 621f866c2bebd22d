import React from 'react';
import { View } from 'react-native';

import { createStyles, radius, useTheme, type ColorName } from '../../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  label: string;
  color?: ColorName;
  height?: number;
}

export function ProgressBar({
  progress,
  label,
  color = 'primary',
  height = 6,
}: ProgressBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View
        style={[
          styles.fill,
          { width: `${percent}%`, height, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
    overflow: 'hidden',
  },
  fill: { borderRadius: radius.pill },
}));
