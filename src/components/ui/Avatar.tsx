import React from 'react';
import { View } from 'react-native';

import { createStyles, radius } from '../../theme';
import { Text } from './Text';

export function Avatar({ name, size = 36 }: { name: string; size?: number }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <Text
        variant={size > 48 ? 'title' : 'label'}
        color="primaryText"
        allowFontScaling={false}>
        {[...name][0]?.toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryContainer,
  },
}));
