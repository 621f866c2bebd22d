import React, { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useDateFormat } from '../../hooks/useLanguage';
import { useToday } from '../../hooks/useToday';
import { createStyles, radius, spacing } from '../../theme';
import { getWeekDates, type CalendarDate } from '../../utils/dates';
import { MEALS, type SlotPosition } from '../../utils/mealPlan';
import { Text } from '../ui/Text';

/** At a font scale of 1. */
const MIN_CELL_HEIGHT = 52;
const DAY_COLUMN_WIDTH = 38;
const CELL_GAP = 6;

interface WeekGridProps {
  /** Any date in the displayed week. */
  week: CalendarDate;
  renderSlot(position: SlotPosition): ReactNode;
}

/** Monday to Sunday by meal. The rows grow to fill the available height. */
export function WeekGrid({ week, renderSlot }: WeekGridProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const today = useToday();
  const minHeight = MIN_CELL_HEIGHT * useWindowDimensions().fontScale;
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.mealNames}>
        {MEALS.map(meal => (
          <Text
            key={meal}
            variant="secondary"
            color="textSecondary"
            align="center"
            numberOfLines={1}
            style={styles.column}>
            {t(`common.meals.${meal}`)}
          </Text>
        ))}
      </View>
      {getWeekDates(week).map(date => (
        <View key={date} style={[styles.row, { minHeight }]}>
          <DayLabel date={date} isToday={date === today} />
          {MEALS.map(meal => (
            <View key={meal} style={styles.column}>
              {renderSlot({ date, meal })}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

function DayLabel({ date, isToday }: { date: CalendarDate; isToday: boolean }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const dateLabel = formatDate(date, 'monthDayWeekday');
  return (
    <View
      accessible
      role="heading"
      aria-label={isToday ? `${t('common.today')}, ${dateLabel}` : dateLabel}
      style={[styles.day, isToday && styles.today]}>
      <Text
        variant="badge"
        color={isToday ? 'onPrimary' : 'textSecondary'}
        maxFontSizeMultiplier={1.2}>
        {formatDate(date, 'weekday')}
      </Text>
      <Text variant="bodyStrong" color={isToday ? 'onPrimary' : 'text'}>
        {formatDate(date, 'day')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexGrow: 1, gap: CELL_GAP },
  mealNames: {
    flexDirection: 'row',
    gap: CELL_GAP,
    paddingLeft: DAY_COLUMN_WIDTH + CELL_GAP,
    paddingBottom: spacing.xs,
  },
  row: {
    flex: 1,
    flexDirection: 'row',
    gap: CELL_GAP,
  },
  column: { flex: 1 },
  day: {
    width: DAY_COLUMN_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  today: { backgroundColor: colors.primary },
}));
