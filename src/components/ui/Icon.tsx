import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import React, { type ComponentProps } from 'react';

import { useTheme, type ColorName } from '../../theme';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 22, color = 'text' }: IconProps) {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={useTheme().colors[color]}
    />
  );
}
