import { yupResolver } from '@hookform/resolvers/yup';
import React, { useEffect, type ReactNode } from 'react';
import { Controller, useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';

import { useLeaveConfirmation } from '../../hooks/useLeaveConfirmation';
import { useToast } from '../../hooks/useToast';
import { limits } from '../../services/limits';
import { sizes, spacing } from '../../theme';
import {
  createRecipeSchema,
  toRecipeContent,
  toRecipeValues,
  type RecipeContent,
  type RecipeValues,
} from '../../utils/recipeForm';
import { Button } from '../forms/Button';
import { FieldError } from '../forms/FieldError';
import { FormTextField } from '../forms/FormTextField';
import { layoutStyles } from '../layout/layoutStyles';
import { Footer } from '../layout/Screen';
import { SectionHeader } from '../layout/SectionHeader';
import { ConfirmDialog } from '../modals/ConfirmDialog';
import { Text } from '../ui/Text';
import { IngredientFields } from './IngredientFields';
import { ServingsStepper } from './ServingsStepper';
import { StepField } from './StepField';

interface RecipeFormProps {
  initialContent: RecipeContent;
  shouldFocusReview?: boolean;
  /** Shown above the fields. */
  notice?: ReactNode;
  /** Resolves to whether the content was saved. */
  onSave(content: RecipeContent): Promise<boolean>;
  onSaved(): void;
}

export function RecipeForm({
  initialContent,
  shouldFocusReview = false,
  notice,
  onSave,
  onSaved,
}: RecipeFormProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { control, formState, handleSubmit, setFocus } = useForm<RecipeValues>({
    defaultValues: toRecipeValues(initialContent),
    resolver: yupResolver(createRecipeSchema(t)),
  });
  const steps = useFieldArray({ control, name: 'steps' });
  const { allowLeaving, dialogProps } = useLeaveConfirmation(formState.isDirty);
  const stepsError = formState.errors.steps;
  const reviewIndex = initialContent.ingredients.findIndex(
    ({ needsReview }) => needsReview,
  );

  useEffect(() => {
    if (shouldFocusReview && reviewIndex >= 0) {
      setFocus(`ingredients.${reviewIndex}.amount`);
    }
  }, [reviewIndex, setFocus, shouldFocusReview]);

  const saveRecipe = handleSubmit(
    async values => {
      if (await onSave(toRecipeContent(values))) {
        allowLeaving();
        onSaved();
      }
    },
    () => showToast({ message: t('recipes.edit.fixErrors') }),
  );

  function moveStep(from: number, to: number): void {
    if (to >= 0 && to < steps.fields.length) {
      steps.move(from, to);
    }
  }

  return (
    <>
      <ReorderableList
        data={steps.fields}
        keyExtractor={step => step.id}
        initialNumToRender={limits.RecipeRequest.steps.maxItems}
        keyboardShouldPersistTaps="handled"
        onReorder={({ from, to }) => moveStep(from, to)}
        renderItem={({ index }) => (
          <StepField
            control={control}
            index={index}
            onMove={offset => moveStep(index, index + offset)}
            onRemove={() => steps.remove(index)}
          />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            {notice}
            <FormTextField
              control={control}
              name="title"
              multiline
              height={sizes.control - 2}
              submitBehavior="blurAndSubmit"
              enterKeyHint="done"
              label={t('recipes.edit.title')}
              placeholder={t('recipes.edit.titlePlaceholder')}
            />
            <View style={layoutStyles.row}>
              <Text variant="bodyStrong" style={layoutStyles.fill}>
                {t('recipes.edit.servings')}
              </Text>
              <Controller
                control={control}
                name="servings"
                render={({ field }) => (
                  <ServingsStepper
                    servings={field.value}
                    onChange={field.onChange}
                  />
                )}
              />
            </View>
            <IngredientFields control={control} setFocus={setFocus} />
            <SectionHeader title={t('recipes.edit.steps')} />
          </View>
        }
        ListFooterComponent={
          <View style={styles.footer}>
            <FieldError
              message={stepsError?.root?.message ?? stepsError?.message}
            />
            <Button
              variant="tonal"
              size="small"
              icon="plus"
              label={t('recipes.edit.addStep')}
              isDisabled={
                steps.fields.length >= limits.RecipeRequest.steps.maxItems
              }
              onPress={() => steps.append({ text: '' })}
            />
          </View>
        }
      />
      <Footer>
        <Button
          label={t('common.save')}
          isLoading={formState.isSubmitting}
          onPress={saveRecipe}
          style={layoutStyles.fill}
        />
      </Footer>
      <ConfirmDialog {...dialogProps} />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xl,
  },
});
