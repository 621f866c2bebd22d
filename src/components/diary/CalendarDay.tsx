import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDateFormat } from '../../hooks/useLanguage';
import type { DiaryEntry } from '../../services/types';
import { createStyles, radius, spacing } from '../../theme';
import type { CalendarDate } from '../../utils/dates';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { EntryCover } from './EntryCover';

interface CalendarDayProps {
  date: CalendarDate;
  /** Newest first. */
  entries: readonly DiaryEntry[];
  isToday: boolean;
  isSelected: boolean;
  height: number;
  onPress(): void;
}

export function CalendarDay({
  date,
  entries,
  isToday,
  isSelected,
  height,
  onPress,
}: CalendarDayProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const dayLabel = formatDate(date, 'day');
  const dateLabel = formatDate(date, 'monthDayWeekday');
  // `photoChangedAt` without a key may be a photo that is still queued.
  const coverEntry =
    entries.find(entry => entry.photoKey) ??
    entries.find(entry => entry.photoChangedAt) ??
    entries[0];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={
        coverEntry
          ? `${dateLabel}, ${t('diary.cookedCount', { count: entries.length })}`
          : dateLabel
      }
      onPress={onPress}
      style={[styles.day, { height }]}>
      {coverEntry ? (
        <EntryCover
          entry={coverEntry}
          illustrationSize={26}
          style={styles.cover}>
          <Text maxFontSizeMultiplier={1} style={[styles.tag, styles.dayTag]}>
            {dayLabel}
          </Text>
          {entries.length > 1 && (
            <Text
              maxFontSizeMultiplier={1}
              style={[styles.tag, styles.countTag]}>
              {`+${entries.length - 1}`}
            </Text>
          )}
        </EntryCover>
      ) : (
        <Text
          variant="label"
          color={isToday ? 'primaryText' : 'textSecondary'}
          align="center">
          {dayLabel}
        </Text>
      )}
      {isSelected && <View style={styles.ring} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  day: { justifyContent: 'center' },
  cover: { flex: 1, paddingTop: spacing.sm, borderRadius: radius.tile },
  tag: {
    position: 'absolute',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.badge,
    overflow: 'hidden',
    fontSize: 11,
    lineHeight: 15,
    fontWeight: '700',
    backgroundColor: colors.surface,
  },
  dayTag: { top: 3, left: 3 },
  countTag: { right: 3, bottom: 3 },
  ring: {
    position: 'absolute',
    inset: -3,
    borderRadius: radius.tile + 3,
    borderWidth: 2,
    borderColor: colors.primary,
    pointerEvents: 'none',
  },
}));
