import { useNavigation } from '@react-navigation/native';
import React, { type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, type ColorName } from '../../theme';
import { IconButton } from '../forms/IconButton';
import { Text } from '../ui/Text';

interface StackHeaderProps {
  title?: string;
  /** `close` for a screen that is a task, such as a form. */
  leading?: 'back' | 'close';
}

/** `children` are the actions on the right. */
export function StackHeader({
  title,
  leading = 'back',
  children,
}: PropsWithChildren<StackHeaderProps>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={leading === 'back' ? 'arrow-left' : 'close'}
        label={t(`common.${leading}`)}
        onPress={() => navigation.goBack()}
      />
      <Text
        role={title ? 'heading' : undefined}
        variant="section"
        numberOfLines={1}
        style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

export function TabHeader({
  title,
  color,
  children,
}: PropsWithChildren<{ title: string; color?: ColorName }>) {
  return (
    <View style={[styles.header, styles.tabHeader]}>
      <Text
        role="heading"
        variant="title"
        color={color}
        numberOfLines={1}
        style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.header,
    paddingHorizontal: 10,
  },
  tabHeader: {
    minHeight: sizes.header + spacing.sm,
    paddingLeft: spacing.gutter,
  },
  title: { flex: 1 },
});
