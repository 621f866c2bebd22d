import React from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRecord } from '../../hooks/useRecords';
import { limits } from '../../services/limits';
import { spacing } from '../../theme';
import type { DiaryFormValues } from '../../utils/diaryForm';
import { formatInteger } from '../../utils/quantities';
import { countCharacters } from '../../utils/text';
import { FieldError } from '../forms/FieldError';
import { FormTextField } from '../forms/FormTextField';
import { SwitchRow } from '../forms/SwitchRow';
import { StarRatingInput } from '../ui/StarRating';
import { Text } from '../ui/Text';

interface FieldProps {
  control: Control<DiaryFormValues>;
}

export function RatingField({ control }: FieldProps) {
  const { field, fieldState } = useController({ control, name: 'rating' });
  return (
    <View style={styles.rating}>
      <StarRatingInput rating={field.value} onChange={field.onChange} />
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

/** Has no `maxLength`, which counts UTF-16 units and would cut pasted text short without a message. */
export function NoteField({ control }: FieldProps) {
  const { t } = useTranslation();
  const { maxLength } = limits.DiaryEntryRequest.note;
  const characterCount = countCharacters(useWatch({ control, name: 'note' }));
  return (
    <FormTextField
      control={control}
      name="note"
      multiline
      isLabelHidden
      label={t('diary.form.note')}
      placeholder={t('diary.form.notePlaceholder')}
      footer={
        <Text
          variant="secondary"
          color={characterCount > maxLength ? 'primaryText' : 'textSecondary'}
          align="right"
          style={styles.counter}>
          {`${formatInteger(characterCount)} / ${formatInteger(maxLength)}`}
        </Text>
      }
    />
  );
}

export function VisibilityField({ control }: FieldProps) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'isPublic' });
  const recipe = useRecord('recipes', useWatch({ control, name: 'recipeId' }));
  const publicHintKey = recipe ? 'publicWithRecipeHint' : 'publicHint';
  return (
    <SwitchRow
      label={t('diary.form.share')}
      description={t(
        `diary.form.${field.value ? publicHintKey : 'privateHint'}`,
      )}
      isOn={field.value}
      onChange={field.onChange}
    />
  );
}

const styles = StyleSheet.create({
  rating: { alignItems: 'center' },
  counter: { paddingHorizontal: 14, paddingBottom: spacing.md },
});
