import React from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, sizes, spacing } from '../../theme';
import { Skeleton, SkeletonBlock } from '../feedback/Skeleton';
import { layoutStyles } from '../layout/layoutStyles';

export function PostSkeleton() {
  return (
    <Skeleton count={2}>
      <View style={[layoutStyles.stack, styles.post]}>
        <View style={[layoutStyles.row, styles.author]}>
          <SkeletonBlock height={36} width={36} borderRadius={radius.pill} />
          <SkeletonBlock height={14} width="35%" />
        </View>
        <SkeletonBlock height={220} borderRadius={radius.card} />
        <SkeletonBlock height={18} width="45%" />
        <SkeletonBlock height={14} width="80%" />
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  post: { paddingBottom: spacing.sm },
  author: { height: sizes.touchTarget },
});
