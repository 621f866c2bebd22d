import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PullPlaceholder } from '../../components/feedback/PullPlaceholder';
import { SyncBanner } from '../../components/feedback/SyncBanner';
import { Button } from '../../components/forms/Button';
import { TabHeader } from '../../components/layout/Header';
import { layoutStyles } from '../../components/layout/layoutStyles';
import { Screen } from '../../components/layout/Screen';
import { EmptyWeekNotice } from '../../components/plan/EmptyWeekNotice';
import { SlotCell, SlotCellSkeleton } from '../../components/plan/SlotCell';
import { SlotSheet } from '../../components/plan/SlotSheet';
import { WeekGrid } from '../../components/plan/WeekGrid';
import { WeekNavigator } from '../../components/plan/WeekNavigator';
import { usePlannedMeals } from '../../hooks/usePlan';
import { usePullState } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { useMainNavigation } from '../../navigation/types';
import { spacing } from '../../theme';
import { getWeekDates, type CalendarDate } from '../../utils/dates';
import {
  filterByDates,
  findPlannedMeal,
  type SlotPosition,
} from '../../utils/mealPlan';

export function PlanScreen() {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const today = useToday();
  const slotPull = usePullState('plan-slots');
  const recipePull = usePullState('recipes');
  const [selectedWeek, setSelectedWeek] = useState<CalendarDate | null>(null);
  const [openSlot, setOpenSlot] = useState<SlotPosition | null>(null);

  const isLoading = slotPull.isFirstPull || recipePull.isFirstPull;
  const week = selectedWeek ?? today;
  const weekDates = getWeekDates(week);
  const weekMeals = filterByDates(usePlannedMeals(), weekDates);
  const isCurrentWeek = weekDates.includes(today);

  const shopWeek = () =>
    navigation.navigate('CartBuilder', {
      recipes: weekMeals.map(({ recipe }) => ({
        recipeId: recipe.id,
        servings: recipe.servings,
      })),
    });

  const renderSlot = (position: SlotPosition) => (
    <SlotCell
      position={position}
      planned={findPlannedMeal(weekMeals, position)}
      onPress={() => setOpenSlot(position)}
    />
  );

  const grid = (
    <WeekGrid
      week={week}
      renderSlot={isLoading ? () => <SlotCellSkeleton /> : renderSlot}
    />
  );

  return (
    <Screen>
      <TabHeader title={t('common.tabs.Plan')}>
        <WeekNavigator week={week} onChange={setSelectedWeek} />
      </TabHeader>
      <SyncBanner entity="plan-slots" />
      <ScrollView aria-busy={isLoading} contentContainerStyle={styles.body}>
        <PullPlaceholder entity="plan-slots" skeleton={grid}>
          {grid}
        </PullPlaceholder>
      </ScrollView>
      {!slotPull.hasFirstPullFailed && (
        <View style={styles.footer}>
          {weekMeals.length === 0 && !isLoading ? (
            <EmptyWeekNotice />
          ) : (
            <Button
              icon="cart-outline"
              label={t(isCurrentWeek ? 'plan.shopWeek' : 'plan.shopOtherWeek')}
              isDisabled={isLoading}
              onPress={shopWeek}
              style={layoutStyles.fill}
            />
          )}
          {!isCurrentWeek && (
            <Button
              variant="secondary"
              label={t('common.today')}
              onPress={() => setSelectedWeek(null)}
            />
          )}
        </View>
      )}
      {openSlot && (
        <SlotSheet position={openSlot} onClose={() => setOpenSlot(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, paddingHorizontal: spacing.gutter },
  footer: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
});
