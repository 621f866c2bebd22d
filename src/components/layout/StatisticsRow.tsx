import React from 'react';
import { View } from 'react-native';

import { createStyles, radius, spacing } from '../../theme';
import { Text } from '../ui/Text';

interface StatisticsRowProps {
  statistics: { label: string; value: string }[];
}

export function StatisticsRow({ statistics }: StatisticsRowProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {statistics.map(({ label, value }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}, ${value}`}
          style={styles.statistic}>
          <Text variant="section" align="center">
            {value}
          </Text>
          <Text variant="secondary" color="textSecondary" align="center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceVariant,
  },
  statistic: { flex: 1, gap: 2 },
}));
