import React, {
  createContext,
  useContext,
  type PropsWithChildren,
} from 'react';
import {
  StyleSheet,
  useColorScheme,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  PaperProvider,
  type MD3Theme,
} from 'react-native-paper';

import { darkColors, lightColors, type Colors } from './colors';
import { darkGradients, lightGradients, type Gradients } from './gradients';
import { fontFamily } from './typography';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  gradients: Gradients;
}

const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  gradients: lightGradients,
};
const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  gradients: darkGradients,
};

const ThemeContext = createContext(lightTheme);

function createPaperTheme(baseTheme: MD3Theme, colors: Colors): MD3Theme {
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily } }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryContainer,
      background: colors.surface,
      surface: colors.surface,
      surfaceVariant: colors.surfaceVariant,
      onSurface: colors.text,
      outline: colors.outline,
    },
  };
}

const lightPaperTheme = createPaperTheme(MD3LightTheme, lightColors);
const darkPaperTheme = createPaperTheme(MD3DarkTheme, darkColors);

export function ThemeProvider({ children }: PropsWithChildren) {
  const isDark = useColorScheme() === 'dark';
  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <PaperProvider theme={isDark ? darkPaperTheme : lightPaperTheme}>
        {children}
      </PaperProvider>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the styles for the current theme. Both style sheets are built once. */
export function createStyles<
  Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(defineStyles: (theme: Theme) => Styles): () => Styles {
  const lightStyles = StyleSheet.create(defineStyles(lightTheme)) as Styles;
  const darkStyles = StyleSheet.create(defineStyles(darkTheme)) as Styles;
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
