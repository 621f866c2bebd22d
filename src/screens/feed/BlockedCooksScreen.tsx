import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PagedListView } from '../../components/feed/PagedListView';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Button } from '../../components/forms/Button';
import { StackHeader } from '../../components/layout/Header';
import { layoutStyles } from '../../components/layout/layoutStyles';
import { Screen } from '../../components/layout/Screen';
import { Avatar } from '../../components/ui/Avatar';
import { Text } from '../../components/ui/Text';
import { useBlockedAuthors, useUnblockAuthor } from '../../hooks/useModeration';
import type { Author } from '../../services/feedService';
import { sizes, spacing } from '../../theme';

export function BlockedCooksScreen() {
  const { t } = useTranslation();
  const blockedAuthors = useBlockedAuthors();
  return (
    <Screen>
      <StackHeader title={t('feed.block.listTitle')} />
      <PagedListView
        list={blockedAuthors}
        renderItem={author => (
          <BlockedAuthorRow key={author.id} author={author} />
        )}
        skeleton={<Skeleton count={4} />}
        emptyState={
          <EmptyState
            illustration="shield"
            gradient="leaf"
            title={t('feed.block.emptyTitle')}
            message={t('feed.block.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

function BlockedAuthorRow({ author }: { author: Author }) {
  const { t } = useTranslation();
  const { mutate, isPending } = useUnblockAuthor(author);
  return (
    <View style={styles.row}>
      <Avatar name={author.displayName} size={sizes.tile} />
      <Text numberOfLines={2} style={layoutStyles.fill}>
        {author.displayName}
      </Text>
      <Button
        variant="secondary"
        size="small"
        label={t('feed.block.unblock')}
        isLoading={isPending}
        onPress={mutate}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
});
