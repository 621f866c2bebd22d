import React from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useStartImport } from '../../hooks/useImportQueue';
import { usePhotoSource } from '../../hooks/usePhotoSource';
import { useToast } from '../../hooks/useToast';
import { useMainNavigation } from '../../navigation/types';
import { Button, type ButtonProps } from '../forms/Button';
import { PhotoSourceSheet } from '../media/PhotoSourceSheet';

export function PhotoImportButton({
  label,
  ...buttonProps
}: Pick<ButtonProps, 'label' | 'variant' | 'style'>) {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const startImport = useStartImport();
  const photoSource = usePhotoSource('import', photo =>
    startImport.mutate(
      { photo },
      {
        onSuccess: job =>
          job && navigation.navigate('ImportProgress', { jobId: job.id }),
        onError: error => showToast({ message: getErrorMessage(error) }),
      },
    ),
  );
  return (
    <>
      <Button
        size="small"
        icon="camera-outline"
        label={startImport.isPending ? t('imports.uploading') : label}
        isLoading={startImport.isPending}
        onPress={photoSource.openMenu}
        {...buttonProps}
      />
      <PhotoSourceSheet
        source={photoSource}
        title={t('imports.photoTitle')}
        alternative={{
          label: t('imports.enterManually'),
          onPress: () => navigation.navigate('RecipeEdit'),
        }}
      />
    </>
  );
}
