import { useMutation } from '@tanstack/react-query';

import { sendSignInCode, verifySignInCode } from '../services/authService';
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
