import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../hooks/useLanguage';
import { useLexicon } from '../../hooks/useLexicon';
import { spacing } from '../../theme';
import { getLocalName } from '../../utils/foodSuggestions';
import { EmptyState } from '../feedback/EmptyState';
import { layoutStyles } from '../layout/layoutStyles';
import { FoodChip } from './FoodChip';

const STARTER_FOOD_IDS = ['egg', 'onion', 'milk'];

export function EmptyFridge({ onAdd }: { onAdd(initialName?: string): void }) {
  const { t } = useTranslation();
  const lexicon = useLexicon();
  const language = useLanguage();
  const foods = STARTER_FOOD_IDS.flatMap(id => lexicon.getFood(id) ?? []);
  return (
    <EmptyState
      illustration="carrot"
      gradient="leaf"
      title={t('fridge.emptyTitle')}
      message={t('fridge.emptyMessage')}
      action={{ icon: 'plus', label: t('fridge.addItem'), onPress: onAdd }}>
      <View style={[layoutStyles.wrappingRow, styles.starters]}>
        {foods.map(food => (
          <FoodChip
            key={food.id}
            food={food}
            name={getLocalName(food, language)}
            onSelect={onAdd}
          />
        ))}
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  starters: { justifyContent: 'center', marginTop: spacing.sm },
});
