import React from 'react';
import { useTranslation } from 'react-i18next';

import { useImportJobs } from '../../hooks/useImports';
import { useMainNavigation } from '../../navigation/types';
import { EmptyState } from '../feedback/EmptyState';
import { QueryPlaceholder } from '../feedback/QueryPlaceholder';
import { CardList } from '../layout/CardList';
import { ImportJobRow } from './ImportJobRow';

export function ImportHistory() {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const { jobs, query } = useImportJobs();
  return (
    <CardList
      items={jobs ?? []}
      renderCard={job => <ImportJobRow job={job} />}
      onEndReached={() =>
        query.hasNextPage && !query.isFetching && query.fetchNextPage()
      }
      emptyState={
        <QueryPlaceholder query={query}>
          <EmptyState
            illustration="link"
            title={t('imports.emptyTitle')}
            message={t('imports.emptyMessage')}
            action={{
              label: t('recipes.addRecipe'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
            }}
          />
        </QueryPlaceholder>
      }
    />
  );
}
