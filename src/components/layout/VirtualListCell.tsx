import { useFlashListContext } from '@shopify/flash-list';
import React, { type ComponentRef, type Ref } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

interface VirtualListCellProps extends ViewProps {
  index: number;
  ref?: Ref<ComponentRef<typeof View>>;
}

/** Ignores a layout event that arrives after `index` has left the list, on which FlashList throws (Shopify/flash-list#2291). */
export function VirtualListCell({
  index,
  onLayout,
  ...props
}: VirtualListCellProps) {
  const list = useFlashListContext();

  function reportLayout(event: LayoutChangeEvent): void {
    if (list?.getRef()?.getLayout(index)) {
      onLayout?.(event);
    }
  }

  return <View onLayout={reportLayout} {...props} />;
}
