import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useBrandPrefs } from '../../hooks/useBrandPrefs';
import type { CartState } from '../../hooks/useCart';
import { useLexicon } from '../../hooks/useLexicon';
import { useQuantityFormat } from '../../hooks/useQuantityFormat';
import { spacing } from '../../theme';
import {
  isCheckedByDefault,
  resetRows,
  setRowsChecked,
} from '../../utils/cart';
import type { CartRow, RecipePortion } from '../../utils/cartRows';
import { Banner } from '../feedback/Banner';
import { Button } from '../forms/Button';
import { FOOD_LIST_DRAW_DISTANCE } from '../fridge/FoodSummary';
import { SectionHeader } from '../layout/SectionHeader';
import { useWindowClass } from '../layout/useWindowClass';
import { VirtualList } from '../layout/VirtualList';
import { Text } from '../ui/Text';
import { CartRowView } from './CartRowView';

type Entry = CartRow | 'toBuyHeader' | 'nothingToBuy' | 'add' | 'fridgeHeader';

interface CartListProps {
  cartState: CartState;
  onChooseBrand(row: CartRow): void;
  onAdd(): void;
}

/** A row stays in its section when it is checked or unchecked. */
export function CartList({ cartState, onChooseBrand, onAdd }: CartListProps) {
  const { cart, portions, rows, checkedRows, saveCart } = cartState;
  const { t } = useTranslation();
  const lexicon = useLexicon();
  const formatQuantities = useQuantityFormat();
  const brandPrefs = useBrandPrefs();
  const { isNarrow } = useWindowClass();
  const toBuyRows = rows.filter(isCheckedByDefault);
  const fridgeRows = rows.filter(row => !isCheckedByDefault(row));
  const isChecked = (row: CartRow) => checkedRows.includes(row);
  const areAllChecked = toBuyRows.every(isChecked);
  const hasShortfall = fridgeRows.some(row => row.shortfall.length > 0);

  const entries = [
    toBuyRows.length > 0 ? 'toBuyHeader' : !hasShortfall && 'nothingToBuy',
    ...toBuyRows,
    'add',
    fridgeRows.length > 0 && 'fridgeHeader',
    ...fridgeRows,
  ].filter((entry): entry is Entry => entry !== false);

  function setChecked(changedRows: CartRow[], value: boolean): void {
    const keys = changedRows.map(({ key }) => key);
    saveCart(setRowsChecked(cart, keys, value));
  }

  function renderEntry({ item: entry }: { item: Entry }) {
    switch (entry) {
      case 'toBuyHeader':
        return (
          <SectionHeader
            title={t('cart.toBuy')}
            count={toBuyRows.length}
            action={{
              label: t(areAllChecked ? 'cart.uncheckAll' : 'cart.checkAll'),
              onPress: () => setChecked(toBuyRows, !areAllChecked),
            }}
          />
        );
      case 'nothingToBuy':
        return (
          <Banner
            tone="success"
            icon="check-circle-outline"
            message={t('cart.nothingToBuy')}
            style={styles.notice}
          />
        );
      case 'add':
        return (
          <Button
            variant="text"
            size="small"
            icon="plus"
            label={t('cart.addItem')}
            onPress={onAdd}
            style={styles.addButton}
          />
        );
      case 'fridgeHeader':
        return (
          <SectionHeader title={t('cart.inFridge')} count={fridgeRows.length} />
        );
      default:
        return (
          <CartRowView
            row={entry}
            isChecked={isChecked(entry)}
            brandPref={brandPrefs.get(entry.key)}
            showsRecipes={portions.length > 1}
            isNarrow={isNarrow}
            formatQuantities={formatQuantities}
            onToggle={() => setChecked([entry], !isChecked(entry))}
            onChooseBrand={() => onChooseBrand(entry)}
            onRemove={() => saveCart(resetRows(cart, [entry.key], lexicon))}
          />
        );
    }
  }

  return (
    <VirtualList
      data={entries}
      renderItem={renderEntry}
      keyExtractor={entry =>
        typeof entry === 'string' ? entry : `row/${entry.key}`
      }
      getItemType={entry => (typeof entry === 'string' ? entry : 'row')}
      ListHeaderComponent={<PortionSummary portions={portions} />}
      drawDistance={FOOD_LIST_DRAW_DISTANCE}
      paddingBottom={spacing.lg}
    />
  );
}

function PortionSummary({ portions }: { portions: RecipePortion[] }) {
  const { t } = useTranslation();
  const [first] = portions;
  if (!first) {
    return null;
  }
  return (
    <Text variant="secondary" color="textSecondary" style={styles.notice}>
      {portions.length > 1
        ? t('cart.mealCount', { count: portions.length })
        : t('cart.portion', {
            title: first.recipe.title,
            count: first.servings,
          })}
    </Text>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: spacing.sm },
  addButton: {
    alignSelf: 'flex-start',
    marginBottom: spacing.xs,
    paddingHorizontal: 2,
  },
});
