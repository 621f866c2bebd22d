import type { Query } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { Provider as JotaiProvider } from 'jotai';
import React, {
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { useDevice } from '../device/DeviceServices';
import {
  useAuth,
  useHttpClient,
  UserScopeContext,
  type StoredSession,
  type UserScope,
} from './contexts';
import { openUserData, type UserData } from './openUserData';

const dehydrateOptions = {
  shouldDehydrateQuery: (query: Query) =>
    query.meta?.isPersisted === true && query.state.data !== undefined,
  shouldDehydrateMutation: () => false,
};

/** Provides one user's records, query cache and atoms. It must be remounted when the user changes. */
export function UserScopeProvider({
  session,
  children,
}: PropsWithChildren<{ session: StoredSession }>) {
  const { storage } = useDevice();
  const http = useHttpClient();
  const { clearSession } = useAuth();
  const { showBoundary } = useErrorBoundary();
  const [data, setData] = useState<UserData>();
  const userId = session.profile.id;

  useEffect(() => {
    openUserData(storage, http, userId).then(setData, showBoundary);
  }, [http, showBoundary, storage, userId]);

  useEffect(() => () => data?.queryClient.clear(), [data]);

  const scope = useMemo<UserScope | undefined>(
    () =>
      data && {
        ...data,
        userId,
        session,
        async signOut(reason) {
          await data.close(reason);
          await clearSession();
        },
      },
    [clearSession, data, session, userId],
  );

  if (!data || !scope) {
    return null;
  }
  return (
    <UserScopeContext value={scope}>
      <PersistQueryClientProvider
        client={data.queryClient}
        persistOptions={{
          persister: data.queryPersister,
          maxAge: Infinity,
          dehydrateOptions,
        }}>
        <JotaiProvider store={data.stateStore}>{children}</JotaiProvider>
      </PersistQueryClientProvider>
    </UserScopeContext>
  );
}
