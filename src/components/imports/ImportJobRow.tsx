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
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { ImportRow } from './ImportRow';

export function ImportJobRow({ job }: { job: ImportJob }) {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const formatDate = useDateFormat();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const dismissImport = useDismissImport();
  const { recipeId, status } = job;
  const title = job.title || t(`recipes.sources.${getSourceName(job)}`);
  const isRecipeDeleted = status === 'done' && !recipeId;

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
      title={title}
      mediaKey={job.thumbnailKey}
      status={
        isRecipeDeleted
          ? t('imports.recipeDeleted')
          : t(`imports.status.${status}`)
      }
      statusColor={
        status === 'done'
          ? isRecipeDeleted
            ? 'textSecondary'
            : 'successText'
          : 'primaryText'
      }
      onPress={isRecipeDeleted ? undefined : openJob}
      onRemove={status === 'failed' ? removeJob : undefined}>
      {isImportRunning(job) ? (
        <ProgressBar
          label={t('imports.progressTitle')}
          progress={getImportProgress(job)}
        />
      ) : (
        <Text variant="secondary" color="textSecondary">
          {job.error
            ? t(`imports.failures.${job.error}.title`)
            : formatDate(new Date(job.createdAt), 'monthDay')}
        </Text>
      )}
    </ImportRow>
  );
}
