import React, { type ComponentProps } from 'react';

import { useQueuedPhoto } from '../../hooks/usePhotoQueue';
import type { DiaryEntry } from '../../services/types';
import { Cover } from '../media/Cover';

type EntryCoverProps = { entry: DiaryEntry } & Pick<
  ComponentProps<typeof Cover>,
  'illustrationSize' | 'style' | 'children'
>;

/** Shows the entry's queued photo until the server has attached it. */
export function EntryCover({ entry, ...props }: EntryCoverProps) {
  return (
    <Cover
      recordId={entry.id}
      title={entry.dishName}
      mediaKey={entry.photoKey}
      localPhoto={useQueuedPhoto(entry.id)}
      {...props}
    />
  );
}
