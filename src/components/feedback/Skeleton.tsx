import React, { type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';

import { createStyles, radius, sizes, spacing } from '../../theme';
import { Card } from '../layout/Card';

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

export function SkeletonBlock({
  height,
  width = '100%',
  borderRadius = radius.badge,
}: SkeletonBlockProps) {
  return <View style={[useStyles().block, { height, width, borderRadius }]} />;
}

/** Repeats `children`, the outline of one item, `count` times. By default that is a tile with two lines of text. */
export function Skeleton({
  count = 1,
  children,
}: PropsWithChildren<{ count?: number }>) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.list}>
      {Array.from({ length: count }, (_, index) => (
        <React.Fragment key={index}>
          {children ?? <RowOutline />}
        </React.Fragment>
      ))}
    </View>
  );
}

/** The skeleton of a CardList. */
export function CardSkeleton() {
  const styles = useStyles();
  return (
    <Skeleton count={4}>
      <Card style={styles.card}>
        <RowOutline />
      </Card>
    </Skeleton>
  );
}

function RowOutline() {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <SkeletonBlock
        height={sizes.tile}
        width={sizes.tile}
        borderRadius={radius.tile}
      />
      <View style={styles.lines}>
        <SkeletonBlock height={14} width="55%" />
        <SkeletonBlock height={12} width="30%" />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  block: { backgroundColor: colors.surfaceVariant },
  card: { padding: spacing.lg },
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
}));
