import React from 'react';
import { Image } from 'react-native';

import { illustrations, type IllustrationName } from '../../theme';

export function Illustration({
  name,
  size,
}: {
  name: IllustrationName;
  size: number;
}) {
  return (
    <Image
      aria-hidden
      source={illustrations[name]}
      style={{ width: size, height: size }}
      fadeDuration={0}
    />
  );
}
