import type { HttpClient } from './httpClient';
import type { Schemas } from './types';

export async function attachPhoto(
  http: HttpClient,
  entryId: string,
  request: Schemas['PhotoAttachmentRequest'],
): Promise<void> {
  await http.put(`/diary-entries/${entryId}/photo`, request);
}
