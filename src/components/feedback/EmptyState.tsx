import React, { type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  radius,
  spacing,
  useTheme,
  type GradientName,
  type IllustrationName,
} from '../../theme';
import { Button, type ButtonProps } from '../forms/Button';
import { useWindowClass } from '../layout/useWindowClass';
import { Illustration } from '../ui/Illustration';
import { Text } from '../ui/Text';

interface EmptyStateProps {
  illustration: IllustrationName;
  gradient?: GradientName;
  title: string;
  message?: string;
  action?: ButtonProps;
  /** For a section of a screen that has other content. */
  isCompact?: boolean;
}

/** Centres itself in the remaining space. Put it in a ScrollBody or a list, so that large text can scroll. */
export function EmptyState({
  illustration,
  gradient = 'peach',
  title,
  message,
  action,
  isCompact = false,
  children,
}: PropsWithChildren<EmptyStateProps>) {
  const { gradients } = useTheme();
  const { isShort } = useWindowClass();
  const circleSize = isCompact || isShort ? 96 : 160;
  return (
    <View style={styles.container}>
      <View
        style={[
          styles.circle,
          {
            width: circleSize,
            height: circleSize,
            backgroundImage: gradients[gradient],
          },
        ]}>
        <Illustration name={illustration} size={circleSize * 0.6} />
      </View>
      <Text
        role="heading"
        variant={isCompact ? 'section' : 'heading'}
        align="center"
        style={styles.text}>
        {title}
      </Text>
      {message && (
        <Text
          color="textSecondary"
          align="center"
          style={[styles.text, styles.message]}>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radius.pill,
  },
  text: { maxWidth: 280 },
  message: { fontSize: 15, lineHeight: 22 },
  action: {
    minWidth: 180,
    marginTop: spacing.lg,
    paddingHorizontal: spacing.xl,
  },
});
