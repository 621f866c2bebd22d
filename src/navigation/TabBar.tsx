import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import React, { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '../components/ui/Icon';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { createStyles, spacing } from '../theme';
import type { TabParamList } from './types';

const ICONS_BY_TAB: Record<
  keyof TabParamList,
  { selected: IconName; unselected: IconName }
> = {
  Home: { selected: 'home-variant', unselected: 'home-variant-outline' },
  Fridge: { selected: 'fridge', unselected: 'fridge-outline' },
  Plan: { selected: 'calendar-month', unselected: 'calendar-month-outline' },
  Feed: { selected: 'compass', unselected: 'compass-outline' },
  Diary: {
    selected: 'book-open-variant',
    unselected: 'book-open-variant-outline',
  },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          routeKey={route.key}
          name={route.name as keyof TabParamList}
          isSelected={index === state.index}
          navigation={navigation}
        />
      ))}
    </View>
  );
}

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  routeKey: string;
  name: keyof TabParamList;
  isSelected: boolean;
}

const TabButton = memo(function TabButtonView({
  routeKey,
  name,
  isSelected,
  navigation,
}: TabButtonProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const label = t(`common.tabs.${name}`);
  const color = isSelected ? 'primaryText' : 'textSecondary';

  function selectTab(): void {
    navigation.emit({
      type: 'tabPress',
      target: routeKey,
      canPreventDefault: true,
    });
    navigation.navigate(name);
  }

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={label}
      onPress={selectTab}
      style={styles.tab}>
      <Icon
        name={ICONS_BY_TAB[name][isSelected ? 'selected' : 'unselected']}
        size={24}
        color={color}
      />
      <Text
        variant="badge"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
});

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
}));
