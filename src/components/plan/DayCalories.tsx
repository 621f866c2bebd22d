import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePlannedMeals } from '../../hooks/usePlan';
import { createStyles, radius, spacing } from '../../theme';
import type { CalendarDate } from '../../utils/dates';
import { filterByDates, sumKcal } from '../../utils/mealPlan';
import { formatInteger } from '../../utils/quantities';
import { layoutStyles } from '../layout/layoutStyles';
import { Text } from '../ui/Text';

export function DayCalories({ date }: { date: CalendarDate }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const dayMeals = filterByDates(usePlannedMeals(), [date]);
  const totalKcal = sumKcal(dayMeals);
  if (totalKcal === 0) {
    return null;
  }
  const isComplete = dayMeals.every(({ recipe }) => recipe.nutritionComplete);
  return (
    <View accessible style={styles.card}>
      <View style={layoutStyles.fill}>
        <Text variant="label">{t('plan.dayTotal')}</Text>
        <Text variant="secondary" color="textSecondary">
          {t('plan.dayTotalBasis', { count: dayMeals.length })}
        </Text>
      </View>
      <Text variant="section">
        {t(isComplete ? 'recipes.kcal' : 'plan.approximateKcal', {
          kcal: formatInteger(totalKcal),
        })}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
}));
