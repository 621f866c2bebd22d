import React, { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { QuantityFormat } from '../../hooks/useQuantityFormat';
import type { BrandPref } from '../../services/types';
import { createStyles, radius, sizes, spacing } from '../../theme';
import { describeProduct } from '../../utils/brandChoice';
import { isCheckedByDefault } from '../../utils/cart';
import type { CartRow } from '../../utils/cartRows';
import { IconButton } from '../forms/IconButton';
import { SelectionMark } from '../forms/SelectionMark';
import { FoodSummary } from '../fridge/FoodSummary';
import { layoutStyles } from '../layout/layoutStyles';
import { Badge } from '../ui/Badge';
import { FactList } from '../ui/FactList';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** A SelectionMark and the gap after it. The brand line is indented by this width. */
const CHECKBOX_COLUMN_WIDTH = 36;

interface CartRowViewProps {
  row: CartRow;
  isChecked: boolean;
  brandPref: BrandPref | undefined;
  /** For a cart of several recipes. */
  showsRecipes: boolean;
  isNarrow: boolean;
  /** From the list, so that each row does not subscribe to the lexicon. */
  formatQuantities: QuantityFormat;
  onToggle(): void;
  onChooseBrand(): void;
  onRemove(): void;
}

export function CartRowView(props: CartRowViewProps) {
  const { row, isChecked, brandPref, onToggle, onRemove } = props;
  const styles = useStyles();
  const { t } = useTranslation();
  const { name } = row;
  const isToBuy = isCheckedByDefault(row);
  return (
    <>
      <View style={layoutStyles.row}>
        <Touchable
          role="checkbox"
          aria-checked={isChecked}
          onPress={onToggle}
          style={styles.checkbox}>
          <SelectionMark shape="checkbox" isSelected={isChecked} />
          <RowSummary
            row={row}
            isChecked={isChecked}
            showsRecipes={props.showsRecipes}
            formatQuantities={props.formatQuantities}
          />
          {!isToBuy && (
            <Badge tone="success" icon="check" label={t('cart.haveIt')} />
          )}
        </Touchable>
        {isToBuy && !brandPref && <BrandButton {...props} />}
        {row.isAdded && (
          <View style={styles.removeButton}>
            <IconButton
              icon="close"
              iconSize={18}
              color="textSecondary"
              label={t('cart.removeItem', { name })}
              onPress={onRemove}
            />
          </View>
        )}
      </View>
      {(isToBuy ? brandPref : isChecked) && <BrandLine {...props} />}
    </>
  );
}

type RowSummaryProps = Pick<
  CartRowViewProps,
  'row' | 'isChecked' | 'showsRecipes' | 'formatQuantities'
>;

const RowSummary = memo(function RowSummaryView({
  row,
  isChecked,
  showsRecipes,
  formatQuantities,
}: RowSummaryProps) {
  const { t } = useTranslation();
  const need = formatQuantities(row.need);
  const shortfall = formatQuantities(row.shortfall);
  return (
    <FoodSummary
      food={row.food}
      name={row.name}
      isMuted={!isChecked}
      caption={row.isInFridge ? '' : need}>
      {row.isInFridge && (
        <FactList
          facts={[
            need && t('cart.need', { quantity: need }),
            t('cart.stock', { quantity: formatQuantities(row.stock) }),
          ]}
        />
      )}
      {showsRecipes && !row.isInFridge && row.recipeTitles.length > 0 && (
        <Text variant="secondary" color="textSecondary" numberOfLines={1}>
          {row.recipeTitles.join(', ')}
        </Text>
      )}
      {shortfall !== '' && (
        <Text variant="label" color={isChecked ? 'primaryText' : 'warningText'}>
          {t(isChecked ? 'cart.buying' : 'cart.shortfall', {
            quantity: shortfall,
          })}
        </Text>
      )}
    </FoodSummary>
  );
});

function BrandButton({ row, isNarrow, onChooseBrand }: CartRowViewProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const label = t('cart.brand.chooseFor', { name: row.name });
  // An added item also has a remove button, and a badge would leave too little room for its name.
  return isNarrow && row.isAdded ? (
    <IconButton
      icon="tag-outline"
      iconSize={18}
      color="textSecondary"
      label={label}
      onPress={onChooseBrand}
    />
  ) : (
    <Touchable
      aria-label={label}
      onPress={onChooseBrand}
      style={styles.brandButton}>
      <Badge label={t('cart.brand.choose')} />
    </Touchable>
  );
}

function BrandLine({ row, brandPref, onChooseBrand }: CartRowViewProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { name, shopName } = row;
  const product = brandPref && describeProduct(shopName, brandPref);
  return (
    <Touchable
      aria-label={
        product
          ? `${t('cart.brand.changeFor', { name })}, ${product}`
          : t('cart.brand.chooseFor', { name })
      }
      onPress={onChooseBrand}
      style={styles.brandLine}>
      <Icon name="tag-outline" size={16} color="primaryText" />
      <Text variant="secondary" numberOfLines={2} style={layoutStyles.fill}>
        {product ?? t('cart.brand.chooseFor', { name })}
      </Text>
      {product && (
        <Text variant="secondary" color="textSecondary">
          {t('cart.brand.change')}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  brandButton: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  removeButton: { marginLeft: -spacing.sm, marginRight: -spacing.md },
  brandLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginLeft: CHECKBOX_COLUMN_WIDTH,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.tile,
    backgroundColor: colors.surfaceVariant,
  },
}));
