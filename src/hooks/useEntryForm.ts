import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useMainNavigation } from '../navigation/types';
import type { DiaryEntry } from '../services/types';
import { createDiarySchema, type DiaryFormValues } from '../utils/diaryForm';
import { useSaveEntry } from './useDiary';
import { useEntryPhoto } from './useEntryPhoto';
import { useLeaveConfirmation } from './useLeaveConfirmation';
import { useRecordActions } from './useRecords';
import { useToast } from './useToast';
import { useUsedUpItems } from './useUsedUpItems';

/** `entry` may change while the form is open. Saving overwrites only the fields that the user edited. */
export function useEntryForm(entry: DiaryEntry) {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const showToast = useToast();
  const saveEntry = useSaveEntry();
  const { deleteRecord } = useRecordActions('diary-entries');
  const photo = useEntryPhoto(entry);
  const { dishName, recipeId, cookedOn, rating, note, isPublic } = entry;
  const form = useForm<DiaryFormValues>({
    values: { dishName, recipeId, cookedOn, rating, note, isPublic },
    resetOptions: { keepDirtyValues: true },
    resolver: yupResolver(createDiarySchema(t)),
  });
  const usedUpItems = useUsedUpItems(form.watch('recipeId'));
  const hasEdits =
    Object.keys(form.formState.dirtyFields).length > 0 ||
    usedUpItems.selectedItems.length > 0;
  const { allowLeaving, dialogProps } = useLeaveConfirmation(
    hasEdits || photo.change !== undefined,
  );

  function leaveForm(message: string): void {
    allowLeaving();
    navigation.goBack();
    showToast({ message });
  }

  return {
    form,
    photo,
    usedUpItems,
    leaveDialogProps: dialogProps,
    submitEntry: form.handleSubmit(async values => {
      const isSaved =
        (await usedUpItems.saveSelection()) &&
        (await saveEntry({ ...entry, ...values }, photo.change));
      if (isSaved) {
        leaveForm(t('diary.saved'));
      }
    }),
    async deleteEntry() {
      if (await deleteRecord(entry.id)) {
        leaveForm(t('diary.deleted'));
      }
    },
  };
}
