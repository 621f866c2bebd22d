import { FlashList } from '@shopify/flash-list';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCookbook } from '../../hooks/useDiary';
import { useDateFormat } from '../../hooks/useLanguage';
import { useMainNavigation } from '../../navigation/types';
import { spacing } from '../../theme';
import { getAverageRating, type CookbookItem } from '../../utils/diary';
import { EmptyState } from '../feedback/EmptyState';
import { FLOATING_BUTTON_CLEARANCE } from '../forms/FloatingButton';
import { Card } from '../layout/Card';
import { layoutStyles } from '../layout/layoutStyles';
import { ScrollBody } from '../layout/Screen';
import { Cover } from '../media/Cover';
import { Badge } from '../ui/Badge';
import { StarRating } from '../ui/StarRating';
import { Text } from '../ui/Text';

export function Cookbook() {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const items = useCookbook();

  if (items.length === 0) {
    return (
      <ScrollBody contentContainerStyle={styles.content}>
        <EmptyState
          illustration="book"
          gradient="butter"
          title={t('diary.empty.cookbookTitle')}
          message={t('diary.empty.cookbookMessage')}
          action={{
            label: t('diary.empty.browseRecipes'),
            variant: 'secondary',
            onPress: () => navigation.navigate('MyRecipes'),
          }}
        />
      </ScrollBody>
    );
  }
  return (
    <FlashList
      data={items}
      keyExtractor={item => item.recipe.id}
      renderItem={({ item }) => <CookbookCard item={item} />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

function CookbookCard({ item }: { item: CookbookItem }) {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const navigation = useMainNavigation();
  const { recipe, entries } = item;
  const averageRating = Number(getAverageRating(entries).toFixed(1));
  const latestPhotoKey = entries.find(entry => entry.photoKey)?.photoKey;
  return (
    <Card
      onPress={() =>
        navigation.navigate('CookingHistory', { recipeId: recipe.id })
      }
      style={styles.card}>
      <View style={styles.details}>
        <Text variant="section" numberOfLines={2}>
          {recipe.title}
        </Text>
        <View style={layoutStyles.row}>
          <StarRating rating={averageRating} />
          <Text variant="label">{averageRating.toFixed(1)}</Text>
        </View>
        <View style={[layoutStyles.wrappingRow, styles.facts]}>
          <Badge
            tone="primary"
            label={t('diary.timesCooked', { count: entries.length })}
          />
          <Text variant="secondary" color="textSecondary">
            {t('diary.lastCookedOn', {
              date: formatDate(entries[0].cookedOn, 'fullDate'),
            })}
          </Text>
        </View>
      </View>
      <Cover
        recordId={recipe.id}
        title={recipe.title}
        mediaKey={latestPhotoKey ?? recipe.thumbnailKey}
        illustrationSize={72}
        style={styles.cover}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.gutter,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
  card: { flexDirection: 'row', marginTop: spacing.md },
  details: {
    flex: 1,
    gap: spacing.xs,
    padding: spacing.lg,
    paddingRight: spacing.sm,
  },
  facts: { marginTop: spacing.xs, rowGap: spacing.xs },
  cover: { width: '34%' },
});
