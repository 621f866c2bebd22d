import React from 'react';
import { View } from 'react-native';

import { createStyles, radius } from '../../theme';
import { Icon } from '../ui/Icon';

/** The box of a checkbox or the circle of a radio button. The Touchable around it has the role and label. */
export function SelectionMark({
  isSelected,
  shape,
}: {
  isSelected: boolean;
  shape: 'checkbox' | 'radio';
}) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, styles[shape], isSelected && styles.selected]}>
      {isSelected && <Icon name="check-bold" size={14} color="onPrimary" />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.outlineStrong,
  },
  checkbox: { borderRadius: radius.badge },
  radio: { borderRadius: radius.pill },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
