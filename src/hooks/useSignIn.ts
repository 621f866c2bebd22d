import { useMutation, useQuery } from '@tanstack/react-query';

import { useDevice } from '../device/DeviceServices';
import {
  createNonce,
  fetchProviders,
  sendSignInCode,
  verifyIdToken,
  verifySignInCode,
} from '../services/authService';
import type { Schemas } from '../services/types';
import { useAuth, useHttpClient } from '../session/contexts';

export function useSendCode() {
  const http = useHttpClient();
  return useMutation({
    mutationFn: (email: string) => sendSignInCode(http, { email }),
  });
}

export function useVerifyCode(email: string) {
  const http = useHttpClient();
  const { saveSession } = useAuth();
  return useMutation({
    mutationFn: async (code: string) =>
      saveSession(await verifySignInCode(http, { email, code })),
  });
}

export function useProviders(): Schemas['Provider'][] {
  const http = useHttpClient();
  return (
    useQuery({ queryKey: ['providers'], queryFn: () => fetchProviders(http) })
      .data ?? []
  );
}

export function useSocialSignIn() {
  const http = useHttpClient();
  const { openId } = useDevice();
  const { saveSession } = useAuth();
  return useMutation({
    async mutationFn(provider: Schemas['Provider']) {
      const { nonce } = await createNonce(http);
      const idToken = await openId.requestIdToken({ ...provider, nonce });
      await saveSession(
        await verifyIdToken(http, { providerId: provider.id, idToken }),
      );
    },
  });
}
