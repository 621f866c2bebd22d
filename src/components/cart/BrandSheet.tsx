import React from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { useBrandPrefActions, useBrandPrefs } from '../../hooks/useBrandPrefs';
import { useBrandSearch } from '../../hooks/useBrandSearch';
import { useLexicon } from '../../hooks/useLexicon';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { limits } from '../../services/limits';
import type { Retailer } from '../../services/types';
import { spacing } from '../../theme';
import type { BrandChoice } from '../../utils/brandChoice';
import type { CartRow } from '../../utils/cartRows';
import { estimateGrams } from '../../utils/quantityTotals';
import { buildSearchUrl } from '../../utils/retailers';
import { Button } from '../forms/Button';
import { Chip } from '../forms/Chip';
import { ChipRow } from '../forms/ChipRow';
import { SearchField } from '../forms/SearchField';
import { layoutStyles } from '../layout/layoutStyles';
import { Sheet } from '../modals/Sheet';
import { getFoodIllustration } from '../ui/FoodTile';
import { Illustration } from '../ui/Illustration';
import { BrandResults } from './BrandResults';
import { useRevealChoice } from './useRevealChoice';

export type BrandSubject = Pick<
  CartRow,
  'key' | 'name' | 'shopName' | 'food' | 'purchase'
>;

interface BrandSheetProps {
  subject: BrandSubject;
  retailer: Retailer;
  onClose(): void;
}

function getSaveLabelKey(choice: BrandChoice | undefined) {
  if (!choice) {
    return 'selectOption';
  }
  return choice.productName ? 'useProduct' : 'useBrand';
}

/** Sets, changes or clears the preferred brand and product of one food. */
export function BrandSheet({ subject, retailer, onClose }: BrandSheetProps) {
  const { key, name, shopName, food, purchase } = subject;
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const pref = useBrandPrefs().get(key);
  const { saveBrandPref, clearBrandPref } = useBrandPrefActions();
  const grams = estimateGrams(purchase, food, useLexicon());
  const search = useBrandSearch(shopName, grams, pref);
  const { choice } = search;
  const brandQuery = `${search.brand} ${shopName}`;
  const { scrollViewProps, onChoiceLayout } = useRevealChoice();

  const footer = (
    <>
      {pref && (
        <Button
          variant="secondary"
          label={t('cart.brand.clear')}
          onPress={() => {
            onClose();
            void clearBrandPref(pref);
          }}
        />
      )}
      <Button
        label={t(`cart.brand.${getSaveLabelKey(choice)}`)}
        isDisabled={!choice}
        onPress={() => {
          onClose();
          void (choice && saveBrandPref(subject, choice));
        }}
        style={layoutStyles.fill}
      />
    </>
  );

  return (
    <Sheet
      isVisible
      isTall
      onClose={onClose}
      title={t('cart.brand.title', { name })}
      titleLeading={<Illustration name={getFoodIllustration(food)} size={28} />}
      footer={footer}>
      <View style={styles.filters}>
        <SearchField
          label={t('cart.brand.search')}
          value={search.text}
          maxLength={limits.BrandPrefRequest.brand.maxLength}
          onChangeText={search.changeText}
          style={layoutStyles.gutter}
        />
        <ChipRow>
          {search.suggestedBrands.map(brand => (
            <Chip
              key={brand}
              label={brand}
              isSelected={brand === search.brand}
              onPress={() => {
                Keyboard.dismiss();
                search.changeText(brand);
              }}
            />
          ))}
        </ChipRow>
      </View>
      <ScrollView
        {...scrollViewProps}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.results}>
        <BrandResults search={search} onChoiceLayout={onChoiceLayout} />
      </ScrollView>
      {search.brand !== '' && (
        <Button
          variant="text"
          size="small"
          icon="open-in-new"
          label={t('cart.brand.searchAt', {
            retailer: t(`common.retailers.${retailer}`),
            query: brandQuery,
          })}
          onPress={() => openUrl(buildSearchUrl(retailer, brandQuery))}
          style={styles.searchLink}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm },
  results: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  searchLink: { marginHorizontal: spacing.gutter, marginBottom: -spacing.md },
});
