import type { FileStore } from '../device/types/photos';
import { REQUEST_TIMEOUT_MS, type HttpClient } from './httpClient';
import type { Schemas } from './types';

/** The last progress event means that the socket has buffered the file, which a slow link may still be sending. */
const RESPONSE_TIMEOUT_MS = 60_000;

export type MediaSize = 'thumbnail' | 'display';

/** A photo in `device.photoFiles`. It is JSON, and stays valid across restarts and app updates. */
export interface LocalPhoto {
  id: string;
  path: string;
}

interface UploadOptions {
  signal?: AbortSignal;
  /** Receives the sent fraction, from 0 to 1. */
  onProgress?(progress: number): void;
}

/** Returns the media key, which is the same for every upload of `photo`. Times out only when progress stops. */
export async function uploadPhoto(
  http: HttpClient,
  photoFiles: FileStore,
  photo: LocalPhoto,
  { signal, onProgress }: UploadOptions = {},
): Promise<string> {
  const controller = new AbortController();
  const abortUpload = () => controller.abort();
  signal?.addEventListener('abort', abortUpload);

  const form = new FormData();
  form.append('uploadId', photo.id);
  await photoFiles.appendToForm(form, 'file', photo.path);

  let timer = setTimeout(abortUpload, REQUEST_TIMEOUT_MS);
  try {
    const response = await http.post<Schemas['MediaFile']>('/media', form, {
      timeout: 0,
      signal: controller.signal,
      onUploadProgress({ progress = 0 }) {
        clearTimeout(timer);
        timer = setTimeout(
          abortUpload,
          progress < 1 ? REQUEST_TIMEOUT_MS : RESPONSE_TIMEOUT_MS,
        );
        onProgress?.(progress);
      },
    });
    return response.data.key;
  } finally {
    clearTimeout(timer);
  }
}

export async function downloadImage(
  http: HttpClient,
  key: string,
  size: MediaSize,
  signal?: AbortSignal,
): Promise<Blob> {
  const options = { params: { size }, responseType: 'blob', signal } as const;
  return (await http.get(`/media/${key}`, options)).data;
}
