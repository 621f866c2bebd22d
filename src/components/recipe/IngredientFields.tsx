import React from 'react';
import {
  useController,
  useFieldArray,
  useFormState,
  type Control,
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

export function IngredientFields({
  control,
}: {
  control: Control<RecipeValues>;
}) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'ingredients',
  });
  const listError = useFormState({ control, name: 'ingredients' }).errors
    .ingredients;
  const getGroup = (index: number) => fields[index]?.original.group ?? '';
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
            index={index}
            originalText={field.original.originalText}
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
        isDisabled={fields.length >= limits.RecipeRequest.ingredients.maxItems}
        onPress={() =>
          append(createIngredientValues(getGroup(fields.length - 1)), {
            focusName: `ingredients.${fields.length}.name`,
          })
        }
      />
    </View>
  );
}

interface IngredientRowProps {
  control: Control<RecipeValues>;
  index: number;
  originalText: string;
  onRemove(): void;
}

function IngredientRow({
  control,
  index,
  originalText,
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
    autoCapitalize: 'none' as const,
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
        <FormTextField {...getFieldProps('name')} />
        <FormTextField
          {...getFieldProps('amount')}
          keyboardType="numbers-and-punctuation"
        />
        <FormTextField {...getFieldProps('unit')} autoCorrect={false} />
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
  amount: { width: '21%' },
  unit: { width: '21%' },
});
