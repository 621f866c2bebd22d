import React from 'react';
import { useTranslation } from 'react-i18next';

import { useDateFormat } from '../../hooks/useLanguage';
import {
  countDaysBetween,
  selectDatePattern,
  type CalendarDate,
} from '../../utils/dates';
import { getExpiryStatus } from '../../utils/expiry';
import { Badge } from '../ui/Badge';
import { Text } from '../ui/Text';

export function ExpiryLabel({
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
      const date = formatDate(expiresOn, selectDatePattern(expiresOn));
      return (
        <Text variant="secondary" color="textSecondary">
          {t('fridge.expiry.until', { date })}
        </Text>
      );
    }
  }
}
