import React from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles, radius } from '../../theme';
import { Touchable } from '../ui/Touchable';

/** A hairline card with no padding of its own. With `onPress` it is a button. */
export function Card({
  onPress,
  style,
  ...props
}: ViewProps & { onPress?(): void }) {
  const styles = useStyles();
  return onPress ? (
    <Touchable
      onPress={() => onPress()}
      style={[styles.card, style]}
      {...props}
    />
  ) : (
    <View style={[styles.card, style]} {...props} />
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    overflow: 'hidden',
  },
}));
