import React, { type PropsWithChildren } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing } from '../../theme';

/** The root of every screen: clears the status bar and the keyboard. `isFullBleed` draws under the status bar. */
export function Screen({
  isFullBleed = false,
  children,
}: PropsWithChildren<{ isFullBleed?: boolean }>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, !isFullBleed && { paddingTop: insets.top }]}>
      <View style={styles.screen}>{children}</View>
    </KeyboardAvoidingView>
  );
}

/** The scrolling body of a screen, with the gutter, and room for the home indicator after its last item. */
export function ScrollBody({
  contentContainerStyle,
  ...props
}: ScrollViewProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.body,
        { paddingBottom: insets.bottom + spacing.xl },
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}

/** The row of main actions at the bottom of a stack screen, above the home indicator. */
export function Footer({ children }: PropsWithChildren) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.footer,
        { paddingBottom: Math.max(insets.bottom, spacing.md) },
      ]}>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  body: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.gutter },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
