import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { fetchFeedback, sendFeedback } from '../services/feedbackService';
import { persistedQueryOptions } from '../services/queryClient';
import type { Schemas } from '../services/types';
import { useHttpClient } from '../session/contexts';

const FEEDBACK_QUERY_KEY = ['feedback'];

export function useSentFeedback() {
  const http = useHttpClient();
  return useQuery({
    ...persistedQueryOptions,
    queryKey: FEEDBACK_QUERY_KEY,
    queryFn: () => fetchFeedback(http),
  });
}

export function useSendFeedback() {
  const http = useHttpClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (request: Schemas['FeedbackRequest']) =>
      sendFeedback(http, request),
    onSuccess: () =>
      void queryClient.invalidateQueries({ queryKey: FEEDBACK_QUERY_KEY }),
  });
}
