import React, { type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { layoutStyles } from '../layout/layoutStyles';
import { Text } from '../ui/Text';

/** A labelled choice among the Chips in `children`. They wrap, so that the selected one is always visible. */
export function ChipField({
  label,
  children,
}: PropsWithChildren<{ label: string }>) {
  return (
    <View>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <View style={layoutStyles.wrappingRow}>{children}</View>
    </View>
  );
}
