import React, { type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { ChipRow } from '../forms/ChipRow';
import { layoutStyles } from '../layout/layoutStyles';
import { Text } from '../ui/Text';

interface ChipFieldProps {
  label: string;
  trailing?: ReactNode;
}

/** A labelled choice among the Chips in `children`. */
export function ChipField({
  label,
  trailing,
  children,
}: PropsWithChildren<ChipFieldProps>) {
  return (
    <View>
      <View style={[layoutStyles.row, styles.header]}>
        <Text variant="label" color="textSecondary" style={layoutStyles.fill}>
          {label}
        </Text>
        {trailing}
      </View>
      <View style={layoutStyles.fullBleed}>
        <ChipRow>{children}</ChipRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ header: { minHeight: spacing.xxl } });
