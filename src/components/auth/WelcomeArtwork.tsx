import React from 'react';
import { View, type ViewStyle } from 'react-native';

import { createStyles, radius, type IllustrationName } from '../../theme';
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
  return (
    <View style={styles.artwork}>
      <Illustration name="basket" size={148} />
      {GROCERIES.map(({ name, size, position }) => (
        <View key={name} style={[styles.grocery, position]}>
          <Illustration name={name} size={size} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ gradients }) => ({
  artwork: {
    flexGrow: 1,
    minHeight: 180,
    maxHeight: 320,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sheet,
    backgroundImage: gradients.peach,
  },
  grocery: { position: 'absolute' },
}));
