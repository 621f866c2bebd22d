import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useDevice } from '../device/DeviceServices';
import type { LocalPhoto } from '../services/mediaService';
import { useUserScope } from '../session/contexts';
import { createRecordId } from '../sync/recordIds';

/** The feature that owns a photo, and deletes it when it is done with it. */
export type PhotoOwner = 'diary' | 'import';

/** The user's photos for `owner`, in the app's own directory. A requested sign-out deletes all of them. */
export function useLocalPhotos(owner: PhotoOwner) {
  const { photoFiles } = useDevice();
  const directory = `${useUserScope().userId}/${owner}`;
  return useMemo(
    () => ({
      async storePhoto(temporaryUri: string): Promise<LocalPhoto> {
        const id = createRecordId();
        const path = `${directory}/${id}.jpg`;
        await photoFiles.moveFile(temporaryUri, path);
        return { id, path };
      },
      deletePhoto: (photo: LocalPhoto) => photoFiles.deletePath(photo.path),
      /** Cleans up after an app that was closed between storing a photo and recording it. */
      async deletePhotosExcept(keptPhotos: LocalPhoto[]): Promise<void> {
        for (const { path } of await photoFiles.listFiles(directory)) {
          if (!keptPhotos.some(photo => photo.path === path)) {
            await photoFiles.deletePath(path);
          }
        }
      },
    }),
    [directory, photoFiles],
  );
}

export function useLocalPhotoUri(photo: LocalPhoto | undefined) {
  const { photoFiles } = useDevice();
  return useQuery({
    queryKey: ['local-photo', photo?.path],
    queryFn: photo ? () => photoFiles.findUri(photo.path) : skipToken,
    networkMode: 'always',
    staleTime: Infinity,
  }).data;
}
