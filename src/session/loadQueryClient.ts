import type {
  InfiniteData,
  Query,
  QueryClient,
  QueryKey,
} from '@tanstack/react-query';

import { keepFirstPage } from '../services/paging';
import {
  createQueryClient,
  persistedQueryOptions,
} from '../services/queryClient';
import type { UserStorage } from '../sync/UserStorage';

const QUERY_PREFIX = 'query/';

/** Holds no error, because that of a request includes its bearer token. */
interface StoredQuery {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

/** Returns a client that holds the stored data of each query with `persistedQueryOptions`, and stores each change. */
export async function loadQueryClient(
  storage: UserStorage,
): Promise<QueryClient> {
  const queryClient = createQueryClient();
  // An unreadable cache is downloaded again.
  const storedQueries = await storage
    .readValues<StoredQuery>(QUERY_PREFIX)
    .catch(() => []);
  for (const { queryKey, data, updatedAt } of storedQueries.values()) {
    // Otherwise the data is garbage-collected unless a screen observes it within minutes.
    queryClient.setQueryDefaults(queryKey, persistedQueryOptions);
    queryClient.setQueryData(queryKey, data, { updatedAt });
  }

  queryClient.getQueryCache().subscribe(event => {
    const { query } = event;
    const hasNewData =
      event.type === 'updated' && event.action.type === 'success';
    if (hasNewData && query.meta?.isPersisted) {
      storage
        .writeValues({ [QUERY_PREFIX + query.queryHash]: toStoredQuery(query) })
        .catch(console.warn);
    }
  });
  return queryClient;
}

/** Android cannot read a value over 2 MB, so a paged list is stored without its later pages. */
function toStoredQuery({ queryKey, state }: Query): StoredQuery {
  const { data, dataUpdatedAt } = state;
  return {
    queryKey,
    data: isPagedData(data) ? keepFirstPage(data) : data,
    updatedAt: dataUpdatedAt,
  };
}

function isPagedData(data: unknown): data is InfiniteData<unknown> {
  return data instanceof Object && 'pageParams' in data;
}
