import { yupResolver } from '@hookform/resolvers/yup';
import React from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { object } from 'yup';

import { Button } from '../../components/forms/Button';
import { FormTextField } from '../../components/forms/FormTextField';
import { StackHeader } from '../../components/layout/Header';
import { layoutStyles } from '../../components/layout/layoutStyles';
import { Footer, Screen, ScrollBody } from '../../components/layout/Screen';
import { ConfirmDialog } from '../../components/modals/ConfirmDialog';
import { SourceLink } from '../../components/recipe/SourceLink';
import { Text } from '../../components/ui/Text';
import { useDevice } from '../../device/DeviceServices';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useStartImport } from '../../hooks/useImportQueue';
import { useImportJobs } from '../../hooks/useImports';
import { useLeaveConfirmation } from '../../hooks/useLeaveConfirmation';
import { useToast } from '../../hooks/useToast';
import type { MainScreenProps } from '../../navigation/types';
import { limits } from '../../services/limits';
import { createTextSchema } from '../../utils/textSchema';

export function PasteTextScreen({
  navigation,
  route,
}: MainScreenProps<'PasteText'>) {
  const { t } = useTranslation();
  const { clipboard } = useDevice();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const startImport = useStartImport();
  const { failedJobId, text: initialText = '' } = route.params ?? {};
  const failedJob = useImportJobs().jobs?.find(job => job.id === failedJobId);
  const schema = object({
    text: createTextSchema(t, limits.CreateImportRequest.text.maxLength)
      .trim()
      .required(t('imports.textRequired')),
  });
  const { control, formState, getValues, handleSubmit, setValue } = useForm({
    defaultValues: { text: initialText },
    resolver: yupResolver(schema),
  });
  const { allowLeaving, dialogProps } = useLeaveConfirmation(formState.isDirty);

  async function appendClipboardText(): Promise<void> {
    const text = await clipboard.readText().catch(() => '');
    if (text.trim() === '') {
      showToast({ message: t('imports.textClipboardEmpty') });
      return;
    }
    setValue('text', [getValues('text'), text].filter(Boolean).join('\n'), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  const importText = handleSubmit(({ text }) =>
    startImport.mutate(
      { text, failedJobId },
      {
        onSuccess(job) {
          allowLeaving();
          return job
            ? navigation.replace('ImportProgress', { jobId: job.id })
            : navigation.goBack();
        },
      },
    ),
  );

  return (
    <Screen>
      <StackHeader leading="close" title={t('imports.pasteText')} />
      <ScrollBody>
        <Text color="textSecondary">
          {t(initialText ? 'imports.pastedTextHint' : 'imports.pasteTextHint')}
        </Text>
        {!initialText && (
          <View style={[layoutStyles.wrappingRow, layoutStyles.stack]}>
            <Button
              variant="tonal"
              size="small"
              icon="content-paste"
              label={t('imports.paste')}
              onPress={appendClipboardText}
              style={layoutStyles.sharedButton}
            />
            {failedJob?.sourceUrl && (
              <SourceLink
                platform={failedJob.platform}
                url={failedJob.sourceUrl}
              />
            )}
          </View>
        )}
        <FormTextField
          control={control}
          name="text"
          multiline
          height={260}
          isLabelHidden
          label={t('imports.recipeText')}
          placeholder={t('imports.textExample')}
          error={
            startImport.error ? getErrorMessage(startImport.error) : undefined
          }
        />
      </ScrollBody>
      <Footer>
        <Button
          label={t('imports.makeRecipe')}
          isLoading={startImport.isPending}
          onPress={importText}
          style={layoutStyles.fill}
        />
      </Footer>
      <ConfirmDialog {...dialogProps} />
    </Screen>
  );
}
