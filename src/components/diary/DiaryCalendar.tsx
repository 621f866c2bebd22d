import React, { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDateFormat } from '../../hooks/useLanguage';
import { useToday } from '../../hooks/useToday';
import type { DiaryEntry } from '../../services/types';
import { sizes, spacing } from '../../theme';
import type { CalendarDate } from '../../utils/dates';
import { getMonthStart, groupEntries } from '../../utils/diary';
import { FLOATING_BUTTON_CLEARANCE } from '../forms/FloatingButton';
import { MonthGrid } from '../forms/MonthGrid';
import { Card } from '../layout/Card';
import { CardList } from '../layout/CardList';
import { layoutStyles } from '../layout/layoutStyles';
import { SectionHeader } from '../layout/SectionHeader';
import { useWindowClass } from '../layout/useWindowClass';
import { Illustration } from '../ui/Illustration';
import { Text } from '../ui/Text';
import { CalendarDay } from './CalendarDay';
import { DiaryEntryCard } from './DiaryEntryCard';

interface DiaryCalendarProps {
  /** Newest first. */
  entries: readonly DiaryEntry[];
  selectedDate: CalendarDate;
  onSelectDate(date: CalendarDate): void;
}

/** The month of `selectedDate`, above the entries of that day. */
export function DiaryCalendar({
  entries,
  selectedDate,
  onSelectDate,
}: DiaryCalendarProps) {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const { isShort } = useWindowClass();
  const today = useToday();
  const { entriesByDate, entriesByMonth } = useMemo(
    () => ({
      entriesByDate: groupEntries(entries, entry => entry.cookedOn),
      entriesByMonth: groupEntries(entries, entry =>
        getMonthStart(entry.cookedOn),
      ),
    }),
    [entries],
  );
  const monthCount = entriesByMonth.get(getMonthStart(selectedDate))?.length;

  function selectMonth(date: CalendarDate): void {
    const month = getMonthStart(date);
    const lastCookedOn = entriesByMonth.get(month)?.[0]?.cookedOn;
    onSelectDate(
      month === getMonthStart(today) ? today : (lastCookedOn ?? month),
    );
  }

  const header = (
    <View style={layoutStyles.stack}>
      <MonthGrid
        month={selectedDate}
        onMonthChange={selectMonth}
        caption={
          monthCount ? t('diary.cookedCount', { count: monthCount }) : undefined
        }
        renderDay={date => (
          <CalendarDay
            date={date}
            entries={entriesByDate.get(date) ?? []}
            isToday={date === today}
            isSelected={date === selectedDate}
            height={isShort ? sizes.touchTarget : sizes.control}
            onPress={() => onSelectDate(date)}
          />
        )}
      />
      <SectionHeader
        title={formatDate(selectedDate, 'monthDayWeekday')}
        action={
          selectedDate === today
            ? undefined
            : {
                label: t('diary.goToToday'),
                onPress: () => onSelectDate(today),
              }
        }
      />
    </View>
  );

  return (
    <CardList
      items={entriesByDate.get(selectedDate) ?? []}
      renderCard={entry => <DiaryEntryCard entry={entry} isDateHidden />}
      header={header}
      emptyState={<EmptyDay isFirstEntry={entries.length === 0} />}
      paddingBottom={FLOATING_BUTTON_CLEARANCE}
    />
  );
}

/** Short enough to be seen whole under the calendar. */
function EmptyDay({ isFirstEntry }: { isFirstEntry: boolean }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.emptyDay}>
      <Illustration name={isFirstEntry ? 'notebook' : 'plate'} size={48} />
      <Text color="textSecondary" style={layoutStyles.fill}>
        {t(isFirstEntry ? 'diary.empty.calendar' : 'diary.empty.day')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  emptyDay: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
});
