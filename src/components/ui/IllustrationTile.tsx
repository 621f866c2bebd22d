import React from 'react';
import { View } from 'react-native';

import {
  createStyles,
  radius,
  sizes,
  type IllustrationName,
} from '../../theme';
import { Illustration } from './Illustration';

export function IllustrationTile({ name }: { name: IllustrationName }) {
  return (
    <View style={useStyles().tile}>
      <Illustration name={name} size={26} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: colors.surfaceVariant,
  },
}));
