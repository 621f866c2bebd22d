import React from 'react';
import { useTranslation } from 'react-i18next';

import { useDateFormat } from '../../hooks/useLanguage';
import { useLexicon } from '../../hooks/useLexicon';
import type { FridgeItem } from '../../services/types';
import { countDaysBetween, type CalendarDate } from '../../utils/dates';
import { getExpiryStatus } from '../../utils/expiry';
import { formatQuantities } from '../../utils/quantityTotals';
import { layoutStyles } from '../layout/layoutStyles';
import { Badge } from '../ui/Badge';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { FoodSummary } from './FoodSummary';
import { useLocalUnit } from './useLocalUnit';

interface FridgeItemRowProps {
  item: FridgeItem;
  today: CalendarDate;
  onPress(): void;
}

export function FridgeItemRow({ item, today, onPress }: FridgeItemRowProps) {
  const { t } = useTranslation();
  const lexicon = useLexicon();
  const { name, category, quantity, expiresOn } = item;
  const unit = useLocalUnit()(item.unit);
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
            : formatQuantities([{ amount: quantity, unit }], lexicon)
        }
      />
      {expiresOn && !isUsedUp && (
        <ExpiryLabel expiresOn={expiresOn} today={today} />
      )}
    </Touchable>
  );
}

function ExpiryLabel({
  expiresOn,
  today,
}: Record<'expiresOn' | 'today', CalendarDate>) {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const dayCount = countDaysBetween(today, expiresOn);
  switch (getExpiryStatus(expiresOn, today)) {
    case 'expired':
      return (
        <Badge
          tone="primary"
          label={t('fridge.expiry.expired', { count: -dayCount })}
        />
      );
    case 'expiring': {
      const dayLabels = [t('fridge.expiry.today'), t('fridge.expiry.tomorrow')];
      return (
        <Badge
          tone="warning"
          label={
            dayLabels[dayCount] ?? t('fridge.expiry.daysLeft', { dayCount })
          }
        />
      );
    }
    case 'fresh': {
      const isThisYear = expiresOn.slice(0, 4) === today.slice(0, 4);
      const date = formatDate(expiresOn, isThisYear ? 'monthDay' : 'fullDate');
      return (
        <Text variant="secondary" color="textSecondary">
          {t('fridge.expiry.until', { date })}
        </Text>
      );
    }
  }
}
