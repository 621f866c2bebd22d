import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EntryChips } from '../../components/diary/EntryChips';
import { PhotoField } from '../../components/diary/PhotoField';
import {
  NoteField,
  RatingField,
  VisibilityField,
} from '../../components/diary/ReviewFields';
import { UsedUpField } from '../../components/diary/UsedUpField';
import { Banner } from '../../components/feedback/Banner';
import { Button } from '../../components/forms/Button';
import { FormTextField } from '../../components/forms/FormTextField';
import { StackHeader } from '../../components/layout/Header';
import { layoutStyles } from '../../components/layout/layoutStyles';
import { Footer, Screen, ScrollBody } from '../../components/layout/Screen';
import { ConfirmDialog } from '../../components/modals/ConfirmDialog';
import { useEntryForm } from '../../hooks/useEntryForm';
import { useRecord } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import type { MainScreenProps } from '../../navigation/types';
import { createRecordId } from '../../sync/recordIds';
import { spacing } from '../../theme';
import { createBlankEntry } from '../../utils/diary';

export function DiaryEntryScreen({ route }: MainScreenProps<'DiaryEntry'>) {
  const { t } = useTranslation();
  const { entryId, recipeId, cookedOn } = route.params ?? {};
  const today = useToday();
  const recipe = useRecord('recipes', recipeId);
  const storedEntry = useRecord('diary-entries', entryId);
  // If another device deletes the entry meanwhile, the form keeps what it opened, and saving restores it.
  const [openedEntry] = useState(
    () =>
      storedEntry ??
      createBlankEntry(createRecordId(), cookedOn ?? today, recipe),
  );
  const entry = storedEntry ?? openedEntry;
  const {
    form,
    photo,
    usedUpItems,
    leaveDialogProps,
    submitEntry,
    deleteEntry,
  } = useEntryForm(entry);

  return (
    <Screen>
      <StackHeader leading="close" title={t('diary.form.title')}>
        {storedEntry && <DeleteButton onDelete={deleteEntry} />}
      </StackHeader>
      <ScrollBody contentContainerStyle={styles.body}>
        {entry.hidden && (
          <Banner
            tone="warning"
            icon="eye-off-outline"
            message={t('diary.form.hiddenNotice')}
          />
        )}
        <PhotoField entry={entry} photo={photo} />
        <View style={styles.dish}>
          <FormTextField
            control={form.control}
            name="dishName"
            isLabelHidden
            label={t('diary.form.dishName')}
            enterKeyHint="done"
          />
          <EntryChips form={form} />
        </View>
        <RatingField control={form.control} />
        <NoteField control={form.control} />
        <VisibilityField control={form.control} />
        {!storedEntry && <UsedUpField usedUpItems={usedUpItems} />}
      </ScrollBody>
      <Footer>
        <Button
          label={t('common.save')}
          isLoading={form.formState.isSubmitting}
          isDisabled={photo.source.isBusy}
          onPress={submitEntry}
          style={layoutStyles.fill}
        />
      </Footer>
      <ConfirmDialog {...leaveDialogProps} />
    </Screen>
  );
}

function DeleteButton({ onDelete }: { onDelete(): void }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="text"
        size="small"
        label={t('common.delete')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('diary.form.deleteTitle')}
        message={t('diary.form.deleteMessage')}
        confirmLabel={t('diary.form.deleteConfirm')}
        onConfirm={onDelete}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md },
  dish: { gap: spacing.xs },
});
