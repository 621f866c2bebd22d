import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { useDateFormat } from '../../hooks/useLanguage';
import { useToday } from '../../hooks/useToday';
import { addCalendarDays, type CalendarDate } from '../../utils/dates';
import { Button } from '../forms/Button';
import { Chip } from '../forms/Chip';
import { DatePicker } from '../forms/DatePicker';
import { Sheet } from '../modals/Sheet';
import { ChipField } from './ChipField';

const PRESETS = [
  { name: 'none', dayCount: null },
  { name: 'threeDays', dayCount: 3 },
  { name: 'week', dayCount: 7 },
  { name: 'twoWeeks', dayCount: 14 },
  { name: 'month', dayCount: 30 },
] as const;

interface ExpiryFieldProps {
  value: CalendarDate | null;
  onChange(date: CalendarDate | null): void;
}

export function ExpiryField({ value, onChange }: ExpiryFieldProps) {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const dateButton = (
    <Button
      variant="text"
      size="small"
      icon="calendar-blank-outline"
      label={value ? formatDate(value, 'fullDate') : t('fridge.form.pickDate')}
      onPress={() => {
        Keyboard.dismiss();
        setIsPickerOpen(true);
      }}
      style={styles.dateButton}
    />
  );
  return (
    <>
      <ChipField label={t('fridge.form.expiry')} trailing={dateButton}>
        {PRESETS.map(({ name, dayCount }) => {
          const date =
            dayCount === null ? null : addCalendarDays(today, dayCount);
          return (
            <Chip
              key={name}
              label={t(`fridge.form.presets.${name}`)}
              isSelected={date === value}
              onPress={() => onChange(date)}
            />
          );
        })}
      </ChipField>
      <Sheet
        isVisible={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('fridge.form.expiry')}>
        <DatePicker
          value={value}
          onChange={date => {
            onChange(date);
            setIsPickerOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ dateButton: { paddingHorizontal: 0 } });
