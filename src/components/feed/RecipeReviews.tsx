import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useReviews } from '../../hooks/usePosts';
import { EmptyState } from '../feedback/EmptyState';
import {
  ListPlaceholder,
  LoadMoreButton,
  StaleListBanner,
} from './PagedListParts';
import { PostCard } from './PostCard';
import { PostSkeleton } from './PostSkeleton';

/** The public entries for a recipe, its copies and its source link. Goes inside a ScrollView. */
export function RecipeReviews({ recipeId }: { recipeId: string }) {
  const { t } = useTranslation();
  const reviews = useReviews(recipeId);
  return (
    <>
      <StaleListBanner list={reviews} />
      <View>
        {reviews.items.map(post => (
          <PostCard key={post.id} post={post} isRecipeHidden />
        ))}
        {reviews.items.length === 0 && (
          <ListPlaceholder
            isCompact
            list={reviews}
            skeleton={<PostSkeleton />}
            emptyState={
              <EmptyState
                isCompact
                illustration="speech"
                gradient="butter"
                title={t('feed.reviews.emptyTitle')}
                message={t('feed.reviews.emptyMessage')}
              />
            }
          />
        )}
        <LoadMoreButton list={reviews} />
      </View>
    </>
  );
}
