import {
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { fetchProfile, updateProfile } from '../services/profileService';
import { persistedQueryOptions } from '../services/queryClient';
import type { Profile, Schemas } from '../services/types';
import { useHttpClient, useUserScope } from '../session/contexts';

const PROFILE_QUERY_KEY = ['profile'];
const UPDATE_MUTATION_KEY = ['profile-update'];

type ProfileChanges = Schemas['PatchedProfileRequest'];

/** Shows the unconfirmed changes over the server's profile, so a failed request needs no rollback. */
export function useProfile(): Profile {
  const http = useHttpClient();
  const { session } = useUserScope();
  const { data } = useQuery({
    ...persistedQueryOptions,
    queryKey: PROFILE_QUERY_KEY,
    queryFn: () => fetchProfile(http),
    staleTime: 60_000,
  });
  const savedProfile = data ?? session.profile;
  const pendingChanges = useMutationState({
    filters: { mutationKey: UPDATE_MUTATION_KEY, status: 'pending' },
    select: mutation => mutation.state.variables as ProfileChanges,
  });
  return useMemo(
    () => Object.assign({}, savedProfile, ...pendingChanges),
    [pendingChanges, savedProfile],
  );
}

export function useUpdateProfile() {
  const http = useHttpClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: UPDATE_MUTATION_KEY,
    scope: { id: 'profile' },
    mutationFn: (changes: ProfileChanges) => updateProfile(http, changes),
    async onSuccess(savedProfile) {
      // A fetch that started before the change would overwrite it.
      await queryClient.cancelQueries({ queryKey: PROFILE_QUERY_KEY });
      queryClient.setQueryData(PROFILE_QUERY_KEY, savedProfile);
    },
  });
}
