import React, { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useKcalLabel } from '../../hooks/useKcalLabel';
import { useMainNavigation } from '../../navigation/types';
import type { Recipe } from '../../services/types';
import type { FridgeStock } from '../../utils/fridgeStock';
import { getSourceName } from '../../utils/recipeSource';
import { layoutStyles } from '../layout/layoutStyles';
import { FactList } from '../ui/FactList';
import { AtHandBadge } from './AtHandBadge';
import { MacroBar } from './MacroBar';
import { SplitCard } from './SplitCard';

interface RecipeCardProps {
  recipe: Recipe;
  /** From the list, so that each card does not subscribe to the fridge, the lexicon and the date. */
  stock: FridgeStock;
}

export const RecipeCard = memo(function RecipeCardView({
  recipe,
  stock,
}: RecipeCardProps) {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const kcalLabel = useKcalLabel(recipe);
  return (
    <SplitCard
      recipe={recipe}
      mediaKey={recipe.thumbnailKey}
      subtitle={
        <FactList
          facts={[t(`recipes.sources.${getSourceName(recipe)}`), kcalLabel]}
        />
      }
      onPress={() =>
        navigation.navigate('RecipeDetail', { recipeId: recipe.id })
      }>
      <View style={[layoutStyles.wrappingRow, layoutStyles.stack]}>
        <AtHandBadge recipe={recipe} stock={stock} />
        <MacroBar recipe={recipe} />
      </View>
    </SplitCard>
  );
});
