import { isSameMonth } from 'date-fns';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDateFormat } from '../../hooks/useLanguage';
import {
  addCalendarDays,
  getWeekDates,
  parseCalendarDate,
  type CalendarDate,
} from '../../utils/dates';
import { IconButton } from '../forms/IconButton';
import { Text } from '../ui/Text';

interface WeekNavigatorProps {
  /** Any date in the displayed week. */
  week: CalendarDate;
  onChange(week: CalendarDate): void;
}

export function WeekNavigator({ week, onChange }: WeekNavigatorProps) {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const [monday = week] = getWeekDates(week);
  const sunday = addCalendarDays(monday, 6);
  const start = formatDate(monday, 'monthDay');
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label={t('plan.previousWeek')}
        onPress={() => onChange(addCalendarDays(week, -7))}
      />
      <Text variant="bodyStrong" aria-live="polite" maxFontSizeMultiplier={1.1}>
        {isSameMonth(parseCalendarDate(monday), parseCalendarDate(sunday))
          ? t('plan.weekInMonth', { start, day: formatDate(sunday, 'day') })
          : `${start} – ${formatDate(sunday, 'monthDay')}`}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t('plan.nextWeek')}
        onPress={() => onChange(addCalendarDays(week, 7))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
