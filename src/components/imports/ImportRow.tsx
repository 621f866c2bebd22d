import React, { type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useDismissImport } from '../../hooks/useImports';
import { useDateFormat } from '../../hooks/useLanguage';
import { useToast } from '../../hooks/useToast';
import { useMainNavigation } from '../../navigation/types';
import type { LocalPhoto } from '../../services/mediaService';
import type { ImportJob } from '../../services/types';
import { radius, sizes, spacing } from '../../theme';
import { getImportProgress, isImportRunning } from '../../utils/importStatus';
import { getSourceName } from '../../utils/recipeSource';
import { IconButton } from '../forms/IconButton';
import { Card } from '../layout/Card';
import { layoutStyles } from '../layout/layoutStyles';
import { Cover } from '../media/Cover';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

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

interface ImportRowProps {
  recordId: string;
  title: string;
  mediaKey: string | null;
  localPhoto?: LocalPhoto;
  status: string;
  statusColor: 'primaryText' | 'successText' | 'textSecondary';
  onPress?(): void;
  onRemove?(): void;
}

/** `children` go under the title. */
export function ImportRow({
  recordId,
  title,
  mediaKey,
  localPhoto,
  status,
  statusColor,
  onPress,
  onRemove,
  children,
}: PropsWithChildren<ImportRowProps>) {
  const { t } = useTranslation();
  const Content = onPress ? Touchable : View;
  return (
    <Card style={styles.card}>
      <Content
        onPress={onPress}
        style={[styles.content, onRemove && styles.removableContent]}>
        <Cover
          recordId={recordId}
          title={title}
          mediaKey={mediaKey}
          localPhoto={localPhoto}
          illustrationSize={28}
          style={styles.cover}
        />
        <View style={styles.details}>
          <View style={layoutStyles.row}>
            <Text variant="label" numberOfLines={1} style={layoutStyles.fill}>
              {title}
            </Text>
            <Text variant="badge" color={statusColor}>
              {status}
            </Text>
          </View>
          {children}
        </View>
      </Content>
      {onRemove && (
        <IconButton
          icon="close"
          iconSize={18}
          color="textSecondary"
          label={t('imports.remove', { title })}
          onPress={onRemove}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  removableContent: { paddingRight: 0 },
  cover: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.tile,
  },
  details: { flex: 1, gap: 6 },
});
