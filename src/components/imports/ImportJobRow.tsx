import React from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useDismissImport } from '../../hooks/useImports';
import { useDateFormat } from '../../hooks/useLanguage';
import { useToast } from '../../hooks/useToast';
import { useMainNavigation } from '../../navigation/types';
import type { ImportJob } from '../../services/types';
import { getImportProgress, isImportRunning } from '../../utils/importStatus';
import { getSourceName } from '../../utils/recipeSource';
import { FactList } from '../ui/FactList';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { ImportRow, type ImportRowProps } from './ImportRow';

export function ImportJobRow({ job }: { job: ImportJob }) {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const formatDate = useDateFormat();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const dismissImport = useDismissImport();
  const { recipeId, status } = job;
  const sourceName = t(`recipes.sources.${getSourceName(job)}`);
  const isRecipeDeleted = status === 'done' && !recipeId;

  /** A failed job has no status, because its reason is shown instead. */
  function getStatus(): ImportRowProps['status'] {
    if (status === 'failed') {
      return undefined;
    }
    if (isRecipeDeleted) {
      return { label: t('imports.recipeDeleted'), color: 'textSecondary' };
    }
    return {
      label: t(`imports.status.${status}`),
      color: status === 'done' ? 'successText' : 'primaryText',
    };
  }

  const openJob = () =>
    recipeId
      ? navigation.navigate('RecipeDetail', { recipeId })
      : navigation.navigate('ImportProgress', { jobId: job.id });
  const removeJob = () =>
    dismissImport.mutate(job.id, {
      onError: error => showToast({ message: getErrorMessage(error) }),
    });

  return (
    <ImportRow
      recordId={recipeId ?? job.id}
      title={job.title || sourceName}
      mediaKey={job.thumbnailKey}
      status={getStatus()}
      onPress={isRecipeDeleted ? undefined : openJob}
      onRemove={status === 'failed' ? removeJob : undefined}>
      {isImportRunning(job) && (
        <ProgressBar
          label={t('imports.progressTitle')}
          progress={getImportProgress(job)}
        />
      )}
      {status === 'failed' && (
        <Text variant="secondary" color="primaryText">
          {t(`imports.failures.${job.error ?? 'internal_error'}.title`)}
        </Text>
      )}
      {status === 'done' && (
        <FactList
          facts={[sourceName, formatDate(new Date(job.createdAt), 'monthDay')]}
        />
      )}
    </ImportRow>
  );
}
