import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import React, { useMemo } from 'react';
import { StatusBar, View } from 'react-native';

import { layoutStyles } from '../components/layout/layoutStyles';
import { useConnectivityTracking } from '../hooks/useConnectivity';
import { useAuth } from '../session/contexts';
import { UserScopeProvider } from '../session/UserScopeProvider';
import { fontFamily, useTheme, type Theme } from '../theme';
import { AuthNavigator } from './AuthNavigator';
import { MainNavigator } from './MainNavigator';

export function RootNavigator() {
  useConnectivityTracking();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const { session } = useAuth();
  return (
    <View
      style={[layoutStyles.fill, { backgroundColor: theme.colors.surface }]}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <NavigationContainer
        key={session?.profile.id}
        theme={navigationTheme}
        documentTitle={{ enabled: false }}>
        {session ? (
          <UserScopeProvider session={session}>
            <MainNavigator />
          </UserScopeProvider>
        ) : (
          <AuthNavigator />
        )}
      </NavigationContainer>
    </View>
  );
}

function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    dark: isDark,
    colors: {
      ...DefaultTheme.colors,
      primary: colors.primary,
      background: colors.surface,
      card: colors.surface,
      text: colors.text,
      border: colors.outline,
    },
    fonts: {
      regular: { fontFamily, fontWeight: '500' },
      medium: { fontFamily, fontWeight: '600' },
      bold: { fontFamily, fontWeight: '700' },
      heavy: { fontFamily, fontWeight: '700' },
    },
  };
}
