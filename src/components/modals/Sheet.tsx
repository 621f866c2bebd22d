import React, { type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, radius, spacing } from '../../theme';
import { layoutStyles } from '../layout/layoutStyles';
import { Text } from '../ui/Text';
import { useSheetMotion } from './useSheetMotion';

interface SheetProps {
  isVisible: boolean;
  /** Called for the backdrop, a downward drag and Android's back button. */
  onClose(): void;
  title?: string;
  titleLeading?: ReactNode;
  titleTrailing?: ReactNode;
  /** A row of buttons that stays visible under the content. */
  footer?: ReactNode;
  /** Fills most of the screen and leaves scrolling and the gutter to `children`, for a virtualized list. */
  isTall?: boolean;
}

/** A bottom sheet. Its content is mounted only while it is visible. */
export function Sheet({ isVisible, ...props }: PropsWithChildren<SheetProps>) {
  return isVisible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({
  onClose,
  title,
  titleLeading,
  titleTrailing,
  footer,
  isTall = false,
  children,
}: PropsWithChildren<Omit<SheetProps, 'isVisible'>>) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { translateY, dragHandlers } = useSheetMotion(onClose);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: insets.top + spacing.xxl }]}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          style={[
            styles.sheet,
            isTall && layoutStyles.fill,
            {
              paddingBottom: Math.max(insets.bottom, spacing.lg),
              transform: [{ translateY }],
            },
          ]}>
          <View {...dragHandlers}>
            <View style={styles.handle} />
            {title && (
              <View style={styles.header}>
                {titleLeading}
                <Text
                  role="heading"
                  variant="heading"
                  numberOfLines={2}
                  style={layoutStyles.fill}>
                  {title}
                </Text>
                {titleTrailing}
              </View>
            )}
          </View>
          {isTall ? (
            <View style={layoutStyles.fill}>{children}</View>
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: {
    flex: 1,
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surfaceRaised,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: 10,
    marginBottom: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  footer: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
  },
}));
