import React, {
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Easing,
  KeyboardAvoidingView,
  Modal,
  PanResponder,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, radius, spacing } from '../../theme';
import { layoutStyles } from '../layout/layoutStyles';
import { Text } from '../ui/Text';

const ENTRY_OFFSET = 240;
const ENTRY_DURATION_MS = 200;
const DISMISS_DRAG_DISTANCE = 80;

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

function useSheetMotion(onDismiss: () => void) {
  const isMotionReduced = useReducedMotion();
  const [translateY] = useState(
    () => new Animated.Value(isMotionReduced ? 0 : ENTRY_OFFSET),
  );
  const latestOnDismiss = useRef(onDismiss);
  useEffect(() => {
    latestOnDismiss.current = onDismiss;
  });

  const [{ slideIntoPlace, dragHandlers }] = useState(() => {
    const slide = () =>
      Animated.timing(translateY, {
        toValue: 0,
        duration: ENTRY_DURATION_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: true,
      }).start();
    const responder = PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (_event, { dy }) =>
        translateY.setValue(Math.max(0, dy)),
      onPanResponderRelease(_event, { dy }) {
        slide();
        if (dy > DISMISS_DRAG_DISTANCE) {
          latestOnDismiss.current();
        }
      },
    });
    return { slideIntoPlace: slide, dragHandlers: responder.panHandlers };
  });
  useEffect(slideIntoPlace, [slideIntoPlace]);

  return { translateY, dragHandlers };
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
