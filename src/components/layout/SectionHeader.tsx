import React from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface SectionHeaderProps {
  title: string;
  count?: number;
  action?: { label: string; onPress(): void; opensScreen?: boolean };
}

export function SectionHeader({ title, count, action }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="section" style={styles.title}>
        {title}
        {count !== undefined && (
          <Text variant="section" color="textSecondary">
            {` ${count}`}
          </Text>
        )}
      </Text>
      {action && (
        <Touchable
          aria-label={action.label}
          onPress={() => action.onPress()}
          style={styles.action}>
          <Text variant="secondary" color="textSecondary">
            {action.label}
          </Text>
          {action.opensScreen && (
            <Icon name="chevron-right" size={18} color="textSecondary" />
          )}
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
  },
  title: { flex: 1 },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
  },
});
