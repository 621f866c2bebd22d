import React from 'react';
import { useTranslation } from 'react-i18next';

import { useDateFormat } from '../../hooks/useLanguage';
import { getAverageRating, type EntryGroup } from '../../utils/diary';
import { StatisticsRow } from '../layout/StatisticsRow';

export function HistorySummary({ entries }: { entries: EntryGroup }) {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  return (
    <StatisticsRow
      statistics={[
        { label: t('diary.history.count'), value: String(entries.length) },
        {
          label: t('diary.history.averageRating'),
          value: getAverageRating(entries).toFixed(1),
        },
        {
          label: t('diary.history.lastCooked'),
          value: formatDate(entries[0].cookedOn, 'monthDay'),
        },
      ]}
    />
  );
}
