/** What surrounds the items of a PagedList, whether it is virtualized or inside a ScrollView. */
import React, { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useIsOnline } from '../../hooks/useConnectivity';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import type { PagedList } from '../../hooks/usePagedList';
import { Banner } from '../feedback/Banner';
import { ErrorState } from '../feedback/ErrorState';
import { Button } from '../forms/Button';
import { FieldError } from '../forms/FieldError';
import { layoutStyles } from '../layout/layoutStyles';

interface ListPartProps {
  list: PagedList<unknown>;
}

/** Says why the items may be out of date, if they may be. */
export function StaleListBanner({
  list,
  style,
}: ListPartProps & { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (list.hasData && !isOnline) {
    return (
      <Banner
        icon="cloud-off-outline"
        message={t('feed.offline')}
        style={style}
      />
    );
  }
  return list.hasRefetchFailed ? (
    <Banner
      icon="cloud-alert-outline"
      message={t('feed.refreshFailed')}
      action={{ label: t('common.retry'), onPress: list.refetch }}
      style={style}
    />
  ) : null;
}

interface ListPlaceholderProps extends ListPartProps {
  skeleton: ReactElement;
  emptyState: ReactElement;
  isCompact?: boolean;
}

/** Shown while a list has no items. */
export function ListPlaceholder({
  list,
  skeleton,
  emptyState,
  isCompact,
}: ListPlaceholderProps) {
  if (list.hasData) {
    // Blocking an author can remove every loaded post while later pages remain.
    return list.canLoadMore ? null : emptyState;
  }
  return list.isLoading ? (
    skeleton
  ) : (
    <ErrorState
      error={list.error}
      onRetry={list.refetch}
      isCompact={isCompact}
    />
  );
}

export function LoadMoreButton({ list }: ListPartProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (!list.canLoadMore) {
    return null;
  }
  return (
    <View style={layoutStyles.stack}>
      {list.hasLoadMoreFailed && (
        <FieldError message={getErrorMessage(list.error)} />
      )}
      <Button
        variant="secondary"
        label={t('feed.showMore')}
        isLoading={list.isLoadingMore}
        onPress={list.loadMore}
      />
    </View>
  );
}
