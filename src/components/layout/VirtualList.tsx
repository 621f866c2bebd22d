import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import React, { type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme';
import { VirtualListCell } from './VirtualListCell';

/** How far beyond the viewport items are rendered. FlashList's own default depends on the platform. */
const DRAW_DISTANCE = 200;

type VirtualListProps<Item> = Omit<
  FlashListProps<Item>,
  'contentContainerStyle'
> & {
  /** The room after the last item. By default it clears the home indicator. */
  paddingBottom?: number;
  paddingHorizontal?: number;
  ref?: Ref<FlashListRef<Item>>;
};

/**
 * A FlashList with the gutter. It fills the remaining height, so that an EmptyState is centred in it.
 *
 * `data` must not change through `useDeferredValue` or a transition: FlashList mutates its layout while it renders,
 * and reads past the end of `data` after React discards that render.
 */
export function VirtualList<Item>({
  paddingBottom,
  paddingHorizontal = spacing.gutter,
  ...props
}: VirtualListProps<Item>) {
  const insets = useSafeAreaInsets();
  return (
    <FlashList
      CellRendererComponent={VirtualListCell}
      drawDistance={DRAW_DISTANCE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        ...styles.content,
        paddingHorizontal,
        paddingBottom: paddingBottom ?? insets.bottom + spacing.md,
      }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
