import React, { type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { sizes, spacing } from '../../theme';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { layoutStyles } from './layoutStyles';

export interface ListRowProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  value?: string;
  isDestructive?: boolean;
  /** Replaces the chevron; null shows nothing. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A row of a menu or a settings card. */
export function ListRow({
  label,
  onPress,
  icon,
  value,
  isDestructive = false,
  trailing,
  style,
}: ListRowProps) {
  return (
    <Touchable
      aria-label={value ? `${label}, ${value}` : label}
      onPress={() => onPress()}
      style={[styles.row, style]}>
      {icon && (
        <Icon
          name={icon}
          color={isDestructive ? 'primaryText' : 'textSecondary'}
        />
      )}
      <View style={styles.texts}>
        <Text
          color={isDestructive ? 'primaryText' : 'text'}
          style={layoutStyles.shrink}>
          {label}
        </Text>
        {value && (
          <Text
            variant="secondary"
            color="textSecondary"
            numberOfLines={1}
            style={layoutStyles.shrink}>
            {value}
          </Text>
        )}
      </View>
      {trailing === undefined ? (
        <Icon name="chevron-right" size={20} color="textSecondary" />
      ) : (
        trailing
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  // The value moves under the label where both do not fit on one line.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
