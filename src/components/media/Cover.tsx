import React, { type PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { selectGradientName, useTheme } from '../../theme';
import { selectDishIllustration } from '../../utils/dishIllustration';
import { Illustration } from '../ui/Illustration';

interface CoverProps {
  /** Selects the gradient. */
  recordId: string;
  /** Selects the illustration. */
  title: string;
  mediaKey: string | null;
  mediaSize?: 'thumbnail' | 'display';
  illustrationSize: number;
  style?: StyleProp<ViewStyle>;
}

/** The picture of a dish: its photo, or an illustration on a gradient when there is none. */
export function Cover({
  recordId,
  title,
  illustrationSize,
  style,
  children,
}: PropsWithChildren<CoverProps>) {
  const { gradients } = useTheme();
  return (
    <View
      style={[
        styles.cover,
        { backgroundImage: gradients[selectGradientName(recordId)] },
        style,
      ]}>
      <Illustration
        name={selectDishIllustration(title)}
        size={illustrationSize}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
