import { useNavigation } from '@react-navigation/native';
import React, { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Recipe } from '../../services/types';
import { createStyles, radius, sizes, spacing } from '../../theme';
import { IconButton } from '../forms/IconButton';
import { layoutStyles } from '../layout/layoutStyles';
import { useWindowClass } from '../layout/useWindowClass';
import { Cover } from '../media/Cover';
import { Text } from '../ui/Text';

/** A longer title is set in smaller type. */
const MAX_LARGE_TITLE_LENGTH = 30;
const TAB_ROW_INDEX = 1;

interface HeroLayoutProps {
  recipe: Pick<Recipe, 'id' | 'title' | 'thumbnailKey'>;
  /** IconButtons of the `overlay` variant. */
  actions?: ReactNode;
  /** Shown under the title. */
  summary: ReactNode;
  /** Stays under the header once it is scrolled to. */
  tabs: ReactNode;
}

/** A recipe's picture under a header that fades in as the content scrolls over it. Goes in a full-bleed Screen. */
export function HeroLayout({
  recipe,
  actions,
  summary,
  tabs,
  children,
}: PropsWithChildren<HeroLayoutProps>) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { isShort } = useWindowClass();
  // The part of the picture between the header and the content.
  const revealHeight = isShort ? 88 : 160;
  const [scrollY] = useState(() => new Animated.Value(0));
  const fadeIn = (startOffset: number) => ({
    opacity: scrollY.interpolate({
      inputRange: [startOffset, startOffset + 48],
      outputRange: [0, 1],
      extrapolate: 'clamp',
    }),
  });
  return (
    <View style={layoutStyles.fill}>
      <Cover
        recordId={recipe.id}
        title={recipe.title}
        mediaKey={recipe.thumbnailKey}
        mediaSize="display"
        illustrationSize={isShort ? 96 : 136}
        style={[
          styles.hero,
          {
            height: insets.top + sizes.header + revealHeight + radius.sheet,
            paddingTop: insets.top,
          },
        ]}>
        {recipe.thumbnailKey && (
          <View style={[StyleSheet.absoluteFill, styles.tint]} />
        )}
      </Cover>
      <View
        style={[
          styles.header,
          { paddingTop: insets.top, height: insets.top + sizes.header },
        ]}>
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            styles.surface,
            fadeIn(revealHeight - 48),
          ]}
        />
        <IconButton
          variant="overlay"
          icon="arrow-left"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        <Animated.View
          aria-hidden
          style={[layoutStyles.fill, fadeIn(revealHeight)]}>
          <Text variant="section" numberOfLines={1}>
            {recipe.title}
          </Text>
        </Animated.View>
        {actions}
      </View>
      <Animated.ScrollView
        stickyHeaderIndices={[TAB_ROW_INDEX]}
        scrollEventThrottle={16}
        onScroll={Animated.event(
          [{ nativeEvent: { contentOffset: { y: scrollY } } }],
          { useNativeDriver: true },
        )}
        contentContainerStyle={styles.scrollContent}>
        <View
          style={[styles.surface, styles.summary, { marginTop: revealHeight }]}>
          <Text
            role="heading"
            variant={
              recipe.title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'
            }>
            {recipe.title}
          </Text>
          {summary}
        </View>
        <View style={[styles.surface, layoutStyles.gutter]}>{tabs}</View>
        <View style={[styles.surface, styles.content]}>{children}</View>
      </Animated.ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  hero: { position: 'absolute', top: 0, left: 0, right: 0 },
  // Sets a photo of white paper apart from the content and the buttons.
  tint: { backgroundColor: colors.scrim, opacity: 0.2 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  surface: { backgroundColor: colors.surface },
  scrollContent: { flexGrow: 1 },
  summary: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gutter,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xl,
  },
}));
