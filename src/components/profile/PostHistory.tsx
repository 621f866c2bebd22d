import React, { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecords } from '../../hooks/useRecords';
import { useMainNavigation } from '../../navigation/types';
import { sortNewestFirst } from '../../utils/sortByKey';
import { DiaryEntryCard } from '../diary/DiaryEntryCard';
import { EmptyState } from '../feedback/EmptyState';
import { PullPlaceholder } from '../feedback/PullPlaceholder';
import { CardSkeleton } from '../feedback/Skeleton';
import { CardList } from '../layout/CardList';

/** The user's public diary entries. */
export function PostHistory() {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const entries = useRecords('diary-entries');
  const posts = useMemo(
    () => sortNewestFirst(entries.filter(({ isPublic }) => isPublic)),
    [entries],
  );
  return (
    <CardList
      items={posts}
      renderCard={entry => <DiaryEntryCard entry={entry} />}
      emptyState={
        <PullPlaceholder entity="diary-entries" skeleton={<CardSkeleton />}>
          <EmptyState
            illustration="camera"
            gradient="butter"
            title={t('profile.activity.noPostsTitle')}
            message={t('profile.activity.noPostsMessage')}
            action={{
              label: t('diary.logDish'),
              icon: 'plus',
              onPress: () => navigation.navigate('DiaryEntry'),
            }}
          />
        </PullPlaceholder>
      }
    />
  );
}
