import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import { useAtomValue } from 'jotai';

import {
  dismissImport,
  fetchImport,
  fetchImports,
  retryImport,
} from '../services/importService';
import { createPagedQueryOptions } from '../services/paging';
import { persistedQueryOptions } from '../services/queryClient';
import type { ImportJob } from '../services/types';
import { useHttpClient } from '../session/contexts';
import { isSocketConnectedAtom } from '../store/connection';
import { isImportRunning } from '../utils/importStatus';

const LIST_QUERY_KEY = ['imports', 'list'];
const createJobQueryKey = (jobId: string) => ['imports', 'job', jobId];

/** How often a running job is polled. The socket announces each change, so polling only covers a missed event. */
function usePollIntervalMs(): number {
  return useAtomValue(isSocketConnectedAtom) ? 5_000 : 1_500;
}

export function cacheImportJob(queryClient: QueryClient, job: ImportJob): void {
  queryClient.setQueryData(createJobQueryKey(job.id), job);
  void queryClient.invalidateQueries({ queryKey: LIST_QUERY_KEY });
}

/** The user's imports, newest first. */
export function useImportJobs() {
  const http = useHttpClient();
  const pollIntervalMs = usePollIntervalMs();
  const query = useInfiniteQuery({
    ...persistedQueryOptions,
    ...createPagedQueryOptions(LIST_QUERY_KEY, cursor =>
      fetchImports(http, cursor),
    ),
    refetchInterval: ({ state }) =>
      state.data?.pages[0]?.results.some(isImportRunning)
        ? pollIntervalMs
        : false,
  });
  return { jobs: query.data, query };
}

export function useImportJob(jobId: string) {
  const http = useHttpClient();
  const pollIntervalMs = usePollIntervalMs();
  const listedJob = useImportJobs().jobs?.find(job => job.id === jobId);
  const query = useQuery({
    queryKey: createJobQueryKey(jobId),
    queryFn: () => fetchImport(http, jobId),
    refetchInterval: ({ state }) =>
      state.data && isImportRunning(state.data) ? pollIntervalMs : false,
  });
  return { job: query.data ?? listedJob, query };
}

export function useRetryImport() {
  const http = useHttpClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (jobId: string) => retryImport(http, jobId),
    onSuccess: job => cacheImportJob(queryClient, job),
  });
}

export function useDismissImport() {
  const http = useHttpClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (jobId: string) => dismissImport(http, jobId),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: LIST_QUERY_KEY }),
  });
}
