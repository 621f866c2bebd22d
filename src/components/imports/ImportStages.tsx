import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { ImportJob } from '../../services/types';
import { spacing } from '../../theme';
import { getImportStages, getStageState } from '../../utils/importStatus';
import { Card } from '../layout/Card';
import { layoutStyles } from '../layout/layoutStyles';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const MARK_SIZE = 26;

export function ImportStages({ job }: { job: ImportJob }) {
  const { t } = useTranslation();
  return (
    <Card role="list" style={styles.card}>
      {getImportStages(job).map(stage => {
        const state = getStageState(job, stage);
        const label =
          stage === 'fetching' && job.platform === 'photo'
            ? t('imports.readingPhoto')
            : t(`imports.stages.${stage}`);
        return (
          <View
            key={stage}
            accessible
            role="listitem"
            aria-label={
              state === 'complete'
                ? t('imports.stageComplete', { stage: label })
                : label
            }
            aria-busy={state === 'current'}
            style={styles.row}>
            <View style={styles.mark}>
              {state === 'complete' && (
                <Icon
                  name="check-circle"
                  size={MARK_SIZE}
                  color="successText"
                />
              )}
              {state === 'current' && (
                <ActivityIndicator size={MARK_SIZE - 4} />
              )}
              {state === 'upcoming' && (
                <Icon name="circle-outline" size={MARK_SIZE} color="outline" />
              )}
            </View>
            <View style={layoutStyles.fill}>
              <Text
                variant="bodyStrong"
                color={state === 'upcoming' ? 'textSecondary' : 'text'}>
                {label}
              </Text>
              {state === 'current' && stage !== 'done' && (
                <Text
                  aria-live="polite"
                  variant="secondary"
                  color="textSecondary">
                  {t(`imports.stageHints.${stage}`)}
                </Text>
              )}
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 54,
    paddingVertical: spacing.xs,
  },
  mark: { width: MARK_SIZE, alignItems: 'center' },
});
