import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AllIngredientsButton } from '../../components/cook/AllIngredientsButton';
import { CookStep } from '../../components/cook/CookStep';
import { StepProgress } from '../../components/cook/StepProgress';
import { TimerChip } from '../../components/cook/TimerChip';
import { Button } from '../../components/forms/Button';
import { ChipRow } from '../../components/forms/ChipRow';
import { StackHeader } from '../../components/layout/Header';
import { Footer, Screen } from '../../components/layout/Screen';
import { MissingRecipe } from '../../components/recipe/MissingRecipe';
import { Text } from '../../components/ui/Text';
import { useCookTimers } from '../../hooks/useCookTimers';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useRecord } from '../../hooks/useRecords';
import {
  useMainNavigation,
  type MainScreenProps,
} from '../../navigation/types';
import type { Recipe } from '../../services/types';
import { spacing } from '../../theme';
import {
  findMostUrgentTimer,
  isTimerExpired,
  type CookTimer,
} from '../../utils/cookTimers';

export function CookModeScreen({ route }: MainScreenProps<'CookMode'>) {
  const { recipeId, servings } = route.params;
  const recipe = useRecord('recipes', recipeId);
  useKeepAwake();
  return recipe ? (
    <CookMode key={recipe.id} recipe={recipe} servings={servings} />
  ) : (
    <MissingRecipe />
  );
}

function CookMode({ recipe, servings }: { recipe: Recipe; servings: number }) {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const timers = useCookTimers().filter(
    timer => !isTimerExpired(timer, Date.now()),
  );
  const recipeTimers = timers.filter(({ recipeId }) => recipeId === recipe.id);
  const [selectedIndex, setSelectedIndex] = useState(
    () => findMostUrgentTimer(recipeTimers, Date.now())?.stepIndex ?? 0,
  );

  // An edit on another device can remove steps during cooking.
  const lastIndex = recipe.steps.length - 1;
  const stepIndex = Math.min(selectedIndex, lastIndex);
  const stepTimers = recipeTimers.filter(
    timer => Math.min(timer.stepIndex, lastIndex) === stepIndex,
  );
  const otherTimers = timers.filter(timer => !stepTimers.includes(timer));

  function showStep(index: number): void {
    setSelectedIndex(index);
    AccessibilityInfo.announceForAccessibility(recipe.steps[index] ?? '');
  }

  function renderTimerChip(timer: CookTimer) {
    const isThisRecipe = timer.recipeId === recipe.id;
    const showRecipe = () =>
      navigation.setParams({
        recipeId: timer.recipeId,
        servings: timer.servings,
      });
    return (
      <TimerChip
        key={timer.id}
        timer={timer}
        name={
          isThisRecipe
            ? t('cook.step', { position: timer.stepIndex + 1 })
            : timer.recipeTitle
        }
        onPress={isThisRecipe ? () => showStep(timer.stepIndex) : showRecipe}
      />
    );
  }

  return (
    <Screen>
      <StackHeader leading="close" title={recipe.title}>
        <Text aria-hidden variant="label" color="textSecondary">
          {`${stepIndex + 1} / ${recipe.steps.length}`}
        </Text>
        <AllIngredientsButton recipe={recipe} servings={servings} />
      </StackHeader>
      <StepProgress stepIndex={stepIndex} stepCount={recipe.steps.length} />
      <CookStep
        key={stepIndex}
        recipe={recipe}
        servings={servings}
        stepIndex={stepIndex}
        timers={stepTimers}
      />
      {otherTimers.length > 0 && (
        <View style={styles.otherTimers}>
          <ChipRow>{otherTimers.map(renderTimerChip)}</ChipRow>
        </View>
      )}
      <Footer>
        <Button
          variant="secondary"
          label={t('cook.previous')}
          isDisabled={stepIndex === 0}
          onPress={() => showStep(stepIndex - 1)}
          style={styles.previousButton}
        />
        {stepIndex < lastIndex ? (
          <Button
            label={t('cook.next')}
            onPress={() => showStep(stepIndex + 1)}
            style={styles.nextButton}
          />
        ) : (
          <Button
            label={t('recipes.cookedThis')}
            onPress={() =>
              navigation.replace('DiaryEntry', { recipeId: recipe.id })
            }
            style={styles.nextButton}
          />
        )}
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  otherTimers: { paddingVertical: spacing.xs },
  previousButton: { minWidth: 104 },
  nextButton: { flex: 1, paddingHorizontal: spacing.sm },
});
