import React, { useState } from 'react';

import { useDateFormat } from '../../hooks/useLanguage';
import { useToday } from '../../hooks/useToday';
import { createStyles, radius, sizes } from '../../theme';
import type { CalendarDate } from '../../utils/dates';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { MonthGrid } from './MonthGrid';

interface DatePickerProps {
  value: CalendarDate | null;
  onChange(date: CalendarDate): void;
  maxDate?: CalendarDate;
}

export function DatePicker({ value, onChange, maxDate }: DatePickerProps) {
  const styles = useStyles();
  const formatDate = useDateFormat();
  const today = useToday();
  const [month, setMonth] = useState(value ?? today);
  return (
    <MonthGrid
      month={month}
      onMonthChange={setMonth}
      renderDay={date => (
        <Touchable
          role="radio"
          aria-checked={date === value}
          aria-label={formatDate(date, 'monthDayWeekday')}
          disabled={maxDate !== undefined && date > maxDate}
          onPress={() => onChange(date)}
          style={[
            styles.day,
            date === today && styles.today,
            date === value && styles.selectedDay,
          ]}>
          <Text variant="label" color={date === value ? 'onPrimary' : 'text'}>
            {formatDate(date, 'day')}
          </Text>
        </Touchable>
      )}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  day: {
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
  today: { borderWidth: 1, borderColor: colors.outlineStrong },
  selectedDay: { borderWidth: 0, backgroundColor: colors.primary },
}));
