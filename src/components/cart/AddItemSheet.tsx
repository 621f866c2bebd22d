import { yupResolver } from '@hookform/resolvers/yup';
import React from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { createFoodNameSchema } from '../../hooks/useFridgeItemForm';
import { Button } from '../forms/Button';
import { FormTextField } from '../forms/FormTextField';
import { FoodSuggestions } from '../fridge/FoodSuggestions';
import { layoutStyles } from '../layout/layoutStyles';
import { Sheet } from '../modals/Sheet';

interface AddItemSheetProps {
  onAdd(text: string): void;
  onClose(): void;
}

export function AddItemSheet({ onAdd, onClose }: AddItemSheetProps) {
  const { t } = useTranslation();
  const { control, handleSubmit, watch } = useForm({
    defaultValues: { name: '' },
    resolver: yupResolver(object({ name: createFoodNameSchema(t) })),
  });

  function addAndClose(text: string): void {
    onAdd(text);
    onClose();
  }
  const submitName = handleSubmit(({ name }) => addAndClose(name));

  return (
    <Sheet
      isVisible
      onClose={onClose}
      title={t('cart.addItem')}
      footer={
        <Button
          label={t('cart.addToList')}
          onPress={submitName}
          style={layoutStyles.fill}
        />
      }>
      <FormTextField
        control={control}
        name="name"
        label={t('cart.itemName')}
        placeholder={t('cart.itemPlaceholder')}
        autoFocus
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => submitName()}
      />
      <FoodSuggestions query={watch('name')} onSelect={addAndClose} />
    </Sheet>
  );
}
