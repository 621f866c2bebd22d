import type { HttpClient } from './httpClient';
import type { Schemas } from './types';

export async function sendSignInCode(
  http: HttpClient,
  request: Schemas['SendCodeRequest'],
): Promise<void> {
  await http.post('/auth/code', request);
}

export async function verifySignInCode(
  http: HttpClient,
  request: Schemas['VerifyCodeRequest'],
): Promise<Schemas['Session']> {
  return (await http.post('/auth/verify', request)).data;
}

export async function renewSession(
  http: HttpClient,
): Promise<Schemas['Session']> {
  return (await http.post('/auth/session')).data;
}

/** Takes `token` because the device has already forgotten it when the request is sent. */
export async function revokeSession(
  http: HttpClient,
  token: string,
): Promise<void> {
  await http.delete('/auth/session', {
    headers: { Authorization: `Bearer ${token}` },
  });
}

export async function fetchProviders(
  http: HttpClient,
): Promise<Schemas['Provider'][]> {
  return (await http.get('/auth/providers')).data;
}

export async function createNonce(http: HttpClient): Promise<Schemas['Nonce']> {
  return (await http.post('/auth/nonce')).data;
}

export async function verifyIdToken(
  http: HttpClient,
  request: Schemas['VerifyIdTokenRequest'],
): Promise<Schemas['Session']> {
  return (await http.post('/auth/social', request)).data;
}
