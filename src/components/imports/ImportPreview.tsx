import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ImportJob } from '../../services/types';
import { createStyles, radius, spacing } from '../../theme';
import { getSourceName } from '../../utils/recipeSource';
import { layoutStyles } from '../layout/layoutStyles';
import { useWindowClass } from '../layout/useWindowClass';
import { Cover } from '../media/Cover';
import { SourceIcon } from '../recipe/SourceIcon';
import { SourceLink } from '../recipe/SourceLink';
import { Text } from '../ui/Text';

/** The picture, title and source of what is being imported. */
export function ImportPreview({ job }: { job: ImportJob }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const hasFailed = job.status === 'failed';
  const { isShort } = useWindowClass();
  const isCompact = isShort || hasFailed;
  return (
    <View style={styles.preview}>
      {/* On a short window, the explanation of a failure needs the picture's room. */}
      {!(isShort && hasFailed) && (
        <Cover
          recordId={job.recipeId ?? job.id}
          title={job.title}
          mediaKey={job.thumbnailKey}
          illustrationSize={isCompact ? 64 : 104}
          style={[styles.cover, isCompact && styles.smallCover]}
        />
      )}
      {(job.title !== '' || !hasFailed) && (
        <Text
          variant={hasFailed ? 'bodyStrong' : 'heading'}
          align="center"
          numberOfLines={2}>
          {job.title || t('imports.untitled')}
        </Text>
      )}
      {hasFailed && job.sourceUrl ? (
        <SourceLink platform={job.platform} url={job.sourceUrl} />
      ) : (
        <View style={layoutStyles.row}>
          <SourceIcon platform={job.platform} />
          <Text variant="secondary" color="textSecondary">
            {t(`recipes.sources.${getSourceName(job)}`)}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  preview: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  cover: {
    width: 168,
    height: 208,
    marginBottom: spacing.md,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  smallCover: { width: 104, height: 104 },
}));
