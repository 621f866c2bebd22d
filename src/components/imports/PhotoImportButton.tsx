import React from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useStartImport } from '../../hooks/useImportQueue';
import { usePhotoSource } from '../../hooks/usePhotoSource';
import { useToast } from '../../hooks/useToast';
import { useMainNavigation } from '../../navigation/types';
import { Button } from '../forms/Button';
import { layoutStyles } from '../layout/layoutStyles';
import { PhotoSourceSheet } from '../media/PhotoSourceSheet';

export function PhotoImportButton() {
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
        variant="surface"
        size="small"
        icon="camera-outline"
        label={t(
          startImport.isPending ? 'imports.uploading' : 'imports.fromPhoto',
        )}
        isLoading={startImport.isPending}
        onPress={photoSource.openMenu}
        style={layoutStyles.sharedButton}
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
