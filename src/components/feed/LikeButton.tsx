import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLike } from '../../hooks/useLikes';
import type { Post } from '../../services/feedService';
import { sizes, spacing } from '../../theme';
import { formatInteger } from '../../utils/quantities';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function LikeButton({ post }: { post: Post }) {
  const { t } = useTranslation();
  const { isLiked, likeCount, toggleLike } = useLike(post);
  return (
    <Touchable
      aria-label={t(isLiked ? 'feed.unlike' : 'feed.like', {
        count: likeCount,
      })}
      onPress={toggleLike}
      style={styles.button}>
      <Icon
        name={isLiked ? 'heart' : 'heart-outline'}
        size={24}
        color={isLiked ? 'primary' : 'text'}
      />
      {likeCount > 0 && <Text variant="label">{formatInteger(likeCount)}</Text>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
});
