import { differenceInHours } from 'date-fns';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useImportQueue } from '../../hooks/useImportQueue';
import { useImportJobs } from '../../hooks/useImports';
import { useMainNavigation } from '../../navigation/types';
import type { ImportJob } from '../../services/types';
import type { QueuedImport } from '../../store/importQueue';
import { layoutStyles } from '../layout/layoutStyles';
import { SectionHeader } from '../layout/SectionHeader';
import { Text } from '../ui/Text';
import { ImportJobRow } from './ImportJobRow';
import { ImportRow } from './ImportRow';

const MAX_JOB_COUNT = 3;

/** A finished import leaves Home after an hour, since its recipe is listed just below. */
function isWorthListing({ status, recipeId, createdAt }: ImportJob): boolean {
  return (
    status !== 'done' ||
    (recipeId !== null && differenceInHours(Date.now(), createdAt) < 1)
  );
}

export function RecentImports() {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const { backgroundImports } = useImportQueue();
  const jobs = (useImportJobs().jobs ?? [])
    .filter(isWorthListing)
    .slice(0, MAX_JOB_COUNT);
  if (backgroundImports.length + jobs.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionHeader
        title={t('imports.recent')}
        action={{
          label: t('imports.history'),
          opensScreen: true,
          onPress: () => navigation.navigate('Activity'),
        }}
      />
      <View style={layoutStyles.stack}>
        {backgroundImports.map(queuedImport => (
          <QueuedImportRow key={queuedImport.id} queuedImport={queuedImport} />
        ))}
        {jobs.map(job => (
          <ImportJobRow key={job.id} job={job} />
        ))}
      </View>
    </View>
  );
}

function QueuedImportRow({
  queuedImport: { id, source, errorCode },
}: {
  queuedImport: QueuedImport;
}) {
  const { t } = useTranslation();
  const { removeImport, setImportError } = useImportQueue();
  return (
    <ImportRow
      recordId={id}
      title={
        source.url?.replace(/https?:\/\/(www\.)?/, '') ??
        t(source.text ? 'recipes.sources.text' : 'recipes.sources.photo')
      }
      mediaKey={null}
      localPhoto={source.photo}
      onPress={errorCode && (() => setImportError(id))}
      onRemove={() => removeImport(id)}>
      <Text
        variant="secondary"
        color={errorCode ? 'primaryText' : 'textSecondary'}>
        {errorCode ? t(`errors.${errorCode}`) : t('imports.waiting')}
      </Text>
      {errorCode && <Text variant="badge">{t('common.retry')}</Text>}
    </ImportRow>
  );
}
