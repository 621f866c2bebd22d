import React, { type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Recipe } from '../../services/types';
import { createStyles, spacing } from '../../theme';
import { Skeleton, SkeletonBlock } from '../feedback/Skeleton';
import { Card } from '../layout/Card';
import { layoutStyles } from '../layout/layoutStyles';
import { Cover } from '../media/Cover';
import { Text } from '../ui/Text';

const MIN_HEIGHT = 120;
const COVER_WIDTH = '34%';

interface SplitCardProps {
  recipe: Pick<Recipe, 'id' | 'title'>;
  mediaKey: string | null;
  /** Shown under the title. */
  subtitle: ReactNode;
  onPress(): void;
}

/** A recipe with its picture on the right. `children` go at the bottom left. */
export function SplitCard({
  recipe,
  mediaKey,
  subtitle,
  onPress,
  children,
}: PropsWithChildren<SplitCardProps>) {
  const styles = useStyles();
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.details}>
        <View style={styles.titles}>
          <Text variant="section" numberOfLines={2}>
            {recipe.title}
          </Text>
          {subtitle}
        </View>
        {children}
      </View>
      <Cover
        recordId={recipe.id}
        title={recipe.title}
        mediaKey={mediaKey}
        illustrationSize={72}
        style={styles.cover}
      />
    </Card>
  );
}

export function SplitCardSkeleton() {
  const styles = useStyles();
  return (
    <Skeleton count={4}>
      <Card style={styles.card}>
        <View style={styles.details}>
          <View style={layoutStyles.stack}>
            <SkeletonBlock height={18} width="70%" />
            <SkeletonBlock height={12} width="50%" />
          </View>
          <SkeletonBlock height={22} width="45%" />
        </View>
        <SkeletonBlock
          height={MIN_HEIGHT}
          width={COVER_WIDTH}
          borderRadius={0}
        />
      </Card>
    </Skeleton>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { flexDirection: 'row', minHeight: MIN_HEIGHT },
  details: {
    flex: 1,
    justifyContent: 'space-between',
    gap: spacing.md,
    padding: spacing.lg,
    paddingRight: spacing.md,
  },
  titles: { gap: spacing.xs },
  cover: {
    width: COVER_WIDTH,
    borderLeftWidth: 1,
    borderColor: colors.outline,
  },
}));
