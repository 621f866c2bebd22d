import { addMonths } from 'date-fns';
import React, { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDateFormat } from '../../hooks/useLanguage';
import { spacing } from '../../theme';
import {
  getMonthWeeks,
  getWeekDates,
  parseCalendarDate,
  toCalendarDate,
  type CalendarDate,
} from '../../utils/dates';
import { Text } from '../ui/Text';
import { IconButton } from './IconButton';

interface MonthGridProps {
  /** Any date in the displayed month. */
  month: CalendarDate;
  onMonthChange(month: CalendarDate): void;
  caption?: string;
  renderDay(date: CalendarDate): ReactNode;
}

export function MonthGrid({
  month,
  onMonthChange,
  caption,
  renderDay,
}: MonthGridProps) {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const changeMonth = (monthCount: number) =>
    onMonthChange(
      toCalendarDate(addMonths(parseCalendarDate(month), monthCount)),
    );
  return (
    <View style={styles.grid}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="heading">
            {formatDate(month, 'yearMonth')}
          </Text>
          {caption && (
            <Text variant="secondary" color="textSecondary">
              {caption}
            </Text>
          )}
        </View>
        <IconButton
          icon="chevron-left"
          label={t('common.previousMonth')}
          onPress={() => changeMonth(-1)}
        />
        <IconButton
          icon="chevron-right"
          label={t('common.nextMonth')}
          onPress={() => changeMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.week}>
        {getWeekDates(month).map(date => (
          <Text
            key={date}
            variant="secondary"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.1}
            style={styles.cell}>
            {formatDate(date, 'weekday')}
          </Text>
        ))}
      </View>
      {getMonthWeeks(month).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, dayIndex) => (
            <View key={date ?? dayIndex} style={styles.cell}>
              {date && renderDay(date)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.sm,
  },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  week: { flexDirection: 'row', gap: spacing.xs },
  cell: { flex: 1 },
});
