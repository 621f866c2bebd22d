import React from 'react';
import { useTranslation } from 'react-i18next';

import {
  useTransferState,
  type TransferStatus,
} from '../../hooks/usePhotoTransfer';
import type { QueuedPhoto } from '../../store/photoQueue';
import { Badge, type Tone } from '../ui/Badge';
import type { IconName } from '../ui/Icon';

export const appearanceByStatus: Record<
  TransferStatus,
  { icon: IconName; tone: Tone }
> = {
  waiting: { icon: 'cloud-off-outline', tone: 'neutral' },
  uploading: { icon: 'cloud-upload-outline', tone: 'neutral' },
  uploaded: { icon: 'check', tone: 'success' },
  failed: { icon: 'cloud-alert-outline', tone: 'warning' },
  refused: { icon: 'alert-circle-outline', tone: 'warning' },
};

export function TransferBadge({ photo }: { photo: QueuedPhoto }) {
  const { t } = useTranslation();
  const { status } = useTransferState(photo);
  return (
    <Badge
      label={t(`diary.transfer.${status}`)}
      {...appearanceByStatus[status]}
    />
  );
}
