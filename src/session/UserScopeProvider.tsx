import { QueryClientProvider } from '@tanstack/react-query';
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
      <QueryClientProvider client={data.queryClient}>
        <JotaiProvider store={data.stateStore}>{children}</JotaiProvider>
      </QueryClientProvider>
    </UserScopeContext>
  );
}
