import React, { useState } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDateFormat } from '../../hooks/useLanguage';
import { useRecord } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { useMainNavigation } from '../../navigation/types';
import type { Recipe } from '../../services/types';
import { selectDatePattern } from '../../utils/dates';
import type { DiaryFormValues } from '../../utils/diaryForm';
import { Chip } from '../forms/Chip';
import { DatePicker } from '../forms/DatePicker';
import { layoutStyles } from '../layout/layoutStyles';
import { ActionSheet } from '../modals/ActionSheet';
import { Sheet } from '../modals/Sheet';
import { RecipePickerSheet } from '../plan/RecipePickerSheet';
import { Icon } from '../ui/Icon';

interface FormProps {
  form: UseFormReturn<DiaryFormValues>;
}

/** The date and the recipe of the entry form. */
export function EntryChips({ form }: FormProps) {
  return (
    <View style={layoutStyles.wrappingRow}>
      <DateChip form={form} />
      <RecipeChip form={form} />
    </View>
  );
}

function DateChip({ form }: FormProps) {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const today = useToday();
  const { field } = useController({ control: form.control, name: 'cookedOn' });
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <Chip
        label={
          field.value === today
            ? t('common.today')
            : formatDate(field.value, selectDatePattern(field.value))
        }
        leading={<Icon name="calendar-blank" size={16} color="textSecondary" />}
        trailingIcon="chevron-down"
        onPress={() => setIsPicking(true)}
      />
      <Sheet
        isVisible={isPicking}
        title={t('diary.form.dateTitle')}
        onClose={() => setIsPicking(false)}>
        <DatePicker
          value={field.value}
          maxDate={today}
          onChange={date => {
            field.onChange(date);
            setIsPicking(false);
          }}
        />
      </Sheet>
    </>
  );
}

function RecipeChip({ form }: FormProps) {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const { field } = useController({ control: form.control, name: 'recipeId' });
  const recipe = useRecord('recipes', field.value);
  const [isOpen, setIsOpen] = useState(false);

  function linkRecipe({ id, title }: Recipe): void {
    field.onChange(id);
    if (form.getValues('dishName').trim() === '') {
      form.setValue('dishName', title, {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  }

  return (
    <>
      <Chip
        label={recipe?.title ?? t('diary.form.linkRecipe')}
        leading={
          <Icon name="book-open-outline" size={16} color="textSecondary" />
        }
        trailingIcon={recipe ? 'chevron-down' : 'plus'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && !recipe && (
        <RecipePickerSheet
          title={t('diary.form.linkRecipe')}
          onSelect={linkRecipe}
          onClose={() => setIsOpen(false)}
        />
      )}
      {recipe && (
        <ActionSheet
          isVisible={isOpen}
          title={recipe.title}
          onClose={() => setIsOpen(false)}
          actions={[
            {
              icon: 'book-open-outline',
              label: t('diary.openRecipe'),
              onPress: () =>
                navigation.push('RecipeDetail', { recipeId: recipe.id }),
            },
            {
              icon: 'link-off',
              label: t('diary.form.unlinkRecipe'),
              onPress: () => field.onChange(null),
            },
          ]}
        />
      )}
    </>
  );
}
