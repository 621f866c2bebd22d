import { QueryClient } from '@tanstack/react-query';

import { isTransientError } from './errors';

const MAX_RETRY_COUNT = 2;

/** Query options for data that stays readable offline, across restarts. */
export const persistedQueryOptions = {
  gcTime: Infinity,
  meta: { isPersisted: true },
};

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        retry: (failureCount, error) =>
          failureCount < MAX_RETRY_COUNT && isTransientError(error),
      },
      // Offline, a mutation fails at once with `unreachable`. Work that must wait for a connection has its own queue.
      mutations: { networkMode: 'always' },
    },
  });
}
