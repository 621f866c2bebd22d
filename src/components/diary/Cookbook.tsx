import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCookbook } from '../../hooks/useDiary';
import { useDateFormat } from '../../hooks/useLanguage';
import { useMainNavigation } from '../../navigation/types';
import { spacing } from '../../theme';
import { selectDatePattern } from '../../utils/dates';
import { getAverageRating, type CookbookItem } from '../../utils/diary';
import { EmptyState } from '../feedback/EmptyState';
import { FLOATING_BUTTON_CLEARANCE } from '../forms/FloatingButton';
import { layoutStyles } from '../layout/layoutStyles';
import { VirtualList } from '../layout/VirtualList';
import { SplitCard } from '../recipe/SplitCard';
import { Badge } from '../ui/Badge';
import { StarRating } from '../ui/StarRating';
import { Text } from '../ui/Text';

export function Cookbook() {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const items = useCookbook();

  return (
    <VirtualList
      data={items}
      keyExtractor={item => item.recipe.id}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <CookbookCard item={item} />
        </View>
      )}
      ListEmptyComponent={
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
      }
      paddingBottom={FLOATING_BUTTON_CLEARANCE}
    />
  );
}

function CookbookCard({ item }: { item: CookbookItem }) {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const navigation = useMainNavigation();
  const { recipe, entries } = item;
  const averageRating = Number(getAverageRating(entries).toFixed(1));
  const lastCookedOn = entries[0].cookedOn;
  const latestPhotoKey = entries.find(entry => entry.photoKey)?.photoKey;
  return (
    <SplitCard
      recipe={recipe}
      mediaKey={latestPhotoKey ?? recipe.thumbnailKey}
      subtitle={
        <View style={layoutStyles.row}>
          <StarRating rating={averageRating} />
          <Text variant="label">{averageRating.toFixed(1)}</Text>
        </View>
      }
      onPress={() =>
        navigation.navigate('CookingHistory', { recipeId: recipe.id })
      }>
      <View style={[layoutStyles.wrappingRow, styles.facts]}>
        <Badge
          tone="primary"
          label={t('diary.timesCooked', { count: entries.length })}
        />
        <Text variant="secondary" color="textSecondary">
          {t('diary.lastCookedOn', {
            date: formatDate(lastCookedOn, selectDatePattern(lastCookedOn)),
          })}
        </Text>
      </View>
    </SplitCard>
  );
}

const styles = StyleSheet.create({
  item: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  facts: { rowGap: spacing.xs },
});
