import React from 'react';

import { createStyles, radius, sizes, type ColorName } from '../../theme';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** `overlay` sits on a picture; `tile` stands beside a Button. */
  variant?: 'plain' | 'overlay' | 'tile';
  color?: ColorName;
  iconSize?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  iconSize = 24,
  isDisabled,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.plain, styles[variant]]}>
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  plain: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  overlay: { borderRadius: radius.pill, backgroundColor: colors.surface },
  tile: {
    width: sizes.control,
    height: sizes.control,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
}));
