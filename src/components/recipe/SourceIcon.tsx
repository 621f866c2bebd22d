import React from 'react';

import type { Platform } from '../../services/types';
import { Icon, type IconName } from '../ui/Icon';

const ICON_BY_PLATFORM: Record<Platform, IconName> = {
  shortVideoA: 'youtube',
  shortVideoB: 'instagram',
  shortVideoC: 'music-note',
  blog: 'post-outline',
  photo: 'camera-outline',
  text: 'text-box-outline',
};

export function SourceIcon({ platform }: { platform: Platform | null }) {
  return (
    <Icon
      name={platform ? ICON_BY_PLATFORM[platform] : 'link-variant'}
      size={16}
      color="textSecondary"
    />
  );
}
