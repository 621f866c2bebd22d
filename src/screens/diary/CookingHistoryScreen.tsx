import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DiaryEntryCard } from '../../components/diary/DiaryEntryCard';
import { HistorySummary } from '../../components/diary/HistorySummary';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SyncBanner } from '../../components/feedback/SyncBanner';
import { Button } from '../../components/forms/Button';
import { CardList } from '../../components/layout/CardList';
import { StackHeader } from '../../components/layout/Header';
import { layoutStyles } from '../../components/layout/layoutStyles';
import { Footer, Screen } from '../../components/layout/Screen';
import { MissingRecipe } from '../../components/recipe/MissingRecipe';
import { Text } from '../../components/ui/Text';
import { useCookbook } from '../../hooks/useDiary';
import { useRecord } from '../../hooks/useRecords';
import type { MainScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

export function CookingHistoryScreen({
  navigation,
  route,
}: MainScreenProps<'CookingHistory'>) {
  const { t } = useTranslation();
  const { recipeId } = route.params;
  const recipe = useRecord('recipes', recipeId);
  const entries = useCookbook().find(item => item.recipe === recipe)?.entries;

  if (!recipe) {
    return <MissingRecipe />;
  }
  return (
    <Screen>
      <StackHeader title={t('diary.history.title')} />
      <SyncBanner entity="diary-entries" />
      <CardList
        items={entries ?? []}
        renderCard={entry => <DiaryEntryCard entry={entry} />}
        header={
          <View style={styles.header}>
            <Text role="heading" variant="title">
              {recipe.title}
            </Text>
            {entries && <HistorySummary entries={entries} />}
          </View>
        }
        emptyState={
          <EmptyState illustration="pan" title={t('diary.empty.history')} />
        }
        paddingBottom={spacing.md}
      />
      <Footer>
        <Button
          variant="secondary"
          label={t('diary.openRecipe')}
          onPress={() => navigation.navigate('RecipeDetail', { recipeId })}
          style={layoutStyles.sharedButton}
        />
        <Button
          label={t('recipes.cookedThis')}
          onPress={() => navigation.navigate('DiaryEntry', { recipeId })}
          style={layoutStyles.sharedButton}
        />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.lg },
});
