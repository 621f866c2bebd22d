import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { fetchProfile, updateProfile } from '../services/profileService';
import { persistedQueryOptions } from '../services/queryClient';
import type { Profile, Schemas } from '../services/types';
import { useHttpClient, useUserScope } from '../session/contexts';

const PROFILE_QUERY_KEY = ['profile'];

export function useProfile(): Profile {
  const http = useHttpClient();
  const { session } = useUserScope();
  const { data } = useQuery({
    ...persistedQueryOptions,
    queryKey: PROFILE_QUERY_KEY,
    queryFn: () => fetchProfile(http),
    staleTime: 60_000,
  });
  return data ?? session.profile;
}

/** Shows the change at once, and reverts it if the server does not accept it. */
export function useUpdateProfile() {
  const http = useHttpClient();
  const queryClient = useQueryClient();
  const profile = useProfile();
  return useMutation({
    mutationFn: (changes: Schemas['PatchedProfileRequest']) =>
      updateProfile(http, changes),
    scope: { id: 'profile' },
    async onMutate(changes) {
      await queryClient.cancelQueries({ queryKey: PROFILE_QUERY_KEY });
      queryClient.setQueryData(PROFILE_QUERY_KEY, { ...profile, ...changes });
      return profile;
    },
    onError: (_error, _changes, previousProfile) =>
      queryClient.setQueryData(PROFILE_QUERY_KEY, previousProfile),
    onSuccess: savedProfile =>
      queryClient.setQueryData(PROFILE_QUERY_KEY, savedProfile),
  });
}
