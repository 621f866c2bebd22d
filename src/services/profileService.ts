import type { HttpClient } from './httpClient';
import type { Profile, Schemas } from './types';

export async function fetchProfile(http: HttpClient): Promise<Profile> {
  return (await http.get('/me')).data;
}

export async function updateProfile(
  http: HttpClient,
  changes: Schemas['PatchedProfileRequest'],
): Promise<Profile> {
  return (await http.patch('/me', changes)).data;
}

export async function requestDeletion(http: HttpClient): Promise<void> {
  await http.post('/me/deletion');
}

export function getExportUrl(http: HttpClient): string {
  return http.getUri({ url: '/me/export' });
}
