import React, { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { useLexicon } from '../../hooks/useLexicon';
import type { Recipe } from '../../services/types';
import { spacing } from '../../theme';
import type { CookTimer, TimerPreset } from '../../utils/cookTimers';
import { splitStepByDurations } from '../../utils/stepDurations';
import { findStepIngredients } from '../../utils/stepIngredients';
import { ScrollBody } from '../layout/Screen';
import { useWindowClass } from '../layout/useWindowClass';
import { ExactAlarmBanner } from '../plan/ExactAlarmBanner';
import { NotificationPermissionBanner } from '../plan/NotificationPermissionBanner';
import { IngredientList } from '../recipe/IngredientList';
import { Text } from '../ui/Text';
import { TimerCard } from './TimerCard';

/** A longer list, or any list on a short window, would push the timers out of view. */
const MAX_INGREDIENTS_ABOVE_TIMERS = 4;

interface CookStepProps {
  recipe: Recipe;
  servings: number;
  stepIndex: number;
  /** The started timers of this step. */
  timers: readonly CookTimer[];
}

export function CookStep({
  recipe,
  servings,
  stepIndex,
  timers,
}: CookStepProps) {
  const lexicon = useLexicon();
  const { isShort } = useWindowClass();
  const step = recipe.steps[stepIndex] ?? '';
  const segments = splitStepByDurations(step);
  const ingredients = useMemo(
    () => findStepIngredients(step, recipe.ingredients, lexicon),
    [lexicon, recipe.ingredients, step],
  );
  const presets = segments.flatMap(
    ({ text, durationSeconds }, segmentIndex): TimerPreset[] =>
      durationSeconds
        ? [
            {
              id: [recipe.id, stepIndex, segmentIndex, text].join('/'),
              recipeId: recipe.id,
              recipeTitle: recipe.title,
              servings,
              stepIndex,
              durationText: text,
              durationMs: durationSeconds * 1000,
            },
          ]
        : [],
  );
  // A started timer outlives an edit that removes its duration from the step.
  const detachedTimers = timers.filter(
    timer => !presets.some(({ id }) => id === timer.id),
  );

  const areTimersFirst =
    isShort || ingredients.length > MAX_INGREDIENTS_ABOVE_TIMERS;
  const ingredientList = ingredients.length > 0 && (
    <IngredientList
      ingredients={ingredients}
      scaleFactor={servings / recipe.servings}
    />
  );

  return (
    <ScrollBody
      contentContainerStyle={{
        paddingTop: isShort ? spacing.gutter : spacing.xxl,
      }}>
      <Text variant="display" style={styles.step}>
        {segments.map(({ text, durationSeconds }, index) =>
          durationSeconds ? (
            <Text
              key={index}
              variant="display"
              color="primaryText"
              style={styles.step}>
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </Text>
      {!areTimersFirst && ingredientList}
      {[...presets, ...detachedTimers].map(preset => (
        <TimerCard
          key={preset.id}
          preset={preset}
          clock={timers.find(({ id }) => id === preset.id)?.clock}
        />
      ))}
      {timers.length > 0 && (
        <>
          <NotificationPermissionBanner subject="timer" />
          <ExactAlarmBanner />
        </>
      )}
      {areTimersFirst && ingredientList}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  step: { fontSize: 26, lineHeight: 39, fontWeight: '600' },
});
