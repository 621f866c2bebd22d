import React, { useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../hooks/useLanguage';
import { useLexicon } from '../../hooks/useLexicon';
import { sizes } from '../../theme';
import { suggestFoods } from '../../utils/foodSuggestions';
import { ChipRow } from '../forms/ChipRow';
import { layoutStyles } from '../layout/layoutStyles';
import { FoodChip } from './FoodChip';

interface FoodSuggestionsProps {
  query: string;
  onSelect(name: string): void;
}

/** Keeps its height when nothing matches, so that the field above it does not move during typing. */
export function FoodSuggestions({ query, onSelect }: FoodSuggestionsProps) {
  const lexicon = useLexicon();
  const language = useLanguage();
  const deferredQuery = useDeferredValue(query);
  const suggestions = useMemo(
    () => suggestFoods(deferredQuery, lexicon, language),
    [deferredQuery, language, lexicon],
  );
  return (
    <View style={[layoutStyles.fullBleed, styles.row]}>
      <ChipRow key={deferredQuery}>
        {suggestions.map(suggestion => (
          <FoodChip
            key={suggestion.food.id}
            {...suggestion}
            onSelect={onSelect}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ row: { minHeight: sizes.touchTarget } });
