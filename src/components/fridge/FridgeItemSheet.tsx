import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFridgeActions } from '../../hooks/useFridgeActions';
import { useFridgeItemForm } from '../../hooks/useFridgeItemForm';
import { useMainNavigation } from '../../navigation/types';
import type { FridgeItem } from '../../services/types';
import { createRecordId } from '../../sync/recordIds';
import { Button } from '../forms/Button';
import { FieldError } from '../forms/FieldError';
import { IconButton } from '../forms/IconButton';
import { layoutStyles } from '../layout/layoutStyles';
import { ConfirmDialog } from '../modals/ConfirmDialog';
import { Sheet } from '../modals/Sheet';
import { Badge } from '../ui/Badge';
import { FridgeItemFields } from './FridgeItemFields';

export interface FridgeItemSheetProps {
  /** Undefined to add an item. */
  item?: FridgeItem;
  initialName?: string;
  onClose(): void;
}

export function FridgeItemSheet({
  item,
  initialName = '',
  onClose,
}: FridgeItemSheetProps) {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const { saveItem, deleteItem } = useFridgeActions();
  const form = useFridgeItemForm(item, initialName);
  // The id outlasts a failed save and a double tap, so neither creates a second item.
  const [id, setId] = useState(() => item?.id ?? createRecordId());
  const [addedCount, setAddedCount] = useState(0);
  const [error, setError] = useState<string>();
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);

  function saveThen(onSaved: () => void): Promise<void> {
    return form.submitForm(async fields => {
      const isUnchanged = item !== undefined && !form.isDirty;
      const isSaved = isUnchanged || (await saveItem({ id, ...fields }));
      setError(isSaved ? undefined : t('errors.storage'));
      if (isSaved) {
        onSaved();
      }
    });
  }

  function startNextItem(): void {
    form.startNextItem();
    setId(createRecordId());
    setAddedCount(addedCount + 1);
  }

  function showRecipes(): void {
    onClose();
    navigation.navigate('MyRecipes', { fridgeItemIds: [id] });
  }

  const mainAction =
    addedCount > 0 && form.values.name === ''
      ? { label: t('common.done'), onPress: onClose }
      : {
          label: t(item ? 'common.save' : 'fridge.form.add'),
          onPress: () => saveThen(onClose),
        };

  const titleTrailing = item ? (
    <IconButton
      icon="trash-can-outline"
      color="primaryText"
      label={t('common.delete')}
      onPress={() => {
        onClose();
        void deleteItem(item);
      }}
    />
  ) : (
    addedCount > 0 && (
      <Badge
        tone="success"
        icon="check"
        label={t('fridge.form.addedCount', { count: addedCount })}
      />
    )
  );

  return (
    <Sheet
      isVisible
      onClose={form.isDirty ? () => setIsConfirmingClose(true) : onClose}
      title={t(item ? 'fridge.form.editTitle' : 'fridge.addItem')}
      titleTrailing={titleTrailing}
      footer={
        <>
          <Button
            variant="secondary"
            label={t(item ? 'fridge.useInRecipe' : 'fridge.form.addAnother')}
            onPress={() => saveThen(item ? showRecipes : startNextItem)}
          />
          <Button {...mainAction} style={layoutStyles.fill} />
        </>
      }>
      <FieldError message={error} />
      <FridgeItemFields key={id} form={form} isNew={!item} />
      <ConfirmDialog
        isVisible={isConfirmingClose}
        title={t('common.discardTitle')}
        message={t('common.discardMessage')}
        confirmLabel={t('common.discard')}
        cancelLabel={t('common.keepEditing')}
        onConfirm={onClose}
        onCancel={() => setIsConfirmingClose(false)}
      />
    </Sheet>
  );
}
