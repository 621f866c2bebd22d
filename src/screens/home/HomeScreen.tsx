import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ResumeShoppingBanner } from '../../components/cart/ResumeShoppingBanner';
import { PullPlaceholder } from '../../components/feedback/PullPlaceholder';
import { SyncBanner } from '../../components/feedback/SyncBanner';
import { IconButton } from '../../components/forms/IconButton';
import { FirstRecipeGuide } from '../../components/imports/FirstRecipeGuide';
import { ImportCard } from '../../components/imports/ImportCard';
import { RecentImports } from '../../components/imports/RecentImports';
import { TabHeader } from '../../components/layout/Header';
import { Screen, ScrollBody } from '../../components/layout/Screen';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { RecipeCard } from '../../components/recipe/RecipeCard';
import { SplitCardSkeleton } from '../../components/recipe/SplitCard';
import { Avatar } from '../../components/ui/Avatar';
import { Touchable } from '../../components/ui/Touchable';
import { useFridgeStock } from '../../hooks/useFridgeStock';
import { useProfile } from '../../hooks/useProfile';
import { useRecipes } from '../../hooks/useRecipes';
import { useMainNavigation } from '../../navigation/types';
import { useTabPreload } from '../../navigation/useTabPreload';
import { spacing } from '../../theme';

const RECIPE_PREVIEW_COUNT = 6;

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const { displayName } = useProfile();
  const recipes = useRecipes();
  const stock = useFridgeStock();
  // The Fridge takes the longest of the tabs to render.
  useTabPreload('Fridge');
  return (
    <Screen>
      <TabHeader title={t('common.appName')} color="primaryText">
        <IconButton
          icon="magnify"
          label={t('recipes.search')}
          onPress={() =>
            navigation.navigate('MyRecipes', { shouldFocusSearch: true })
          }
        />
        <Touchable
          aria-label={t('common.profile')}
          onPress={() => navigation.navigate('Profile')}
          style={styles.avatar}>
          <Avatar name={displayName} />
        </Touchable>
      </TabHeader>
      <SyncBanner entity="recipes" />
      <ScrollBody contentContainerStyle={styles.body}>
        <ImportCard />
        <ResumeShoppingBanner />
        <RecentImports />
        {recipes.length === 0 ? (
          <PullPlaceholder entity="recipes" skeleton={<SplitCardSkeleton />}>
            <FirstRecipeGuide />
          </PullPlaceholder>
        ) : (
          <View>
            <SectionHeader
              title={t('recipes.myRecipes')}
              count={recipes.length}
              action={{
                label: t('recipes.seeAll'),
                opensScreen: true,
                onPress: () => navigation.navigate('MyRecipes'),
              }}
            />
            <View style={styles.cards}>
              {recipes.slice(0, RECIPE_PREVIEW_COUNT).map(recipe => (
                <RecipeCard key={recipe.id} recipe={recipe} stock={stock} />
              ))}
            </View>
          </View>
        )}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  avatar: { marginRight: 6, padding: spacing.xs },
  body: { gap: spacing.md },
  cards: { gap: spacing.md },
});
