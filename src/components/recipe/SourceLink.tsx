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
  /** Shows only the icons, for a header without room for the label. */
  isLabelHidden?: boolean;
}

/** Opens the video or post that a recipe comes from. */
export function SourceLink({
  platform,
  url,
  isLabelHidden = false,
}: SourceLinkProps) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const label = t(
    isVideoPlatform(platform) ? 'recipes.openVideo' : 'recipes.openPost',
  );
  return (
    <Touchable
      role="link"
      aria-label={label}
      hitSlop={spacing.sm}
      onPress={() => openUrl(url)}
      style={styles.link}>
      <SourceIcon platform={platform} />
      {!isLabelHidden && <Text variant="secondary">{label}</Text>}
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
