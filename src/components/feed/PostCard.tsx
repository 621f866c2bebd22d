import React, { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDateFormat } from '../../hooks/useLanguage';
import type { Post } from '../../services/feedService';
import {
  radius,
  selectGradientName,
  sizes,
  spacing,
  useTheme,
} from '../../theme';
import { selectDishIllustration } from '../../utils/dishIllustration';
import { getNoteExcerpt, getPostAge } from '../../utils/posts';
import { layoutStyles } from '../layout/layoutStyles';
import { Cover } from '../media/Cover';
import { Avatar } from '../ui/Avatar';
import { Illustration } from '../ui/Illustration';
import { StarRating } from '../ui/StarRating';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { LikeButton } from './LikeButton';
import { PostMenu } from './PostMenu';
import { PostRecipeCard } from './PostRecipeCard';

interface PostCardProps {
  post: Post;
  /** For a review, whose recipe is already on the screen. */
  isRecipeHidden?: boolean;
}

/** A list reuses the card for another post, so each child that has state is keyed by the post. */
export const PostCard = memo(function PostCardView({
  post,
  isRecipeHidden = false,
}: PostCardProps) {
  return (
    <View role="article" aria-label={post.dishName} style={styles.card}>
      <View style={layoutStyles.row}>
        <Avatar name={post.author.displayName} />
        <Text variant="label" numberOfLines={1} style={layoutStyles.shrink}>
          {post.author.displayName}
        </Text>
        <PublicationTime publishedAt={new Date(post.publishedAt)} />
        <PostMenu key={post.id} post={post} />
      </View>
      {post.photoKey ? (
        <PhotoDish post={post} />
      ) : (
        <IllustratedDish post={post} />
      )}
      {post.note !== '' && <Note key={`note/${post.id}`} note={post.note} />}
      {post.recipe && !isRecipeHidden && (
        <PostRecipeCard key={post.id} entryId={post.id} recipe={post.recipe} />
      )}
    </View>
  );
});

function PublicationTime({ publishedAt }: { publishedAt: Date }) {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const age = getPostAge(publishedAt, new Date());
  return (
    <Text variant="secondary" color="textSecondary" style={styles.time}>
      {age
        ? t(`feed.age.${age.unit}`, { count: age.count })
        : formatDate(publishedAt, 'fullDate')}
    </Text>
  );
}

function PhotoDish({ post }: { post: Post }) {
  return (
    <View>
      <Cover
        recordId={post.id}
        title={post.dishName}
        mediaKey={post.photoKey}
        mediaSize="display"
        illustrationSize={112}
        style={styles.photo}
      />
      <View style={[layoutStyles.row, styles.caption]}>
        <View style={[layoutStyles.wrappingRow, layoutStyles.fill]}>
          <Text role="heading" variant="section" style={layoutStyles.shrink}>
            {post.dishName}
          </Text>
          <StarRating rating={post.rating} size={16} />
        </View>
        <LikeButton post={post} />
      </View>
    </View>
  );
}

function IllustratedDish({ post }: { post: Post }) {
  const { colors, gradients } = useTheme();
  const backgroundImage = gradients[selectGradientName(post.id)];
  return (
    <View style={[styles.panel, { backgroundImage }]}>
      <Illustration name={selectDishIllustration(post.dishName)} size={72} />
      <View style={layoutStyles.fill}>
        <Text role="heading" variant="section">
          {post.dishName}
        </Text>
        <View style={styles.panelFooter}>
          <View
            style={[styles.panelRating, { backgroundColor: colors.surface }]}>
            <StarRating rating={post.rating} />
          </View>
          <LikeButton post={post} />
        </View>
      </View>
    </View>
  );
}

function Note({ note }: { note: string }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const excerpt = isExpanded ? null : getNoteExcerpt(note);
  return excerpt ? (
    <Touchable onPress={() => setIsExpanded(true)} style={styles.excerpt}>
      <Text>
        {excerpt} <Text color="textSecondary">{t('feed.readMore')}</Text>
      </Text>
    </Touchable>
  ) : (
    <Text>{note}</Text>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.gutter },
  time: { flexGrow: 1, flexShrink: 0 },
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: radius.card },
  // The like button's touch target is taller than the text beside it.
  caption: { marginTop: spacing.xs, marginBottom: -spacing.sm },
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radius.card,
  },
  panelFooter: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: -10,
  },
  panelRating: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 5,
    borderRadius: radius.pill,
  },
  excerpt: { minHeight: sizes.touchTarget },
});
