import React from 'react';
import {
  useController,
  useFieldArray,
  useFormState,
  type Control,
  type UseFormSetFocus,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { limits } from '../../services/limits';
import { spacing } from '../../theme';
import {
  createIngredientValues,
  type RecipeValues,
} from '../../utils/recipeForm';
import { Banner } from '../feedback/Banner';
import { Button } from '../forms/Button';
import { FieldError } from '../forms/FieldError';
import { FormTextField } from '../forms/FormTextField';
import { IconButton } from '../forms/IconButton';
import { layoutStyles } from '../layout/layoutStyles';
import { SectionHeader } from '../layout/SectionHeader';
import { Text } from '../ui/Text';

interface IngredientFieldsProps {
  control: Control<RecipeValues>;
  setFocus: UseFormSetFocus<RecipeValues>;
}

export function IngredientFields({ control, setFocus }: IngredientFieldsProps) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'ingredients',
  });
  const listError = useFormState({ control, name: 'ingredients' }).errors
    .ingredients;
  const getGroup = (index: number) => fields[index]?.original.group ?? '';
  const isFull = fields.length >= limits.RecipeRequest.ingredients.maxItems;

  function addIngredient(): void {
    append(createIngredientValues(getGroup(fields.length - 1)), {
      focusName: `ingredients.${fields.length}.name`,
    });
  }

  function focusNextRow(index: number): void {
    if (index < fields.length - 1) {
      setFocus(`ingredients.${index + 1}.name`);
    } else if (!isFull) {
      addIngredient();
    }
  }

  return (
    <View style={layoutStyles.stack}>
      <SectionHeader title={t('recipes.edit.ingredients')} />
      {fields.map((field, index) => (
        <View key={field.id} style={styles.ingredient}>
          {getGroup(index) !== getGroup(index - 1) && (
            <Text variant="label" color="textSecondary">
              {getGroup(index)}
            </Text>
          )}
          <IngredientRow
            control={control}
            setFocus={setFocus}
            index={index}
            originalText={field.original.originalText}
            onSubmit={() => focusNextRow(index)}
            onRemove={() => remove(index)}
          />
        </View>
      ))}
      <FieldError message={listError?.root?.message ?? listError?.message} />
      <Button
        variant="tonal"
        size="small"
        icon="plus"
        label={t('recipes.edit.addIngredient')}
        isDisabled={isFull}
        onPress={addIngredient}
      />
    </View>
  );
}

interface IngredientRowProps extends IngredientFieldsProps {
  index: number;
  originalText: string;
  /** Called for the return key of the row's last field. */
  onSubmit(): void;
  onRemove(): void;
}

function IngredientRow({
  control,
  setFocus,
  index,
  originalText,
  onSubmit,
  onRemove,
}: IngredientRowProps) {
  const { t } = useTranslation();
  const needsReview = useController({
    control,
    name: `ingredients.${index}.needsReview`,
  }).field;
  const errors = useFormState({ control, name: `ingredients.${index}` }).errors
    .ingredients?.[index];
  const position = index + 1;

  const getFieldProps = (field: 'name' | 'amount' | 'unit') => ({
    control,
    name: `ingredients.${index}.${field}` as const,
    label: `${t(`recipes.edit.${field}`)} ${position}`,
    placeholder: t(`recipes.edit.${field}`),
    isLabelHidden: true,
    isErrorHidden: true,
    isDense: true,
    maxFontSizeMultiplier: 1.2,
    autoCapitalize: 'none' as const,
    enterKeyHint: 'next' as const,
    submitBehavior: 'submit' as const,
    style: styles[field],
  });

  return (
    <>
      {/* Above the fields, where the keyboard cannot cover it. */}
      {needsReview.value && (
        <Banner
          tone="warning"
          icon="alert-outline"
          message={t('recipes.originalText', { text: originalText })}
          action={{
            label: t('recipes.edit.confirmAmount'),
            onPress: () => needsReview.onChange(false),
          }}
        />
      )}
      <View style={styles.row}>
        <FormTextField
          {...getFieldProps('name')}
          onSubmitEditing={() => setFocus(`ingredients.${index}.amount`)}
        />
        <FormTextField
          {...getFieldProps('amount')}
          keyboardType="numbers-and-punctuation"
          onSubmitEditing={() => setFocus(`ingredients.${index}.unit`)}
        />
        <FormTextField
          {...getFieldProps('unit')}
          autoCorrect={false}
          onSubmitEditing={onSubmit}
        />
        <IconButton
          icon="close"
          iconSize={20}
          color="textSecondary"
          label={t('recipes.edit.removeIngredient', { position })}
          onPress={onRemove}
        />
      </View>
      <FieldError
        message={(errors?.name ?? errors?.amount ?? errors?.unit)?.message}
      />
    </>
  );
}

const styles = StyleSheet.create({
  ingredient: { gap: 6 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginRight: -spacing.md,
  },
  name: { flex: 1 },
  amount: { width: '20%' },
  unit: { width: '23%' },
});
