import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  usePlanActions,
  usePlannedMeals,
  useSlotLabel,
} from '../../hooks/usePlan';
import { useToday } from '../../hooks/useToday';
import { useMainNavigation } from '../../navigation/types';
import { createStyles, spacing } from '../../theme';
import { findPlannedMeal, type SlotPosition } from '../../utils/mealPlan';
import { Button } from '../forms/Button';
import { layoutStyles } from '../layout/layoutStyles';
import { ListRow } from '../layout/ListRow';
import { Sheet } from '../modals/Sheet';
import { DayCalories } from './DayCalories';
import { RecipePickerSheet } from './RecipePickerSheet';
import { RecipeRow } from './RecipeRow';
import { ReminderSwitch } from './ReminderSwitch';
import { SlotPickerSheet } from './SlotPickerSheet';

interface SlotSheetProps {
  position: SlotPosition;
  onClose(): void;
}

/** Open while it is mounted: the recipe picker for an empty slot, and the menu for a filled one. */
export function SlotSheet({ position, onClose }: SlotSheetProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const today = useToday();
  const title = useSlotLabel()(position);
  const planned = findPlannedMeal(usePlannedMeals(), position);
  const { fillSlot, assignRecipe, moveMeal, clearSlot } = usePlanActions();
  const [mode, setMode] = useState<'menu' | 'replace' | 'move'>('menu');

  if (!planned || mode === 'replace') {
    const selectRecipe = planned ? assignRecipe : fillSlot;
    return (
      <RecipePickerSheet
        title={title}
        onSelect={recipe => selectRecipe(position, recipe)}
        onClose={onClose}
      />
    );
  }
  if (mode === 'move') {
    return (
      <SlotPickerSheet
        title={t('plan.move')}
        hint={t('plan.moveHint')}
        origin={position}
        onSelect={destination => moveMeal(planned, destination)}
        onClose={onClose}
      />
    );
  }

  const closeBefore = (action: () => void) => () => {
    onClose();
    action();
  };
  const openRecipe = closeBefore(() =>
    navigation.navigate('RecipeDetail', { recipeId: planned.recipe.id }),
  );
  const startCooking = closeBefore(() =>
    navigation.navigate('CookMode', {
      recipeId: planned.recipe.id,
      servings: planned.recipe.servings,
    }),
  );
  const logMeal = closeBefore(() =>
    navigation.navigate('DiaryEntry', {
      recipeId: planned.recipe.id,
      cookedOn: planned.date,
    }),
  );
  return (
    <Sheet
      isVisible
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="secondary"
            label={t('plan.openRecipe')}
            onPress={openRecipe}
            style={layoutStyles.sharedButton}
          />
          <Button
            icon="play"
            label={t('recipes.startCooking')}
            onPress={startCooking}
            style={layoutStyles.sharedButton}
          />
        </>
      }>
      <RecipeRow recipe={planned.recipe} onPress={openRecipe} />
      <DayCalories date={planned.date} />
      {planned.date >= today && (
        <ReminderSwitch
          planned={planned}
          onOpenSettings={closeBefore(() =>
            navigation.navigate('NotificationSettings'),
          )}
        />
      )}
      <View style={styles.actions}>
        {planned.date <= today && (
          <ListRow
            icon="book-edit-outline"
            label={t('recipes.cookedThis')}
            onPress={logMeal}
            style={styles.action}
          />
        )}
        <ListRow
          icon="swap-horizontal"
          label={t('plan.replace')}
          onPress={() => setMode('replace')}
          style={styles.action}
        />
        <ListRow
          icon="calendar-arrow-right"
          label={t('plan.move')}
          onPress={() => setMode('move')}
          style={styles.action}
        />
        <ListRow
          isDestructive
          icon="trash-can-outline"
          label={t('plan.clear')}
          trailing={null}
          onPress={closeBefore(() => clearSlot(planned))}
          style={styles.action}
        />
      </View>
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  actions: {
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.outline,
  },
  action: { paddingHorizontal: 0 },
}));
