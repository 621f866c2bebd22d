import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDateFormat } from '../../hooks/useLanguage';
import { useQueuedPhoto } from '../../hooks/usePhotoQueue';
import { useMainNavigation } from '../../navigation/types';
import type { DiaryEntry } from '../../services/types';
import { radius, spacing } from '../../theme';
import { selectDatePattern } from '../../utils/dates';
import { Card } from '../layout/Card';
import { layoutStyles } from '../layout/layoutStyles';
import { Badge } from '../ui/Badge';
import { StarRating } from '../ui/StarRating';
import { Text } from '../ui/Text';
import { EntryCover } from './EntryCover';
import { TransferBadge } from './TransferBadge';

const BADGE_BY_VISIBILITY = {
  private: { icon: 'lock-outline', tone: 'neutral' },
  public: { icon: 'earth', tone: 'primary' },
  hidden: { icon: 'eye-off-outline', tone: 'warning' },
} as const;

interface DiaryEntryCardProps {
  entry: DiaryEntry;
  /** For a list that already names the day. */
  isDateHidden?: boolean;
}

/** Opens the entry when pressed. */
export function DiaryEntryCard({ entry, isDateHidden }: DiaryEntryCardProps) {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const navigation = useMainNavigation();
  const queuedPhoto = useQueuedPhoto(entry.id);
  const chosenVisibility = entry.isPublic ? 'public' : 'private';
  const visibility = entry.hidden ? 'hidden' : chosenVisibility;
  return (
    <Card
      onPress={() => navigation.navigate('DiaryEntry', { entryId: entry.id })}
      style={styles.card}>
      <EntryCover entry={entry} illustrationSize={44} style={styles.cover} />
      <View style={styles.details}>
        {!isDateHidden && (
          <Text variant="secondary" color="textSecondary">
            {formatDate(entry.cookedOn, selectDatePattern(entry.cookedOn))}
          </Text>
        )}
        <Text variant="bodyStrong" numberOfLines={2}>
          {entry.dishName}
        </Text>
        <View style={[layoutStyles.wrappingRow, styles.facts]}>
          <StarRating rating={entry.rating} />
          <Badge
            label={t(`diary.visibility.${visibility}`)}
            {...BADGE_BY_VISIBILITY[visibility]}
          />
        </View>
        {entry.note !== '' && (
          <Text variant="secondary" color="textSecondary" numberOfLines={2}>
            {entry.note}
          </Text>
        )}
        {queuedPhoto && (
          <View style={layoutStyles.row}>
            <TransferBadge photo={queuedPhoto} />
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  cover: { width: 72, height: 72, borderRadius: radius.tile },
  facts: { rowGap: spacing.xs },
  details: { flex: 1, gap: spacing.xs },
});
