import React, {
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { useDevice } from '../device/DeviceServices';
import {
  AuthContext,
  useHttpClient,
  type Auth,
  type StoredSession,
} from './contexts';

const SESSION_KEY = 'session';

/** Holds the session in secure storage and its token in the HTTP client. Renders nothing until it is read. */
export function AuthProvider({ children }: PropsWithChildren) {
  const { secureStorage } = useDevice();
  const http = useHttpClient();
  const { showBoundary } = useErrorBoundary();
  const [session, setSession] = useState<StoredSession | null>();

  const actions = useMemo(() => {
    function applySession(nextSession: StoredSession | null): void {
      http.defaults.headers.common.Authorization =
        nextSession && `Bearer ${nextSession.token}`;
      setSession(nextSession);
    }
    return {
      async loadSession() {
        applySession(
          JSON.parse((await secureStorage.getItem(SESSION_KEY)) ?? 'null'),
        );
      },
      async saveSession(newSession: Parameters<Auth['saveSession']>[0]) {
        const storedSession = { ...newSession, issuedAt: Date.now() };
        await secureStorage.setItem(SESSION_KEY, JSON.stringify(storedSession));
        applySession(storedSession);
      },
      async clearSession() {
        await secureStorage.removeItem(SESSION_KEY);
        applySession(null);
      },
    };
  }, [http, secureStorage]);

  useEffect(() => {
    actions.loadSession().catch(showBoundary);
  }, [actions, showBoundary]);

  const auth = useMemo(
    () => (session === undefined ? null : { ...actions, session }),
    [actions, session],
  );
  return auth && <AuthContext value={auth}>{children}</AuthContext>;
}
