import React, { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDateFormat } from '../../hooks/useLanguage';
import { useQueuedPhoto } from '../../hooks/usePhotoQueue';
import { useMainNavigation } from '../../navigation/types';
import type { DiaryEntry } from '../../services/types';
import { radius, spacing } from '../../theme';
import { getMonthStart, groupEntries } from '../../utils/diary';
import { EmptyState } from '../feedback/EmptyState';
import { FLOATING_BUTTON_CLEARANCE } from '../forms/FloatingButton';
import { SectionHeader } from '../layout/SectionHeader';
import { VirtualList } from '../layout/VirtualList';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { EntryCover } from './EntryCover';
import { TransferBadge } from './TransferBadge';

const COLUMN_COUNT = 3;
const CELL_PADDING = spacing.xs;
/** One row beyond the viewport. The default makes the grid slower to open. */
const DRAW_DISTANCE = 120;

/** `entries` must be newest first. */
export function PhotoGrid({ entries }: { entries: readonly DiaryEntry[] }) {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  // A string item is the heading of a month.
  const items = useMemo(
    () =>
      [
        ...groupEntries(entries, entry => getMonthStart(entry.cookedOn)),
      ].flatMap(([month, monthEntries]) => [month, ...monthEntries]),
    [entries],
  );

  return (
    <VirtualList
      data={items}
      numColumns={COLUMN_COUNT}
      drawDistance={DRAW_DISTANCE}
      keyExtractor={item => (typeof item === 'string' ? item : item.id)}
      getItemType={item => typeof item}
      overrideItemLayout={(layout, item) => {
        layout.span = typeof item === 'string' ? COLUMN_COUNT : 1;
      }}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          {typeof item === 'string' ? (
            <SectionHeader title={formatDate(item, 'yearMonth')} />
          ) : (
            <PhotoTile entry={item} />
          )}
        </View>
      )}
      ListEmptyComponent={
        <EmptyState
          illustration="camera"
          title={t('diary.empty.photosTitle')}
          message={t('diary.empty.photosMessage')}
        />
      }
      paddingHorizontal={spacing.gutter - CELL_PADDING}
      paddingBottom={FLOATING_BUTTON_CLEARANCE}
    />
  );
}

const PhotoTile = memo(function PhotoTileView({
  entry,
}: {
  entry: DiaryEntry;
}) {
  const formatDate = useDateFormat();
  const navigation = useMainNavigation();
  const queuedPhoto = useQueuedPhoto(entry.id);
  return (
    <Touchable
      aria-label={`${entry.dishName}, ${formatDate(entry.cookedOn, 'monthDay')}`}
      onPress={() => navigation.navigate('DiaryEntry', { entryId: entry.id })}
      style={styles.tile}>
      <EntryCover entry={entry} illustrationSize={56} style={styles.cover}>
        {queuedPhoto && (
          <View style={styles.status}>
            <TransferBadge photo={queuedPhoto} />
          </View>
        )}
      </EntryCover>
      <Text variant="secondary" numberOfLines={1}>
        {entry.dishName}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: { paddingHorizontal: CELL_PADDING },
  tile: { gap: spacing.xs, paddingBottom: spacing.md },
  cover: { aspectRatio: 1, borderRadius: radius.tile },
  status: {
    position: 'absolute',
    flexDirection: 'row',
    left: spacing.xs,
    right: spacing.xs,
    bottom: spacing.xs,
  },
});
