import React, { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLexicon } from '../../hooks/useLexicon';
import { useToday } from '../../hooks/useToday';
import type { FridgeCategory, FridgeItem } from '../../services/types';
import {
  FRIDGE_CATEGORIES,
  listByCategory,
  searchItems,
} from '../../utils/fridgeItems';
import { EmptyState } from '../feedback/EmptyState';
import { Chip } from '../forms/Chip';
import { ChipRow } from '../forms/ChipRow';
import { FLOATING_BUTTON_CLEARANCE } from '../forms/FloatingButton';
import { SectionHeader } from '../layout/SectionHeader';
import { VirtualList } from '../layout/VirtualList';
import { FOOD_LIST_DRAW_DISTANCE } from './FoodSummary';
import { FridgeItemRow } from './FridgeItemRow';

interface FridgeListProps {
  items: readonly FridgeItem[];
  query: string;
  onSelect(item: FridgeItem): void;
}

/** The items that match `query`, grouped by category, under a category filter. */
export function FridgeList({ items, query, onSelect }: FridgeListProps) {
  const { t } = useTranslation();
  const lexicon = useLexicon();
  const today = useToday();
  const [chosenCategory, setChosenCategory] = useState<FridgeCategory>();

  const matches = useMemo(
    () => searchItems(items, query, lexicon),
    [items, lexicon, query],
  );
  const categories = FRIDGE_CATEGORIES.filter(category =>
    matches.some(item => item.category === category),
  );
  // The chosen category may have lost its last item.
  const filter = categories.find(category => category === chosenCategory);
  const entries = useMemo(
    () =>
      listByCategory(
        matches.filter(({ category }) => !filter || category === filter),
      ),
    [filter, matches],
  );

  return (
    <>
      {matches.length > 0 && (
        <ChipRow>
          <Chip
            label={t('fridge.all', { itemCount: matches.length })}
            isSelected={!filter}
            onPress={() => setChosenCategory(undefined)}
          />
          {categories.map(category => (
            <Chip
              key={category}
              label={t(`fridge.categories.${category}`)}
              isSelected={category === filter}
              onPress={() => setChosenCategory(category)}
            />
          ))}
        </ChipRow>
      )}
      <VirtualList
        key={filter}
        data={entries}
        keyExtractor={entry => (typeof entry === 'string' ? entry : entry.id)}
        getItemType={entry => typeof entry}
        renderItem={({ item: entry }) =>
          typeof entry === 'string' ? (
            <SectionHeader title={t(`fridge.categories.${entry}`)} />
          ) : (
            <FridgeItemRow
              item={entry}
              today={today}
              lexicon={lexicon}
              onPress={() => onSelect(entry)}
            />
          )
        }
        ListEmptyComponent={
          <EmptyState
            isCompact
            illustration="search"
            gradient="sky"
            title={t('fridge.noMatchTitle')}
            message={t('fridge.noMatchMessage')}
          />
        }
        drawDistance={FOOD_LIST_DRAW_DISTANCE}
        paddingBottom={FLOATING_BUTTON_CLEARANCE}
      />
    </>
  );
}
