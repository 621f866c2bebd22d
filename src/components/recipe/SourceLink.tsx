import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useOpenUrl } from '../../hooks/useOpenUrl';
import type { Recipe } from '../../services/types';
import { sizes, spacing } from '../../theme';
import { isVideoPlatform } from '../../utils/recipeSource';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { SourceIcon } from './SourceIcon';

interface SourceLinkProps {
  platform: Recipe['platform'];
  url: string;
}

/** Opens the video or post that a recipe comes from. */
export function SourceLink({ platform, url }: SourceLinkProps) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <Touchable
      role="link"
      hitSlop={spacing.sm}
      onPress={() => openUrl(url)}
      style={styles.link}>
      <SourceIcon platform={platform} />
      <Text variant="secondary">
        {t(
          isVideoPlatform(platform) ? 'recipes.openVideo' : 'recipes.openPost',
        )}
      </Text>
      <Icon name="open-in-new" size={14} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget - 2 * spacing.sm,
  },
});
