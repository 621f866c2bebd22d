import React from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../hooks/useLanguage';
import type { FridgeItem } from '../../services/types';
import type { CalendarDate } from '../../utils/dates';
import type { Lexicon } from '../../utils/Lexicon';
import { formatQuantities } from '../../utils/quantityText';
import { layoutStyles } from '../layout/layoutStyles';
import { Touchable } from '../ui/Touchable';
import { ExpiryLabel } from './ExpiryLabel';
import { FoodSummary } from './FoodSummary';

interface FridgeItemRowProps {
  item: FridgeItem;
  today: CalendarDate;
  /** From the list, so that each row does not subscribe to the query. */
  lexicon: Lexicon;
  onPress(): void;
}

export function FridgeItemRow({
  item,
  today,
  lexicon,
  onPress,
}: FridgeItemRowProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { name, category, quantity, unit, expiresOn } = item;
  const isUsedUp = quantity === 0;
  return (
    <Touchable onPress={onPress} style={layoutStyles.row}>
      <FoodSummary
        food={lexicon.findFood(name)}
        category={category}
        name={name}
        isMuted={isUsedUp}
        caption={
          isUsedUp
            ? t('fridge.usedUp')
            : formatQuantities([{ amount: quantity, unit }], lexicon, language)
        }
      />
      {expiresOn && !isUsedUp && (
        <ExpiryLabel expiresOn={expiresOn} today={today} />
      )}
    </Touchable>
  );
}
