import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, radius, spacing } from '../../theme';

interface StepProgressProps {
  stepIndex: number;
  stepCount: number;
}

export function StepProgress({ stepIndex, stepCount }: StepProgressProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('cook.progress', {
        position: stepIndex + 1,
        total: stepCount,
      })}
      style={styles.track}>
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, index <= stepIndex && styles.reachedSegment]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { flexDirection: 'row', gap: 3, paddingHorizontal: spacing.gutter },
  segment: {
    flex: 1,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  reachedSegment: { backgroundColor: colors.primary },
}));
