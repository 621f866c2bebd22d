import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDateFormat } from '../../hooks/useLanguage';
import { createStyles, radius, spacing } from '../../theme';
import { getAverageRating, type EntryGroup } from '../../utils/diary';
import { Text } from '../ui/Text';

export function HistorySummary({ entries }: { entries: EntryGroup }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const figures = [
    [t('diary.history.count'), String(entries.length)],
    [t('diary.history.averageRating'), getAverageRating(entries).toFixed(1)],
    [
      t('diary.history.lastCooked'),
      formatDate(entries[0].cookedOn, 'monthDay'),
    ],
  ];
  return (
    <View style={styles.summary}>
      {figures.map(([label, value]) => (
        <View
          key={label}
          accessible
          aria-label={`${label}, ${value}`}
          style={styles.figure}>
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
  summary: {
    flexDirection: 'row',
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceVariant,
  },
  figure: { flex: 1, gap: 2 },
}));
