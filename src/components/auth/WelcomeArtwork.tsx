import React from 'react';
import { View, type ViewStyle } from 'react-native';

import { createStyles, radius, type IllustrationName } from '../../theme';
import { useWindowClass } from '../layout/useWindowClass';
import { Illustration } from '../ui/Illustration';

const GROCERIES: {
  name: IllustrationName;
  size: number;
  position: ViewStyle;
}[] = [
  { name: 'leafyGreen', size: 56, position: { top: '13%', left: '10%' } },
  { name: 'tomato', size: 56, position: { top: '18%', right: '10%' } },
  { name: 'onion', size: 50, position: { bottom: '14%', left: '13%' } },
  { name: 'egg', size: 48, position: { bottom: '16%', right: '10%' } },
];

export function WelcomeArtwork() {
  const styles = useStyles();
  const { isNarrow, isShort } = useWindowClass();
  const scale = isNarrow || isShort ? 0.75 : 1;
  return (
    <View style={styles.artwork}>
      <Illustration name="basket" size={148 * scale} />
      {GROCERIES.map(({ name, size, position }) => (
        <View key={name} style={[styles.grocery, position]}>
          <Illustration name={name} size={size * scale} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ gradients }) => ({
  artwork: {
    flexGrow: 1,
    minHeight: 148,
    maxHeight: 320,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sheet,
    backgroundImage: gradients.peach,
  },
  grocery: { position: 'absolute' },
}));
