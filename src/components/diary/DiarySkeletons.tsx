import React from 'react';
import { View } from 'react-native';

import { createStyles, radius } from '../../theme';
import { Skeleton, SkeletonBlock } from '../feedback/Skeleton';
import { layoutStyles } from '../layout/layoutStyles';

export function CalendarSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={24} width="40%" />
      <SkeletonBlock height={300} borderRadius={radius.card} />
      <SkeletonBlock height={96} borderRadius={radius.card} />
    </Skeleton>
  );
}

export function PhotoGridSkeleton() {
  const styles = useStyles();
  const row = (
    <View style={layoutStyles.row}>
      <View style={styles.tile} />
      <View style={styles.tile} />
      <View style={styles.tile} />
    </View>
  );
  return (
    <Skeleton>
      <SkeletonBlock height={24} width="40%" />
      {row}
      {row}
      {row}
    </Skeleton>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flex: 1,
    aspectRatio: 1,
    borderRadius: radius.tile,
    backgroundColor: colors.surfaceVariant,
  },
}));
