import { useQuery } from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import { useEffect, useEffectEvent } from 'react';

import { renewSession } from '../services/authService';
import { getErrorCode } from '../services/errors';
import {
  useAuth,
  useHttpClient,
  useUserScope,
  type SignOutListener,
} from '../session/contexts';

const RENEWAL_AGE_MS = 24 * 60 * 60 * 1000;

/** The body of a failed download is a Blob, whose error code cannot be read. The next sync signs out instead. */
function isTokenRefused(error: unknown): boolean {
  return (
    isAxiosError(error) &&
    error.response?.status === 401 &&
    error.config?.responseType !== 'blob'
  );
}

/** Renews a day-old token when the app is in use, and signs out when the server refuses the token. */
export function useSessionLifecycle(): void {
  const http = useHttpClient();
  const { saveSession } = useAuth();
  const { session, signOut } = useUserScope();

  useQuery({
    queryKey: ['token-renewal'],
    async queryFn({ signal }) {
      if (Date.now() - session.issuedAt > RENEWAL_AGE_MS) {
        const renewedSession = await renewSession(http);
        // Signing out aborts the query, and a late response must not sign the user back in.
        if (!signal.aborted) {
          await saveSession(renewedSession);
        }
      }
      return null;
    },
  });

  const endSession = useEffectEvent(signOut);
  useEffect(() => {
    // Ejecting does not detach the interceptor from running requests, whose late 401 must not sign the next user out.
    let isSignedIn = true;
    const interceptorId = http.interceptors.response.use(
      undefined,
      (error: unknown) => {
        if (isSignedIn && isTokenRefused(error)) {
          void endSession(
            getErrorCode(error) === 'account_deleted' ? 'requested' : 'expired',
          );
        }
        throw error;
      },
    );
    return () => {
      isSignedIn = false;
      http.interceptors.response.eject(interceptorId);
    };
  }, [http]);
}

/** Runs `listener` before the user's data is closed, to clear what lives outside it, such as files and notifications. */
export function useSignOutListener(listener: SignOutListener): void {
  const { signOutListeners } = useUserScope();
  useEffect(() => {
    signOutListeners.add(listener);
    return () => void signOutListeners.delete(listener);
  }, [listener, signOutListeners]);
}
