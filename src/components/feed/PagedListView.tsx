import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import React, { useEffect, useRef, type ReactElement } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import type { PagedList } from '../../hooks/usePagedList';
import { spacing, useTheme } from '../../theme';
import { layoutStyles } from '../layout/layoutStyles';
import { VirtualList } from '../layout/VirtualList';
import {
  ListPlaceholder,
  LoadMoreButton,
  StaleListBanner,
} from './PagedListParts';

const TOP_THRESHOLD = 80;

interface PagedListViewProps<Item> {
  list: PagedList<Item>;
  renderItem(item: Item): ReactElement;
  skeleton: ReactElement;
  emptyState: ReactElement;
}

/** A full-height list with pull to refresh, paging, and its loading, empty, failed and offline states. */
export function PagedListView<Item extends { id: string }>({
  list,
  renderItem,
  skeleton,
  emptyState,
}: PagedListViewProps<Item>) {
  const { colors } = useTheme();
  const listRef = useRef<FlashListRef<Item>>(null);
  const isAtTop = useRef(true);
  const firstItemId = list.items[0]?.id;
  useScrollToTop(listRef);
  // FlashList holds the visible items in place, which would leave a new first item above the viewport.
  useEffect(() => {
    if (isAtTop.current) {
      listRef.current?.scrollToTop({ animated: false });
    }
  }, [firstItemId]);

  return (
    <View style={layoutStyles.fill}>
      <StaleListBanner list={list} style={styles.banner} />
      <VirtualList
        ref={listRef}
        data={list.items}
        keyExtractor={item => item.id}
        renderItem={({ item }) => renderItem(item)}
        ListEmptyComponent={
          <ListPlaceholder
            list={list}
            skeleton={skeleton}
            emptyState={emptyState}
          />
        }
        ListFooterComponent={<LoadMoreButton list={list} />}
        onEndReached={list.loadMore}
        onEndReachedThreshold={1}
        refreshControl={
          <RefreshControl
            refreshing={list.isRefreshing}
            onRefresh={list.refresh}
            colors={[colors.primary]}
            tintColor={colors.primary}
            progressBackgroundColor={colors.surfaceRaised}
          />
        }
        maintainVisibleContentPosition={{
          autoscrollToTopThreshold: TOP_THRESHOLD,
        }}
        onScroll={({ nativeEvent }) => {
          isAtTop.current = nativeEvent.contentOffset.y <= TOP_THRESHOLD;
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});
