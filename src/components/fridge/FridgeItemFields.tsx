import React from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { FridgeItemForm } from '../../hooks/useFridgeItemForm';
import { spacing } from '../../theme';
import { FRIDGE_CATEGORIES } from '../../utils/fridgeItems';
import { Chip } from '../forms/Chip';
import { FormTextField } from '../forms/FormTextField';
import { ChipField } from './ChipField';
import { ExpiryField } from './ExpiryField';
import { FoodSuggestions } from './FoodSuggestions';
import { QuantityField } from './QuantityField';

interface FridgeItemFieldsProps {
  form: FridgeItemForm;
  isNew: boolean;
}

export function FridgeItemFields({ form, isNew }: FridgeItemFieldsProps) {
  const { t } = useTranslation();
  const { name, category, expiresOn } = form.values;

  function selectSuggestion(suggestedName: string): void {
    form.changeName(suggestedName);
    Keyboard.dismiss();
  }

  return (
    <>
      <View style={styles.name}>
        <FormTextField
          control={form.control}
          name="name"
          label={t('fridge.form.name')}
          placeholder={t('fridge.form.namePlaceholder')}
          autoFocus={name === ''}
          autoCorrect={false}
          enterKeyHint="done"
          onChangeText={form.changeName}
        />
        {isNew && <FoodSuggestions query={name} onSelect={selectSuggestion} />}
      </View>
      <QuantityField form={form} />
      <ExpiryField
        value={expiresOn}
        onChange={date => form.changeField('expiresOn', date)}
      />
      <ChipField label={t('fridge.form.category')}>
        {FRIDGE_CATEGORIES.map(option => (
          <Chip
            key={option}
            label={t(`fridge.categories.${option}`)}
            isSelected={option === category}
            onPress={() => form.changeField('category', option)}
          />
        ))}
      </ChipField>
    </>
  );
}

const styles = StyleSheet.create({ name: { gap: spacing.xs } });
