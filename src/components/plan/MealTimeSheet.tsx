import { add, format, set } from 'date-fns';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { dateLocales, useLanguage } from '../../hooks/useLanguage';
import { useProfile, useUpdateProfile } from '../../hooks/useProfile';
import type { Meal } from '../../services/types';
import { spacing } from '../../theme';
import { getMealTimeOfDay } from '../../utils/mealReminders';
import { Button } from '../forms/Button';
import { FieldError } from '../forms/FieldError';
import { IconButton } from '../forms/IconButton';
import { layoutStyles } from '../layout/layoutStyles';
import { Sheet } from '../modals/Sheet';
import { Text } from '../ui/Text';

const MINUTE_STEP = 5;

/** Open while it is mounted. */
export function MealTimeSheet({
  meal,
  onClose,
}: {
  meal: Meal;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const locale = dateLocales[useLanguage()];
  const getErrorMessage = useErrorMessage();
  const profile = useProfile();
  const { mutate, isPending, error } = useUpdateProfile();
  const [time, setTime] = useState(() => getMealTimeOfDay(meal, profile));

  const changeMinutes = (direction: number) =>
    setTime(
      set(time, {
        minutes: (time.getMinutes() + direction * MINUTE_STEP + 60) % 60,
      }),
    );
  const saveTime = () =>
    mutate(
      { [`${meal}Time`]: format(time, 'HH:mm:ss') },
      { onSuccess: onClose },
    );

  return (
    <Sheet
      isVisible
      title={t('plan.settings.mealTime', { meal: t(`common.meals.${meal}`) })}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          isLoading={isPending}
          onPress={saveTime}
          style={layoutStyles.fill}
        />
      }>
      <View style={styles.steppers}>
        <TimeStepper
          unit="hour"
          value={format(time, t('plan.settings.hourFormat'), { locale })}
          onChange={direction => setTime(add(time, { hours: direction }))}
        />
        <Text aria-hidden variant="display" maxFontSizeMultiplier={1.1}>
          {t('plan.settings.timeSeparator')}
        </Text>
        <TimeStepper
          unit="minute"
          value={format(time, t('plan.settings.minuteFormat'), { locale })}
          onChange={changeMinutes}
        />
      </View>
      <FieldError message={error ? getErrorMessage(error) : undefined} />
    </Sheet>
  );
}

interface TimeStepperProps {
  unit: 'hour' | 'minute';
  value: string;
  onChange(direction: 1 | -1): void;
}

function TimeStepper({ unit, value, onChange }: TimeStepperProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.stepper}>
      <IconButton
        variant="tile"
        icon="chevron-up"
        label={t(`plan.settings.later.${unit}`)}
        onPress={() => onChange(1)}
      />
      <Text variant="display" aria-live="polite" maxFontSizeMultiplier={1.1}>
        {value}
      </Text>
      <IconButton
        variant="tile"
        icon="chevron-down"
        label={t(`plan.settings.earlier.${unit}`)}
        onPress={() => onChange(-1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  steppers: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  stepper: { alignItems: 'center', gap: spacing.md },
});
